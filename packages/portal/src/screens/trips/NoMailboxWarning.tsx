// Names the people who get no email, with the numbers to ring them on.

import { Group, Stack } from '@mantine/core';
import type { Reach } from '@shiftline/shared/contracts/admin/reach';
import { systemApi } from '@shiftline/shared/contracts/system';
import { listNames } from '@shiftline/shared/rules/names';
import { Banner } from '../../components/Banner';
import { MobileLink } from '../../components/MobileLink';
import { useApiQuery } from '../../hooks/queries/api';

const MAX_NAMED = 40;

export function NoMailboxWarning({ reach }: { reach: Reach | undefined }) {
  const { noMailbox: names = [], toRing = [] } = reach ?? {};
  const texts = useApiQuery(
    systemApi.texts,
    toRing.length > 0 ? undefined : null
  );
  if (names.length === 0) return null;
  return (
    <Banner tone="warning">
      <b>{listNames(names, MAX_NAMED)}</b> {names.length === 1 ? 'has' : 'have'}{' '}
      no mailbox
      {toRing.length > 0 && texts.data?.enabled
        ? '. The numbers below get a text only for urgent news of a trip today or tomorrow. The rest waits in the app.'
        : ', and will only see this on opening the app. Tell them yourself if it’s urgent.'}
      {toRing.length > 0 && (
        <Stack
          component="ul"
          aria-label="To ring"
          gap={6}
          mt="xs"
          mb={0}
          p={0}
          mah={160}
          style={{ overflowY: 'auto' }}
        >
          {toRing.map(({ fullName, mobile }, index) => (
            <Group
              key={index}
              component="li"
              justify="space-between"
              wrap="nowrap"
            >
              {fullName}
              <MobileLink mobile={mobile} />
            </Group>
          ))}
        </Stack>
      )}
    </Banner>
  );
}
