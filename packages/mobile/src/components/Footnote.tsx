// A line of small, muted text with an icon.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { flexRow, space } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Footnote({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View style={styles.note}>
      <Icon icon={icon} size={18} colour="muted" />
      <Text variant="secondary" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { ...flexRow, gap: space.sm, paddingHorizontal: space.xs },
  text: { flex: 1, minWidth: 0 },
});
