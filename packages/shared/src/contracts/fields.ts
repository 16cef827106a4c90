// The small schemas that records and requests are made of.

import { z } from 'zod';
import { fault } from '../words/fault';
import { LANGUAGE_CODES } from '../words/languages';

export const roleSchema = z.enum(['rider', 'driver', 'manager', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const directionSchema = z.enum(['to_work', 'to_home']);
export type Direction = z.infer<typeof directionSchema>;

export const languageSchema = z.enum(LANGUAGE_CODES);

export const idSchema = z.guid(fault('choice')).toLowerCase();

/** ISO 8601 text. The marker lets the server put a Date in its place. */
export type Instant = string & { readonly isInstant?: true };

const inThisCentury = (text: string) => text.startsWith('20');

/** ISO 8601 allows offsets and fractions that PostgreSQL can't read. */
const isStorable = (text: string) =>
  !/\d{10}|[+-](1[6-9]|2\d):\d\d$/.test(text);

export const instantSchema: z.ZodType<Instant, string> = z.iso
  .datetime({ offset: true, abort: true, error: fault('instant') })
  .refine(isStorable, fault('instant'))
  .refine(inThisCentury, fault('year'));

/** A calendar date in the organisation's timezone. */
export const dateSchema = z.iso
  .date({ abort: true, error: fault('date') })
  .refine(inThisCentury, fault('year'));

/** The latest that `dateSchema` takes. People type it to mean "no end". */
export const LAST_DATE = '2099-12-31';

export const datesInOrder = z.refine<{
  fromDate: string;
  untilDate: string | null;
}>(({ fromDate, untilDate }) => untilDate === null || fromDate <= untilDate, {
  path: ['untilDate'],
  error: fault('untilTooEarly'),
});

export const monthSchema = z
  .string()
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, fault('month'));

/** A clock time in the organisation's timezone. Seconds are dropped. */
export const clockTimeSchema = z
  .string(fault('time'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d(:[0-5]\d)?$/, fault('time'))
  .overwrite(time => time.slice(0, 5));

/** Later checks are skipped, so none of them sees a longer text. */
export const atMost = (limit: number, statedLimit = limit) =>
  z.maxLength(limit, {
    abort: true,
    error: fault('tooLong', { limit: statedLimit }),
  });

/** Normalising joins at most this many characters into one. */
const MAX_DECOMPOSED = 4;

/** As zod's own, but a domain may be in any script. */
const EMAIL =
  /^[\w'+-]+(\.[\w'+-]+)*@([\p{L}\p{N}][\p{L}\p{M}\p{N}-]*\.)+\p{L}[\p{L}\p{M}\p{N}-]+$/u;

export const emailSchema = z
  .string(fault('noEmail'))
  .trim()
  .check(atMost(254 * MAX_DECOMPOSED, 254))
  .toLowerCase()
  .normalize()
  .check(atMost(254))
  .refine(text => EMAIL.test(text), fault('email'));

/** Typed text, which may be empty. PostgreSQL can't store NUL or half a pair. */
export const optionalText = (maxLength: number) =>
  z
    .string(fault('required'))
    .trim()
    // Normalising a run of accents takes quadratic time.
    .check(atMost(maxLength * MAX_DECOMPOSED, maxLength))
    .normalize()
    .check(atMost(maxLength))
    .refine(text => !/[\0\ud800-\udfff]/u.test(text), fault('unreadable'));

export const requiredText = (maxLength: number) =>
  optionalText(maxLength).min(1, fault('required'));

export const latSchema = z.number(fault('latitude')).min(-90).max(90);
export const lngSchema = z.number(fault('longitude')).min(-180).max(180);

export const listOf = <Item extends z.ZodType>(item: Item) =>
  z.object({ items: z.array(item) });
