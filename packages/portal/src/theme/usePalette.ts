// The current scheme's colours, for maps, which can't use CSS variables.

import { useComputedColorScheme } from '@mantine/core';
import { palettes, type Palette } from '@shiftline/shared/look/tokens';

export const useColourScheme = () =>
  useComputedColorScheme('light', { getInitialValueInEffect: false });

export const usePalette = (): Palette => palettes[useColourScheme()];
