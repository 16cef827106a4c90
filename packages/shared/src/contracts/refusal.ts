// The one shape of every 4xx and 5xx reply.

import { z } from 'zod';
import type { KeyUnder } from '../words/phrase';

export type RefusalKey = KeyUnder<'refusals'>;

type FirstPart<Key> = Key extends `${infer Code}.${string}` ? Code : Key;
export type RefusalCode = FirstPart<RefusalKey>;

export const refusalSchema = z.object({
  /** Stable, for programs: `trip_full`, `not_found`, `invalid`. A newer server may add more. */
  code: z.string() as z.ZodType<RefusalCode>,
  /** For people. Clients show it as it is. */
  message: z.string(),
  /** Messages to show beside form fields, by path: `stops.2.name`. */
  fields: z.record(z.string(), z.string()).optional(),
  /** Facts that help to mend it. The route's contract gives their shape. */
  details: z.unknown().optional(),
});
export type RefusalBody = z.infer<typeof refusalSchema>;

/** On every reply: the server's clock in Unix milliseconds. */
export const SERVER_TIME_HEADER = 'x-server-time';
