// Turns a style sheet that depends on colours into a hook.

import { StyleSheet } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { Colours } from './theme';

export function createStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colours: Colours) => Styles
): () => Styles {
  const sheets = new Map<Colours, Styles>();

  return function useStyles() {
    const { colours } = useTheme();
    const sheet = sheets.get(colours) ?? StyleSheet.create(build(colours));
    sheets.set(colours, sheet);
    return sheet;
  };
}
