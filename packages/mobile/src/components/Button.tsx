// A labelled button, which can be busy or disabled with a reason.

import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { flexRow, heights, radius, space, tones } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { foreground: 'onFill', background: 'accentFill' },
  tinted: tones.accent,
  neutral: { foreground: 'text', background: 'inset' },
  /** For use on a tinted card. */
  card: { foreground: 'text', background: 'card' },
  danger: tones.bad,
  inverse: { foreground: 'page', background: 'text' },
  plain: { foreground: 'accent', background: undefined },
} as const;

const LABELS = {
  compact: 'strong',
  regular: 'label',
  large: 'subheading',
} as const;

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props extends Action {
  icon?: LucideIcon;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof heights;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button, and is shown under it. */
  disabledReason?: string;
  /** Grows to fill a ButtonRow. */
  grow?: boolean;
  /** For a screen reader, where several buttons share a label. */
  spokenLabel?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'regular',
  busy = false,
  disabledReason,
  disabled = Boolean(disabledReason),
  grow,
  spokenLabel = label,
}: Props) {
  const { colours } = useTheme();
  const { foreground, background } =
    disabled && variant !== 'plain' ? tones.neutral : VARIANTS[variant];
  const colour = disabled ? 'muted' : foreground;

  return (
    <View style={[styles.frame, grow && styles.grow]}>
      <Touchable
        aria-label={spokenLabel}
        aria-busy={busy}
        disabled={disabled || busy}
        onPress={onPress}
        style={[
          styles.button,
          size === 'compact' && styles.compact,
          { minHeight: heights[size] },
          background && { backgroundColor: colours[background] },
        ]}
      >
        <View style={[styles.content, busy && styles.hidden]}>
          {icon && <Icon icon={icon} colour={colour} />}
          <Text
            variant={LABELS[size]}
            colour={colour}
            centred
            style={styles.label}
          >
            {label}
          </Text>
        </View>
        {busy && (
          <ActivityIndicator
            aria-hidden
            color={colours[colour]}
            style={StyleSheet.absoluteFill}
          />
        )}
      </Touchable>
      {disabled && disabledReason ? (
        <Text variant="secondary" centred>
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

/** Buttons side by side. They stack when their labels no longer fit. */
export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  frame: { gap: space.sm, maxWidth: '100%' },
  grow: { flexGrow: 1, minWidth: '42%' },
  button: {
    justifyContent: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.lg - 2,
  },
  compact: { paddingHorizontal: space.lg, borderRadius: radius.xl },
  content: { ...flexRow, justifyContent: 'center', gap: 6 },
  label: { flexShrink: 1, minWidth: 0 },
  hidden: { opacity: 0 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
