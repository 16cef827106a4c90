// Reads JSON that may be damaged, or not ours at all.

import type { z } from 'zod';

export function parseJson<Value>(
  text: string | null,
  schema: z.ZodType<Value>
): Value | undefined {
  try {
    return schema.safeParse(JSON.parse(text ?? '')).data;
  } catch {
    return undefined;
  }
}
