// Writes any number of new trips in one statement.

import { randomBytes } from 'node:crypto';
import { queryRows } from '../../db/sql';
import type { Tenant, Tx } from '../context';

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
