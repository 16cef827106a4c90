// Parses and validates JSON. Invalid input gives undefined.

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
