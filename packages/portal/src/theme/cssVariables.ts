// Publishes each palette as `--colour-*`, and points Mantine's variables at it.

import type { CSSVariablesResolver } from '@mantine/core';
import {
  darkPalette,
  lightPalette,
  type Palette,
} from '@shiftline/shared/look/tokens';
import type { Tone } from './theme';

const mix = (colour: string, other: string, percent: number) =>
  `color-mix(in srgb, ${colour}, ${other} ${percent}%)`;

const prefixed = (prefix: string, values: Record<string, string>) =>
  Object.fromEntries(
    Object.entries(values).map(([name, value]) => [`${prefix}-${name}`, value])
  );

const tone = (name: Tone, text: string, tint: string, fill: string) =>
  prefixed(`--mantine-color-${name}`, {
    text,
    filled: fill,
    'filled-hover': mix(fill, lightPalette.text, 14),
    light: tint,
    'light-hover': mix(tint, text, 4),
    'light-color': text,
    outline: text,
    'outline-hover': tint,
  });

const fieldBorder = (palette: Palette) => mix(palette.line, palette.muted, 25);

const paletteVariables = (palette: Palette) => ({
  ...prefixed('--colour', palette),
  ...tone('accent', palette.accent, palette.accentTint, palette.accentFill),
  // White text needs the light palette's deeper fills in both schemes.
  ...tone('good', palette.good, palette.goodTint, lightPalette.good),
  ...tone(
    'warning',
    palette.warning,
    palette.warningTint,
    lightPalette.warning
  ),
  ...tone('bad', palette.bad, palette.badTint, lightPalette.bad),
  ...tone('neutral', palette.muted, palette.inset, lightPalette.muted),
  ...prefixed('--mantine-color', {
    body: palette.card,
    text: palette.text,
    bright: palette.text,
    dimmed: palette.muted,
    placeholder: palette.muted,
    error: palette.bad,
    anchor: palette.accent,
    default: palette.inset,
    'default-hover': mix(palette.inset, palette.text, 6),
    'default-color': palette.text,
    'default-border': palette.line,
    disabled: palette.inset,
    'disabled-color': palette.muted,
  }),
});

export const cssVariables: CSSVariablesResolver = () => ({
  variables: {},
  // Mantine's stylesheets name shades of its grey scales directly.
  light: {
    ...paletteVariables(lightPalette),
    ...prefixed('--mantine-color-gray', {
      0: lightPalette.page,
      1: lightPalette.inset,
      2: lightPalette.inset,
      3: lightPalette.line,
      4: fieldBorder(lightPalette),
      6: lightPalette.muted,
      7: lightPalette.muted,
    }),
  },
  dark: {
    ...paletteVariables(darkPalette),
    ...prefixed('--mantine-color-dark', {
      0: darkPalette.text,
      1: darkPalette.muted,
      2: darkPalette.muted,
      3: darkPalette.muted,
      4: fieldBorder(darkPalette),
      5: darkPalette.line,
      6: mix(darkPalette.card, darkPalette.inset, 50),
      7: darkPalette.card,
      8: darkPalette.page,
    }),
  },
});
