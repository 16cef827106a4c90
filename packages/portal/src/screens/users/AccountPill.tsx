// An account's status as a pill.

import type { User } from '@shiftline/shared/contracts/admin/users';
import { millis, MINUTE_MS } from '@shiftline/shared/rules/time';
import { StatusPill } from '../../components/StatusPill';
import { useNow } from '../../hooks/useOrgTime';

export const STATUS_FILTERS = {
  active: 'Active',
  invited: 'Not signed in',
  deactivated: 'Deactivated',
};

export function AccountPill({ user }: { user: User }) {
  const now = useNow(MINUTE_MS);
  if (!user.active) return <StatusPill tone="neutral">Deactivated</StatusPill>;
  if (user.bouncedAt && !user.noMailbox)
    return <StatusPill tone="bad">Email bounced</StatusPill>;
  if (user.passwordExpiresAt && millis(user.passwordExpiresAt) <= now)
    return <StatusPill tone="warning">Slip expired</StatusPill>;
  if (user.mustChangePassword)
    return <StatusPill tone="accent">Password issued</StatusPill>;
  if (user.lastSignInAt) return <StatusPill tone="good">Active</StatusPill>;
  if (user.noMailbox)
    return <StatusPill tone="warning">Needs a slip</StatusPill>;
  return <StatusPill tone="accent">Invited</StatusPill>;
}
