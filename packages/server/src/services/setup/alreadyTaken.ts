// Refuses a name, plate or email that something else has, beside its field.

import { Refusal } from '../refusal';

export const alreadyTaken = (field: string, message: string) =>
  new Refusal(409, {
    code: `${field}_taken`,
    message,
    fields: { [field]: message },
  });
