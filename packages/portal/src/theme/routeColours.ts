// Colours that tell routes apart on a map.

import { palettes, type ColourScheme } from '@shiftline/shared/look/tokens';

const OTHER_HUES: Record<ColourScheme, string[]> = {
  light: ['#0E8C84', '#8B4FD8', '#C2560C', '#C22F7E', '#5A7D12'],
  dark: ['#14A096', '#9D68E8', '#DB6B1D', '#DC4E98', '#6F9A1B'],
};

export function routeColour(index: number, scheme: ColourScheme): string {
  const hues = OTHER_HUES[scheme];
  return hues[(index % (hues.length + 1)) - 1] ?? palettes[scheme].accentFill;
}
