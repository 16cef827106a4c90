// Short messages about what just happened.

import { notifications } from '@mantine/notifications';
import { describeFailure } from './words';

const closeButtonProps = { 'aria-label': 'Dismiss' };

export function toastDone(message: string): void {
  notifications.show({
    message,
    color: 'good',
    role: 'status',
    closeButtonProps,
  });
}

export function toastFailure(error: unknown): void {
  notifications.show({
    message: describeFailure(error),
    color: 'bad',
    autoClose: 8000,
    closeButtonProps,
  });
}
