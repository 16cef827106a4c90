// A card of rows with a line between them.

import {
  Children,
  Fragment,
  isValidElement,
  type PropsWithChildren,
} from 'react';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { space } from '../theme/theme';
import { Card } from './Card';

export function ListCard({ children }: PropsWithChildren) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padded={false}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  divider: {
    height: 1,
    marginHorizontal: space.lg,
    backgroundColor: colours.line,
  },
}));
