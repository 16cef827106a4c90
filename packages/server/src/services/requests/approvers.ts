// Who decides a request: the rider's manager, or else the admins.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { hasReached } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { idsOf } from '../../lib/collections';
import type { Tenant, Tx } from '../context';
import { notify } from '../notifications/notify';
import { readRequests, selectRequests, toRequestFacts } from './readRequests';
import { closeApproversNotices } from './requestNews';
import { APPROVES_FOR_RIDER, updateApprovers } from './requests.sql';

type Parties = Pick<ExtraRequest, 'riderId' | 'managerId'>;

export async function approverOf(
  { db }: Tx,
  riderId: string
): Promise<string | null> {
  const approver = await db
    .createQueryBuilder(UserEntity, 'approver')
    .innerJoin('users', 'rider', APPROVES_FOR_RIDER)
    .where('rider.id = :riderId', { riderId })
    .getOne();
  return approver?.id ?? null;
}

export function publishRequestsChanged(
  tx: Tx,
  { orgId }: Tenant,
  requests: readonly Parties[]
): void {
  if (requests.length === 0) return;
  const userIds = requests.flatMap(({ riderId, managerId }) =>
    managerId ? [riderId, managerId] : [riderId]
  );
  tx.publish({ userIds, adminsOf: orgId }, 'requests:changed', null);
}

export async function askApprovers(
  tx: Tx,
  { orgId }: Tenant,
  requests: readonly ExtraRequest[]
): Promise<void> {
  const admins = await tx.db.findBy(UserEntity, {
    orgId,
    role: 'admin',
    active: true,
  });
  const adminIds = idsOf(admins);
  const notices = requests
    .filter(({ desiredAt }) => !hasReached(tx.clock.now(), desiredAt))
    .flatMap(request =>
      (request.managerId ? [request.managerId] : adminIds).map(userId => ({
        userId,
        kind: 'request_submitted' as const,
        payload: toRequestFacts(request),
      }))
    );
  await notify(tx, { orgId }, notices);
  publishRequestsChanged(tx, { orgId }, requests);
}

/** Call after users have changed. Pending requests go to whoever decides now. */
export async function followManagers(tx: Tx, tenant: Tenant): Promise<void> {
  const moved = await updateApprovers(tx.db, tenant);
  if (moved.length === 0) return;
  publishRequestsChanged(tx, tenant, moved);
  await closeApproversNotices(tx, tenant, moved, 'passed_on');
  const requests = await readRequests(
    selectRequests(tx, tenant).andWhere({ id: Any(idsOf(moved)) })
  );
  await askApprovers(tx, tenant, requests);
}
