// Checks a request against its contract.

import { idSchema } from '@shiftline/shared/contracts/fields';
import type { z } from 'zod';
import { badRequest, notFound } from '../lib/refusal';

const MAX_FIELDS_NAMED = 50;

/** For a value that fits none of several shapes, the faults of the nearest. */
function explain(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
  if (issue.code !== 'invalid_union') return [issue];
  const nearest = issue.errors.find(faults =>
    faults.every(({ path }) => path.length > 0)
  );
  return (
    nearest?.map(fault => ({
      ...fault,
      path: [...issue.path, ...fault.path],
    })) ?? [issue]
  );
}

export function validate(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;

  const fields: Record<string, string> = {};
  for (const { path, message } of result.error.issues
    .flatMap(explain)
    .slice(0, MAX_FIELDS_NAMED)) {
    fields[path.join('.')] ??= message;
  }
  const message = Object.entries(fields)
    .slice(0, 3)
    .map(([field, fault]) => (field ? `${field}: ${fault}` : fault))
    .join('. ');
  throw badRequest('invalid.fields', { faults: message }).with({ fields });
}

export function validateIds(
  params: Record<string, unknown>
): Record<string, string> {
  const ids: Record<string, string> = {};
  for (const [name, value] of Object.entries(params)) {
    const id = idSchema.safeParse(value);
    if (!id.success) throw notFound('record');
    ids[name] = id.data;
  }
  return ids;
}
