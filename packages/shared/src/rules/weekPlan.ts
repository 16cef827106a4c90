// A rider's coming days. Each starts from their seats, else from their roster,
// else from their habits.

import type { AwayDates } from '../contracts/absences';
import type { CancelCause } from '../contracts/bookings';
import { directionSchema } from '../contracts/fields';
import type { ExtraRequest } from '../contracts/requests';
import type { RosterDay } from '../contracts/roster';
import type { Shift } from '../contracts/shifts';
import type { Leg, WeekOutlook } from '../contracts/week';
import { isAwayOn } from './absences';
import { canGiveUp, seatInShift } from './bookingOptions';
import { isActive } from './bookings';
import {
  bothWays,
  patternKey,
  patternOf,
  shiftPattern,
  type DayPattern,
} from './dayPatterns';
import { slotKey } from './habits';
import { shiftOfDuty } from './roster';
import { addDays, includesDate, weekdayOf } from './time';
import { availabilityOf } from './trips';
import { isLegGap, planLeg, type LegPlan, type RiderWeek } from './weekLegs';
import { groupByShift, taxiOf, type WorkDay } from './workDays';

const FRIDAY = 5;

export interface WeekFacts extends RiderWeek {
  shifts: readonly Shift[];
  roster: readonly RosterDay[];
  absences: readonly AwayDates[];
  requests: readonly ExtraRequest[];
  outlook: Pick<WeekOutlook, 'usualRides' | 'closures'>;
}

export interface DayChoice {
  ticked: boolean;
  pattern: DayPattern | undefined;
}

export interface StartingDay extends DayChoice {
  date: string;
  /** The seats that the rider holds or waits for. */
  own?: WorkDay<Leg>;
  taxi?: ExtraRequest;
  /** Why a day that isn't ticked needs no bus. */
  rest?: 'off' | 'no_bus' | 'away' | Extract<CancelCause, 'rider' | 'admin'>;
  /** Set when the line has no bus all day: to the closure's name, or to ''. */
  closedFor?: string;
  /** They have set out, so the day keeps its shift. */
  isUnderWay: boolean;
}

export interface DayPlan extends StartingDay {
  legs: LegPlan[];
  /** What keeps a working day from being ticked. */
  hindrance?: LegPlan;
}

const legsOf = (
  week: RiderWeek,
  { date, own }: Pick<StartingDay, 'date' | 'own'>,
  pattern: DayPattern | undefined
) =>
  directionSchema.options.map(direction =>
    planLeg(week, date, direction, pattern, own?.[direction])
  );

/** Nobody is booked home with no way in, or in before the way home is open. */
const hindranceOf = (legs: LegPlan[]) =>
  legs.find(
    ({ direction, state }) =>
      isLegGap(state) && (direction === 'to_work' || state === 'not_open_yet')
  );

function byDate<Ride extends Leg>(rides: readonly Ride[], week: RiderWeek) {
  const days = groupByShift(rides, week.shifts, week.timezone);
  return new Map(days.map(day => [day.date, day]));
}

/** What the roster says of a day or, if it says nothing, the habit. */
function expectedOn(
  facts: WeekFacts,
  date: string,
  habit: DayPattern | undefined
): Pick<StartingDay, 'pattern' | 'rest'> {
  const day = facts.roster.find(rostered => rostered.date === date);
  const shift = day && shiftOfDuty(day.duty, facts.shifts);
  const pattern = day ? shift && shiftPattern(facts, shift) : habit;
  // Absences go by shift date, which for a shift from midnight is the day before.
  const leavesTheDayBefore = Number(pattern?.to_work) < 0;
  if (isAwayOn(addDays(date, leavesTheDayBefore ? -1 : 0), facts.absences))
    return { pattern, rest: 'away' };
  if (!day || shift) return { pattern };
  return { pattern, rest: day.duty.kind === 'no_bus' ? 'no_bus' : 'off' };
}

/** The way that their seats lack comes from the expected day, if that fits them. */
function completed(facts: WeekFacts, own: DayPattern, expected?: DayPattern) {
  const whole = bothWays(facts, own);
  const other =
    expected && patternKey(expected) === patternKey(whole) ? expected : whole;
  return {
    shift: own.shift,
    to_work: own.to_work ?? other.to_work,
    to_home: own.to_home ?? other.to_home,
  };
}

/** The window's first and last day show only if something can be done on them. */
function isInReach(facts: WeekFacts, { date, own }: StartingDay) {
  const { dates, trips, cutoffs, now } = facts;
  return (
    (date !== dates[0] && date !== dates.at(-1)) ||
    own !== undefined ||
    trips.some(
      trip =>
        trip.shiftDate === date &&
        trip.direction === 'to_work' &&
        ['open', 'full'].includes(availabilityOf(trip, cutoffs, now))
    )
  );
}

export function startingDays(facts: WeekFacts): StartingDay[] {
  const { bookings, waits, outlook, timezone } = facts;
  // A wait says better than the seat that it would replace what they want.
  const owned = new Map<string, Leg>(
    [...bookings.filter(isActive), ...waits].map(leg => [slotKey(leg), leg])
  );
  const ownDays = byDate([...owned.values()], facts);
  const usualDays = byDate(outlook.usualRides, facts);
  const givenUpDays = byDate(
    bookings.filter(({ cancelCause: by }) => by === 'rider' || by === 'admin'),
    facts
  );

  function dayOn(date: string): StartingDay {
    const [own, usual] = [ownDays.get(date), usualDays.get(date)];
    const givenUp = givenUpDays.get(date);
    const expected = expectedOn(
      facts,
      date,
      usual && patternOf(usual, timezone)
    );
    const seatIn = own?.to_work && seatInShift(own.to_work, bookings);
    const hasBus = facts.trips.some(
      ({ shiftDate, status }) => shiftDate === date && status !== 'cancelled'
    );
    const closure = outlook.closures.find(dates => includesDate(dates, date));
    const day = {
      date,
      own,
      closedFor: hasBus ? undefined : (closure?.name ?? ''),
      isUnderWay: seatIn ? !canGiveUp(seatIn, facts.cutoffs, facts.now) : false,
    };

    if (own) {
      const pattern = completed(
        facts,
        patternOf(own, timezone),
        expected.pattern
      );
      // What they gave up isn't booked again unasked.
      for (const direction of directionSchema.options)
        if (givenUp?.[direction] && !own[direction]) pattern[direction] = null;
      const taxi = taxiOf(own, facts.requests);
      if (taxi) pattern[taxi.direction] = null;
      return { ...day, pattern, taxi, ticked: true };
    }
    const cause = (givenUp?.to_work ?? givenUp?.to_home)?.cancelCause;
    const { pattern, rest = cause && (cause === 'admin' ? cause : 'rider') } =
      expected;
    const isWanted = pattern !== undefined && !rest;
    return {
      ...day,
      pattern,
      rest: rest ?? undefined,
      ticked: isWanted && !hindranceOf(legsOf(facts, day, pattern)),
    };
  }
  return facts.dates.map(dayOn).filter(day => isInReach(facts, day));
}

/** The taxi that would go with one of these trips, were it booked. */
const taxiBeside = (facts: WeekFacts, legs: LegPlan[]) =>
  legs
    .flatMap(({ trip }) =>
      trip ? groupByShift([trip], facts.shifts, facts.timezone) : []
    )
    .map(day => taxiOf(day, facts.requests))
    .find(Boolean);

export function planDay(
  week: WeekFacts,
  start: StartingDay,
  choice?: DayChoice
): DayPlan {
  const day = { ...start, ...choice };
  const { ticked, pattern, rest } = day;
  const legs = legsOf(week, day, ticked ? pattern : undefined);
  const taxi = !day.own && week.requests.length > 0 && taxiBeside(week, legs);
  if (taxi && pattern) {
    const oneWay = { ...pattern, [taxi.direction]: null };
    return { ...day, taxi, legs: legsOf(week, day, oneWay) };
  }
  return {
    ...day,
    legs,
    hindrance:
      ticked || rest ? undefined : hindranceOf(legsOf(week, day, pattern)),
  };
}

/** The legs that the rider needs and can't have, leaving out a closure's. */
export function gapsOf({ legs, hindrance, closedFor }: DayPlan): LegPlan[] {
  const lacksBus =
    hindrance?.state === 'cancelled' || hindrance?.state === 'no_trip';
  return lacksBus && !closedFor
    ? [hindrance]
    : legs.filter(({ state }) => isLegGap(state));
}

/** Gives the working days a pattern. With none, it takes Monday to Friday. */
export function chooseForWeek(
  week: RiderWeek,
  days: readonly DayPlan[],
  pattern: DayPattern
): Record<string, DayChoice> {
  const open = days.filter(({ isUnderWay }) => !isUnderWay);
  const working = open.filter(day => day.ticked || day.hindrance);
  const weekdays = open.filter(
    ({ date, rest }) => weekdayOf(date) <= FRIDAY && !rest
  );
  return Object.fromEntries(
    (working.length > 0 ? working : weekdays).map(day => [
      day.date,
      {
        pattern,
        ticked: Boolean(day.own) || !hindranceOf(legsOf(week, day, pattern)),
      },
    ])
  );
}
