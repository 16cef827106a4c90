// Names trips and people in refusals and in the activity record.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { formatInZone } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { readAdminTrips } from './adminTrips';

const MAX_TRIPS_NAMED = 3;
const MAX_PEOPLE_NAMED = 10;

const english = new Intl.ListFormat('en-GB');

/** "Ana, Ben and 12 more" */
export function listNames(names: readonly string[], most = MAX_PEOPLE_NAMED) {
  const rest = names.length - most;
  return english.format(
    rest > 0 ? [...names.slice(0, most), `${rest} more`] : names
  );
}

/** "North line to work" */
export const nameRoute = ({
  routeName,
  direction,
}: Pick<Trip, 'routeName' | 'direction'>) =>
  `${routeName} ${DIRECTION_NAMES[direction].toLowerCase()}`;

/** "North line to work (Wed 13 Jan 05:00)" */
export async function nameTrips(
  ctx: Context,
  caller: Caller,
  ids: readonly string[]
): Promise<string> {
  const { timezone } = await readOrganisation(ctx, caller);
  const names = (await readAdminTrips(ctx, caller, ids)).map(
    trip =>
      `${nameRoute(trip)} (${formatInZone(trip.departAt, timezone, 'ddd D MMM HH:mm')})`
  );
  return listNames(names, MAX_TRIPS_NAMED);
}
