// Remembers the furthest stop that the bus reached without signal, so that the
// stop list moves on and sharing still ends after the last stop.

import type { QueryClient } from '@tanstack/react-query';
import { idSchema } from '@shiftline/shared/contracts/fields';
import type { Route } from '@shiftline/shared/contracts/routes';
import {
  stopProgressSchema,
  type Fix,
  type TripProgress,
} from '@shiftline/shared/contracts/tracking';
import type { Trip } from '@shiftline/shared/contracts/trips';
import {
  visitAt,
  withVisit,
  type StopVisit,
} from '@shiftline/shared/rules/stopVisits';
import { parseJson } from '../helpers/parseJson';
import { readPreference, savePreference } from './preferences';
import { routeKey, tripKeys } from './queryKeys';
import { createStore } from './store';

const visitSchema = stopProgressSchema
  .pick({ stopId: true, arrivedAt: true, passed: true })
  .extend({ tripId: idSchema });

export function createOfflineStopVisits(client: QueryClient) {
  const latest = createStore<StopVisit | null | undefined>(undefined);
  void readPreference('stopVisit').then(saved =>
    latest.set(parseJson(saved, visitSchema) ?? null)
  );

  let isFixQueued = false;

  function save(visit: StopVisit | null) {
    isFixQueued = visit !== null;
    latest.set(visit);
    savePreference('stopVisit', JSON.stringify(visit));
  }

  function recordFix(tripId: string, fix: Fix) {
    const trip = client
      .getQueryData<Trip[]>(tripKeys.driven)
      ?.find(({ id }) => id === tripId);
    const route = trip && client.getQueryData<Route>(routeKey(trip.routeId));
    const known = client.getQueryData<TripProgress>(tripKeys.progress(tripId));
    if (!route || !known) return;
    const visit = visitAt(fix, withVisit(known, latest.get()), route.stops);
    if (visit) save(visit);
  }

  return {
    /** Undefined until the saved one has been read. */
    latest,
    recordFix,
    /** The server has now had the same fixes, and judges them better. */
    onFixesSent() {
      if (isFixQueued) save(null);
    },
  };
}
