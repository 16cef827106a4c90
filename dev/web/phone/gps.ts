// Stands in for the GPS receiver.

import type { ApiClient } from '@shiftline/shared/client/apiClient';
import { ApiError } from '@shiftline/shared/client/apiError';
import type { Point } from '@shiftline/shared/rules/geo';
import type {
  LocationFault,
  LocationReading,
  LocationSource,
} from '../../../packages/mobile/src/device/types';
import { createStore } from '../../../packages/mobile/src/services/store';
import { pointOf } from '../../town/grid';
import { startAutopilot, type Drive } from './autopilot';
import { switches } from './switches';
import { requestPermission, isAllowed, usage } from './usage';

const READING_EVERY_MS = 1000;
const NEAR_MARKET_SQUARE = pointOf([6.7, 12.4]);

export type ManualFix = Point & Partial<LocationReading>;

export const manualFix = createStore<ManualFix | null>(null);

/** The signed-in app's client, through which the autopilot finds its trip. */
export const signedInApi = createStore<ApiClient | null>(null);

function readingAt(place: ManualFix | null): LocationReading | LocationFault {
  if (!isAllowed('location')) return 'denied';
  if (!place || switches.get().gps === 'lost') return 'unavailable';
  return { heading: null, speed: null, takenAt: Date.now(), ...place };
}

function followTheBus(): () => Promise<ManualFix | null> {
  let drive: Drive | null = null;
  let movedAt = Date.now();
  return async () => {
    const api = signedInApi.get();
    if (switches.get().gps === 'manual' || !api) return manualFix.get();
    try {
      drive ??= await startAutopilot(api);
    } catch (error) {
      // Without a connection there is no fix yet. The next reading asks again.
      if (!(error instanceof ApiError)) throw error;
    }
    const seconds = (Date.now() - movedAt) / 1000;
    movedAt = Date.now();
    return drive?.(seconds) ?? null;
  };
}

export const gps: LocationSource = {
  requestPermission: async needed =>
    (await requestPermission('location')) &&
    !(needed === 'precise' && switches.get().gps === 'approximate'),

  async readOnce() {
    usage.locationReads++;
    return readingAt(manualFix.get() ?? NEAR_MARKET_SQUARE);
  },

  watch(onReading, onFault) {
    const locate = followTheBus();
    let running = true;
    async function report() {
      const reading = readingAt(await locate());
      if (!running) return;
      const { gps: mode } = switches.get();
      if (mode === 'approximate' || mode === 'switched_off') onFault(mode);
      else if (typeof reading === 'string') onFault(reading);
      else onReading(reading);
    }

    usage.watchesStarted++;
    usage.watchesRunning++;
    const timer = setInterval(report, READING_EVERY_MS);
    const unsubscribe = manualFix.subscribe(report);
    void report();
    return () => {
      if (running) usage.watchesRunning--;
      running = false;
      clearInterval(timer);
      unsubscribe();
    };
  },
};
