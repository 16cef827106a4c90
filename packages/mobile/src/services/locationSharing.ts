// Decides when the driver's location is read: only while their trip runs and
// the app is in front. This is the app's one watch on location.

import type { ServerClock } from '@shiftline/shared/client/serverClock';
import type { Fix } from '@shiftline/shared/contracts/tracking';
import type { Device, Unsubscribe } from '../device/types';
import type { PositionSender } from './positionSender';
import { createStore } from './store';
import { watchFixes } from './watchFixes';

const PAUSE_NOTICE_ID = 'sharing-paused';

export type SharingState =
  'off' | 'paused' | 'locating' | 'sharing' | 'no_signal' | 'no_fix' | 'denied';

interface Options {
  device: Pick<Device, 'location' | 'keepAwake' | 'tray'>;
  clock: ServerClock;
  sender: PositionSender;
  pauseNotice: { title: string; body: string };
  /** A fix couldn't be sent, and is queued. */
  onUnsent(tripId: string, fix: Fix): void;
  /** The server no longer takes this driver's positions for the trip. */
  onRefused(): void;
}

interface Conditions {
  /** The trip to share, or null when there is none. */
  tripId: string | null;
  isForeground: boolean;
}

export function createLocationSharing({
  device: { location, keepAwake, tray },
  clock,
  sender,
  pauseNotice,
  onUnsent,
  onRefused,
}: Options) {
  const state = createStore<SharingState>('off');
  let conditions: Conditions = { tripId: null, isForeground: true };
  let refused = false;
  let hasAsked = false;
  let prompt: Promise<boolean> | null = null;
  let stopWatch: Unsubscribe | null = null;

  function startWatch(tripId: string): Unsubscribe {
    let watching = true;
    const releaseScreen = keepAwake.hold();
    const unwatch = watchFixes(location, clock, {
      onFault: fault => state.set(fault === 'denied' ? 'denied' : 'no_fix'),
      async onFix(fix) {
        sender.add(tripId, fix);
        const outcome = await sender.flush();
        if (outcome === 'kept') onUnsent(tripId, fix);
        if (!watching) return;
        if (outcome !== 'refused')
          return state.set(outcome === 'sent' ? 'sharing' : 'no_signal');
        refused = true;
        syncWatch();
        onRefused();
      },
    });
    return () => {
      watching = false;
      unwatch();
      releaseScreen();
    };
  }

  function syncWatch() {
    const { tripId, isForeground } = conditions;
    const isRunning = tripId !== null && !refused;
    stopWatch?.();
    stopWatch = null;

    // Android reports its own permission prompt as leaving the app.
    if (isRunning && !isForeground && !prompt) {
      state.set('paused');
      void tray.show({ id: PAUSE_NOTICE_ID, ...pauseNotice });
      return;
    }
    void tray.dismiss(PAUSE_NOTICE_ID);
    state.set(isRunning ? 'locating' : 'off');
    if (!isRunning || prompt) return;
    if (hasAsked) stopWatch = startWatch(tripId);
    else void askPermission();
  }

  function askPermission() {
    prompt ??= location
      .requestPermission()
      .catch(() => false)
      .finally(() => {
        prompt = null;
        hasAsked = true;
        syncWatch();
      });
    return prompt;
  }

  return {
    state,
    /** Prompts if the system still allows it, then restarts the watch. */
    askPermission,
    update(next: Conditions) {
      const { tripId, isForeground } = conditions;
      if (next.tripId === tripId && next.isForeground === isForeground) return;
      conditions = next;
      refused = false;
      syncWatch();
    },
  };
}
