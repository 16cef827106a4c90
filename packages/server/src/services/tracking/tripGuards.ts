// Who may run a trip, and when.

import type { TripStatus } from '@shiftline/shared/contracts/trips';
import { conflict, notFound } from '../../lib/refusal';
import type { Caller } from '../context';

/** To a driver, another's trip doesn't exist. */
export function requireCrew(caller: Caller, trip: { driverId: string }): void {
  if (caller.role !== 'admin' && caller.id !== trip.driverId)
    throw notFound('trip');
}

export function requireRunning({ status }: { status: TripStatus }): void {
  if (status === 'scheduled') throw conflict('trip_not_started');
  if (status === 'completed') throw conflict('trip_over.ended');
  if (status === 'cancelled') throw conflict('trip_over.cancelled');
}
