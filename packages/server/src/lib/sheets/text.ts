// Normalises typed text, so that different spellings compare equal.

import { withPlainLetters } from '@shiftline/shared/rules/search';

const MAX_CELL_LENGTH = 300;
const UNTIDY = /[^ -~]| {2}|^ | $/;
// Joiners stay: Persian and Indic names are spelled with them.
const INVISIBLE = /(?![\s\u200c\u200d])[\p{Cc}\p{Cf}\p{Cs}]/gu;

/** Composed accents, single plain spaces, and nothing that can't be seen. */
export function tidy(text: string): string {
  const plain = UNTIDY.test(text)
    ? text
        .replace(INVISIBLE, '')
        .replace(/\s+/g, ' ')
        .trim()
        // Normalising a run of accents takes quadratic time.
        .slice(0, MAX_CELL_LENGTH * 4)
        .normalize()
    : text;
  return plain.length > MAX_CELL_LENGTH
    ? tidy(plain.slice(0, MAX_CELL_LENGTH))
    : plain;
}

/** What two spellings of a name share, whatever their case and punctuation. */
export const nameKey = (text: string): string =>
  text
    .normalize('NFKC')
    // Through capitals, so that ß meets SS. Turkish İ leaves its dot behind.
    .toUpperCase()
    .toLowerCase()
    .replace(/['’`´]|\u0307/g, '')
    .replace(/[\s\p{P}]+/gu, ' ')
    .trim()
    .normalize() || text;

/** The words of a name, without their accents. */
export const nameWords = (text: string): string[] =>
  withPlainLetters(nameKey(text).normalize('NFD'))
    .replace(/[\u0300-\u036f]/g, '')
    .split(' ');

/** For fixed words, where spacing means nothing: "E-mail", "TO_WORK". */
export const wordKey = (text: string): string =>
  nameKey(text).replaceAll(' ', '');
