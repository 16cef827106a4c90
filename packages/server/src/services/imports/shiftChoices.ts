// Groups by rider the rows that match several departures, and keeps the shift
// that the admin picked for them.

import type {
  RiderChoice,
  ShiftPick,
  ShiftTimes,
} from '@shiftline/shared/contracts/admin/imports';
import type { Direction } from '@shiftline/shared/contracts/fields';
import { compareNames } from '@shiftline/shared/rules/search';
import type { Person } from './directory';
import type { ScheduledTrip } from './schedule';
import type { Journey } from './shiftCells';

interface Offer {
  routeNames: Set<string>;
  openRows: number;
  /** Each time, and whether it falls on the day after the shift date. */
  times: Record<Direction, Map<string, boolean>>;
}

const eachWay = (times: (direction: Direction) => string[]): ShiftTimes => ({
  to_work: times('to_work'),
  to_home: times('to_home'),
});

const inOrderOfLeaving = (times: Map<string, boolean>) =>
  [...times]
    .sort(([a, lateA], [b, lateB]) => +lateA - +lateB || (a < b ? -1 : 1))
    .map(([time]) => time);

/** `earlier` are the choices of the last check, with their picks. */
export function collectChoices(earlier: readonly RiderChoice[]) {
  const picks = new Map(earlier.map(({ id, picked }) => [id, picked]));
  const shiftIds = new Map(earlier.map(({ id, shiftId }) => [id, shiftId]));
  const offers = new Map<Person, Offer>();

  return {
    shiftIdFor: ({ id }: Person) => shiftIds.get(id),

    pickedFor: ({ rider, route }: Journey): string[] =>
      picks.get(rider.id)?.[route.direction] ?? [],

    offer({ rider, route }: Journey, trips: ScheduledTrip[], isOpen: boolean) {
      const offer = offers.get(rider) ?? {
        routeNames: new Set(),
        openRows: 0,
        times: { to_work: new Map(), to_home: new Map() },
      };
      offers.set(rider, offer);
      offer.routeNames.add(route.name);
      if (isOpen) offer.openRows++;
      for (const { time, date, shiftDate } of trips)
        offer.times[route.direction].set(time, date > shiftDate);
    },

    list: (): RiderChoice[] =>
      [...offers]
        .filter(([{ id }, { openRows }]) => openRows > 0 || picks.has(id))
        .map(([{ id, fullName, email }, { routeNames, openRows, times }]) => ({
          id,
          fullName,
          email,
          routeNames: [...routeNames],
          openRows,
          departures: eachWay(direction => inOrderOfLeaving(times[direction])),
          picked: picks.get(id) ?? eachWay(() => []),
          shiftId: shiftIds.get(id),
        }))
        .sort((a, b) => compareNames(a.fullName, b.fullName)),
  };
}

/** Each rider takes the shift, or those of `times` that their own route offers. */
export function withPick(
  choices: readonly RiderChoice[],
  { riderIds, times, shiftId }: ShiftPick
): RiderChoice[] {
  const selected = new Set(riderIds);
  return choices.map(choice => {
    if (!selected.has(choice.id)) return choice;
    if (shiftId) return { ...choice, shiftId, picked: eachWay(() => []) };
    const picked = eachWay(direction => {
      const own = choice.departures[direction].filter(time =>
        times[direction]?.includes(time)
      );
      return own.length > 0 ? own : choice.picked[direction];
    });
    return { ...choice, picked, shiftId };
  });
}
