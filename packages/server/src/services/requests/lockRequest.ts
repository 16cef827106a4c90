// Takes a request's lock, after its rider's. That one also holds back the
// rider's own bookings while a seat is chosen for them.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { ExtraRequestEntity } from '../../db/entities/ExtraRequest';
import { UserEntity } from '../../db/entities/User';
import type { Caller, Tx } from '../context';
import { conflict, found } from '../../lib/refusal';
import { publishRequestsChanged } from './approvers';
import { readRequest } from './readRequests';

const lock = { mode: 'for_no_key_update' } as const;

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
    'Request'
  );
  await lockRequester(tx, riderId);
  await tx.db.findOne(ExtraRequestEntity, { where, lock });
  return readRequest(tx, caller, id);
}

export async function amendRequest(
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
  conflict(
    'already_settled',
    `${status === 'withdrawn' ? riderName : decidedByName} has already ${status} this request`
  );
