// Who decides a request: the rider's manager, or else the admins.

import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { hasReached } from '@shiftline/shared/rules/trips';
import { Any } from 'typeorm';
import { UserEntity } from '../../db/entities/User';
import { queryRows } from '../../db/sql';
import type { Tenant, Tx } from '../context';
import { notify } from '../notifications/notify';
import { idsOf } from '../../lib/collections';
import { factsOfRequest, readRequests, selectRequests } from './readRequests';

export type Parties = Pick<ExtraRequest, 'riderId' | 'managerId'>;

// A manager who was deactivated or given another role counts as none.
const RIDERS_WITH_APPROVERS = `users rider LEFT JOIN users approver
  ON approver.id = rider."managerId" AND approver.id <> rider.id
    AND approver.role = 'manager' AND approver.active`;

export async function approverOf(
  { db }: Tx,
  riderId: string
): Promise<string | null> {
  const [approver] = await queryRows<{ id: string | null }>(
    db,
    `SELECT approver.id FROM ${RIDERS_WITH_APPROVERS} WHERE rider.id = $1`,
    [riderId]
  );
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
        payload: factsOfRequest(request),
      }))
    );
  await notify(tx, { orgId }, notices);
  publishRequestsChanged(tx, { orgId }, requests);
}

/** Call after users have changed. Pending requests go to whoever decides now. */
export async function followManagers(tx: Tx, tenant: Tenant): Promise<void> {
  const moved = await queryRows<Parties & { id: string }>(
    tx.db,
    `UPDATE extra_requests request SET "managerId" = approver.id
     FROM extra_requests earlier, ${RIDERS_WITH_APPROVERS}
     WHERE request."orgId" = $1 AND request.status = 'pending'
       AND earlier.id = request.id AND rider.id = request."riderId"
       AND request."managerId" IS DISTINCT FROM approver.id
     RETURNING earlier.id, earlier."riderId", earlier."managerId"`,
    [tenant.orgId]
  );
  if (moved.length === 0) return;
  publishRequestsChanged(tx, tenant, moved);
  const requests = await readRequests(
    selectRequests(tx, tenant).andWhere({ id: Any(idsOf(moved)) })
  );
  await askApprovers(tx, tenant, requests);
}
