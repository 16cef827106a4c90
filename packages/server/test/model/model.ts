// The rules for seats and trips in their plainest form, with no database. Each
// function changes the model and says whether the server should accept the step.

export interface Trip {
  /** Trips of one direction and shift date share a slot. */
  slot: string;
  driver: number;
  mayStart: boolean;
  /** It was due at its last stop over an hour ago. */
  isOverdue?: boolean;
  vehicleId: string;
  capacity: number;
  status: 'scheduled' | 'started' | 'completed' | 'cancelled';
}

export interface Seat {
  rider: number;
  trip: Trip;
  status: 'booked' | 'attended' | 'no_show' | 'cancelled';
  source: 'self' | 'import' | 'request';
  cancelledByRider?: boolean;
}

export interface Model {
  trips: Trip[];
  seats: Seat[];
  /** In line order. */
  waits: { rider: number; trip: Trip }[];
  deactivated: Set<number>;
  busesArchived: number;
}

const isOpen = ({ status, isOverdue }: Trip) =>
  status === 'started' || (status === 'scheduled' && !isOverdue);

export function letMorningPass({ trips }: Model) {
  for (const trip of trips) trip.isOverdue = trip.mayStart;
  return true;
}

export function archiveBus(model: Model, vehicleId: string) {
  if (model.trips.some(trip => trip.vehicleId === vehicleId && isOpen(trip)))
    return false;
  model.busesArchived++;
  return true;
}

export const seatsTaken = ({ seats }: Model, trip: Trip) =>
  seats.filter(seat => seat.trip === trip && seat.status !== 'cancelled')
    .length;

const hasRoom = (model: Model, trip: Trip) =>
  seatsTaken(model, trip) < trip.capacity;

const seatsIn = ({ seats }: Model, rider: number, slot: string) =>
  seats.filter(seat => seat.rider === rider && seat.trip.slot === slot);

const heldIn = (model: Model, rider: number, slot: string) =>
  seatsIn(model, rider, slot).find(
    ({ status }) => status === 'booked' || status === 'attended'
  );

function settle(
  { seats }: Model,
  which: (seat: Seat) => boolean,
  status: Seat['status']
) {
  for (const seat of seats)
    if (seat.status === 'booked' && which(seat)) seat.status = status;
}

export function book(model: Model, rider: number, trip: Trip) {
  const held = heldIn(model, rider, trip.slot);
  if (model.deactivated.has(rider)) return false;
  if (held) return held.trip === trip;
  if (trip.isOverdue || !isOpen(trip) || !hasRoom(model, trip)) return false;
  model.seats.push({ rider, trip, status: 'booked', source: 'self' });
  return true;
}

export function joinLine(model: Model, rider: number, trip: Trip) {
  const held = heldIn(model, rider, trip.slot);
  if (model.deactivated.has(rider) || trip.isOverdue || !isOpen(trip))
    return false;
  if (
    hasRoom(model, trip) ||
    held?.trip === trip ||
    held?.status === 'attended'
  )
    return false;
  if (!model.waits.some(wait => wait.rider === rider && wait.trip === trip))
    model.waits.push({ rider, trip });
  return true;
}

const endWaitsIn = (model: Model, rider: number, slot: string) =>
  (model.waits = model.waits.filter(
    wait => wait.rider !== rider || wait.trip.slot !== slot
  ));

/** Follows every step. Returns how many got a seat. */
export function serveLines(model: Model): number {
  model.waits = model.waits.filter(
    ({ rider, trip }) =>
      !model.deactivated.has(rider) &&
      !trip.isOverdue &&
      isOpen(trip) &&
      heldIn(model, rider, trip.slot)?.trip !== trip
  );
  const next = model.waits.find(({ trip }) => hasRoom(model, trip));
  if (!next) return 0;

  const { rider, trip } = next;
  const held = heldIn(model, rider, trip.slot);
  model.waits.splice(model.waits.indexOf(next), 1);
  if (held?.status === 'attended') return serveLines(model);
  if (held) switchTo(model, held, trip);
  else book(model, rider, trip);
  endWaitsIn(model, rider, trip.slot);
  return 1 + serveLines(model);
}

export function switchTo(model: Model, seat: Seat, trip: Trip) {
  if (seat.status !== 'booked' || seat.trip.slot !== trip.slot) return false;
  if (seat.trip === trip) return true;
  if (trip.isOverdue || !isOpen(trip) || !hasRoom(model, trip)) return false;
  const { rider, trip: left, source } = seat;
  if (left.isOverdue && left.status === 'scheduled')
    model.seats.push({ rider, trip: left, source, status: 'cancelled' });
  Object.assign(seat, { trip, source: 'self' });
  return true;
}

export function cancel(seat: Seat) {
  // The cut-off doesn't bind a rider whose bus never started.
  const isTooLate = seat.trip.isOverdue && seat.trip.status !== 'scheduled';
  if (seat.status === 'booked' && !isTooLate)
    Object.assign(seat, { status: 'cancelled', cancelledByRider: true });
  return seat.status === 'cancelled';
}

/** A sheet moves only its own seats, and revives no rider's cancellation. */
export function importRows(model: Model, riders: number[], trip: Trip) {
  const hasCancelled = (rider: number) =>
    seatsIn(model, rider, trip.slot).some(
      seat => seat.trip === trip && seat.cancelledByRider
    );
  const listed = riders.filter(
    rider =>
      isOpen(trip) && !model.deactivated.has(rider) && !hasCancelled(rider)
  );
  for (const rider of listed) {
    const held = heldIn(model, rider, trip.slot);
    if (
      held?.source === 'import' &&
      held.trip.status === 'scheduled' &&
      !held.trip.isOverdue &&
      hasRoom(model, trip)
    )
      held.trip = trip;
  }
  for (const rider of listed) {
    if (!heldIn(model, rider, trip.slot) && hasRoom(model, trip))
      model.seats.push({ rider, trip, status: 'booked', source: 'import' });
  }
  return true;
}

/** The request is for a time just after the slot's last pickup. */
export function approve(model: Model, rider: number, slot: string) {
  const held = heldIn(model, rider, slot);
  if (model.deactivated.has(rider) || held?.status === 'attended') return false;
  if (model.trips.some(trip => trip.slot === slot && trip.isOverdue))
    return false;
  const match = model.trips.findLast(
    trip =>
      trip.slot === slot &&
      isOpen(trip) &&
      (trip === held?.trip || hasRoom(model, trip))
  );
  if (match) endWaitsIn(model, rider, slot);
  if (match && match !== held?.trip) {
    if (held) held.status = 'cancelled';
    model.seats.push({
      rider,
      trip: match,
      status: 'booked',
      source: 'request',
    });
  }
  return true;
}

export function swapVehicle(model: Model, trip: Trip, { id, capacity }) {
  // A trip that never started can still be corrected, and then run late.
  const isSettled = trip.status === 'completed' || trip.status === 'cancelled';
  if (isSettled || seatsTaken(model, trip) > capacity) return false;
  Object.assign(trip, { capacity, vehicleId: id });
  return true;
}

export function start({ trips }: Model, trip: Trip) {
  const isBusy = trips.some(
    ({ driver, status }) => driver === trip.driver && status === 'started'
  );
  if (trip.status === 'scheduled' && trip.mayStart && !isBusy)
    trip.status = 'started';
  return trip.status === 'started';
}

export function scan(model: Model, rider: number, trip: Trip) {
  const held = heldIn(model, rider, trip.slot);
  if (
    model.deactivated.has(rider) ||
    trip.status !== 'started' ||
    held?.trip !== trip ||
    held.status !== 'booked'
  )
    return false;
  held.status = 'attended';
  return true;
}

export function end(model: Model, trip: Trip) {
  if (trip.status === 'started') {
    trip.status = 'completed';
    settle(model, seat => seat.trip === trip, 'no_show');
  }
  return trip.status === 'completed';
}

export function callOff(model: Model, trip: Trip) {
  if (trip.status === 'scheduled') {
    trip.status = 'cancelled';
    settle(model, seat => seat.trip === trip, 'cancelled');
  }
  return trip.status === 'cancelled';
}

export function setActive(model: Model, rider: number, active: boolean) {
  model.deactivated[active ? 'delete' : 'add'](rider);
  if (!active)
    settle(
      model,
      seat => seat.rider === rider && isOpen(seat.trip),
      'cancelled'
    );
  return true;
}
