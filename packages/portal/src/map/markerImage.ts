// Draws each kind of marker as an SVG image.

import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import type { Palette } from '@shiftline/shared/look/tokens';

function shapeOf({ kind, colour }: SceneMarker, { card, onFill }: Palette) {
  switch (kind) {
    case 'stop':
      return {
        size: 24,
        anchorY: 12,
        drawing: `<circle cx="12" cy="12" r="6" fill="${card}" stroke="${colour}" stroke-width="3"/>`,
      };
    case 'pin':
      return {
        size: 40,
        anchorY: 39,
        drawing: `<path d="M20 38C12 28 7 22 7 15a13 13 0 0 1 26 0c0 7-5 13-13 23z" fill="${colour}" stroke="${onFill}" stroke-width="2"/>
          <circle cx="20" cy="15" r="5" fill="${onFill}"/>`,
      };
    case 'bus':
      return {
        size: 52,
        anchorY: 26,
        drawing: `<circle cx="26" cy="26" r="26" fill="${colour}" opacity=".2"/>
          <circle cx="26" cy="26" r="17" fill="${colour}" stroke="${onFill}" stroke-width="2.5"/>
          <g fill="none" stroke="${onFill}" stroke-width="1.7" stroke-linecap="round">
            <rect x="19.5" y="18.5" width="13" height="13" rx="2"/>
            <path d="M19.5 25h13M22 31.5v2M30 31.5v2M22.5 28.3h.1M29.5 28.3h.1"/>
          </g>`,
      };
  }
}

export function markerImage(marker: SceneMarker, palette: Palette) {
  const { size, anchorY, drawing } = shapeOf(marker, palette);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${drawing}</svg>`;
  return {
    size,
    anchorY,
    url: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  };
}
