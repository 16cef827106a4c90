// A screen's background, which avoids the status bar and the keyboard.

import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../theme/createStyles';

export function Page({ children }: PropsWithChildren) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.page, { paddingTop: top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(colours => ({
  page: { flex: 1, backgroundColor: colours.page },
}));
