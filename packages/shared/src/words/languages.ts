// The languages that riders, drivers and managers can read Shiftline in.

import { de, en, es, pl } from 'zod/locales';
import { words as german } from './de/index';
import { english } from './en/admin/index';
import { words as spanish } from './es/index';
import { words as polish } from './pl/index';

/** `zod` words the faults that a schema has no text of its own for. */
export const LANGUAGES = {
  en: { name: 'English', ownName: 'English', words: english, zod: en() },
  de: { name: 'German', ownName: 'Deutsch', words: german, zod: de() },
  es: { name: 'Spanish', ownName: 'Español', words: spanish, zod: es() },
  pl: { name: 'Polish', ownName: 'Polski', words: polish, zod: pl() },
};

export type Language = keyof typeof LANGUAGES;

export const LANGUAGE_CODES = Object.keys(LANGUAGES) as Language[];

export const isLanguage = (code: unknown): code is Language =>
  LANGUAGE_CODES.includes(code as Language);

/** In English, for admins. A newer server's language is shown by its code. */
export const nameLanguage = (code: string): string =>
  isLanguage(code) ? LANGUAGES[code].name : code;
