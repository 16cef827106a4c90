// A short status on a tinted background.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { flexRow, radius, space, tones, type Tone } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  label: string;
  tone?: Tone;
  icon?: LucideIcon;
  /** Marks something live. */
  dot?: boolean;
}

export function Pill({ label, tone = 'neutral', icon, dot }: Props) {
  const { colours } = useTheme();
  const { foreground, background } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: colours[background] }]}>
      {dot && (
        <View style={[styles.dot, { backgroundColor: colours[foreground] }]} />
      )}
      {icon && <Icon icon={icon} size={14} colour={foreground} />}
      <Text variant="caption" colour={foreground} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    ...flexRow,
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.lg,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
  label: { flexShrink: 1, minWidth: 0 },
});
