// Stands in for the system's notification tray.

import { DAY_MS } from '@shiftline/shared/rules/time';
import type {
  Tray,
  TrayNotice,
} from '../../../packages/mobile/src/device/types';
import { createStore } from '../../../packages/mobile/src/services/store';
import { setSwitches } from './switches';
import { requestPermission, isAllowed } from './usage';

/** Oldest first. */
export const trayNotices = createStore<TrayNotice[]>([]);

/** Those that arrived while the app held banners back. */
export const withoutBanner = new WeakSet<TrayNotice>();
let bannerHolds = 0;

const tapHandlers = new Set<(data: Record<string, string>) => void>();

let timers: number[] = [];

const allBut = (id: string) =>
  trayNotices.get().filter(notice => notice.id !== id);

export function tapNotice({ id, data = {} }: TrayNotice): void {
  trayNotices.set(allBut(id));
  setSwitches({ inFront: true });
  tapHandlers.forEach(handler => handler(data));
}

export const tray: Tray = {
  requestPermission: () => requestPermission('tray'),
  holdBanners() {
    bannerHolds++;
    return () => void bannerHolds--;
  },
  async show(notice) {
    if (bannerHolds > 0) withoutBanner.add(notice);
    if (isAllowed('tray')) trayNotices.set([...allBut(notice.id), notice]);
    return isAllowed('tray');
  },
  async schedule(notices) {
    timers.forEach(timer => clearTimeout(timer));
    timers = notices
      .map(({ at, ...notice }) => ({ notice, inMs: at - Date.now() }))
      .filter(({ inMs }) => inMs > 0 && inMs < DAY_MS)
      .map(({ notice, inMs }) => window.setTimeout(tray.show, inMs, notice));
  },
  dismiss: async id => trayNotices.set(id ? allBut(id) : []),
  onTap(handler) {
    tapHandlers.add(handler);
    return () => void tapHandlers.delete(handler);
  },
};
