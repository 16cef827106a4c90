// Success and error toasts.

import { notifications } from '@mantine/notifications';
import { errorMessage } from './format';

const closeButtonProps = { 'aria-label': 'Dismiss' };

export function toastSuccess(message: string): void {
  notifications.show({
    message,
    color: 'good',
    role: 'status',
    closeButtonProps,
  });
}

export function toastError(error: unknown): void {
  notifications.show({
    message: errorMessage(error),
    color: 'bad',
    autoClose: 8000,
    closeButtonProps,
  });
}
