// What makes an admin's create safe to repeat after a lost reply.

import { requiredText } from '../fields';

export const IDEMPOTENCY_KEY = {
  idempotencyKey: requiredText(100)
    .optional()
    .describe(
      'Any text of your choice. Repeating the call with the same key and body does nothing more'
    ),
};

export type WithIdempotencyKey<Input> = Input & { idempotencyKey?: string };
