// Shiftline's colours as CSS variables, and the system's display settings.

import type { CSSProperties } from 'react';
import { palettes, type ColourScheme } from '@shiftline/shared/look/tokens';

export const paletteStyle = (scheme: ColourScheme): CSSProperties => ({
  colorScheme: scheme,
  ...Object.fromEntries(
    Object.entries(palettes[scheme]).map(([name, colour]) => [
      `--${name}`,
      colour,
    ])
  ),
});

export const systemScheme = (): ColourScheme =>
  matchMedia('(prefers-color-scheme: dark)').matches ? 'dark' : 'light';

export const prefersReducedMotion = (): boolean =>
  matchMedia('(prefers-reduced-motion: reduce)').matches;
