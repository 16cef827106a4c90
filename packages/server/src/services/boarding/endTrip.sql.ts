// Makes a trip's no-shows. It is SQL as a write over a set, which looks up each
// rider's way to work.

import { leftEarlySql } from '@shiftline/shared/rules/noShows';
import { statement } from '../../db/statement';

const LEFT_AT = `(SELECT "leftAt" FROM trip_stop_times
  WHERE "tripId" = t.id AND "stopId" = inward."stopId" LIMIT 1)`;

/** Every bus that was to bring the rider of seat `home` to work failed them. */
const NO_BUS_CAME = `(
  SELECT bool_and(CASE inward.status
    WHEN 'attended' THEN t."cutShort"
    WHEN 'booked' THEN inward."pickupAt" < home."pickupAt"
    WHEN 'no_show' THEN inward.excused OR (${leftEarlySql('inward."pickupAt"', LEFT_AT)}) IS TRUE
    -- A seat that was given up for another cause says nothing either way.
    ELSE nullif(inward."cancelCause" = 'bus_failed'
      OR inward."cancelCause" = 'trip' AND (t."cutShort" OR t.status = 'cancelled'), false)
  END)
  FROM bookings inward JOIN trips t ON t.id = inward."tripId"
  WHERE inward."riderId" = home."riderId" AND inward.direction = 'to_work'
    AND inward."shiftDate" = home."shiftDate"
    AND inward."pickupAt" > home."pickupAt" - interval '2 days')`;

export const markNoShows = statement({
  name: 'mark-no-shows',
  params: ['tripId', 'excused'],
  text: `UPDATE bookings home SET status = 'no_show',
      excused = $excused OR direction = 'to_home' AND ${NO_BUS_CAME} IS TRUE
    WHERE "tripId" = $tripId AND status = 'booked'`,
});
