// Sorts the rows of a sheet of single trips into new, changed, already booked,
// released and error.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type { Direction } from '@shiftline/shared/contracts/fields';
import { HOUR_MS } from '@shiftline/shared/rules/time';
import { oppositeOf } from '@shiftline/shared/rules/trips';
import { eachInTurns } from '../../lib/batches';
import type { SeatRequest } from '../bookings/placeBookings';
import type { Caller, Context } from '../context';
import { shareOutSeats, type Claim } from '../roster/shareOutSeats';
import {
  andSeat,
  busNote,
  isMovable,
  matchTrips,
  nameSeat,
  severalTrips,
  timesOf,
  tripFull,
  tripsMeant,
} from './matchTrips';
import {
  accepted,
  changedSincePreview,
  isProblem,
  missing,
  note,
  personFieldIn,
  problem,
  rejected,
  type RowResult,
  type RowToCheck,
} from './rowResult';
import {
  readSchedule,
  seatTable,
  type ExistingSeat,
  type ScheduledTrip,
} from './schedule';
import type { OpenSheet } from './sheetRoster';
import { journeyReader, type DayOff, type Journey } from './shiftCells';
import { collectChoices } from './shiftChoices';

export interface RowSeatRequest extends SeatRequest {
  /** The row's place in `rows`. */
  position: number;
  bus: ScheduledTrip;
  /** The trip of the seat that it replaces. */
  leaves: ScheduledTrip | undefined;
  /** The old shift's seat in the other direction, which no row replaces. */
  strands?: ExistingSeat;
}

/** The first row for a rider's shift date and direction. */
interface Leg extends Claim<ScheduledTrip> {
  position: number;
  row: RowToCheck;
  journey: Journey;
  shiftDate: string;
  held: ExistingSeat | undefined;
  /** They have this seat already. */
  isBooked: boolean;
  /** Why no trip fits the row. */
  fault: RowProblem | undefined;
}

const SHORTEST_SHIFT_MS = 2 * HOUR_MS;

const basisOf = (seat: ExistingSeat | undefined) =>
  seat ? [seat.tripId, seat.stopId, seat.dropOffStopId].join() : null;

/** A rider has one trip each way for a shift date, and the earlier row has it. */
function repeatOf(first: Leg, row: RowToCheck, journey: Journey) {
  const earlier = { row: first.row.row };
  const isSame = (['named', 'time', 'pickupTime', 'shift'] as const).every(
    part => !journey[part] || journey[part] === first.journey[part]
  );
  return isSame
    ? accepted(row, 'unchanged', note('repeats', earlier))
    : rejected(row, problem(personFieldIn(row.cells), 'otherJourney', earlier));
}

/** The roster releases their seats, unless another row books them that day. */
function addDayOff(
  sheet: OpenSheet,
  row: RowToCheck,
  { rider, shiftDate: date, duty }: DayOff
) {
  const { days, tripRows } = sheet.personFor(rider);
  const other = tripRows?.get(date);
  if (other)
    return rejected(
      row,
      problem('status', 'otherDuty', { row: other, date: { date } })
    );
  sheet.dates.add(date);
  if (date >= sheet.firstDate && date <= sheet.lastDate)
    days.set(date, { date, row: row.row, duty, legs: [] });
  return accepted(row, 'released', note('off', {}));
}

export async function planShifts(
  ctx: Context,
  caller: Caller,
  sheet: OpenSheet,
  sheetRows: readonly RowToCheck[]
) {
  const choices = collectChoices(sheet.job.choices);
  const readJourneys = journeyReader(sheet, choices.shiftIdFor);
  const read: ReturnType<typeof readJourneys>[] = [];
  const journeys: Journey[] = [];
  await eachInTurns(sheetRows, row => {
    const one = readJourneys(row);
    read.push(one);
    if (Array.isArray(one)) journeys.push(...one);
  });
  const schedule = await readSchedule(ctx, caller, journeys);
  const legsOn = seatTable<Leg>();
  const wanting: Leg[] = [];
  const legOf = ({ riderId, shiftDate }: Leg, direction: Direction) =>
    legsOn(shiftDate)[direction].get(riderId);
  const repeats: { position: number; first: number }[] = [];

  /** Undefined for a row that has yet to be given a bus. */
  function check(
    row: RowToCheck,
    position: number,
    ways: Journey[]
  ): RowResult | undefined {
    const tried = ways.map(journey => ({
      journey,
      meant: tripsMeant(schedule, journey, choices.pickedFor(journey)),
    }));
    // Without a direction, the time may fit only one of them.
    const [only, another] =
      tried.length > 1 ? tried.filter(({ meant }) => !isProblem(meant)) : tried;
    if (!only || another) return rejected(row, missing('direction'));
    const { journey, meant } = only;
    const { rider, route } = journey;
    const shiftDate =
      (isProblem(meant) ? undefined : meant[0]?.shiftDate) ?? journey.shiftDate;
    sheet.addTripRow(rider, shiftDate, row.row);
    const legs = legsOn(shiftDate)[route.direction];
    const first = legs.get(rider.id);
    if (first && !first.fault) {
      repeats.push({ position, first: first.position });
      return repeatOf(first, row, journey);
    }

    const seat = schedule.seatFor(rider.id, shiftDate, route.direction);
    const match = isProblem(meant)
      ? meant
      : matchTrips(schedule, journey, meant, seat);
    if (journey.isOpen && timesOf(schedule.tripsFor(journey)).length > 1)
      choices.offer(journey, schedule.tripsFor(journey), 'choose' in match);
    if ('choose' in match) return rejected(row, severalTrips(match.choose));

    const moves = seat && isMovable(seat) ? seat : undefined;
    const leg: Leg = {
      position,
      row,
      journey,
      shiftDate,
      riderId: rider.id,
      buses: 'buses' in match ? match.buses : [],
      held: moves,
      releases: false,
      bus: undefined,
      isBooked: 'holds' in match,
      fault: isProblem(match) ? match : undefined,
    };
    if ('holds' in match) {
      legs.set(rider.id, leg);
      return accepted(row, 'unchanged', busNote(match.holds.trip, journey));
    }
    const refusal =
      (!isProblem(meant) && isProblem(match) && match) ||
      changedSincePreview(
        row,
        { outcome: moves ? 'changed' : 'new', basis: basisOf(moves) },
        'seatChanged'
      );
    if (refusal) return rejected(row, refusal);
    legs.set(rider.id, leg);
    wanting.push(leg);
    return leg.fault && rejected(row, leg.fault);
  }

  /** When a shift changes, the seat of the old one goes even if the new bus has none. */
  function withoutBus(leg: Leg): RowResult {
    const { row, journey, held: moves, buses, fault = tripFull(buses) } = leg;
    if (!moves) return rejected(row, fault);
    const other = legOf(leg, oppositeOf(journey.route.direction));
    const isNewShift =
      journey.shift ||
      (other && !other.isBooked && !other.fault) ||
      row.shown?.problem;
    return isNewShift
      ? {
          ...accepted(row, 'released', null, basisOf(moves)),
          problem: andSeat(fault, 'oldSeatReleased', moves),
        }
      : rejected(row, andSeat(fault, 'oldSeatKept', moves));
  }

  function strandedBy(leg: Leg, bus: ScheduledTrip) {
    const { row, journey, riderId, shiftDate, held: moves } = leg;
    const opposite = oppositeOf(journey.route.direction);
    const seat =
      moves && !legOf(leg, opposite)
        ? schedule.seatFor(riderId, shiftDate, opposite)
        : undefined;
    // Confirm sees only the ready rows, so it goes by what the preview found.
    if (
      !seat ||
      !isMovable(seat) ||
      moves?.trip === bus ||
      (row.shown && !row.shown.problem)
    )
      return undefined;
    const [toWork, toHome] =
      seat.direction === 'to_work' ? [seat.trip, bus] : [bus, seat.trip];
    const fits = journey.shift
      ? schedule.serves(seat.trip, journey.shift)
      : +toHome.departAt - +toWork.finishAt >= SHORTEST_SHIFT_MS;
    return fits ? undefined : seat;
  }

  const rows = new Array<RowResult>(sheetRows.length);
  const eachRead = (
    work: (
      one: (typeof read)[number],
      row: RowToCheck,
      position: number
    ) => RowResult | undefined
  ) =>
    eachInTurns(sheetRows.entries(), ([position, row]) => {
      const result = work(read[position] ?? [], row, position);
      if (result) rows[position] = result;
    });
  await eachRead((one, row, position) => {
    if (isProblem(one)) return rejected(row, one);
    return Array.isArray(one) ? check(row, position, one) : undefined;
  });
  await eachRead((one, row) =>
    'duty' in one ? addDayOff(sheet, row, one) : undefined
  );

  // A later row takes the place of a faulty one.
  const claims = wanting.filter(
    leg => !leg.fault || legOf(leg, leg.journey.route.direction) === leg
  );
  await shareOutSeats(ctx, caller, claims);
  const requests: RowSeatRequest[] = [];
  const releases: { position: number; seat: ExistingSeat }[] = [];
  await eachInTurns(claims, leg => {
    const { position, row, journey, held: moves, bus } = leg;
    if (!bus) {
      const result = (rows[position] = withoutBus(leg));
      if (moves && result.outcome === 'released')
        releases.push({ position, seat: moves });
      return;
    }
    const strands = strandedBy(leg, bus);
    const result = accepted(
      row,
      moves ? 'changed' : 'new',
      busNote(bus, journey, moves),
      basisOf(moves)
    );
    if (strands)
      result.problem = problem('direction', 'stranded', {
        seat: nameSeat(strands),
      });
    rows[position] = result;
    requests.push({
      position,
      bus,
      strands,
      leaves: moves?.trip,
      riderId: journey.rider.id,
      tripId: bus.id,
      stopId: journey.pickup.id,
      dropOffStopId: journey.dropOff?.id,
      replaces: moves?.id,
    });
  });
  // The repeat of a row that found no seat isn't booked either.
  for (const { position, first } of repeats) {
    const [repeat, why] = [rows[position], rows[first]?.problem];
    if (why && repeat && !repeat.problem)
      rows[position] = rejected(repeat, why);
  }
  return { rows, requests, releases, journeys, choices: choices.list() };
}
