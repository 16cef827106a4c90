// All text: a step of the type scale in a colour of the theme.

import { createContext, useContext } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  useWindowDimensions,
  type TextProps,
} from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { typeScale, type ColourName } from '../theme/theme';

type TextVariant = keyof typeof typeScale;

/** Large type is legible already, and doubled it wouldn't fit a line. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

const MAX_SCALE = { full: 2, limited: 1.4 };

/** `limited` goes around text that can neither scroll nor wrap out of the way. */
export const TextScaling = createContext<keyof typeof MAX_SCALE>('full');

/** How much body text is enlarged at this place. */
export const useTextScale = (): number =>
  Math.min(useWindowDimensions().fontScale, MAX_SCALE[useContext(TextScaling)]);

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
  const limit = MAX_SCALE[useContext(TextScaling)];
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        MAX_SCALE_BY_VARIANT[variant] ?? limit,
        limit
      )}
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
