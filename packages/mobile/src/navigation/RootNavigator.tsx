// Picks what to show from who is signed in.

import { LiveProvider } from '../context/LiveContext';
import { useAccount, useSessionState } from '../context/SessionContext';
import { SignedInProvider } from '../context/SignedInProvider';
import { useFreshData } from '../hooks/useFreshData';
import { PushDelivery } from '../screens/account/PushDelivery';
import { FirstPasswordScreen } from '../screens/auth/FirstPasswordScreen';
import { PortalPointerScreen } from '../screens/auth/PortalPointerScreen';
import { DriverNavigator } from './DriverNavigator';
import { RiderNavigator } from './RiderNavigator';
import { SignInNavigator } from './SignInNavigator';
import { ThemedNavigation } from './ThemedNavigation';

function RoleNavigator() {
  const { role } = useAccount();
  useFreshData();
  return (
    <ThemedNavigation key={role}>
      {role === 'driver' ? <DriverNavigator /> : <RiderNavigator />}
      <PushDelivery />
    </ThemedNavigation>
  );
}

function SignedInScreens() {
  const { role, mustChangePassword } = useAccount();
  if (role === 'admin') return <PortalPointerScreen />;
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
