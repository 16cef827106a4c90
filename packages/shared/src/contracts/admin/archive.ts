// What routes and vehicles share: removing one with a past only archives it.

import { z } from 'zod';

export const archiveStatusSchema = z
  .enum(['active', 'archived'])
  .default('active');

export const removalSchema = z.object({
  outcome: z.enum(['archived', 'deleted']),
});
export type Removal = z.infer<typeof removalSchema>;
