// Checks the rider in with whatever code the camera reads.

import { useState } from 'react';
import { boardingApi } from '@shiftline/shared/contracts/boarding';
import { useDevice } from '../context/DeviceContext';
import { useApi } from '../context/SessionContext';
import { createScanGate, type ScanResult } from '../services/scanGate';
import { useStoreBooking } from './useBookings';

const BUZZES = {
  boarded: 'success',
  refused: 'error',
  failed: 'error',
  foreign: 'warning',
} as const;

export function useScan() {
  const api = useApi();
  const { haptics } = useDevice();
  const storeBooking = useStoreBooking();
  const [result, setResult] = useState<ScanResult | null>(null);
  const [resultCount, setResultCount] = useState(0);

  const [gate] = useState(() =>
    createScanGate({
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
    /** Tells a result from an equal one before it. */
    resultCount,
    offer: gate.offer,
    tryAgain() {
      setResult(null);
      gate.reset();
    },
  };
}
