// Three figures in a row, each with its label.

import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';
import { Card } from './Card';
import { Text, TextGrowth } from './Text';

interface Props {
  figures: { value: string | number; label: string }[];
}

export function Figures({ figures }: Props) {
  return (
    <View style={styles.row}>
      {figures.map(({ value, label }) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          padded={false}
          style={styles.figure}
        >
          <TextGrowth value="limited">
            <Text variant="heading" centred tabular>
              {value}
            </Text>
            <Text variant="secondary" colour="muted" centred>
              {label}
            </Text>
          </TextGrowth>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  figure: { flex: 1, paddingVertical: space.md, paddingHorizontal: space.xs },
});
