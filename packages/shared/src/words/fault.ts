// A schema's faults as phrases. zod passes on only a message, so a fault travels
// as its English text, and whoever shows it looks the phrase up again.

import type { KeyUnder, Phrase, ValuesArgument, Wordable } from './phrase';
import { word } from './word';

const phrases = new Map<string, Phrase>();

/** The message of a zod check. Its values are constants, never input. */
export function fault<Key extends KeyUnder<'fields'>>(
  key: Key,
  ...[values]: ValuesArgument<`fields.${Key}`>
): string {
  const text: Phrase = { key: `fields.${key}`, values };
  const message = word(text);
  phrases.set(message, text);
  return message;
}

/** Any other message, such as one of zod's own, stays as it is. */
export const faultOf = (message: string): Wordable =>
  phrases.get(message) ?? message;
