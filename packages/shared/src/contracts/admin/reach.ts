// Whom a change or a message will reach, shown before it is made.

import { z } from 'zod';

export const reachSchema = z.object({
  people: z.number().int(),
  /** The names of those among them whom no mail can reach. */
  noMailbox: z.array(z.string()),
  /** Those of them who have a mobile. */
  toRing: z.array(z.object({ fullName: z.string(), mobile: z.string() })),
});
export type Reach = z.infer<typeof reachSchema>;
