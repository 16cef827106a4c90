// QR check-in: the code that the driver shows, and the rider's scan of it.

import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import {
  boardingApi,
  QR_EXPIRES_AFTER_S,
  QR_ROTATES_AFTER_S,
} from '@shiftline/shared/contracts/boarding';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import { useDevice } from '../../context/DeviceContext';
import { useApi } from '../../context/SessionContext';
import { isFinalRefusal } from '../../helpers/errors';
import { createScanHandler, type ScanResult } from '../../services/scanHandler';
import { useNow } from '../useClock';
import { useForeground } from '../useForeground';
import { useStoreBooking } from './bookings';

const RETRY_AFTER_MS = 5 * SECOND_MS;

const BUZZES = {
  boarded: 'success',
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

export function useScanToCheckIn() {
  const api = useApi();
  const { haptics } = useDevice();
  const storeBooking = useStoreBooking();
  const [result, setResult] = useState<ScanResult | null>(null);
  const [resultCount, setResultCount] = useState(0);

  const [handler] = useState(() =>
    createScanHandler({
      checkIn: body => api.call(boardingApi.checkIn, { body }),
      onResult(next) {
        setResult(next);
        setResultCount(count => count + 1);
        if (next.kind !== 'checking') haptics.buzz(BUZZES[next.kind]);
        if (next.kind === 'boarded') storeBooking(next.booking);
      },
    })
  );

  return {
    result,
    /** Changes with each result, even when it repeats the previous one. */
    resultCount,
    onCode: handler.onCode,
    tryAgain() {
      setResult(null);
      handler.reset();
    },
  };
}
