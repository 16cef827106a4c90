// My week's state: each day as the rider has it so far, and the steps to save it.

import { useMemo, useState } from 'react';
import type { AwayDates } from '@shiftline/shared/contracts/absences';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import type { OwnRoster } from '@shiftline/shared/contracts/roster';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import type { Trip } from '@shiftline/shared/contracts/trips';
import type { Wait } from '@shiftline/shared/contracts/waitlist';
import type { WeekOutlook } from '@shiftline/shared/contracts/week';
import { canGiveUp } from '@shiftline/shared/rules/bookingOptions';
import { isChoice } from '@shiftline/shared/rules/bookings';
import {
  patternsOn,
  type DayPattern,
} from '@shiftline/shared/rules/dayPatterns';
import { defaultStops, homeSideStops } from '@shiftline/shared/rules/stops';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import {
  bookableDates,
  bookingClosesAt,
  timeAtStop,
} from '@shiftline/shared/rules/trips';
import { restedWaitEnd } from '@shiftline/shared/rules/waitlist';
import type { LegPlan } from '@shiftline/shared/rules/weekLegs';
import {
  chooseForWeek,
  planDay,
  startingDays,
  type DayChoice,
} from '@shiftline/shared/rules/weekPlan';
import { useAccount } from '../../../context/SessionContext';
import {
  askedSeat,
  homeOf,
  seatChoiceOf,
  startingStops,
  stopWithId,
  withStop,
} from '../../../helpers/stopChoice';
import { useNow, useToday } from '../../../hooks/useClock';
import type { WeekStep } from '../../../services/seatChanges';

export interface WeekData {
  routes: Route[];
  trips: Trip[];
  bookings: Booking[];
  waits: Wait[];
  shifts: Shift[];
  roster: OwnRoster;
  absences: AwayDates[];
  requests: ExtraRequest[];
  outlook: WeekOutlook;
}

export type WeekDraft = ReturnType<typeof useWeekDraft>;

export const HOME_END = { to_work: 'pickup', to_home: 'dropOff' } as const;

function useStartingWeek({
  trips,
  bookings,
  waits,
  shifts,
  roster,
  absences,
  requests,
  outlook,
}: WeekData) {
  const { organisation } = useAccount();
  const today = useToday();
  const now = useNow(MINUTE_MS);
  const { line, patterns } = useMemo(() => {
    const { timezone } = organisation;
    const line = { dates: bookableDates(today), trips, shifts, timezone };
    return { line, patterns: patternsOn(line) };
  }, [today, trips, shifts, organisation]);

  return useMemo(() => {
    const facts = {
      ...line,
      now,
      bookings,
      waits,
      absences,
      requests,
      outlook,
      cutoffs: organisation,
      roster: roster.days,
    };
    return { facts, patterns, starts: startingDays(facts) };
  }, [
    line,
    patterns,
    now,
    bookings,
    waits,
    absences,
    requests,
    outlook,
    organisation,
    roster,
  ]);
}

/** The stop chosen here, else the home stop, else the one that they last used. */
function useWeekStop({ routes, outlook }: WeekData) {
  const [chosenId, choose] = useState<string | null>(null);
  const saved = homeOf(useAccount(), routes);
  const home = {
    ...saved,
    stop:
      stopWithId(routes, chosenId) ??
      saved.stop ??
      stopWithId(routes, outlook.lastStopId),
  };
  const routeTo = (way: Direction) =>
    routes.find(({ direction }) => direction === way);
  const homeStopOn = (route: Route) =>
    defaultStops(route, home)[HOME_END[route.direction]];

  return {
    choose,
    routeTo,
    isChosen: chosenId !== null,
    options: routes[0] ? homeSideStops(routes[0]) : [],
    current: routes[0] && homeStopOn(routes[0]),
    nameOn(direction: Direction) {
      const route = routeTo(direction);
      return route && homeStopOn(route)?.name;
    },
    /** A seat keeps its stops until another is chosen here. */
    choiceFor({ direction, held }: LegPlan) {
      const route = routeTo(direction);
      if (!route) return { pickup: undefined, dropOff: undefined };
      const stops = startingStops(route, home, held);
      const chosen = chosenId && homeStopOn(route);
      return chosen
        ? withStop(route, stops, HOME_END[direction], chosen)
        : stops;
    },
  };
}

export function useWeekDraft(data: WeekData) {
  const { facts, patterns, starts } = useStartingWeek(data);
  const stop = useWeekStop(data);
  const onlyPattern = patterns.length === 1 ? patterns[0] : undefined;
  const [choices, setChoices] = useState<Record<string, DayChoice>>(() =>
    onlyPattern && !starts.some(({ pattern }) => pattern)
      ? chooseForWeek(
          facts,
          starts.map(day => planDay(facts, day)),
          onlyPattern
        )
      : {}
  );
  const days = starts.map(day => planDay(facts, day, choices[day.date]));

  function stepsOf(date: string, leg: LegPlan): WeekStep[] {
    const { direction, state, held, wait } = leg;
    const steps: WeekStep[] = [];
    if (wait && state !== 'waiting')
      steps.push({ date, direction, kind: 'leave', wait });
    if (held && state === 'cancel')
      steps.push({ date, direction, kind: 'cancel', held });

    const stops = stop.choiceFor(leg);
    const stays = state === 'booked' ? held : state === 'waiting' && wait;
    const bus = stays ? { ...stays, id: stays.tripId } : leg.trip;
    const seat = bus && seatChoiceOf(bus.id, stops);
    if (!seat || stops.pickup?.routeId !== bus.routeId) return steps;

    const pickupAt = timeAtStop(bus.departAt, stops.pickup);
    const closesAt = bookingClosesAt(bus.departAt, facts.cutoffs);
    const until = restedWaitEnd(direction, {
      pickupAt,
      closesAt,
      now: facts.now,
    });
    const step = { date, direction, seat, held, pickupAt, until };
    const moves = stays && stop.isChosen && !isChoice(askedSeat(stays), seat);
    if (state === 'book') steps.push({ ...step, kind: state, held: undefined });
    else if (state === 'switch' || state === 'wait')
      steps.push({ ...step, kind: state });
    else if (moves && stays === wait)
      steps.push({ ...step, kind: 'wait', until: wait.until });
    else if (moves && held && canGiveUp(held, facts.cutoffs, facts.now))
      steps.push({ ...step, kind: 'move' });
    return steps;
  }

  return {
    line: facts,
    patterns,
    /** A line with one regular bus leaves nothing to choose. */
    onlyPattern,
    days,
    stop,
    steps: days.flatMap(({ date, legs }) =>
      legs.flatMap(leg => stepsOf(date, leg))
    ),
    setDay: (date: string, choice: DayChoice) =>
      setChoices({ ...choices, [date]: choice }),
    setWeek: (pattern: DayPattern) =>
      setChoices({ ...choices, ...chooseForWeek(facts, days, pattern) }),
  };
}
