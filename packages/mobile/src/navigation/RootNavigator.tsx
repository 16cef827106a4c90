// Picks what to show from who is signed in.

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { LiveProvider } from '../context/LiveContext';
import { useAccount, useSessionState } from '../context/SessionContext';
import { SignedInProvider } from '../context/SignedInProvider';
import { useTheme } from '../context/ThemeContext';
import { useAutoRefresh } from '../hooks/queries/autoRefresh';
import { usePushChannel } from '../hooks/usePushChannel';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { FirstPasswordScreen } from '../screens/auth/FirstPasswordScreen';
import { PortalLinkScreen } from '../screens/auth/PortalLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { useOpenNotification } from '../screens/inbox/useOpenNotification';
import { DriverNavigator } from './DriverNavigator';
import { RiderNavigator } from './RiderNavigator';
import { Stack, useStackOptions } from './stack';

function RoleNavigator() {
  const { role } = useAccount();
  useAutoRefresh();
  return (
    <ThemedNavigation key={role}>
      {role === 'driver' ? <DriverNavigator /> : <RiderNavigator />}
      <PushDelivery />
    </ThemedNavigation>
  );
}

function SignedInScreens() {
  const { role, mustChangePassword } = useAccount();
  if (role === 'admin') return <PortalLinkScreen />;
  if (mustChangePassword) return <FirstPasswordScreen />;
  return (
    <LiveProvider>
      <RoleNavigator />
    </LiveProvider>
  );
}

export function RootNavigator() {
  const state = useSessionState();
  return state.account ? (
    <SignedInProvider key={state.account.id} {...state}>
      <SignedInScreens />
    </SignedInProvider>
  ) : (
    <ThemedNavigation>
      <SignInNavigator />
    </ThemedNavigation>
  );
}

function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
    </Stack.Navigator>
  );
}

function ThemedNavigation({ children }: { children: ReactNode }) {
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

function PushDelivery() {
  usePushChannel(useOpenNotification('tray'));
  return null;
}
