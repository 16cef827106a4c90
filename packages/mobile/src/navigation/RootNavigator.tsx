// Chooses the navigator from the session and the user's role.

import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import type { Account } from '@shiftline/shared/contracts/me';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { ErrorBoundary } from '../components/ErrorBoundary';
import { LiveProvider } from '../context/LiveContext';
import { QuestionProvider } from '../context/QuestionContext';
import {
  AccountContext,
  useAccount,
  useSessionState,
} from '../context/SessionContext';
import { useTheme } from '../context/ThemeContext';
import { ToastProvider } from '../context/ToastContext';
import { useAutoRefresh } from '../hooks/queries/autoRefresh';
import { usePushChannel } from '../hooks/usePushChannel';
import { CodeScreen } from '../screens/auth/CodeScreen';
import { FirstPasswordScreen } from '../screens/auth/FirstPasswordScreen';
import { PortalLinkScreen } from '../screens/auth/PortalLinkScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { SlipScreen } from '../screens/auth/SlipScreen';
import { useOpenNotification } from '../screens/inbox/useOpenNotification';
import type { UserCache } from '../services/userCache';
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
    <ToastProvider>
      <ThemedNavigation>
        <SignInNavigator />
      </ThemedNavigation>
    </ToastProvider>
  );
}

function SignInNavigator() {
  return (
    <Stack.Navigator screenOptions={useStackOptions()}>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="Code" component={CodeScreen} />
      <Stack.Screen name="Slip" component={SlipScreen} />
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

interface SignedInProviderProps extends PropsWithChildren {
  account: Account;
  cache: UserCache;
}

/** Provides the account and its query cache. */
function SignedInProvider({ account, cache, children }: SignedInProviderProps) {
  return (
    <AccountContext value={account}>
      <PersistQueryClientProvider
        client={cache.client}
        persistOptions={cache.persistOptions}
      >
        <ErrorBoundary onRetry={() => cache.client.clear()}>
          <ToastProvider>
            <QuestionProvider>{children}</QuestionProvider>
          </ToastProvider>
        </ErrorBoundary>
      </PersistQueryClientProvider>
    </AccountContext>
  );
}
