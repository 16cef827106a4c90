// The local PushChannel: an app that is in front polls for news twice a minute.

import { AppState } from 'react-native';
import type {
  PushChannel,
  PushChannelParts,
} from '../../packages/mobile/src/device/types';
import { createTrayPushChannel } from '../../packages/mobile/src/services/trayPushChannel';

const POLL_EVERY_MS = 30_000;

export const createPollingPushChannel = (
  parts: PushChannelParts
): PushChannel =>
  createTrayPushChannel(parts, look => {
    const timer = setInterval(() => {
      if (AppState.currentState === 'active') look();
    }, POLL_EVERY_MS);
    return () => clearInterval(timer);
  });
