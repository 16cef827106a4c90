// What every form field shares: a label above, a box, and an error or hint.

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStyles } from '../theme/createStyles';
import { heights, radius, space } from '../theme/theme';
import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
}

export function FieldFrame({
  label,
  error,
  hint,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  const styles = useFieldStyles();
  useAnnouncement(error);
  return (
    <View style={styles.field}>
      <Text variant="strong" style={styles.label}>
        {label}
      </Text>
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
  label: { fontSize: 14 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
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
