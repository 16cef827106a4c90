// Sorts a shift sheet's rows into new, changed, already booked and error.

import type {
  Problem,
  RiderChoice,
} from '@shiftline/shared/contracts/admin/imports';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { eachInTurns } from '../../lib/batches';
import { memoize } from '../../lib/collections';
import { parseDate, type DateContext } from '../../lib/sheets/dates';
import type { SheetRow } from '../../lib/sheets/readTable';
import type { SeatRequest } from '../bookings/placeBookings';
import type { Caller, Context } from '../context';
import { allotSeats, type Claim } from './allotSeats';
import type { Directory } from './directory';
import { matchTrips, nameSeat, timesOf } from './matchTrips';
import {
  accepted,
  isProblem,
  note,
  problem,
  rejected,
  type RowResult,
} from './rowResult';
import { journeyKey, readSchedule, type ScheduledTrip } from './schedule';
import { journeyReader, type Journey } from './shiftCells';
import { collectChoices } from './shiftChoices';

export interface RowSeatRequest extends SeatRequest {
  /** The row's place in `rows`. */
  position: number;
  bus: ScheduledTrip;
  /** The trip of the seat that it replaces. */
  leaves: ScheduledTrip | undefined;
}

interface ShiftPlan {
  /** One for each row given, in the same order. */
  rows: RowResult[];
  requests: RowSeatRequest[];
  choices: RiderChoice[];
}

interface RowJourney {
  position: number;
  row: SheetRow;
  journey: Journey;
}

type RowClaim = RowJourney & Claim;
type Answers = DateContext & Pick<ImportJobEntity, 'choices'>;

const SPELLED_OUT = ['2', '3', '4', '5', '6'] as const;

function severalTrips(times: string[]): Problem {
  const digit = SPELLED_OUT[times.length - 2];
  return problem('date', 'severalTrips', {
    number: digit ? phrase(`imports.numbers.${digit}`) : times.length,
    times: joined(times, 'or'),
  });
}

const tripFull = (buses: ScheduledTrip[]) =>
  problem('date', 'tripFull', {
    count: buses.reduce((sum, { capacity }) => sum + capacity, 0),
    times: joined(timesOf(buses), 'or'),
  });

/** Nearly every row has this note, and a day has only 1,440 times. */
const bookedNote = memoize((time: string) => note('booked', { time }));

/** A rider has one trip each way for a shift date, and the earlier row has it. */
function repeatOf(first: RowJourney, row: SheetRow, journey: Journey) {
  const { named, time } = first.journey;
  const earlier = { row: first.row.row };
  return named === journey.named && (!journey.time || time === journey.time)
    ? accepted(row, 'unchanged', note('repeats', earlier))
    : rejected(row, problem('email', 'otherJourney', earlier));
}

export async function planShifts(
  ctx: Context,
  caller: Caller,
  directory: Directory,
  sheetRows: readonly SheetRow[],
  answers: Answers
): Promise<ShiftPlan> {
  const typed = new Set(sheetRows.map(({ cells }) => cells.date ?? ''));
  const dates = [...typed].flatMap(text => parseDate(text, answers) ?? []);
  const schedule = await readSchedule(ctx, caller, dates);
  const readJourney = journeyReader(directory, answers);
  const choices = collectChoices(answers.choices);
  const firsts = new Map<string, RowJourney>();
  const repeats: { position: number; first: number }[] = [];
  const claims: RowClaim[] = [];

  function check(row: SheetRow, position: number): RowResult {
    const journey = readJourney(row.cells);
    if (isProblem(journey)) return rejected(row, journey);
    const key = journeyKey(journey);
    const first = firsts.get(key);
    if (first) {
      repeats.push({ position, first: first.position });
      return repeatOf(first, row, journey);
    }

    const trips = schedule.tripsFor(journey);
    const wanted = journey.time ? [journey.time] : choices.pickedFor(journey);
    const match = matchTrips(journey, wanted, trips, schedule.seatFor(key));
    if (!journey.time && timesOf(trips).length > 1)
      choices.offer(journey, trips, 'choose' in match);
    if (isProblem(match)) return rejected(row, match);
    if ('choose' in match) return rejected(row, severalTrips(match.choose));

    firsts.set(key, { position, row, journey });
    if ('holds' in match)
      return accepted(row, 'unchanged', bookedNote(match.holds.trip.time));
    const { buses, moves } = match;
    claims.push({ position, row, journey, buses, moves });
    return accepted(row, 'new', null);
  }

  const rows: RowResult[] = [];
  await eachInTurns(sheetRows, row => rows.push(check(row, rows.length)));

  const allotted = await allotSeats(claims);
  const requests: RowSeatRequest[] = [];
  await eachInTurns(claims, claim => {
    const bus = allotted.get(claim);
    rows[claim.position] = resultOf(claim, bus);
    if (bus) requests.push(seatRequestOf(claim, bus));
  });
  // The repeat of a row that found no seat isn't booked either.
  for (const { position, first } of repeats) {
    const [repeat, why] = [rows[position], rows[first]?.problem];
    if (why && repeat && !repeat.problem)
      rows[position] = rejected(repeat, why);
  }
  return { rows, requests, choices: choices.list() };
}

function resultOf(
  { row, buses, moves, journey }: RowClaim,
  bus?: ScheduledTrip
): RowResult {
  if (!bus) return rejected(row, tripFull(buses));
  const { time } = bus;
  const stop = bus.closedStops?.[journey.named.id]?.replacementName;
  if (stop) {
    const diverted = note('diverted', {
      time,
      stop,
      closed: journey.named.name,
    });
    return accepted(row, moves ? 'changed' : 'new', diverted);
  }
  return moves
    ? accepted(row, 'changed', note('moved', { time, seat: nameSeat(moves) }))
    : accepted(row, 'new', bookedNote(time));
}

const seatRequestOf = (
  { position, journey, moves }: RowClaim,
  bus: ScheduledTrip
): RowSeatRequest => ({
  position,
  bus,
  leaves: moves?.trip,
  riderId: journey.rider.id,
  tripId: bus.id,
  stopId: journey.pickup.id,
  dropOffStopId: journey.dropOff?.id,
  replaces: moves?.id,
});
