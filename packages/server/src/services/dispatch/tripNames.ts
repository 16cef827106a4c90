// Names routes and trips in refusals and in the activity record.

import type { Trip } from '@shiftline/shared/contracts/trips';
import { listNames } from '@shiftline/shared/rules/names';
import { formatInZone } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import type { Caller, Context } from '../context';
import { readOrganisation } from '../organisations/readOrganisation';
import { readAdminTrips } from './adminTrips';

const MAX_TRIPS_NAMED = 3;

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
