// What makes an admin's create safe to repeat after a lost reply.

import { requiredText } from '../fields';

export const REPEATABLE = {
  idempotencyKey: requiredText(100)
    .optional()
    .describe(
      'Any text of your choice. Repeating the call with the same key and body does nothing more'
    ),
};

export type Repeatable<Input> = Input & { idempotencyKey?: string };
