// A Leaflet layer that paints the town's tiles in the browser.

import {
  bounds,
  CRS,
  GridLayer,
  point,
  type Bounds,
  type Coords,
  type Point,
} from 'leaflet';
import type { ColourScheme } from '@shiftline/shared/look/tokens';
import { pointOf, type GridPoint } from '../../town/grid';
import {
  COLOURS,
  SHAPE_LAYERS,
  LABELS,
  type ShapeLayer,
  type MapLabel,
} from './townShapes';

const FONT = '10px Inter-Medium, sans-serif';
const TILE_PX = 256;
/** A name or a wide line reaches this far into the next tile. */
const OVERHANG_PX = 130;
const METRES_PER_PX_AT_ZOOM_0 = 96_300;

interface Tile {
  ctx: CanvasRenderingContext2D;
  colours: (typeof COLOURS)[ColourScheme];
  scale: number;
  reach: Bounds;
  toPixel(projected: Point): Point;
}

const project = (spot: GridPoint) =>
  CRS.EPSG3857.latLngToPoint(pointOf(spot), 0);

const projected = new Map<ShapeLayer, { points: Point[]; extent: Bounds }[]>();

function shapesOf(layer: ShapeLayer) {
  const shapes =
    projected.get(layer) ??
    layer.shapes().map(shape => {
      const points = shape.map(project);
      return { points, extent: bounds(points) };
    });
  projected.set(layer, shapes);
  return shapes;
}

function paintLayer(
  { ctx, colours, scale, reach, toPixel }: Tile,
  layer: ShapeLayer
) {
  ctx.beginPath();
  for (const { points, extent } of shapesOf(layer)) {
    if (!reach.intersects(extent)) continue;
    points
      .map(toPixel)
      .forEach(({ x, y }, index) =>
        index ? ctx.lineTo(x, y) : ctx.moveTo(x, y)
      );
  }
  ctx.fillStyle = ctx.strokeStyle = colours[layer.colour];
  if (!layer.width) return ctx.fill();
  const { metres, minPixels } = layer.width;
  ctx.lineWidth = Math.hypot(
    (metres * scale) / METRES_PER_PX_AT_ZOOM_0,
    minPixels
  );
  ctx.stroke();
}

function paintLabel(
  { ctx, colours, reach, toPixel }: Tile,
  { text, at, towards, colour }: MapLabel
) {
  const centre = project(at);
  if (!reach.contains(centre)) return;
  const { x, y } = toPixel(centre);
  const along = towards ? project(towards).subtract(centre) : point(1, 0);
  ctx.save();
  ctx.translate(x, y);
  ctx.rotate(Math.atan(along.y / along.x));
  ctx.lineWidth = 3;
  ctx.strokeStyle = towards ? colours.road : `${colours.builtUp}99`;
  ctx.fillStyle = colours[colour];
  ctx.strokeText(text, 0, 0);
  ctx.fillText(text, 0, 0);
  ctx.restore();
}

export class TownLayer extends GridLayer {
  constructor(private readonly scheme: ColourScheme) {
    super({ updateWhenZooming: false });
  }

  protected override createTile({ x, y, z: zoom }: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    // Between two zoom levels a tile is stretched by up to this much.
    const density = Math.max(devicePixelRatio, 1.5);
    canvas.width = canvas.height = TILE_PX * density;
    const ctx = canvas.getContext('2d');
    if (!ctx) return canvas;

    const scale = 2 ** zoom;
    const corner = point(x, y).multiplyBy(TILE_PX);
    const offsetBy = (px: number) => corner.add([px, px]).divideBy(scale);
    const tile: Tile = {
      ctx,
      scale,
      colours: COLOURS[this.scheme],
      reach: bounds(offsetBy(-OVERHANG_PX), offsetBy(TILE_PX + OVERHANG_PX)),
      toPixel: at => at.multiplyBy(scale).subtract(corner),
    };
    ctx.scale(density, density);
    ctx.lineCap = ctx.lineJoin = 'round';
    ctx.font = FONT;
    ctx.letterSpacing = '0.5px';
    ctx.textAlign = 'center';
    ctx.textBaseline = 'middle';

    for (const layer of SHAPE_LAYERS)
      if (zoom >= (layer.fromZoom ?? 0)) paintLayer(tile, layer);
    void Promise.allSettled([document.fonts.load(FONT)]).then(() => {
      for (const name of LABELS)
        if (zoom >= name.fromZoom) paintLabel(tile, name);
    });
    return canvas;
  }
}
