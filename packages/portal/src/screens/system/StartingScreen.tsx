// What shows until the portal knows who is signed in.

import { Box, Center, Loader } from '@mantine/core';
import { Brand } from '../../components/Brand';
import { LoadFailure } from '../../components/LoadFailure';

interface StartingScreenProps {
  failure: unknown;
  onRetry: () => void;
}

export function StartingScreen({ failure, onRetry }: StartingScreenProps) {
  return (
    <Center component="main" mih="100dvh">
      <Box pos="absolute" top={22} left={22}>
        <Brand caption="Admin portal" />
      </Box>
      {failure ? (
        <LoadFailure error={failure} onRetry={onRetry} />
      ) : (
        <Loader role="status" aria-label="Loading" />
      )}
    </Center>
  );
}
