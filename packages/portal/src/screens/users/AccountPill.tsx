// An account's status as a pill.

import type { User } from '@shiftline/shared/contracts/admin/users';
import { StatusPill } from '../../components/StatusPill';

export const STATUS_FILTERS = {
  active: 'Active',
  invited: 'Not signed in',
  deactivated: 'Deactivated',
};

export function AccountPill({ user }: { user: User }) {
  if (!user.active) return <StatusPill tone="neutral">Deactivated</StatusPill>;
  if (user.bouncedAt && !user.noMailbox)
    return <StatusPill tone="bad">Email bounced</StatusPill>;
  if (user.mustChangePassword)
    return <StatusPill tone="accent">Password issued</StatusPill>;
  if (user.lastSignInAt) return <StatusPill tone="good">Active</StatusPill>;
  if (user.noMailbox)
    return <StatusPill tone="warning">Needs a password</StatusPill>;
  return <StatusPill tone="accent">Invited</StatusPill>;
}
