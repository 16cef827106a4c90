// A ListRow that stands alone on a sheet or a card.

import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius } from '../theme/theme';
import { ListRow } from './ListRow';

export function OutlinedRow(row: ComponentProps<typeof ListRow>) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <ListRow {...row} />
    </View>
  );
}

const useStyles = createStyles(colours => ({
  frame: { borderWidth: 1, borderRadius: radius.lg, borderColor: colours.line },
}));
