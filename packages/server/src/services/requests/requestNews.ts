// What riders, approvers and the transport desk hear of a request, besides its decision.

import type {
  RequestNews,
  RequestOutcome,
} from '@shiftline/shared/contracts/notices';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { dateAndTime } from '@shiftline/shared/words/noticeText';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { idsOf } from '../../lib/collections';
import type { Tenant, Tx } from '../context';
import { announcementTo, notify } from '../notifications/notify';
import { readOrganisation } from '../organisations/readOrganisation';
import { mailDesk } from '../problems/dutyMail';
import { toRequestFacts } from './readRequests';
import { updateApproversNotices } from './requests.sql';

export async function notifyRequesters(
  tx: Tx,
  tenant: Tenant,
  event: RequestNews['event'],
  requests: readonly (ExtraRequest & { seat?: { pickupAt: Date } })[]
): Promise<void> {
  if (requests.length === 0) return;
  const { timezone } = await readOrganisation(tx, tenant);
  const notices = requests.map(request => {
    const seatPickupAt = request.seat?.pickupAt.toISOString() ?? null;
    const details = {
      tripId: null,
      request: { ...toRequestFacts(request), event, seatPickupAt },
    };
    return announcementTo(request.riderId, details, timezone);
  });
  await notify(tx, tenant, notices);
}

/** The notices that asked for a decision now say what became of the request. */
export async function closeApproversNotices(
  tx: Tx,
  { orgId }: Tenant,
  requests: readonly Pick<ExtraRequest, 'id' | 'managerId'>[],
  outcome: RequestOutcome
): Promise<void> {
  if (requests.length === 0) return;
  const closed = await updateApproversNotices(tx.db, {
    orgId,
    outcome,
    ids: idsOf(requests),
    managerIds: requests.flatMap(({ managerId }) => managerId ?? []),
  });
  if (closed.length > 0)
    tx.publish(
      { userIds: closed.map(({ userId }) => userId) },
      'notifications:changed',
      null
    );
}

/** One mail for all of them. Drivers may read a duty address, so it names stops, not riders. */
export async function mailDeskAbout(
  tx: Tx,
  tenant: Tenant,
  event: 'needsBus' | 'taxiNotNeeded',
  requests: readonly ExtraRequest[]
): Promise<void> {
  const [first] = requests.map(({ desiredAt }) => desiredAt).sort();
  if (!first) return;
  const { timezone } = await readOrganisation(tx, tenant);
  const journeys = new Map<string, ExtraRequest & { count: number }>();
  for (const request of requests) {
    const key = request.desiredAt + request.stopId;
    journeys.set(key, {
      ...request,
      count: (journeys.get(key)?.count ?? 0) + 1,
    });
  }

  await mailDesk(tx, tenant, {
    subject: phrase(`mail.duty.${event}`, {
      count: requests.length,
      when: dateAndTime(first, timezone),
    }),
    facts: [...journeys.values()].map(({ count, ...journey }) =>
      joined(
        [
          dateAndTime(journey.desiredAt, timezone),
          phrase(`notices.${journey.direction}`),
          journey.routeName,
          journey.stopName,
          phrase('mail.duty.riderCount', { count }),
        ],
        ' · '
      )
    ),
    path:
      event === 'needsBus'
        ? '/requests?view=to_schedule'
        : '/requests?view=all&status=withdrawn&order=desc',
  });
}
