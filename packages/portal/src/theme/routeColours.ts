// Colours that tell routes apart on a map.

import { palettes, type ColourScheme } from '@shiftline/shared/look/tokens';

const EXTRA_COLOURS: Record<ColourScheme, string[]> = {
  light: ['#0E8C84', '#8B4FD8', '#C2560C', '#C22F7E', '#5A7D12'],
  dark: ['#14A096', '#9D68E8', '#DB6B1D', '#DC4E98', '#6F9A1B'],
};

/** For the part of a route that lies behind its bus. */
export const TRAVELLED_COLOURS: Record<ColourScheme, string> = {
  light: '#98A2B6',
  dark: '#5F6879',
};

export function routeColour(index: number, scheme: ColourScheme): string {
  const colours = EXTRA_COLOURS[scheme];
  return (
    colours[(index % (colours.length + 1)) - 1] ?? palettes[scheme].accentFill
  );
}
