// Draws each kind of marker as a square SVG image.

import type { Stop } from '../contracts/routes';
import type { SceneMarker } from './mapScene';
import { lightPalette } from './tokens';

const { onFill } = lightPalette;

type MarkerStyle = Pick<SceneMarker, 'kind' | 'colour' | 'heading'>;

/** Higher is drawn on top. */
export const MARKER_LAYERS = { stop: 1, closed: 1, pin: 2, bus: 3 };

export const closedStopMarker = (
  { id, name, lat, lng }: Pick<Stop, 'id' | 'name' | 'lat' | 'lng'>,
  label: string
): SceneMarker => ({
  id: `closed ${id}`,
  kind: 'closed',
  point: { lat, lng },
  colour: lightPalette.bad,
  name: `${name}: ${label}`,
  label,
});

const headingArrow = ({ colour, heading }: MarkerStyle) =>
  heading == null
    ? ''
    : `<path d="M30 0l6.5 9h-13z" fill="${colour}" transform="rotate(${heading} 30 30)"/>`;

function markerShape(marker: MarkerStyle) {
  const { kind, colour } = marker;
  switch (kind) {
    case 'stop':
      return {
        size: 24,
        anchorY: 12,
        parts: [
          `<circle cx="12" cy="12" r="6" fill="${onFill}" stroke="${colour}" stroke-width="3"/>`,
        ],
      };
    case 'closed':
      return {
        size: 24,
        anchorY: 12,
        parts: [
          `<circle cx="12" cy="12" r="10" fill="${colour}" stroke="${onFill}" stroke-width="2"/>`,
          `<path d="M7 12h10" stroke="${onFill}" stroke-width="3"/>`,
        ],
      };
    case 'pin':
      return {
        size: 48,
        anchorY: 46,
        parts: [
          `<path d="M24 46C17 36 8 28 8 18a16 16 0 0 1 32 0c0 10-9 18-16 28z" fill="${colour}" stroke="${onFill}" stroke-width="2"/>`,
          `<circle cx="24" cy="18" r="5.5" fill="${onFill}"/>`,
        ],
      };
    case 'bus':
      return {
        size: 60,
        anchorY: 30,
        parts: [
          `<circle cx="30" cy="30" r="30" fill="${colour}" fill-opacity="0.2"/>`,
          headingArrow(marker),
          `<circle cx="30" cy="30" r="18.5" fill="${colour}" stroke="${onFill}" stroke-width="3"/>`,
          `<g fill="none" stroke="${onFill}" stroke-width="1.7" stroke-linecap="round">`,
          '<rect x="23.5" y="22.5" width="13" height="13" rx="2"/>',
          '<path d="M23.5 29h13M26 35.5v2M34 35.5v2M26.5 32.3h.1M33.5 32.3h.1"/>',
          '</g>',
        ],
      };
  }
}

/** The marker's point is halfway across the image, `anchorY` from its top. */
export function drawMarker(marker: MarkerStyle) {
  const { size, anchorY, parts } = markerShape(marker);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${parts.join('')}</svg>`;
  return { size, anchorY, svg };
}
