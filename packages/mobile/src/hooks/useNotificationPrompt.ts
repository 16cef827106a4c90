// Asks once for notification permission, right after a relevant action.

import { useCallback } from 'react';
import { useDevice } from '../context/DeviceContext';
import type { Tray } from '../device/types';
import { readPreference, savePreference } from '../services/preferences';

async function askOnce(tray: Tray) {
  if (await readPreference('trayAsked')) return;
  savePreference('trayAsked', 'yes');
  await tray.requestPermission();
}

/** Call it after a booking, a request or the start of a trip. */
export function useNotificationPrompt(): () => void {
  const { tray } = useDevice();
  return useCallback(() => void askOnce(tray), [tray]);
}
