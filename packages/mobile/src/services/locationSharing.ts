// Decides when the driver's location is read: only while their trip runs and
// the app is in front. This is the app's one watch on location.

import type { ServerClock } from '@shiftline/shared/client/serverClock';
import type { Fix } from '@shiftline/shared/contracts/tracking';
import type { Device, Unsubscribe, WatchFault } from '../device/types';
import { i18n } from '../i18n/i18n';
import type { PositionSender } from './positionSender';
import { createStore } from './store';
import { watchFixes } from './watchFixes';

const PAUSE_NOTICE_ID = 'sharing-paused';
/** About 15 km/h. */
const DRIVING_METRES_A_SECOND = 4;

type SharingState =
  | 'off'
  | 'paused'
  | 'locating'
  | 'sharing'
  | 'no_signal'
  | 'no_fix'
  | Exclude<WatchFault, 'unavailable'>;

interface Options {
  device: Pick<Device, 'location' | 'keepAwake' | 'tray'>;
  clock: ServerClock;
  sender: PositionSender;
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
  onUnsent,
  onRefused,
}: Options) {
  const state = createStore<SharingState>('off');
  const isDriving = createStore(false);
  let conditions: Conditions = { tripId: null, isForeground: true };
  let refused = false;
  /** Null when the phone has to be asked first. */
  let wasAllowed: boolean | null = null;
  let prompt: Promise<boolean> | null = null;
  let stopWatch: Unsubscribe | null = null;

  function startWatch(tripId: string): Unsubscribe {
    let watching = true;
    let hasFix = false;
    const releaseScreen = keepAwake.hold();
    const unwatch = watchFixes(location, clock, {
      onFault(fault) {
        hasFix = false;
        isDriving.set(false);
        state.set(fault === 'unavailable' ? 'no_fix' : fault);
      },
      async onFix(fix) {
        if (!hasFix) state.set('locating');
        hasFix = true;
        isDriving.set((fix.speed ?? 0) > DRIVING_METRES_A_SECOND);
        sender.add(tripId, fix);
        const outcome = await sender.flush();
        if (outcome === 'kept') onUnsent(tripId, fix);
        if (!watching) return;
        if (outcome !== 'refused') {
          // A slow reply mustn't cover a fault that came in the meantime.
          if (hasFix) state.set(outcome === 'sent' ? 'sharing' : 'no_signal');
          return;
        }
        refused = true;
        syncWatch();
        onRefused();
      },
    });
    return () => {
      watching = false;
      isDriving.set(false);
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
      void tray.show({
        id: PAUSE_NOTICE_ID,
        title: i18n.t('driver.sharing.pausedTitle'),
        body: i18n.t('driver.sharing.pausedBody'),
      });
      return;
    }
    void tray.dismiss(PAUSE_NOTICE_ID);
    state.set(isRunning ? 'locating' : 'off');
    if (!isRunning || prompt) return;
    if (wasAllowed === null) void askPermission();
    else stopWatch = startWatch(tripId);
  }

  function askPermission() {
    prompt ??= location
      .requestPermission('precise')
      .catch(() => false)
      .then(isAllowed => {
        prompt = null;
        wasAllowed = isAllowed;
        syncWatch();
        return isAllowed;
      });
    return prompt;
  }

  return {
    state,
    isDriving,
    /** Prompts if the system still allows it, then restarts the watch. */
    askPermission,
    update(next: Conditions) {
      const { tripId, isForeground } = conditions;
      if (next.tripId === tripId && next.isForeground === isForeground) return;
      conditions = next;
      refused = false;
      // "Allow once" lapses outside the app. A refusal isn't asked about again.
      if (!next.isForeground && wasAllowed) wasAllowed = null;
      syncWatch();
    },
  };
}
