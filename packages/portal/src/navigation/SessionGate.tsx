// Shows the portal to a signed-in admin and sign-in to anyone else. The address
// stays as it is, so a link still leads to its page afterwards.

import { SessionContext } from '../context/SessionContext';
import { useSession, useSessionRestore } from '../hooks/useSession';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { StartingScreen } from '../screens/system/StartingScreen';
import { Shell } from './Shell';

export function SessionGate() {
  const { account } = useSession();
  const { failure, retry } = useSessionRestore();

  if (account === undefined)
    return <StartingScreen failure={failure} onRetry={retry} />;
  if (account === null) return <SignInScreen />;
  if (account.mustChangePassword) return <NewPasswordScreen />;
  return (
    <SessionContext value={account}>
      <Shell key={account.id} />
    </SessionContext>
  );
}
