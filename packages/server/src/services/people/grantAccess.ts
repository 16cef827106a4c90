// The two ways an admin lets someone in: an invitation, or a sign-in slip with
// a temporary password.

import { SLIP_LIFETIME_DAYS } from '@shiftline/shared/contracts/admin/slips';
import type { UserSelection } from '@shiftline/shared/contracts/admin/users';
import { addDays, instantAt, localDate } from '@shiftline/shared/rules/time';
import { firstFew } from '@shiftline/shared/words/phrase';
import pLimit from 'p-limit';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import { conflict, found } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import { inTransaction, type Caller, type Context } from '../context';
import { changeSetup } from '../organisations/lockSetup';
import { readOrganisation } from '../organisations/readOrganisation';
import { hashPassword, makeReadableSecret } from './auth/passwords';
import { resetRateLimit } from './auth/rateLimits';
import { endSignIns } from './auth/signIns';
import { inviteUsers } from './invitations';
import { readSelectedUsers, readUser } from './readUsers';

/** All slips share one hashing thread, which leaves the rest to sign-ins. */
const oneAtATime = pLimit(1);

async function readActiveUser(ctx: Context, caller: Caller, id: string) {
  const user = await readUser(ctx, caller, id);
  if (!user.active) throw conflict('deactivated', { name: user.fullName });
  return user;
}

export const resendInvitation = (ctx: Context, caller: Caller, id: string) =>
  changeSetup(ctx, caller, async tx => {
    const { fullName, noMailbox } = await readActiveUser(tx, caller, id);
    if (noMailbox) throw conflict('no_mailbox', { name: fullName });
    await inviteUsers(tx, caller, [id]);
    await recordActivity(tx, caller, 'user.invited', id, { name: fullName });
  });

/** Their own slip would sign the admin out before they could read it. */
const canGetSlip =
  (caller: Caller) => (user: { id: string; active: boolean }) =>
    user.active && user.id !== caller.id;

export async function previewSlips(
  ctx: Context,
  caller: Caller,
  selection: UserSelection
) {
  const selected = await readSelectedUsers(ctx, caller, selection);
  const items = selected.filter(canGetSlip(caller)).map(user => ({
    id: user.id,
    noMailbox: user.noMailbox,
    isSetUp: user.lastSignInAt !== null && !user.mustChangePassword,
  }));
  return { items, skipped: selected.length - items.length };
}

export async function issueSlips(
  ctx: Context,
  caller: Caller,
  userIds: string[]
) {
  const selected = await readSelectedUsers(ctx, caller, { userIds });
  const { timezone } = await readOrganisation(ctx, caller);
  const today = localDate(ctx.clock.now(), timezone);
  const expiresAt = instantAt(
    addDays(today, SLIP_LIFETIME_DAYS),
    '23:59',
    timezone
  );
  const slips = selected
    .filter(canGetSlip(caller))
    .map(({ id, fullName, email, staffNumber, routeName, role, language }) => ({
      id,
      fullName,
      email,
      staffNumber,
      routeName,
      role,
      language,
      password: makeReadableSecret(3),
      expiresAt,
    }));
  const [first] = slips;
  if (!first) return [];

  // Before any lock is taken, since this is the slow part.
  const hashes = new Map<string, string>();
  for (const { id, password } of slips)
    hashes.set(id, await oneAtATime(hashPassword, password));

  await inTransaction(ctx, async tx => {
    const ids = idsOf(slips).sort();
    for (const id of ids)
      await tx.db.update(UserEntity, id, {
        passwordHash: hashes.get(id),
        mustChangePassword: true,
        passwordExpiresAt: expiresAt,
      });
    await endSignIns(tx, ids);
    await resetRateLimit(tx, 'password', ...slips.map(({ email }) => email));
    await recordActivity(
      tx,
      caller,
      'user.passwordIssued',
      ids.length === 1 ? first.id : null,
      {
        name: firstFew(slips.map(({ fullName }) => fullName)),
      }
    );
  });
  return slips;
}

export async function issueSlip(ctx: Context, caller: Caller, id: string) {
  if (id === caller.id) throw conflict('own_account.password');
  await readActiveUser(ctx, caller, id);
  const [slip] = await issueSlips(ctx, caller, [id]);
  return found(slip, 'user');
}
