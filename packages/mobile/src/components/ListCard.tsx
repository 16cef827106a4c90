// A card of rows with dividers, alone or under a section title.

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
import { Text } from './Text';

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

export function SectionTitle({ children }: PropsWithChildren) {
  const styles = useStyles();
  return (
    <Text role="heading" variant="section" colour="muted" style={styles.title}>
      {children}
    </Text>
  );
}

/** Renders nothing without rows. */
export function ListSection({
  title,
  children,
}: PropsWithChildren<{ title: string }>) {
  if (Children.toArray(children).length === 0) return null;
  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>{children}</ListCard>
    </>
  );
}

const useStyles = createStyles(colours => ({
  divider: {
    height: 1,
    marginHorizontal: space.lg,
    backgroundColor: colours.line,
  },
  // Closer to its own rows than to the section above.
  title: {
    marginTop: space.sm,
    marginBottom: -space.xs,
    paddingHorizontal: space.xs,
  },
}));
