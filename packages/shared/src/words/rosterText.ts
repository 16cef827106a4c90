// A rider's roster in a few lines: "Mon to Fri: Late, 13:18 from Market Square".

import type { RosterRun } from '../contracts/roster';
import { isGap } from '../rules/roster';
import { startOfWeek } from '../rules/time';
import { joined, phrase, type Wordable } from './phrase';

type Legs = RosterRun['legs'];

/** A sentence for each leg that isn't simply booked. */
function remarksOn(legs: Legs): Wordable[] {
  const [first, second] = legs;
  const isSameBothWays = first?.state === second?.state;
  return legs.flatMap(({ direction, state, waiting, pickup }, index) => {
    if (state === 'booked') return [];
    if (state === 'chosen' || state === 'mistimed')
      return pickup ? phrase(`roster.${state}.${direction}`, pickup) : [];
    if (isSameBothWays && index > 0) return [];
    return phrase(`roster.missing.${isSameBothWays ? 'both' : direction}`, {
      reason: phrase(`roster.reason.${waiting ? 'waiting' : state}`),
    });
  });
}

function runLine({ fromDate, untilDate, shift, legs }: RosterRun) {
  const [from, until] = [{ weekday: fromDate }, { weekday: untilDate }];
  const seats = legs.flatMap(({ direction, state, pickup }) =>
    state === 'booked' && pickup
      ? phrase(`roster.booked.${direction}`, pickup)
      : []
  );
  const lead = shift
    ? joined([shift, ...seats], ', ')
    : phrase('roster.released');
  return phrase('roster.line', {
    days:
      fromDate === untilDate ? from : phrase('calendar.range', { from, until }),
    text: joined([lead, ...remarksOn(legs)], '. '),
  });
}

export const rosterTitle = (runs: readonly RosterRun[]) =>
  phrase(
    runs.some(({ legs }) => legs.some(({ state }) => isGap(state)))
      ? 'roster.titleWithGaps'
      : 'roster.title'
  );

export function rosterLines(runs: readonly RosterRun[]): Wordable[] {
  const weeks = runs.map(({ fromDate }) => startOfWeek(fromDate));
  return runs.flatMap((run, index) => [
    ...(weeks[index] === weeks[index - 1]
      ? []
      : [phrase('roster.week', { date: { date: startOfWeek(run.fromDate) } })]),
    runLine(run),
  ]);
}
