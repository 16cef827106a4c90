// How the portal names a trip.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useOrgTime } from './useOrgTime';

export function useTripNames() {
  const { time, day } = useOrgTime();
  /** "North line 05:00" */
  const shortName = (trip: Pick<Trip, 'routeName' | 'departAt'>) =>
    `${trip.routeName} ${time(trip.departAt)}`;
  /** "North line 05:00 · To work · Tue 12 Jan" */
  const fullName = (trip: Trip) =>
    [shortName(trip), DIRECTION_NAMES[trip.direction], day(trip.departAt)].join(
      ' · '
    );
  /** "05:00 North line · KT 4821": a narrow field cuts off the end, not the time. */
  const optionName = (trip: Trip, ...details: string[]) =>
    [`${time(trip.departAt)} ${trip.routeName}`, ...details, trip.plate].join(
      ' · '
    );
  return { shortName, fullName, optionName };
}
