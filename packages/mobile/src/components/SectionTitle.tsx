// The small capitals above a group of rows.

import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { Text } from './Text';

export function SectionTitle({ children }: PropsWithChildren) {
  return (
    <Text role="heading" variant="section" colour="muted" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  // Within a screen's even gaps, it sits nearer to what it names.
  title: {
    marginTop: space.sm,
    marginBottom: -space.xs,
    paddingHorizontal: space.xs,
  },
});
