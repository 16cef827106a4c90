// An edge-to-edge screen with its own theme and scrolling content.

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../context/ThemeContext';
import { space, themes } from '../theme/theme';
import { TextScaling } from './Text';

interface Props extends PropsWithChildren {
  theme: keyof typeof themes;
  background: string;
  /** Fills the screen behind the content. */
  backdrop?: ReactNode;
  /** These two stay in view while the content scrolls. */
  header?: ReactNode;
  footer?: ReactNode;
}

export function FullScreen({
  theme,
  background,
  backdrop,
  header,
  footer,
  children,
}: Props) {
  const insets = useSafeAreaInsets();
  const isDark = themes[theme].scheme === 'dark';
  const bottom = { paddingBottom: insets.bottom + space.lg };

  return (
    <ThemeScope name={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View
        style={[
          styles.screen,
          { backgroundColor: background, paddingTop: insets.top },
        ]}
      >
        <View style={[StyleSheet.absoluteFill, { top: insets.top }]}>
          {backdrop}
        </View>
        {header ? (
          <View style={styles.header}>
            <TextScaling value="limited">{header}</TextScaling>
          </View>
        ) : null}
        <ScrollView
          keyboardShouldPersistTaps="handled"
          bounces={false}
          // Focusable, so that a keyboard can scroll content without controls.
          tabIndex={footer ? 0 : undefined}
          contentContainerStyle={[styles.content, !footer && bottom]}
        >
          {children}
        </ScrollView>
        {footer ? (
          <View
            style={[
              styles.footer,
              bottom,
              Boolean(header) && {
                borderTopWidth: 1,
                borderTopColor: themes[theme].colours.line,
              },
            ]}
          >
            <TextScaling value="limited">{footer}</TextScaling>
          </View>
        ) : null}
      </View>
    </ThemeScope>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    overflow: 'hidden',
  },
  header: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.md },
});
