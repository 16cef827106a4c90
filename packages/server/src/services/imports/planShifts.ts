// Sorts a shift sheet's rows into new, changed, already booked and error.

import type {
  ImportRow,
  Problem,
  RiderChoice,
} from '@shiftline/shared/contracts/admin/imports';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import type { Caller, Context } from '../context';
import type { SeatRequest } from '../bookings/placeBookings';
import { parseDate, type Dating } from '../../lib/sheets/dates';
import type { SheetRow } from '../../lib/sheets/readTable';
import { oneOf } from '../../lib/sheets/text';
import { eachInTurns } from '../../lib/batches';
import { allotSeats, type Claim } from './allotSeats';
import type { Directory } from './directory';
import { judgeJourney, seatWords, timesOf } from './judgeJourney';
import {
  journeyKey,
  readDepartures,
  readSchedule,
  type Departure,
} from './schedule';
import { journeyReader, type Journey } from './shiftCells';
import { collectChoices } from './shiftChoices';
import { accepted, isProblem, problem, rejected } from './verdict';

export interface RowWish extends SeatRequest {
  /** The row's place in `rows`. */
  position: number;
  bus: Departure;
  /** The trip of the seat that it replaces. */
  leaves: Departure | undefined;
}

interface ShiftPlan {
  /** One for each row given, in the same order. */
  rows: ImportRow[];
  wishes: RowWish[];
  choices: RiderChoice[];
}

interface RowJourney {
  position: number;
  row: SheetRow;
  journey: Journey;
}

type RowClaim = RowJourney & Claim;
type Answers = Dating & Pick<ImportJobEntity, 'choices'>;

const COUNT_WORDS = ['Two', 'Three', 'Four', 'Five', 'Six'];

const severalTrips = (times: string[]): Problem =>
  problem(
    'date',
    `${COUNT_WORDS[times.length - 2] ?? times.length} trips that day`,
    `Choose ${oneOf(times)}`
  );

function tripFull(buses: Departure[]): Problem {
  const seats = buses.reduce((sum, { capacity }) => sum + capacity, 0);
  const bus = `the ${oneOf(timesOf(buses))}`;
  const hint =
    seats === 1
      ? `The only seat on ${bus} is taken`
      : `All ${seats} seats on ${bus} are taken`;
  return problem('date', 'Trip full', hint);
}

/** A rider has one trip each way for a shift date, and the earlier row has it. */
function repeatOf(first: RowJourney, row: SheetRow, journey: Journey) {
  const { named, time } = first.journey;
  return named === journey.named && (!journey.time || time === journey.time)
    ? accepted(row, 'unchanged', `Repeats row ${first.row.row}`)
    : rejected(
        row,
        problem(
          'email',
          'Listed twice',
          `Row ${first.row.row} gives them another trip or stop for this date and direction`
        )
      );
}

function departuresOf(
  ctx: Context,
  caller: Caller,
  rows: readonly SheetRow[],
  dating: Dating
): Promise<Departure[]> {
  const typed = new Set(rows.map(({ cells }) => cells.date ?? ''));
  const dates = [...typed].flatMap(text => parseDate(text, dating) ?? []);
  return readDepartures(ctx, caller, dates);
}

export async function planShifts(
  ctx: Context,
  caller: Caller,
  directory: Directory,
  sheetRows: readonly SheetRow[],
  answers: Answers
): Promise<ShiftPlan> {
  const departures = await departuresOf(ctx, caller, sheetRows, answers);
  const schedule = await readSchedule(ctx, caller, departures);
  const readJourney = journeyReader(directory, answers);
  const choices = collectChoices(answers.choices);
  const firsts = new Map<string, RowJourney>();
  const repeats: { position: number; first: number }[] = [];
  const claims: RowClaim[] = [];

  function check(row: SheetRow, position: number): ImportRow {
    const journey = readJourney(row.cells);
    if (isProblem(journey)) return rejected(row, journey);
    const key = journeyKey(journey);
    const first = firsts.get(key);
    if (first) {
      repeats.push({ position, first: first.position });
      return repeatOf(first, row, journey);
    }

    const trips = schedule.departuresFor(journey);
    const wanted = journey.time ? [journey.time] : choices.pickedFor(journey);
    const judged = judgeJourney(journey, wanted, trips, schedule.seatFor(key));
    if (!journey.time && timesOf(trips).length > 1)
      choices.offer(journey, trips, 'choose' in judged);
    if (isProblem(judged)) return rejected(row, judged);
    if ('choose' in judged) return rejected(row, severalTrips(judged.choose));

    firsts.set(key, { position, row, journey });
    if ('holds' in judged)
      return accepted(row, 'unchanged', `On the ${judged.holds.trip.time}`);
    const { buses, moves } = judged;
    claims.push({ position, row, journey, buses, moves });
    return accepted(row, 'new', null);
  }

  const rows: ImportRow[] = [];
  await eachInTurns(sheetRows, row => rows.push(check(row, rows.length)));

  const allotted = await allotSeats(claims);
  const wishes: RowWish[] = [];
  await eachInTurns(claims, claim => {
    const bus = allotted.get(claim);
    rows[claim.position] = verdictOn(claim, bus);
    if (bus) wishes.push(wishOf(claim, bus));
  });
  // The repeat of a row that found no seat isn't booked either.
  for (const { position, first } of repeats) {
    const [repeat, why] = [rows[position], rows[first]?.problem];
    if (why && repeat && !repeat.problem)
      rows[position] = rejected(repeat, why);
  }
  return { rows, wishes, choices: choices.list() };
}

function verdictOn(
  { row, buses, moves }: RowClaim,
  bus?: Departure
): ImportRow {
  if (!bus) return rejected(row, tripFull(buses));
  return moves
    ? accepted(
        row,
        'changed',
        `On the ${bus.time}. Was the ${seatWords(moves)}`
      )
    : accepted(row, 'new', `On the ${bus.time}`);
}

const wishOf = (
  { position, journey, moves }: RowClaim,
  bus: Departure
): RowWish => ({
  position,
  bus,
  leaves: moves?.trip,
  riderId: journey.rider.id,
  tripId: bus.id,
  stopId: journey.pickup.id,
  dropOffStopId: journey.dropOff?.id,
  replaces: moves?.id,
});
