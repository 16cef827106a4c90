// Splits the seats of a sheet into steps that can each commit on their own.

import { eachInTurns } from '../../lib/batches';
import { addToGroup, groupBy, memoize } from '../../lib/collections';

const SEATS_PER_STEP = 800;
const SEATS_PER_LANE = 2000;

interface Bus {
  shiftDate: string;
  capacity: number;
  seatsTaken: number;
}

interface PlannedSeat {
  riderId: string;
  bus: Bus;
  /** The bus of the seat that it replaces. */
  leaves: Bus | undefined;
}

/**
 * A rider's seats for one shift stay together. A step that would overfill a bus
 * takes in riders who leave it, so full buses can swap. The seats have to fit
 * once all are placed.
 */
export async function splitIntoSteps<Seat extends PlannedSeat>(
  seats: readonly Seat[],
  seatsPerStep = SEATS_PER_STEP
): Promise<Seat[][]> {
  const shifts: Seat[][] = [];
  const placesOn = memoize((_shiftDate: string) => new Map<string, number>());
  await eachInTurns(seats, seat => {
    const places = placesOn(seat.bus.shiftDate);
    const place = places.get(seat.riderId) ?? shifts.length;
    places.set(seat.riderId, place);
    // A list that is pushed to takes room for 17.
    shifts[place] = shifts[place]?.concat(seat) ?? [seat];
  });

  // Bus by bus, so that a step locks few trips.
  const byFirstBus = new Map<Bus | undefined, Seat[][]>();
  const leaving = new Map<Bus, Seat[][]>();
  await eachInTurns(shifts, shift => {
    addToGroup(byFirstBus, shift[0]?.bus, shift);
    for (const { bus, leaves } of shift)
      if (leaves && leaves !== bus) addToGroup(leaving, leaves, shift);
  });

  const counts = new Map<Bus, number>();
  const seatsTaken = (bus: Bus) => counts.get(bus) ?? bus.seatsTaken;
  const added = new Set<Seat[]>();
  const steps: Seat[][] = [];
  let step: Seat[] = [];

  /** Returns the buses that gain a rider. */
  function add(shift: Seat[]): Bus[] {
    if (added.has(shift)) return [];
    added.add(shift);
    step.push(...shift);
    return shift.map(({ bus, leaves }) => {
      counts.set(bus, seatsTaken(bus) + 1);
      if (leaves) counts.set(leaves, seatsTaken(leaves) - 1);
      return bus;
    });
  }

  await eachInTurns([...byFirstBus.values()].flat(), shift => {
    const filled = add(shift);
    // The loop also visits the buses that it adds.
    for (const bus of filled) {
      const leavers = leaving.get(bus) ?? [];
      while (seatsTaken(bus) > bus.capacity && leavers.length > 0)
        filled.push(...add(leavers.pop() ?? []));
    }
    if (step.length < seatsPerStep) return;
    steps.push(step);
    step = [];
  });
  return step.length > 0 ? [...steps, step] : steps;
}

/** A lane has whole shift dates, so no two lanes share a bus. */
export async function splitIntoLanes<Seat extends PlannedSeat>(
  seats: readonly Seat[]
): Promise<{ lane: number; step: Seat[] }[]> {
  const lanes: Seat[][] = [];
  for (const ofDate of groupBy(seats, ({ bus }) => bus.shiftDate).values()) {
    const last = lanes.at(-1);
    if (last && last.length < SEATS_PER_LANE)
      lanes.splice(-1, 1, last.concat(ofDate));
    else lanes.push(ofDate);
  }
  const split = await Promise.all(lanes.map(some => splitIntoSteps(some)));
  return split.flatMap((steps, lane) => steps.map(step => ({ lane, step })));
}
