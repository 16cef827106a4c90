// A trip's passenger list as its driver sees it, with their unsent ticks on top.

import type { Passenger } from '@shiftline/shared/contracts/boarding';
import { isCheckedIn } from '@shiftline/shared/rules/passengers';
import { MINUTE_MS, SECOND_MS } from '@shiftline/shared/rules/time';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDriverRun } from '../../context/DriverRunContext';
import { useLiveEvent } from '../../context/LiveContext';
import { useApi } from '../../context/SessionContext';
import { storePassenger } from '../../services/cacheUpdates';
import type { DriverAction } from '../../services/driverOutbox';
import { passengersQuery } from './trips';

/** A scan shows within ten seconds even when the socket is down. */
export const POLL_WHILE_RUNNING_MS = 8 * SECOND_MS;

function withTick(passenger: Passenger, action: DriverAction): Passenger {
  if (action.kind !== 'tick' || action.bookingId !== passenger.bookingId)
    return passenger;
  return action.onBoard
    ? {
        ...passenger,
        status: 'attended',
        checkedInAt: action.at,
        checkInMethod: 'driver',
      }
    : {
        ...passenger,
        status: 'booked',
        checkedInAt: null,
        checkInMethod: null,
      };
}

/** Cutting a trip short releases those who aren't on board. */
const withAction = (list: Passenger[], action: DriverAction) =>
  action.kind === 'end' && action.cutShort
    ? list.filter(isCheckedIn)
    : list.map(passenger => withTick(passenger, action));

export function usePassengers(id: string) {
  const api = useApi();
  const client = useQueryClient();
  const { running, unsent } = useDriverRun();

  useLiveEvent('trip:attendance', ({ tripId, passenger }) => {
    if (tripId === id) storePassenger(client, id, passenger);
  });

  return useQuery({
    ...passengersQuery(api, id),
    select: useCallback(
      (list: Passenger[]) =>
        unsent.filter(({ tripId }) => tripId === id).reduce(withAction, list),
      [unsent, id]
    ),
    refetchInterval: running?.id === id ? POLL_WHILE_RUNNING_MS : MINUTE_MS,
  });
}
