// Sets up the app's text. Keys are checked against the English files.

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { setCalendarNames } from '@shiftline/shared/rules/time';
import { APP_WORDS } from '@shiftline/shared/words/appWords';
import {
  isLanguage,
  LANGUAGE_CODES,
  LANGUAGES,
} from '@shiftline/shared/words/languages';
import { phrase, type Wordable } from '@shiftline/shared/words/phrase';
import {
  addFormats,
  I18N_OPTIONS,
  wordWith,
  type Translate,
} from '@shiftline/shared/words/word';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof APP_WORDS.en };
  }
}

export const i18n = createInstance();

/** Words a text of the catalogue that the app shares with the server. */
export const inWords = (text: Wordable): string =>
  wordWith(
    (key, options) => (i18n.t as Translate)(`shared.${key}`, options),
    text
  );

i18n.on('languageChanged', language => {
  if (isLanguage(language)) z.config(LANGUAGES[language].zod);
  setCalendarNames({
    weekdays: i18n.t('calendar.weekdays').split(', '),
    weekdaysShort: inWords(phrase('calendar.weekdays')).split(', '),
    months: {
      standalone: i18n.t('calendar.months').split(', '),
      format: i18n.t('calendar.monthsAfterDay').split(', '),
    },
    monthsShort: inWords(phrase('calendar.months')).split(', '),
  });
});

void i18n.use(initReactI18next).init({
  ...I18N_OPTIONS,
  lng: 'en',
  resources: Object.fromEntries(
    LANGUAGE_CODES.map(code => [
      code,
      { translation: { ...APP_WORDS[code], shared: LANGUAGES[code].words } },
    ])
  ),
});
addFormats(i18n);
