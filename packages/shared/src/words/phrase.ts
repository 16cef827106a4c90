// A text that has yet to be worded: a key of the catalogue, and its values.

import type { english } from './en/admin/index';

type Singular<Key> = Key extends `${infer Stem}_${'one' | 'other'}`
  ? Stem
  : Key;

type Placeholders<Text> = Text extends `${string}{{${infer Name}}}${infer Rest}`
  ? (Name extends `${infer Bare},${string}` ? Bare : Name) | Placeholders<Rest>
  : never;

/** Each text's dotted key, with the names of the values that it needs. */
type Entries<Texts, Prefix extends string = ''> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? {
        key: `${Prefix}${Singular<Key>}`;
        needs:
          | Placeholders<Texts[Key]>
          | (Key extends Singular<Key> ? never : 'count');
      }
    : Entries<Texts[Key], `${Prefix}${Key}.`>;
}[keyof Texts & string];

type Needs = {
  [Entry in Entries<typeof english> as Entry['key']]: Entry['needs'];
};

export type PhraseKey = keyof Needs;

/** The keys below `Prefix`, without it. */
export type KeyUnder<
  Prefix extends string,
  Key = PhraseKey,
> = Key extends `${Prefix}.${infer Rest}` ? Rest : never;

/** A string is somebody's own text, and is shown as it is. A `date` or `weekday` is YYYY-MM-DD. */
export type Wordable =
  | string
  | number
  | Phrase
  | PhraseList
  | { date: string }
  | { weekday: string };

export interface Phrase {
  key: PhraseKey;
  values?: Record<string, Wordable>;
}

interface PhraseList {
  items: readonly Wordable[];
  joinedBy: 'and' | 'or' | ', ' | '; ' | '. ' | ' · ' | '\n';
}

export type ValuesOf<Key> = Record<Needs[Key & PhraseKey], Wordable>;

/** The argument after a key, which only a text with placeholders needs. */
export type ValuesArgument<Key> = [Needs[Key & PhraseKey]] extends [never]
  ? [values?: Record<string, Wordable>]
  : [values: ValuesOf<Key>];

export const phrase = <Key extends PhraseKey>(
  key: Key,
  ...[values]: ValuesArgument<Key>
): Phrase => ({ key, values });

export const joined = (
  items: readonly Wordable[],
  joinedBy: PhraseList['joinedBy']
): Wordable => ({ items, joinedBy });

/** "Ana, Ben and Cem", or "Ana, Ben and 12 more". `items` may be the first of `count`. */
export function firstFew(
  items: readonly Wordable[],
  most = 10,
  count = items.length
): Wordable {
  const rest = count - most;
  const more = rest > 0 ? [phrase('common.more', { rest })] : [];
  return joined([...items.slice(0, most), ...more], 'and');
}
