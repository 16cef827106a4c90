// All text: a step of the type scale in a colour of the theme.

import { createContext, useContext } from 'react';
import {
  Text as NativeText,
  StyleSheet,
  useWindowDimensions,
  type TextProps,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { typeScale, type ColourName } from '../theme/theme';

type TextVariant = keyof typeof typeScale;

/** Large type is legible already, and doubled it wouldn't fit a line. */
const GROWTH_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

const GROWTH = { full: 2, limited: 1.4 };

/** `limited` goes around text that can neither scroll nor wrap out of the way. */
export const TextGrowth = createContext<keyof typeof GROWTH>('full');

/** How much body text is enlarged at this place. */
export const useTextScale = (): number =>
  Math.min(useWindowDimensions().fontScale, GROWTH[useContext(TextGrowth)]);

interface Props extends TextProps {
  variant?: TextVariant;
  colour?: ColourName;
  centred?: boolean;
  /** Figures of one width, for times and counts that line up or tick. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  centred,
  tabular,
  style,
  ...rest
}: Props) {
  const { colours } = useTheme();
  const limit = GROWTH[useContext(TextGrowth)];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(GROWTH_LIMITS[variant] ?? limit, limit)}
      // Unlike View, the native Text ignores aria-live.
      accessibilityLiveRegion={
        rest['aria-live'] === 'polite' ? 'polite' : undefined
      }
      {...rest}
      style={[
        typeScale[variant],
        { color: colours[colour] },
        centred && styles.centred,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  centred: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
