// The release build's PushChannel, triggered by events on the live socket.

import { AppState } from 'react-native';
import type { PushChannel, PushChannelParts } from '../device/types';
import { createTrayPushChannel } from './trayPushChannel';

export const createSocketPushChannel = (parts: PushChannelParts): PushChannel =>
  createTrayPushChannel(parts, check => {
    const stopOnChange = parts.live.on('notifications:changed', check);
    const stopOnConnect = parts.live.onConnect(check);
    // A socket that the system cut in the background looks open for a while.
    const appState = AppState.addEventListener('change', state => {
      if (state === 'active') check();
    });
    return () => {
      stopOnChange();
      stopOnConnect();
      appState.remove();
    };
  });
