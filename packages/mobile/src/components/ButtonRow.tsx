// Buttons side by side, which stack when their labels no longer fit.

import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';

export function ButtonRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
