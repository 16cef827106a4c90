// A screen in colours of its own, edge to edge, whose content scrolls when it
// doesn't fit.

import type { PropsWithChildren, ReactNode } from 'react';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ThemeScope } from '../context/ThemeContext';
import { space, themes } from '../theme/theme';

interface Props extends PropsWithChildren {
  theme: keyof typeof themes;
  ground: string;
  /** Fills the screen behind the content. */
  backdrop?: ReactNode;
}

export function FullScreen({ theme, ground, backdrop, children }: Props) {
  const insets = useSafeAreaInsets();
  const isDark = themes[theme].scheme === 'dark';
  const padding = {
    paddingTop: insets.top + space.sm,
    paddingBottom: insets.bottom + space.lg,
  };

  return (
    <ThemeScope name={theme}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <View style={[styles.screen, { backgroundColor: ground }]}>
        <View style={StyleSheet.absoluteFill}>{backdrop}</View>
        <ScrollView
          bounces={false}
          contentContainerStyle={[styles.content, padding]}
        >
          {children}
        </ScrollView>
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
    overflow: 'hidden',
  },
});
