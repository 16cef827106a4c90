// How the server says no: a status, a code and a reason to show the caller.

import type {
  RefusalBody,
  RefusalCode,
  RefusalKey,
} from '@shiftline/shared/contracts/refusal';
import type { Language } from '@shiftline/shared/words/languages';
import type {
  KeyUnder,
  Phrase,
  ValuesArgument,
  Wordable,
} from '@shiftline/shared/words/phrase';
import { word } from '@shiftline/shared/words/word';

export interface RefusalParts {
  status: number;
  code: RefusalCode;
  reason: Phrase;
  fields?: Record<string, Wordable>;
  details?: unknown;
  /** Makes it anew, where some of its words aren't from the catalogue. */
  remake?: (language: Language) => Refusal;
}

export class Refusal extends Error {
  constructor(readonly parts: RefusalParts) {
    super(word(parts.reason));
  }

  with(more: Partial<RefusalParts>): Refusal {
    return new Refusal({ ...this.parts, ...more });
  }

  /** Has a form show the reason beside this field. */
  at(field: string): Refusal {
    return this.with({ fields: { [field]: this.parts.reason } });
  }

  toBody(language: Language = 'en'): RefusalBody {
    const remade = language === 'en' ? this : this.parts.remake?.(language);
    const { code, reason, fields, details } = (remade ?? this).parts;
    const faults = Object.entries(fields ?? {}).map(([field, fault]) => [
      field,
      word(fault, language),
    ]);
    return {
      code,
      message: word(reason, language),
      fields: fields && Object.fromEntries(faults),
      details,
    };
  }
}

const refusalWith =
  (status: number) =>
  <Key extends RefusalKey>(
    key: Key,
    ...[values]: ValuesArgument<`refusals.${Key}`>
  ) =>
    new Refusal({
      status,
      code: key.split('.')[0] as RefusalCode,
      reason: { key: `refusals.${key}`, values },
    });

export const badRequest = refusalWith(400);
export const unauthorised = refusalWith(401);
export const forbidden = refusalWith(403);
/** The request is well formed, but the state of things doesn't allow it. */
export const conflict = refusalWith(409);
export const tooLarge = refusalWith(413);
export const tooMany = refusalWith(429);
export const serverError = () => refusalWith(500)('server_error');
export const unavailable = () => refusalWith(503)('unavailable');

type RecordKind = KeyUnder<'refusals.not_found'>;

/** Also the answer for another organisation's record. */
export const notFound = (kind: RecordKind) =>
  refusalWith(404)(`not_found.${kind}`);

export function found<Row>(row: Row | null | undefined, kind: RecordKind): Row {
  if (!row) throw notFound(kind);
  return row;
}
