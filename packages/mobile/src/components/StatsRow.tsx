// A row of numbers, each with its label.

import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';
import { Card } from './Card';
import { Text, TextScaling } from './Text';

interface Props {
  stats: { value: string | number; label: string }[];
}

export function StatsRow({ stats }: Props) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          padded={false}
          style={styles.stat}
        >
          <TextScaling value="limited">
            <Text variant="heading" centred tabular>
              {value}
            </Text>
            <Text variant="secondary" centred>
              {label}
            </Text>
          </TextScaling>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  stat: { flex: 1, paddingVertical: space.md, paddingHorizontal: space.xs },
});
