// All text: a variant of the type scale in a theme colour.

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

/** Large variants scale less, or they wouldn't fit on a line. */
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  display: 1.3,
  title: 1.4,
  heading: 1.6,
};

const MAX_SCALE = { full: 2, limited: 1.4 };

/** Wrap text that can't scroll or wrap in `limited`, to cap its scaling. */
export const TextScaling = createContext<keyof typeof MAX_SCALE>('full');

/** The user's font scale, capped by the nearest TextScaling. */
export const useTextScale = (): number =>
  Math.min(useWindowDimensions().fontScale, MAX_SCALE[useContext(TextScaling)]);

interface Props extends TextProps {
  variant?: TextVariant;
  /** Defaults to `muted` for secondary text, and to `text` otherwise. */
  colour?: ColourName;
  centred?: boolean;
  /** Fixed-width digits, for times and counts that align or change. */
  tabular?: boolean;
}

export function Text({
  variant = 'body',
  colour = variant === 'secondary' ? 'muted' : 'text',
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
