// A driver's ticks and End. They are saved on the phone, then sent in the
// order they were made, as soon as there is a signal.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { idSchema, instantSchema } from '@shiftline/shared/contracts/fields';
import { isFinalRefusal } from '../helpers/errors';
import { parseJson } from '../helpers/parseJson';
import { createStore } from './store';

const RETRY_AFTER_MS = 10_000;

const tapped = { tripId: idSchema, at: instantSchema };
const actionSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('end'), ...tapped }),
  z.object({
    kind: z.literal('tick'),
    ...tapped,
    bookingId: idSchema,
    fullName: z.string(),
    onBoard: z.boolean(),
  }),
]);
export type DriverAction = z.infer<typeof actionSchema>;

interface Options {
  /** Each driver has their own outbox, which survives signing out. */
  driverId: string;
  send(action: DriverAction): Promise<void>;
  /** The server refused the action, so it is dropped. */
  onRefused(action: DriverAction, reason: string): void;
}

export function createDriverOutbox({ driverId, send, onRefused }: Options) {
  const key = `outbox:${driverId}`;
  const unsent = createStore<readonly DriverAction[] | null>(null);
  const waiting = () => unsent.get() ?? [];
  let isOpen = false;
  let sending: Promise<boolean> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;

  // With a full or broken disk the actions still wait in memory.
  const restored = AsyncStorage.getItem(key)
    .catch(() => null)
    .then(text => unsent.set(parseJson(text, z.array(actionSchema)) ?? []));
  let saved = restored;

  function save(actions: readonly DriverAction[]) {
    unsent.set(actions);
    saved = saved
      .then(() =>
        actions.length > 0
          ? AsyncStorage.setItem(key, JSON.stringify(actions))
          : AsyncStorage.removeItem(key)
      )
      .catch(() => undefined);
  }

  async function sendAll() {
    await restored;
    try {
      for (let action = waiting()[0]; action; action = waiting()[0]) {
        if (!isOpen || !(await deliver(action))) return false;
        save(waiting().slice(1));
      }
      return true;
    } finally {
      sending = null;
    }
  }

  async function deliver(action: DriverAction) {
    clearTimeout(retry);
    try {
      await send(action);
      return true;
    } catch (error) {
      const isFinal = isFinalRefusal(error);
      if (isFinal) onRefused(action, error.message);
      else if (isOpen) retry = setTimeout(flush, RETRY_AFTER_MS);
      return isFinal;
    }
  }

  const flush = () => (sending ??= sendAll());

  return {
    /** Oldest first. Null until the saved ones have been read. */
    unsent,
    /** Resolves to whether everything was sent. */
    flush,
    /** Sends until the returned function is called. */
    open() {
      isOpen = true;
      void flush();
      return () => {
        isOpen = false;
        clearTimeout(retry);
      };
    },
    async add(action: DriverAction) {
      await restored;
      save([...waiting(), action]);
      void flush();
    },
  };
}
