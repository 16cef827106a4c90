// The driver's QR code. The old one stays up until its successor is here, and
// is withdrawn only when the server would no longer take it.

import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  boardingApi,
  QR_EXPIRES_AFTER_S,
  QR_ROTATES_AFTER_S,
} from '@shiftline/shared/contracts/boarding';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import { useApi } from '../context/SessionContext';
import { isFinalRefusal } from '../helpers/isFinalRefusal';
import { useNow } from './useClock';
import { useForeground } from './useForeground';

const RETRY_AFTER_MS = 5 * SECOND_MS;

type BoardingCode =
  | { state: 'loading' | 'withdrawn' | 'refused' }
  | {
      state: 'fresh' | 'renewing';
      text: string;
      /** Until a fresh code rotates, or a renewing one expires. */
      secondsLeft: number;
    };

export function useBoardingCode(id: string): BoardingCode {
  const api = useApi();
  const inFront = useForeground();
  const nowS = useNow() / SECOND_MS;
  const { data, error, refetch, isFetchedAfterMount } = useQuery({
    // Outside the trips' root, so that a change of seats leaves the code alone.
    queryKey: ['boardingCode', id],
    queryFn: () => api.call(boardingApi.qr, { params: { id } }),
    refetchInterval: false,
    gcTime: QR_EXPIRES_AFTER_S * SECOND_MS,
  });
  const ageS = data ? Math.max(0, nowS - data.issuedAt) : Infinity;
  const isDue = ageS >= QR_ROTATES_AFTER_S;

  useEffect(() => {
    if (!isDue || !inFront) return;
    const renew = () => void refetch({ cancelRefetch: false });
    const timer = setInterval(renew, RETRY_AFTER_MS);
    renew();
    return () => clearInterval(timer);
  }, [isDue, inFront, refetch]);

  if (isFinalRefusal(error)) return { state: 'refused' };
  if (!data || ageS >= QR_EXPIRES_AFTER_S)
    return { state: isFetchedAfterMount ? 'withdrawn' : 'loading' };

  const text = JSON.stringify(data);
  return ageS > QR_ROTATES_AFTER_S
    ? { state: 'renewing', text, secondsLeft: QR_EXPIRES_AFTER_S - ageS }
    : { state: 'fresh', text, secondsLeft: QR_ROTATES_AFTER_S - ageS };
}
