// Posts the bus's fixes. Those that fail are queued and sent with the next.

import type { ApiClient } from '@shiftline/shared/client/apiClient';
import {
  MAX_FIXES_PER_POST,
  trackingApi,
  type Fix,
  type TripProgress,
} from '@shiftline/shared/contracts/tracking';
import { isFinalRefusal } from '../helpers/errors';

interface Options {
  api: Pick<ApiClient, 'call'>;
  onProgress(progress: TripProgress): void;
}

/** `refused` means that the trip is over, or now another phone's. */
type SendOutcome = 'sent' | 'kept' | 'refused';

export interface PositionSender {
  add(tripId: string, fix: Fix): void;
  /** Sends the queue, oldest first. Concurrent callers share one send. */
  flush(): Promise<SendOutcome>;
}

export function createPositionSender({
  api,
  onProgress,
}: Options): PositionSender {
  let queue: { tripId: string; fixes: Fix[] } | null = null;
  let sending: Promise<SendOutcome> | null = null;

  async function sendAll(): Promise<SendOutcome> {
    while (queue && queue.fixes.length > 0) {
      const { tripId, fixes } = queue;
      const body = fixes.slice(0, MAX_FIXES_PER_POST);
      try {
        const params = { id: tripId };
        const { ignored, ...progress } = await api.call(trackingApi.report, {
          params,
          body,
        });
        onProgress(progress);
        if (ignored && queue.tripId === tripId) {
          queue = null;
          return 'refused';
        }
      } catch (error) {
        if (!isFinalRefusal(error)) return 'kept';
        // A 400 is about these fixes alone, and mustn't block later ones.
        if (error.status !== 400 && queue?.tripId === tripId) {
          queue = null;
          return 'refused';
        }
      }
      fixes.splice(0, body.length);
    }
    return 'sent';
  }

  return {
    add(tripId, fix) {
      if (queue?.tripId !== tripId) queue = { tripId, fixes: [] };
      if (queue.fixes.at(-1) !== fix) queue.fixes.push(fix);
    },
    flush() {
      sending ??= sendAll().finally(() => {
        sending = null;
      });
      return sending;
    },
  };
}
