// The steps that every change of a request shares: lock, update, record.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { formatDate } from '@shiftline/shared/rules/time';
import type { KeyUnder } from '@shiftline/shared/words/phrase';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { UserEntity } from '../../db/entities/User';
import { conflict, found } from '../../lib/refusal';
import { recordActivity } from '../activity/recordActivity';
import type { Caller, Tx } from '../context';
import { publishRequestsChanged } from './approvers';
import { readRequest } from './readRequests';

const lock = { mode: 'for_no_key_update' } as const;

/** Also blocks the rider's own bookings while a seat is chosen for them. */
export async function lockRequester({ db }: Tx, id: string): Promise<void> {
  await db.findOne(UserEntity, { select: { id: true }, where: { id }, lock });
}

/** The request as it is under the lock. */
export async function lockRequest(
  tx: Tx,
  caller: Caller,
  id: string
): Promise<ExtraRequest> {
  const where = { id, orgId: caller.orgId };
  const { riderId } = found(
    await tx.db.findOneBy(ExtraRequestEntity, where),
    'request'
  );
  await lockRequester(tx, riderId);
  await tx.db.findOne(ExtraRequestEntity, { where, lock });
  return readRequest(tx, caller, id);
}

export async function updateRequest(
  tx: Tx,
  caller: Caller,
  id: string,
  changes: Partial<ExtraRequestEntity>
): Promise<ExtraRequest> {
  await tx.db.update(ExtraRequestEntity, id, changes);
  const request = await readRequest(tx, caller, id);
  publishRequestsChanged(tx, caller, [request]);
  return request;
}

export const alreadySettled = ({
  status,
  riderName,
  decidedByName,
}: ExtraRequest) =>
  status === 'withdrawn'
    ? conflict('already_settled.withdrawn', { name: riderName })
    : conflict(
        `already_settled.${status === 'approved' ? status : 'declined'}`,
        { name: decidedByName ?? '' }
      );

/** Only admins' decisions are listed in the activity record. */
export async function recordRequest(
  tx: Tx,
  caller: Caller,
  action: KeyUnder<'activity.request'>,
  { id, riderName, date, desiredTime }: ExtraRequest
): Promise<void> {
  if (caller.role !== 'admin') return;
  await recordActivity(tx, caller, `request.${action}`, id, {
    rider: riderName,
    date: formatDate(date),
    time: desiredTime,
  });
}
