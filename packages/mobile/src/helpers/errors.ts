// What to say about a failed call, and whether to retry it.

import {
  ApiError,
  isNoConnection,
  isRefusal,
  noConnection,
} from '@shiftline/shared/client/apiError';
import { i18n } from '../i18n/i18n';

/** An expired sign-in and a rate limit are temporary. */
const RETRYABLE_STATUSES = [401, 429];

/** A change's reply was lost, and so was the check. A toast has said so. */
export class UnconfirmedError extends ApiError {
  constructor() {
    super(0, noConnection());
  }
}

export function errorText(error: unknown): string {
  if (error instanceof UnconfirmedError)
    return i18n.t('common.lostReply.unconfirmed');
  if (isNoConnection(error)) return i18n.t('common.noConnection');
  return error instanceof ApiError
    ? error.message
    : i18n.t('common.unexpected');
}

export const isFinalRefusal = (error: unknown): error is ApiError =>
  isRefusal(error) && !RETRYABLE_STATUSES.includes(error.status);
