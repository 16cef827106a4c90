// A screen's main buttons, fixed at the bottom.

import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { space } from '../theme/theme';
import { TextScaling } from './Text';

export function FooterBar({ children }: PropsWithChildren) {
  const styles = useStyles();
  const paddingBottom = Math.max(useBottomInset() + space.sm, space.md);
  return (
    <View style={[styles.bar, { paddingBottom }]}>
      <TextScaling value="limited">{children}</TextScaling>
    </View>
  );
}

const useStyles = createStyles(colours => ({
  bar: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colours.line,
    backgroundColor: colours.card,
  },
}));
