// Shiftline's colours, spacing and radii, for the phone, the portal and mail.

export const lightPalette = {
  accent: '#0761E0',
  accentFill: '#0761E0',
  accentTint: '#E9F1FE',
  onFill: '#FFFFFF',
  page: '#F4F5F8',
  card: '#FFFFFF',
  inset: '#E9EBF0',
  line: '#E2E5EA',
  text: '#0E1116',
  muted: '#5D6572',
  good: '#137A3D',
  goodTint: '#E3F6EA',
  warning: '#8F5400',
  warningTint: '#FFF2D9',
  bad: '#C4271D',
  badTint: '#FDE9E7',
  featureFrom: '#0B1220',
  featureTo: '#1B2C4F',
};

export type Palette = typeof lightPalette;

export const darkPalette: Palette = {
  ...lightPalette,
  accent: '#6AA8FF',
  accentFill: '#1F6FEB',
  accentTint: '#17294A',
  page: '#101216',
  card: '#1C1F25',
  inset: '#2A2E36',
  line: '#2E323A',
  text: '#F4F6F9',
  muted: '#9CA4B1',
  good: '#52D283',
  goodTint: '#14301F',
  warning: '#F5B942',
  warningTint: '#382A0E',
  bad: '#FF7A70',
  badTint: '#3C1A18',
};

export const palettes = { light: lightPalette, dark: darkPalette };
export type ColourScheme = keyof typeof palettes;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { sm: 8, md: 12, lg: 16, xl: 22 } as const;
