// Words a phrase with i18next. Each call names its language, so that one
// process can answer people in several.

import { createInstance, type i18n as I18n } from 'i18next';
import { LANGUAGE_CODES, LANGUAGES, type Language } from './languages';
import type { Wordable } from './phrase';
import { readableName } from './unknownValues';

const resources = Object.fromEntries(
  LANGUAGE_CODES.map(code => [code, { translation: LANGUAGES[code].words }])
);

/** For this instance and the phone's. */
export const I18N_OPTIONS = {
  initAsync: false,
  fallbackLng: 'en',
  parseMissingKeyHandler: readableName,
  // Whatever shows a text escapes it for its own medium.
  interpolation: { escapeValue: false },
};

/** In Spanish, `{{time, article}}` gives "las 05:10", but "la 01:18". Call after `init`. */
export const addFormats = ({ services }: I18n) =>
  services.formatter?.add(
    'article',
    time => `${/^01:/.test(time) ? 'la' : 'las'} ${time}`
  );

const i18n = createInstance({ ...I18N_OPTIONS, resources });
void i18n.init();
addFormats(i18n);

/** i18next's `t`, untyped: `Phrase` has checked the key. */
export type Translate = (key: string, options?: object) => string;

export function wordWith(t: Translate, text: Wordable): string {
  if (typeof text !== 'object') return String(text);
  if ('weekday' in text)
    return (
      t('calendar.weekdays').split(', ')[new Date(text.weekday).getUTCDay()] ??
      ''
    );
  if ('date' in text) {
    const date = new Date(text.date);
    const replace = {
      weekday: wordWith(t, { weekday: text.date }),
      day: date.getUTCDate(),
      month: t('calendar.months').split(', ')[date.getUTCMonth()],
    };
    return t('calendar.date', { replace });
  }
  if ('items' in text) {
    const { items, joinedBy } = text;
    const worded = items.map(item => wordWith(t, item));
    if (items.length < 2 || (joinedBy !== 'and' && joinedBy !== 'or'))
      return worded.join(joinedBy);
    const replace = { last: worded.pop(), rest: worded.join(', ') };
    return t(`common.${joinedBy}`, { replace });
  }
  const replace = Object.fromEntries(
    Object.entries(text.values ?? {}).map(([name, value]) => [
      name,
      typeof value === 'object' ? wordWith(t, value) : value,
    ])
  );
  return t(text.key, { replace, count: replace.count });
}

export const word = (text: Wordable, lng: Language = 'en'): string =>
  wordWith(
    (key, options) => (i18n.t as Translate)(key, { ...options, lng }),
    text
  );
