// Haptic feedback for success, warning and error.

import { trigger } from 'react-native-haptic-feedback';
import type { Haptics } from './types';

const FEEDBACK = {
  success: 'notificationSuccess',
  warning: 'notificationWarning',
  error: 'notificationError',
} as const;

export const haptics: Haptics = {
  buzz: kind => trigger(FEEDBACK[kind], { enableVibrateFallback: true }),
};
