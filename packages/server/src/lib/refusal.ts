// How a service says no. The message is shown to the user as it is.

import type { RefusalBody } from '@shiftline/shared/contracts/refusal';

export class Refusal extends Error {
  constructor(
    readonly status: number,
    readonly body: RefusalBody
  ) {
    super(body.message);
  }
}

/** Also the answer for another organisation's record. */
export const notFound = (what: string) =>
  new Refusal(404, { code: 'not_found', message: `${what} not found` });

export const forbidden = (message: string, code = 'forbidden') =>
  new Refusal(403, { code, message });

export const unauthorised = (code: string, message: string) =>
  new Refusal(401, { code, message });

/** The request is well formed, but the state of things doesn't allow it. */
export const conflict = (code: string, message: string, details?: unknown) =>
  new Refusal(409, { code, message, details });

export const invalid = (message: string, field?: string) =>
  new Refusal(400, {
    code: 'invalid',
    message,
    fields: field ? { [field]: message } : undefined,
  });

/** A name, plate or email that something else has. Shown beside its field. */
export const alreadyTaken = (field: string, message: string) =>
  new Refusal(409, {
    code: `${field}_taken`,
    message,
    fields: { [field]: message },
  });

export const unavailable = () =>
  new Refusal(503, {
    code: 'unavailable',
    message: 'Shiftline is unavailable for a moment. Try again',
  });

export function found<Record>(
  record: Record | null | undefined,
  what: string
): Record {
  if (!record) throw notFound(what);
  return record;
}
