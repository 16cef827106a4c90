// Whom a change or a message reaches, and who among them gets no mail.

import type { Reach } from '../contracts/admin/reach';
import type { User } from '../contracts/admin/users';
import { compareNames } from './search';

export function reachOf(
  people: readonly Pick<User, 'fullName' | 'noMailbox' | 'mobile'>[]
): Reach {
  const withoutMail = people
    .filter(({ noMailbox }) => noMailbox)
    .sort((a, b) => compareNames(a.fullName, b.fullName));
  return {
    people: people.length,
    noMailbox: withoutMail.map(({ fullName }) => fullName),
    toRing: withoutMail.flatMap(({ fullName, mobile }) =>
      mobile ? { fullName, mobile } : []
    ),
  };
}
