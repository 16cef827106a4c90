// An admin adds one trip by hand.

import type { Repeatable } from '@shiftline/shared/contracts/admin/repeatable';
import type { NewTrip } from '@shiftline/shared/contracts/admin/trips';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { randomBytes } from 'node:crypto';
import { queryRows } from '../../db/sql';
import { found } from '../../lib/refusal';
import { nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import {
  inTransaction,
  type Caller,
  type Context,
  type Tenant,
  type Tx,
} from '../context';
import { lookForRepeat } from '../idempotency';
import { tellDrivers } from '../notifications/tripNotices';
import { readOrganisation } from '../organisations/readOrganisation';
import { readAdminTrip } from './adminTrips';
import { holdCrew } from './crew';
import { checkShiftDate } from './shiftDates';

export const addTrip = (
  ctx: Context,
  caller: Caller,
  input: Repeatable<NewTrip>
) =>
  inTransaction(ctx, async tx => {
    const { activityId, earlier } = await lookForRepeat(tx, caller, input);
    if (earlier?.subjectId) return readAdminTrip(tx, caller, earlier.subjectId);

    const { route } = await holdCrew(tx, caller, input);
    const organisation = await readOrganisation(tx, caller);
    const departAt = new Date(input.departAt);
    const shiftDate =
      input.shiftDate ??
      defaultShiftDate(departAt, route.direction, organisation);
    const draft = { ...input, departAt, shiftDate };
    checkShiftDate(draft, organisation);

    const [added] = await insertTrips(tx, caller, [draft]);
    const trip = await readAdminTrip(tx, caller, found(added, 'Route').id);
    await tellDrivers(tx, caller, [trip], { kind: 'trip_assigned' });
    tx.publish({ adminsOf: caller.orgId }, 'trips:changed', null);
    await recordActivity(tx, caller, {
      id: activityId,
      subject: 'trip',
      subjectId: trip.id,
      summary: `Added ${await nameTrips(tx, caller, [trip.id])}`,
    });
    return trip;
  });

export interface TripDraft {
  routeId: string;
  vehicleId: string;
  driverId: string;
  departAt: Date;
  shiftDate: string;
  timetableId?: string;
  timetableDate?: string;
}

/** How long the route of the row named `draft` takes. */
export const DRAFT_RUNNING_TIME = `(
  SELECT max("offsetMin") * interval '1 minute' FROM stops
  WHERE "routeId" = draft."routeId" AND "archivedAt" IS NULL)`;

/** A timetable's date that has its trip already is skipped. */
export function insertTrips(
  tx: Tx,
  { orgId }: Tenant,
  drafts: readonly TripDraft[]
): Promise<{ id: string; driverId: string }[]> {
  const rows = drafts.map(draft => ({
    ...draft,
    qrSecret: randomBytes(32).toString('base64url'),
  }));
  return queryRows(
    tx.db,
    `INSERT INTO trips ("routeId", "vehicleId", "driverId", "departAt",
       "shiftDate", "timetableId", "timetableDate", "qrSecret",
       "orgId", direction, capacity, "finishAt")
     SELECT draft.*, route."orgId", route.direction, vehicle.capacity,
       draft."departAt" + ${DRAFT_RUNNING_TIME}
     FROM json_to_recordset($2) AS draft("routeId" uuid, "vehicleId" uuid,
       "driverId" uuid, "departAt" timestamptz, "shiftDate" date,
       "timetableId" uuid, "timetableDate" date, "qrSecret" text)
     JOIN routes route ON route.id = draft."routeId"
     JOIN vehicles vehicle ON vehicle.id = draft."vehicleId"
     WHERE route."orgId" = $1 AND route."archivedAt" IS NULL
     FOR SHARE OF route, vehicle
     ON CONFLICT ("timetableId", "timetableDate") DO NOTHING
     RETURNING id, "driverId"`,
    [orgId, JSON.stringify(rows)]
  );
}
