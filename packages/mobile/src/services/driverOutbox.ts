// A driver's ticks, reports and End. They are saved on the phone, then sent in
// the order they were made, as soon as there is a signal.

import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { idSchema, instantSchema } from '@shiftline/shared/contracts/fields';
import { driverProblemKindSchema } from '@shiftline/shared/contracts/problems';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { isFinalRefusal } from '../helpers/errors';
import { parseJson } from '../helpers/parseJson';
import { createStore } from './store';

const RETRY_AFTER_MS = 10_000;

const tapped = { tripId: idSchema, at: instantSchema };
const actionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('end'),
    ...tapped,
    cutShort: z.literal(true).optional(),
  }),
  z.object({
    kind: z.literal(['report', 'withdraw']),
    ...tapped,
    problem: driverProblemKindSchema,
    minutes: z.number().optional(),
  }),
  z.object({
    kind: z.literal('tick'),
    ...tapped,
    bookingId: idSchema,
    fullName: z.string(),
    onBoard: z.boolean(),
  }),
]);
export type DriverAction = z.infer<typeof actionSchema>;

export function tripAfter(trip: Trip, action: DriverAction): Trip {
  if (action.tripId !== trip.id || action.kind === 'tick') return trip;
  const { at } = action;
  if (action.kind === 'end')
    return {
      ...trip,
      status: 'completed',
      endedAt: at,
      cutShort: action.cutShort ?? false,
    };
  const { problem: kind, minutes = null } = action;
  return {
    ...trip,
    problem:
      action.kind === 'report' ? { kind, minutes, reportedAt: at } : null,
  };
}

const refusedSchema = z.object({ action: actionSchema, reason: z.string() });

/** With a full or broken disk the items are still kept in memory. */
function createSavedList<Item>(key: string, schema: z.ZodType<Item>) {
  const store = createStore<readonly Item[] | null>(null);
  const restored = AsyncStorage.getItem(key)
    .catch(() => null)
    .then(text => store.set(parseJson(text, z.array(schema)) ?? []));
  let saved = restored;

  function save(items: readonly Item[]) {
    store.set(items);
    saved = saved
      .then(() =>
        items.length > 0
          ? AsyncStorage.setItem(key, JSON.stringify(items))
          : AsyncStorage.removeItem(key)
      )
      .catch(() => undefined);
  }

  async function add(item: Item) {
    await restored;
    save([...(store.get() ?? []), item]);
  }
  return { store, restored, save, add };
}

interface Options {
  /** Each driver has their own outbox, which survives signing out. */
  driverId: string;
  send(action: DriverAction): Promise<void>;
  /** The server refused the action, so it moves to `refused`. */
  onRefused(action: DriverAction, reason: string): void;
}

export function createDriverOutbox({ driverId, send, onRefused }: Options) {
  const unsent = createSavedList(`outbox:${driverId}`, actionSchema);
  const refused = createSavedList(`refused:${driverId}`, refusedSchema);
  const waiting = () => unsent.store.get() ?? [];
  let isOpen = false;
  let sending: Promise<boolean> | null = null;
  let retry: ReturnType<typeof setTimeout> | undefined;

  async function sendAll() {
    await unsent.restored;
    try {
      for (let action = waiting()[0]; action; action = waiting()[0]) {
        if (!isOpen || !(await deliver(action))) return false;
        unsent.save(waiting().slice(1));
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
      if (!isFinalRefusal(error)) {
        if (isOpen) retry = setTimeout(flush, RETRY_AFTER_MS);
        return false;
      }
      await refused.add({ action, reason: error.message });
      onRefused(action, error.message);
      return true;
    }
  }

  const flush = () => (sending ??= sendAll());

  return {
    /** Oldest first. Null until the saved ones have been read. */
    unsent: unsent.store,
    refused: refused.store,
    clearRefused: () => refused.save([]),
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
      await unsent.add(action);
      void flush();
    },
  };
}
