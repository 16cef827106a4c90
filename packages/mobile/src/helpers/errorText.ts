// What to tell the user about a failed call.

import { ApiError, isNoConnection } from '@shiftline/shared/client/apiError';
import { i18n } from '../i18n/i18n';

export function errorText(error: unknown): string {
  if (isNoConnection(error)) return i18n.t('common.noConnection');
  return error instanceof ApiError
    ? error.message
    : i18n.t('common.unexpected');
}
