// Prepared, because the phone on every running bus keeps asking who is on it.

import { passengerSchema } from '@shiftline/shared/contracts/boarding';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { tripSchema } from '@shiftline/shared/contracts/trips';
import { z } from 'zod';
import { isoText, statement } from '../../db/statement';
import { namesakeHint } from './checkIn.sql';

export const selectCrewTrip = statement({
  name: 'crew-trip',
  params: ['orgId', 'id'],
  row: tripSchema
    .pick({
      id: true,
      routeId: true,
      status: true,
      shiftDate: true,
      direction: true,
    })
    .extend({
      orgId: idSchema,
      driverId: idSchema,
      /** When someone without a seat last asked to be let on. */
      lastAskedAt: z.date().nullable(),
    }),
  text: `
    SELECT id, "orgId", "routeId", "driverId", status, "shiftDate", direction,
      (SELECT max("askedAt") FROM walk_ons WHERE "tripId" = trips.id) AS "lastAskedAt"
    FROM trips WHERE "orgId" = $orgId AND id = $id`,
});

const selectPassengers = (name: string, condition: string) =>
  statement({
    name,
    params: ['id'],
    row: passengerSchema,
    text: `
    SELECT b.id AS "bookingId", "riderId", "fullName", "stopId", "dropOffStopId", status,
      "checkInMethod", ${isoText('b', 'checkedInAt')}, ${namesakeHint('rider')}
    FROM bookings b JOIN users rider ON rider.id = b."riderId"
    WHERE ${condition} ORDER BY "pickupAt", "fullName", b.id`,
  });

export const selectTripPassengers = selectPassengers(
  'trip-passengers',
  `"tripId" = $id AND status <> 'cancelled'`
);
export const selectPassenger = selectPassengers('passenger', 'b.id = $id');
