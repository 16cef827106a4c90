// What each state of a roster day's leg is called.

import type {
  LegState,
  RosterDay,
  RosterLeg,
} from '@shiftline/shared/contracts/roster';
import { isGap } from '@shiftline/shared/rules/roster';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { withFallback } from '@shiftline/shared/words/unknownValues';

export const LEG_STATES = withFallback<LegState, string>(
  {
    booked: 'Booked',
    chosen: 'Chosen by hand',
    later: 'Booked once its trips are made',
    left: 'The bus has left',
    cancelled_by_rider: 'The rider cancelled',
    released_by_admin: 'An admin released the seat',
    extra_trip: 'Has an extra trip instead',
    away: 'Away',
    opted_out: 'Books for themselves',
    not_needed: 'No seat needed',
    full: 'Bus full',
    no_trip: 'No bus serves the shift',
    trip_cancelled: 'Trip cancelled',
    mistimed: 'Seat doesn’t fit the shift',
    clash: 'Has another shift’s seat that day',
    no_stop: 'No home stop',
    no_route: 'No route',
  },
  String
);

export const nameLeg = ({ state, waiting }: RosterLeg) =>
  waiting ? 'Bus full, on the waiting list' : LEG_STATES[state];

/** Short enough for a cell of the grid. */
const SHORT_REASONS: Partial<Record<LegState, string>> = {
  cancelled_by_rider: 'Cancelled',
  released_by_admin: 'Released',
  extra_trip: 'Extra trip',
  away: 'Away',
  opted_out: 'Opted out',
  full: 'Bus full',
  no_trip: 'No trip',
  trip_cancelled: 'Trip off',
  mistimed: 'Wrong time',
  clash: 'Clash',
  no_stop: 'No stop',
  no_route: 'No route',
};

/** Why a day has fewer seats than legs. A gap comes before a choice. */
export function shortReasonOf({ legs }: Pick<RosterDay, 'legs'>) {
  const leg =
    legs.find(({ state }) => isGap(state)) ??
    legs.find(({ state }) => SHORT_REASONS[state]);
  return leg?.waiting ? 'Waiting' : leg && SHORT_REASONS[leg.state];
}

/** How a day's pill looks if a leg lacks a seat. */
export function gapLookOf(legs: readonly Pick<RosterLeg, 'state'>[]) {
  const gaps = legs.filter(({ state }) => isGap(state));
  if (gaps.length === 0) return undefined;
  return gaps.every(({ state }) => state === 'full') ? 'waiting' : 'lacking';
}

const nameLegs = (legs: RosterLeg[]) =>
  legs
    .map(leg => `${DIRECTION_NAMES[leg.direction]}: ${nameLeg(leg)}`)
    .join('. ');

/** "To home: Bus full". Empty when no leg lacks a seat. */
export const nameGaps = ({ legs }: Pick<RosterDay, 'legs'>) =>
  nameLegs(legs.filter(({ state }) => isGap(state)));

/** The gaps, and the legs that have no seat for any other reason. */
export const nameUnseated = ({ legs }: Pick<RosterDay, 'legs'>) =>
  nameLegs(
    legs.filter(
      ({ state, seat }) => isGap(state) || (!seat && state !== 'not_needed')
    )
  );
