// Shows the portal to a signed-in admin and sign-in to anyone else. The URL
// stays as it is, so a link still leads to its page afterwards.

import { Box, Center, Loader } from '@mantine/core';
import { Brand } from '../components/Brand';
import { LoadError } from '../components/LoadError';
import { SessionContext } from '../context/SessionContext';
import { useSession, useSessionRestore } from '../hooks/queries/session';
import { NewPasswordScreen } from '../screens/auth/NewPasswordScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { Shell } from './Shell';

export function SessionGate() {
  const { account } = useSession();
  const { error, retry } = useSessionRestore();

  if (account === undefined)
    return (
      <Center component="main" mih="100dvh">
        <Box pos="absolute" top={22} left={22}>
          <Brand caption="Admin portal" />
        </Box>
        {error ? (
          <LoadError error={error} onRetry={retry} />
        ) : (
          <Loader role="status" aria-label="Loading" />
        )}
      </Center>
    );
  if (account === null) return <SignInScreen />;
  if (account.mustChangePassword) return <NewPasswordScreen />;
  return (
    <SessionContext value={account}>
      <Shell key={account.id} />
    </SessionContext>
  );
}
