// Sets up the app's text. Keys are checked against the English files.

// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { z } from 'zod';
import { setCalendarNames } from '@shiftline/shared/rules/time';
import { isLanguage, LANGUAGES } from '@shiftline/shared/words/languages';
import { phrase, type Wordable } from '@shiftline/shared/words/phrase';
import {
  I18N_OPTIONS,
  wordWith,
  type Translate,
} from '@shiftline/shared/words/word';
import { auth } from './en/auth';
import { away } from './en/away';
import { booking } from './en/booking';
import { calendar } from './en/calendar';
import { common } from './en/common';
import { driver } from './en/driver';
import { history } from './en/history';
import { home } from './en/home';
import { inbox } from './en/inbox';
import { profile } from './en/profile';
import { requests } from './en/requests';
import { ride } from './en/ride';
import { trouble } from './en/trouble';
import { waitlist } from './en/waitlist';
import { week } from './en/week';

const english = {
  translation: {
    auth,
    away,
    booking,
    calendar,
    common,
    driver,
    history,
    home,
    inbox,
    profile,
    requests,
    ride,
    trouble,
    waitlist,
    week,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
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
  resources: {
    en: { translation: { ...english.translation, shared: LANGUAGES.en.words } },
  },
});
