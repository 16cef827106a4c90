// When changing a password takes the current one.

import type { Account } from '../contracts/me';
import { millis, MINUTE_MS, type Time } from './time';

const FRESH_SIGN_IN_MS = 15 * MINUTE_MS;

/** A fresh sign-in is proof enough: that is how a forgotten one is replaced. */
export const needsCurrentPassword = (
  { hasPassword, signedInAt }: Pick<Account, 'hasPassword' | 'signedInAt'>,
  now: Time
): boolean =>
  hasPassword && millis(now) - millis(signedInAt ?? 0) >= FRESH_SIGN_IN_MS;
