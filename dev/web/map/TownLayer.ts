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
import { pointOf, type Spot } from '../../town/grid';
import { INKS } from './inks';
import { COATS, LETTERINGS, type Coat, type Lettering } from './townShapes';

const FONT = '10px Inter-Medium, sans-serif';
const TILE_PX = 256;
/** A name or a wide line reaches this far into the next tile. */
const OVERHANG_PX = 130;
const METRES_PER_PX_AT_ZOOM_0 = 96_300;

interface Tile {
  pen: CanvasRenderingContext2D;
  inks: (typeof INKS)[ColourScheme];
  scale: number;
  reach: Bounds;
  toPixel(projected: Point): Point;
}

const project = (spot: Spot) => CRS.EPSG3857.latLngToPoint(pointOf(spot), 0);

const projected = new Map<Coat, { points: Point[]; extent: Bounds }[]>();

function shapesOf(coat: Coat) {
  const shapes =
    projected.get(coat) ??
    coat.shapes().map(shape => {
      const points = shape.map(project);
      return { points, extent: bounds(points) };
    });
  projected.set(coat, shapes);
  return shapes;
}

function paintCoat({ pen, inks, scale, reach, toPixel }: Tile, coat: Coat) {
  pen.beginPath();
  for (const { points, extent } of shapesOf(coat)) {
    if (!reach.intersects(extent)) continue;
    points
      .map(toPixel)
      .forEach(({ x, y }, index) =>
        index ? pen.lineTo(x, y) : pen.moveTo(x, y)
      );
  }
  pen.fillStyle = pen.strokeStyle = inks[coat.ink];
  if (!coat.width) return pen.fill();
  const { metres, leastPixels } = coat.width;
  pen.lineWidth = Math.hypot(
    (metres * scale) / METRES_PER_PX_AT_ZOOM_0,
    leastPixels
  );
  pen.stroke();
}

function paintName(
  { pen, inks, reach, toPixel }: Tile,
  { text, at, towards, ink }: Lettering
) {
  const centre = project(at);
  if (!reach.contains(centre)) return;
  const { x, y } = toPixel(centre);
  const along = towards ? project(towards).subtract(centre) : point(1, 0);
  pen.save();
  pen.translate(x, y);
  pen.rotate(Math.atan(along.y / along.x));
  pen.lineWidth = 3;
  pen.strokeStyle = towards ? inks.road : `${inks.builtUp}99`;
  pen.fillStyle = inks[ink];
  pen.strokeText(text, 0, 0);
  pen.fillText(text, 0, 0);
  pen.restore();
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
    const pen = canvas.getContext('2d');
    if (!pen) return canvas;

    const scale = 2 ** zoom;
    const corner = point(x, y).multiplyBy(TILE_PX);
    const offsetBy = (px: number) => corner.add([px, px]).divideBy(scale);
    const tile: Tile = {
      pen,
      scale,
      inks: INKS[this.scheme],
      reach: bounds(offsetBy(-OVERHANG_PX), offsetBy(TILE_PX + OVERHANG_PX)),
      toPixel: at => at.multiplyBy(scale).subtract(corner),
    };
    pen.scale(density, density);
    pen.lineCap = pen.lineJoin = 'round';
    pen.font = FONT;
    pen.letterSpacing = '0.5px';
    pen.textAlign = 'center';
    pen.textBaseline = 'middle';

    for (const coat of COATS)
      if (zoom >= (coat.fromZoom ?? 0)) paintCoat(tile, coat);
    void Promise.allSettled([document.fonts.load(FONT)]).then(() => {
      for (const name of LETTERINGS)
        if (zoom >= name.fromZoom) paintName(tile, name);
    });
    return canvas;
  }
}
