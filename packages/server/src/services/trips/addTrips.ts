// Adds trips: one by an admin's hand, or many for timetables.

import { randomBytes } from 'node:crypto';
import type { WithIdempotencyKey } from '@shiftline/shared/contracts/admin/idempotency';
import type {
  NewTrip,
  OverlapQuery,
} from '@shiftline/shared/contracts/admin/trips';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { idsOf } from '../../lib/collections';
import { found } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { closeStopsOfNewTrips } from '../bookings/retimeTrips';
import type { Caller, Context, Tenant, Tx } from '../context';
import { createOnce } from '../idempotency';
import { readRoute } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { readAdminTrip } from './adminTrips';
import { holdCrew } from './crew';
import { checkShiftDate } from './shiftDates';
import { insertTripDrafts, selectOverlaps } from './writeTrips.sql';

export interface TripDraft {
  routeId: string;
  vehicleId: string;
  driverId: string;
  departAt: Date;
  shiftDate: string;
  timetableId?: string;
  timetableDate?: string;
}

export async function insertTrips(
  tx: Tx,
  { orgId }: Tenant,
  drafts: readonly TripDraft[],
  { notifyDriver = true } = {}
) {
  const rows = drafts.map(draft => ({
    ...draft,
    qrSecret: randomBytes(32).toString('base64url'),
  }));
  const added = await insertTripDrafts(tx.db, {
    orgId,
    drafts: JSON.stringify(rows),
  });
  await closeStopsOfNewTrips(tx, { orgId }, idsOf(added));
  tx.record(
    { orgId },
    'tripsAdded',
    added.map(trip => ({ ...trip, notifyDriver }))
  );
  return added;
}

export async function createTrip(tx: Tx, caller: Caller, input: NewTrip) {
  const { route } = await holdCrew(tx, caller, input);
  const organisation = await readOrganisation(tx, caller);
  const departAt = new Date(input.departAt);
  const shiftDate =
    input.shiftDate ??
    defaultShiftDate(departAt, route.direction, organisation);
  const draft = { ...input, departAt, shiftDate };
  checkShiftDate(draft, organisation);

  const [added] = await insertTrips(tx, caller, [draft]);
  const { id } = found(added, 'route');
  const trips = await nameTrips(tx, caller, [id]);
  await recordActivity(tx, caller, 'trip.added', id, { trips });
  return id;
}

export const addTrip = transactional(
  async (tx, caller, input: WithIdempotencyKey<NewTrip>) => {
    const create = () => createTrip(tx, caller, input);
    const id = await createOnce(tx, caller, input, create);
    return readAdminTrip(tx, caller, id);
  }
);

export async function overlapsOfTrip(
  ctx: Context,
  { orgId }: Caller,
  { departAt, exceptTripId, ...crew }: OverlapQuery
) {
  await readRoute(ctx, { orgId }, crew.routeId);
  return selectOverlaps(ctx.db, {
    ...crew,
    orgId,
    departures: [departAt],
    exceptTripIds: exceptTripId ? [exceptTripId] : [],
  });
}
