// Who may run a trip, and when.

import { SCAN_REFUSALS } from '@shiftline/shared/contracts/boarding';
import type { TripStatus } from '@shiftline/shared/contracts/trips';
import type { Caller } from '../context';
import { conflict, notFound } from '../../lib/refusal';

/** To a driver, another's trip doesn't exist. */
export function requireCrew(caller: Caller, trip: { driverId: string }): void {
  if (caller.role !== 'admin' && caller.id !== trip.driverId)
    throw notFound('Trip');
}

export const scanRefusal = (code: keyof typeof SCAN_REFUSALS) =>
  conflict(code, SCAN_REFUSALS[code]);

export function requireRunning({ status }: { status: TripStatus }): void {
  if (status === 'scheduled') throw scanRefusal('trip_not_started');
  if (status === 'completed')
    throw conflict('trip_over', 'This trip has ended');
  if (status === 'cancelled')
    throw conflict('trip_over', 'This trip was cancelled');
}
