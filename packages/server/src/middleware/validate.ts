// Checks a request against its contract.

import { idSchema } from '@shiftline/shared/contracts/fields';
import { faultOf } from '@shiftline/shared/words/fault';
import { LANGUAGES } from '@shiftline/shared/words/languages';
import { joined, phrase, type Wordable } from '@shiftline/shared/words/phrase';
import type { z } from 'zod';
import { badRequest, notFound } from '../lib/refusal';

const MAX_FIELDS_NAMED = 50;

/** For a value that fits none of several shapes, the faults of the nearest. */
function nearestIssues(issue: z.core.$ZodIssue): z.core.$ZodIssue[] {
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

function refusalOf({ issues }: z.ZodError) {
  const fields: Record<string, Wordable> = {};
  for (const { path, message } of issues
    .flatMap(nearestIssues)
    .slice(0, MAX_FIELDS_NAMED)) {
    fields[path.join('.')] ??= faultOf(message);
  }
  const named = Object.entries(fields)
    .slice(0, 3)
    .map(([field, fault]) =>
      field ? phrase('fields.named', { field, fault }) : fault
    );
  const faults = joined(named, '. ');
  return badRequest('invalid.fields', { faults }).with({ fields });
}

export function validate(schema: z.ZodType, input: unknown): unknown {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  throw refusalOf(result.error).with({
    // zod words its own faults while it parses.
    remake(language) {
      const error = LANGUAGES[language].zod.localeError;
      return refusalOf(
        schema.safeParse(input, { error }).error ?? result.error
      );
    },
  });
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
