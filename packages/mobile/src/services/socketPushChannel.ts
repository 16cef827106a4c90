// The release build's PushChannel: our own socket says when there is news.

import { AppState } from 'react-native';
import type { PushChannel, PushChannelParts } from '../device/types';
import { createTrayPushChannel } from './trayPushChannel';

export const createSocketPushChannel = (parts: PushChannelParts): PushChannel =>
  createTrayPushChannel(parts, look => {
    const stopHearing = parts.live.on('notifications:changed', look);
    const stopCatchingUp = parts.live.onConnect(look);
    // A socket that the system cut in the background looks open for a while.
    const returns = AppState.addEventListener('change', state => {
      if (state === 'active') look();
    });
    return () => {
      stopHearing();
      stopCatchingUp();
      returns.remove();
    };
  });
