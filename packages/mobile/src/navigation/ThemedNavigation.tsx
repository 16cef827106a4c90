// A navigation container in the app's colours.

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../context/ThemeContext';

export function ThemedNavigation({ children }: { children: ReactNode }) {
  const { scheme, colours } = useTheme();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        primary: colours.accent,
        background: colours.page,
        card: colours.card,
        text: colours.text,
        border: colours.line,
        notification: colours.accentFill,
      },
    }),
    [scheme, colours]
  );

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      {children}
    </NavigationContainer>
  );
}
