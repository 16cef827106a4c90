// The phone's colours, sizes and type scale, built on the shared tokens.

import type { TextStyle } from 'react-native';
import {
  darkPalette,
  lightPalette,
  type ColourScheme,
} from '@shiftline/shared/look/tokens';

export { radius, space } from '@shiftline/shared/look/tokens';

const light = {
  ...lightPalette,
  /** Decoration only: too pale for text. */
  faint: '#A9B0BC',
  raised: lightPalette.card,
  pin: lightPalette.text,
  scrim: 'rgba(8, 11, 17, 0.55)',
  shadow: 'rgba(8, 11, 17, 0.16)',
};

export type Colours = typeof light;
export type ColourName = keyof Colours;

const dark: Colours = {
  ...light,
  ...darkPalette,
  faint: '#6B7380',
  raised: '#414753',
  shadow: 'rgba(0, 0, 0, 0.45)',
};

/** The colours of the feature card, which is dark in both schemes. */
const feature: Colours = {
  ...dark,
  page: dark.featureFrom,
  card: dark.featureTo,
  text: dark.onFill,
  muted: '#C3CDE0',
  accent: '#8FBCFF',
  accentTint: 'rgba(106, 168, 255, 0.18)',
  goodTint: 'rgba(82, 210, 131, 0.16)',
  warningTint: 'rgba(245, 185, 66, 0.16)',
  inset: 'rgba(255, 255, 255, 0.14)',
};

export interface Theme {
  scheme: ColourScheme;
  colours: Colours;
}

export const themes = {
  light: { scheme: 'light', colours: light },
  dark: { scheme: 'dark', colours: dark },
  feature: { scheme: 'dark', colours: feature },
} satisfies Record<string, Theme>;

export const tones = {
  neutral: { foreground: 'muted', background: 'inset' },
  accent: { foreground: 'accent', background: 'accentTint' },
  good: { foreground: 'good', background: 'goodTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  bad: { foreground: 'bad', background: 'badTint' },
} as const;

export type Tone = keyof typeof tones;

export const heights = { compact: 44, regular: 50, large: 60 } as const;

/** Children side by side, centred vertically. */
export const flexRow = { flexDirection: 'row', alignItems: 'center' } as const;
export const wrappingRow = { ...flexRow, flexWrap: 'wrap' } as const;

export const fonts = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
} as const;

const face = (
  fontFamily: string,
  fontSize: number,
  lineHeight: number,
  letterSpacing = 0
) => ({ fontFamily, fontSize, lineHeight, letterSpacing });

export const typeScale = {
  display: face(fonts.bold, 52, 60, -1.5),
  title: face(fonts.bold, 30, 36, -0.7),
  heading: face(fonts.bold, 22, 28, -0.4),
  subheading: face(fonts.semiBold, 18, 24, -0.2),
  label: face(fonts.semiBold, 16, 21, -0.1),
  body: face(fonts.regular, 15, 21),
  strong: face(fonts.semiBold, 15, 21),
  secondary: face(fonts.regular, 13, 18),
  caption: face(fonts.semiBold, 12, 16),
  section: { ...face(fonts.semiBold, 12, 16, 0.6), textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;
