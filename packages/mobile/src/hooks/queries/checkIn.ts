// QR check-in: the code that the driver shows, and the rider's scan of it.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  boardingApi,
  QR_EXPIRES_AFTER_S,
  QR_ROTATES_AFTER_S,
} from '@shiftline/shared/contracts/boarding';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import { useDevice } from '../../context/DeviceContext';
import { useApi } from '../../context/SessionContext';
import { isFinalRefusal } from '../../helpers/errors';
import { refresh } from '../../services/cacheUpdates';
import { queryKeys } from '../../services/queryKeys';
import { createScanHandler, type ScanResult } from '../../services/scanHandler';
import { useNow } from '../useClock';
import { useForeground } from '../useForeground';
import { useBookings, useStoreBooking } from './bookings';

const RETRY_AFTER_MS = 5 * SECOND_MS;
/** A driver's tick turns the screen green even when the socket is down. */
const POLL_AT_THE_DOOR_MS = 8 * SECOND_MS;

const BUZZES = {
  refused: 'error',
  failed: 'error',
  foreign: 'warning',
} as const;

type BoardingCode =
  | { state: 'loading' | 'withdrawn' | 'refused' }
  | {
      state: 'fresh' | 'renewing';
      text: string;
      /** Until a fresh code rotates, or a renewing one expires. */
      secondsLeft: number;
    };

/** The old code stays on show until a new one arrives or it expires. */
export function useBoardingCode(id: string): BoardingCode {
  const api = useApi();
  const isForeground = useForeground();
  const nowS = useNow() / SECOND_MS;
  const { data, error, refetch, isFetchedAfterMount } = useQuery({
    // Not under the trips key, so that a seat change doesn't refetch the code.
    queryKey: ['boardingCode', id],
    queryFn: () => api.call(boardingApi.qr, { params: { id } }),
    refetchInterval: false,
    gcTime: QR_EXPIRES_AFTER_S * SECOND_MS,
  });
  const ageS = data ? Math.max(0, nowS - data.issuedAt) : Infinity;
  const isDue = ageS >= QR_ROTATES_AFTER_S;

  useEffect(() => {
    if (!isDue || !isForeground) return;
    const renew = () => void refetch({ cancelRefetch: false });
    const timer = setInterval(renew, RETRY_AFTER_MS);
    renew();
    return () => clearInterval(timer);
  }, [isDue, isForeground, refetch]);

  if (isFinalRefusal(error)) return { state: 'refused' };
  if (!data || ageS >= QR_EXPIRES_AFTER_S)
    return { state: isFetchedAfterMount ? 'withdrawn' : 'loading' };

  const text = JSON.stringify(data);
  return ageS > QR_ROTATES_AFTER_S
    ? { state: 'renewing', text, secondsLeft: QR_EXPIRES_AFTER_S - ageS }
    : { state: 'fresh', text, secondsLeft: QR_ROTATES_AFTER_S - ageS };
}

const checkInKey = ({ id, checkedInAt }: Booking) => `${id} ${checkedInAt}`;

/**
 * The check-in to show as a pass: one that is new since the screen opened,
 * whether by scan or by the driver, or one that the rider asks to see.
 */
function usePass(bookings: Booking[]) {
  const { haptics } = useDevice();
  const [known] = useState(() => new Set(bookings.map(checkInKey)));
  const [shownId, setShownId] = useState<string>();
  const pass = bookings.find(
    booking =>
      booking.status === 'attended' &&
      (booking.id === shownId ||
        (booking.tripStatus === 'started' && !known.has(checkInKey(booking))))
  );
  if (pass && pass.id !== shownId) setShownId(pass.id);

  const isNew = pass !== undefined && !known.has(checkInKey(pass));
  useEffect(() => {
    if (isNew) haptics.buzz('success');
  }, [haptics, isNew]);

  return { pass, showPass: setShownId, wasUndone: Boolean(shownId) && !pass };
}

export function useScanToCheckIn() {
  const api = useApi();
  const client = useQueryClient();
  const { haptics } = useDevice();
  const storeBooking = useStoreBooking();
  const [result, setResult] = useState<ScanResult | null>(null);
  const [resultCount, setResultCount] = useState(0);
  const scanned = result?.kind === 'boarded' ? [result.booking] : [];
  const bookings = useBookings(POLL_AT_THE_DOOR_MS).data ?? scanned;
  const { pass, showPass, wasUndone } = usePass(bookings);

  const [handler] = useState(() =>
    createScanHandler({
      checkIn: body => api.call(boardingApi.checkIn, { body }),
      onResult(next) {
        setResult(next);
        setResultCount(count => count + 1);
        if (next.kind === 'checking') return;
        if (next.kind === 'boarded') storeBooking(next.booking);
        else haptics.buzz(BUZZES[next.kind]);
        // This also discards a read in flight, which predates the scan.
        if (next.kind !== 'foreign') refresh(client, queryKeys.bookings);
      },
    })
  );

  const seatIds = bookings
    .flatMap(({ status, tripId }) => (status === 'cancelled' ? [] : tripId))
    .join();
  // A code that is still in view is sent again once the rider has another seat.
  useEffect(() => handler.reset(), [handler, seatIds]);
  if (pass && result && result.kind !== 'boarded') setResult(null);

  return {
    result,
    /** Changes with each result, even when it repeats the previous one. */
    resultCount,
    bookings,
    pass,
    showPass,
    wasUndone,
    onCode: handler.onCode,
    tryAgain() {
      setResult(null);
      handler.reset();
    },
  };
}
