// What every form field shares: a label above, a box, and an error or hint.

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useScreenReaderAlert } from '../hooks/useScreenReaderAlert';
import { createStyles } from '../theme/createStyles';
import { flexRow, heights, radius, space } from '../theme/theme';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
}

interface Props extends FieldFrameProps, PropsWithChildren {
  /** A character count, shown at the end of the label's line. */
  counter?: string;
}

export function FieldFrame({ label, error, hint, counter, children }: Props) {
  const styles = useFieldStyles();
  useScreenReaderAlert(error);
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        {counter ? (
          <Text variant="secondary" tabular>
            {counter}
          </Text>
        ) : null}
      </View>
      {children}
      {error || hint ? (
        <Text
          role={error ? 'alert' : undefined}
          variant="secondary"
          colour={error ? 'bad' : 'muted'}
        >
          {error || hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useFieldStyles = createStyles(colours => ({
  field: { gap: space.xs },
  heading: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  label: { flex: 1, fontSize: 14 },
  box: {
    ...flexRow,
    gap: 10,
    minHeight: heights.regular,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  focused: {
    borderColor: colours.accent,
    boxShadow: `0 0 0 1px ${colours.accent}`,
  },
  invalid: { borderColor: colours.bad },
}));
