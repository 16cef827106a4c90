// A PushChannel that fetches unacknowledged notifications, shows them in the
// tray and acknowledges them. The caller decides when to check.

import { z } from 'zod';
import { ApiError } from '@shiftline/shared/client/apiError';
import type { NotificationRecord } from '@shiftline/shared/contracts/notices';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import type {
  PushChannel,
  PushChannelParts,
  Unsubscribe,
} from '../device/types';
import { parseJson } from '../helpers/parseJson';

const RETRY_AFTER_MS = 15_000;

/** Of any kind, and from any version of the server. */
const anyRecordSchema = z
  .looseObject({ id: z.string(), payload: z.looseObject({}) })
  .pipe(z.custom<NotificationRecord>());

type RecordHandler = (record: NotificationRecord) => void;

function createDelivery(
  { api, tray, describe }: PushChannelParts,
  token: string,
  onArrival: RecordHandler
) {
  const arrived = new Set<string>();
  const shown = new Set<string>();
  let isRegistered = false;
  let isStopped = false;
  let isQueued = false;
  let lastRound = Promise.resolve();
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function present(record: NotificationRecord) {
    const { id } = record;
    if (isStopped || shown.has(id)) return;
    if (!arrived.has(id)) onArrival(record);
    arrived.add(id);
    // The record is stored in the tray notice, so that a tap works offline.
    const data = { record: JSON.stringify(record) };
    if (await tray.show({ id, ...describe(record), data })) shown.add(id);
  }

  async function deliver() {
    isQueued = false;
    if (isStopped) return;
    const { items } = await api.call(notificationsApi.list, {
      query: { only: 'unacknowledged' },
    });
    for (const record of [...items].reverse()) await present(record);
    if (isStopped) return;

    // What the tray refused stays unacknowledged, so the server emails it.
    const ids = items.map(({ id }) => id).filter(id => shown.has(id));
    if (ids.length > 0)
      await api.call(notificationsApi.acknowledge, { body: { ids } });
    if (!isRegistered)
      await api.call(notificationsApi.registerPushToken, { body: { token } });
    isRegistered = true;
  }

  function scheduleRetry(error: unknown) {
    if (!(error instanceof ApiError))
      console.warn('A notification wasn’t shown', error);
    clearTimeout(retry);
    if (!isStopped) retry = setTimeout(check, RETRY_AFTER_MS);
  }

  /** One check runs at a time, and a burst of calls queues only one more. */
  function check() {
    if (isQueued) return;
    isQueued = true;
    lastRound = lastRound.then(deliver).catch(scheduleRetry);
  }

  function stop() {
    isStopped = true;
    clearTimeout(retry);
  }

  return { check, stop };
}

export function createTrayPushChannel(
  parts: PushChannelParts,
  watch: (check: () => void) => Unsubscribe
): PushChannel {
  const handlers = new Set<RecordHandler>();
  return {
    register(token) {
      const delivery = createDelivery(parts, token, record =>
        handlers.forEach(handler => handler(record))
      );
      const stopWatching = watch(delivery.check);
      delivery.check();
      return () => {
        stopWatching();
        delivery.stop();
      };
    },
    onMessage(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    onOpen: handler =>
      parts.tray.onTap(({ record }) => {
        // The app's own local notices carry no record.
        const tapped = parseJson(record ?? null, anyRecordSchema);
        if (tapped) handler(tapped);
      }),
  };
}
