// Adds up report figures and turns them into rates.

import {
  TALLY_NAMES,
  type DepartureFigures,
  type Figures,
  type Tally,
} from '../contracts/admin/reports';

export const noFigures = (): Figures => ({
  trips: 0,
  seats: 0,
  cancelledTrips: 0,
  cutShortTrips: 0,
  booked: 0,
  attended: 0,
  noShows: 0,
  excusedNoShows: 0,
  cancelled: 0,
  timedTrips: 0,
  punctualTrips: 0,
});

const NAMES = Object.keys(noFigures()) as (keyof Figures)[];

export function addFigures(sum: Figures, more: Figures): void {
  for (const name of NAMES) sum[name] += more[name];
}

/** Adds `more` to the group under `key`, which starts out as `label`. */
export function sumByKey<Label extends object>(
  groups: Map<string, Label & Figures>,
  key: string,
  label: Label,
  more: Figures
): void {
  const group = groups.get(key) ?? { ...label, ...noFigures() };
  groups.set(key, group);
  addFigures(group, more);
}

/** Null, not zero, where there is nothing to go by. */
const percent = (part: number, whole: number): number | null =>
  whole > 0 ? (100 * part) / whole : null;

export const seatUse = ({ booked, seats }: Figures) => percent(booked, seats);

export const weekdayLoad = (of: DepartureFigures) =>
  percent(of.booked - of.weekendBooked, of.seats - of.weekendSeats);

export const weekendLoad = (of: DepartureFigures) =>
  percent(of.weekendBooked, of.weekendSeats);

export const noShowRate = ({ noShows, excusedNoShows, attended }: Figures) =>
  percent(noShows - excusedNoShows, attended + noShows - excusedNoShows);

export const punctualRate = ({ punctualTrips, timedTrips }: Figures) =>
  percent(punctualTrips, timedTrips);

export const TALLY_TITLES: Record<keyof Tally, string> = {
  planned: 'Planned',
  extra: 'Extra',
  run: 'Run',
  cancelled: 'Cancelled',
  neverStarted: 'Never started',
  toRun: 'Still to run',
  extraRun: 'Extra run',
  cutShort: 'Cut short',
  late: 'Late',
  leftEarly: 'Left early',
};

export const sumTallies = (tallies: Tally[]) =>
  Object.fromEntries(
    TALLY_NAMES.map(name => [
      name,
      tallies.reduce((sum, tally) => sum + tally[name], 0),
    ])
  ) as Tally;
