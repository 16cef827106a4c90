// Lays the positions that the socket has brought over those last read.

import { useThrottledCallback } from '@mantine/hooks';
import type { TripProgress } from '@shiftline/shared/contracts/tracking';
import { newerProgress } from '@shiftline/shared/rules/progress';
import { startTransition, useRef, useState } from 'react';
import { useLiveEvent } from './useLive';

/** 200 buses report 20 times a second between them. */
const DRAW_AT_MOST_EVERY_MS = 2000;

/** Stands in for the socket, often enough that no bus looks lost without it. */
export const LIVE_POLL = { refetchInterval: 20_000 };

/** By trip id. */
export function useLiveProgress(
  read: readonly TripProgress[]
): Map<string, TripProgress> {
  const heard = useRef(new Map<string, TripProgress>());
  const [drawn, setDrawn] = useState(new Map<string, TripProgress>());
  // As a transition, redrawing a long board gives way to typing and clicks.
  const draw = useThrottledCallback(
    () => startTransition(() => setDrawn(new Map(heard.current))),
    DRAW_AT_MOST_EVERY_MS
  );
  const tripIds = new Set(read.map(({ tripId }) => tripId));

  useLiveEvent('trip:position', progress => {
    for (const tripId of heard.current.keys())
      if (!tripIds.has(tripId)) heard.current.delete(tripId);
    if (!tripIds.has(progress.tripId)) return;
    heard.current.set(progress.tripId, progress);
    draw();
  });

  return new Map(
    read.map(progress => [
      progress.tripId,
      newerProgress(drawn.get(progress.tripId), progress),
    ])
  );
}
