// Names the people who get no email, so that an admin can phone them.

import { listNames } from '@shiftline/shared/rules/names';
import { Banner } from '../../components/Banner';

const MAX_NAMED = 40;

export function NoMailboxWarning({
  names = [],
}: {
  names?: readonly string[];
}) {
  if (names.length === 0) return null;
  return (
    <Banner tone="warning">
      <b>{listNames(names, MAX_NAMED)}</b> {names.length === 1 ? 'has' : 'have'}{' '}
      no mailbox, and will only see this on opening the app. Tell them yourself
      if it’s urgent.
    </Banner>
  );
}

export const namesWithoutMailbox = (
  people: readonly { fullName: string; noMailbox: boolean }[]
) =>
  people.filter(({ noMailbox }) => noMailbox).map(({ fullName }) => fullName);
