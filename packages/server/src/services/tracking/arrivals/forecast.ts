// What to expect of each leg for one departure, going by the trips most like
// it. The timetable counts as one trip, so with no history it is the forecast.

import { sumOf } from '../../../lib/collections';
import {
  layCourse,
  plannedSeconds,
  UNKNOWN_LEG,
  type Course,
  type TimeSlot,
  type Leg,
  type Passage,
  type PlannedStop,
  type RouteModel,
} from './course';
import { clamp, meanOf, typicalSeconds } from './statistics';

const RECENT_HOURS = 2;
const SAME_TIME_HOURS = 1.5;
const OTHER_KIND_OF_DAY = 0.1;
const BRIEF_STOP_S = 30;
/** Trips must differ by about this much in earliness to show holding. */
const MIN_EARLINESS_SPREAD_S = 60;

export interface LegForecast {
  /** How much of its earliness a bus waits out at the stop, from 0 to 1. */
  holding: number;
  /** Seconds at the stop besides. */
  stay: number;
  /** Seconds to the next stop, from even steps along the way. */
  toGo: number[];
}

type Sample = Passage & { weight: number; early: number; stay: number };

function similarity(a: TimeSlot, b: TimeSlot, baseline: number): number {
  const apart = Math.abs(a.hourOfDay - b.hourOfDay);
  const sameTime = Math.exp(-Math.min(apart, 24 - apart) / SAME_TIME_HOURS);
  const sameKind = a.weekend === b.weekend ? 1 : OTHER_KIND_OF_DAY;
  const recent = Math.exp(-Math.abs(a.hour - b.hour) / RECENT_HOURS);
  return (baseline + sameTime) * sameKind + recent;
}

export const earlinessAt = (leg: Leg, arrived: number): number =>
  Math.max(0, plannedSeconds(leg.from) - arrived);

/** Their weights add up to the number of trips that they are worth. */
function samplesOf(leg: Leg, passages: Passage[], departure: TimeSlot) {
  const alike = passages.map(passage => ({
    ...passage,
    weight: similarity(passage, departure, 1 / passages.length),
    early: earlinessAt(leg, passage.arrived),
    stay: passage.left - passage.arrived,
  }));
  const usual = meanOf(alike, ({ weight }) => weight);
  return alike.map(past => ({ ...past, weight: past.weight / usual }));
}

/** The slope of time at the stop against earliness. */
function holdingOf(samples: Sample[]): number {
  // If every trip was equally early, only this one can show a slope.
  const all = [...samples, { weight: 1, early: 0, stay: BRIEF_STOP_S }];
  const usual = meanOf(all, ({ early }) => early);
  const slope =
    sumOf(all, ({ weight, early, stay }) => weight * (early - usual) * stay) /
    (sumOf(all, ({ weight, early }) => weight * (early - usual) ** 2) +
      MIN_EARLINESS_SPREAD_S ** 2);
  return clamp(slope, 0, 1);
}

function forecastLeg(leg: Leg, samples: Sample[]): LegForecast {
  const planned = plannedSeconds(leg.to) - plannedSeconds(leg.from);
  const holding = leg.start === 0 ? 1 : holdingOf(samples);
  const [first] = samples;
  if (!first) {
    const stay = Math.min(BRIEF_STOP_S, planned / 2);
    return { holding, stay, toGo: [planned - stay, 0] };
  }

  const times = samples.map(({ weight, early, stay, toGo }) => ({
    weight,
    stay: stay - holding * early,
    toGo,
  }));
  const typical = () => ({
    stay: typicalSeconds(times, ({ stay }) => stay),
    toGo: first.toGo.map((_, step) =>
      typicalSeconds(times, ({ toGo }) => toGo[step] ?? 0)
    ),
  });

  // The timetable gives only a total, so it is shared out as the trips' is.
  const { stay, toGo } = typical();
  const stretch = planned / Math.max(1, Math.abs(stay) + (toGo[0] ?? 0));
  times.push({
    weight: 1,
    stay: stay * stretch,
    toGo: toGo.map(seconds => seconds * stretch),
  });
  return { holding, ...typical() };
}

/** A course with what one departure can expect of each leg. */
export interface Forecast extends Course {
  legs: (Leg & LegForecast)[];
}

export function forecastOf(
  stops: readonly PlannedStop[],
  model: RouteModel,
  departure: TimeSlot
): Forecast {
  const course = layCourse(stops, model);
  const legs = course.legs.map(leg => {
    const { passages } = model[leg.key] ?? UNKNOWN_LEG;
    return {
      ...leg,
      ...forecastLeg(leg, samplesOf(leg, passages, departure)),
    };
  });
  return { ...course, legs };
}
