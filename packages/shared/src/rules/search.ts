// How every list is searched and ordered. A search is blind to accents, case,
// punctuation and word order.
//
// Each typed word becomes a regular expression that matches all its spellings,
// and that PostgreSQL and JavaScript read alike. So stored text needs no folded
// copy, and a list in memory finds what the server would.

/** Ranges for a character class. `%` and `_` are left to count as letters. */
const PUNCTUATION =
  '!-$&-/:-@\\u005b-\\u005e`{-~\\u00a1-\\u00bf\\u02b9-\\u02ff\\u200b-\\u2027\\u2030-\\u205e\\u3001\\u3002\\u30fb';
const ACCENTS = '\\u0300-\\u036f\\u0591-\\u05c7\\u064b-\\u065f';

/** Letters that Unicode doesn't take apart. */
const PLAIN_LETTERS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  þ: 'th',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const LETTER_OR_PAIR = /ss|ae|oe|th|./gu;

/** The Latin, Greek and Cyrillic letters beyond ASCII. */
const ACCENTED_BLOCKS = [
  [0xc0, 0x24f],
  [0x386, 0x4ff],
  [0x1e00, 0x1eff],
] as const;

/** PostgreSQL keeps 32 compiled patterns, and would compile more for each row. */
const MAX_WORDS = 30;

const ACCENT = new RegExp(`[${ACCENTS}]`, 'g');
const PUNCTUATION_RUN = new RegExp(`[ ${PUNCTUATION}]+`);

/** For text in lower case: "ł" becomes "l", and "æ" becomes "ae". */
export const withPlainLetters = (text: string) =>
  text.replace(/[^ -~]/g, letter => PLAIN_LETTERS[letter] ?? letter);

const plain = (text: string) =>
  withPlainLetters(
    text.normalize('NFKD').toLowerCase().replace(ACCENT, '')
  ).normalize();

let accentedForms: Map<string, string> | undefined;

/** "ÈÉÊ…" for "e", and "ß" for "ss" and for a half-typed "s". */
function formsOf(typed: string): string {
  if (!accentedForms) {
    accentedForms = new Map();
    for (const [first, last] of ACCENTED_BLOCKS)
      for (let code: number = first; code <= last; code++) {
        const form = String.fromCharCode(code);
        const letters = plain(form);
        for (const key of new Set([letters, letters.charAt(0)]))
          accentedForms.set(key, (accentedForms.get(key) ?? '') + form);
      }
  }
  return accentedForms.get(typed) ?? '';
}

const BETWEEN_LETTERS = `[${PUNCTUATION}${ACCENTS}]*`;
/** Typed punctuation may stand for a space: "Anne-Marie" finds "Anne Marie". */
const BETWEEN_PARTS = `[ ${PUNCTUATION}${ACCENTS}]*`;

function spellingsOf(letters: string): string {
  const each = [...letters].map(
    letter => `[${letter}${letter.toUpperCase()}${formsOf(letter)}]`
  );
  return each.length > 1
    ? `(?:${each.join(BETWEEN_LETTERS)}|[${formsOf(letters)}])`
    : each.join('');
}

const patternOf = (word: string) =>
  plain(word)
    .split(PUNCTUATION_RUN)
    .flatMap(
      part =>
        part.match(LETTER_OR_PAIR)?.map(spellingsOf).join(BETWEEN_LETTERS) ?? []
    )
    .join(BETWEEN_PARTS);

/** A text is found if it matches all. Punctuation alone is looked for as typed. */
export function searchPatterns(typed: string): string[] {
  const patterns = new Set(typed.split(/[\s,;]+/).map(patternOf));
  patterns.delete('');
  if (patterns.size > 0) return [...patterns].slice(0, MAX_WORDS);
  const literal = typed.trim().replace(/[$()*+.?[\\\]^{|}]/g, '\\$&');
  return literal ? [literal] : [];
}

/** Returns whether a record with these texts is found. */
export function searchFor(typed: string) {
  const patterns = searchPatterns(typed).map(
    pattern => new RegExp(pattern, 'u')
  );
  return (...texts: (string | null | undefined)[]): boolean =>
    patterns.every(pattern => pattern.test(texts.join(' ')));
}

/** "Line 2" before "Line 10", and Émile among the Es, as `NameColumn` sorts. */
export const compareNames = new Intl.Collator('en', { numeric: true }).compare;
