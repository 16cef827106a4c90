// Sets up the app's text. Keys are checked against the English files.

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { setCalendarNames } from '@shiftline/shared/rules/time';
import { fieldWords, sayFaultsWith } from '@shiftline/shared/words/fieldWords';
import { noticeWords } from '@shiftline/shared/words/noticeWords';
import { auth } from './en/auth';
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

const english = {
  translation: {
    auth,
    booking,
    calendar,
    common,
    driver,
    fields: fieldWords,
    history,
    home,
    inbox,
    notices: noticeWords,
    profile,
    requests,
    ride,
  },
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof english;
  }
}

export const i18n = createInstance();

sayFaultsWith((key, replace) => i18n.t(`fields.${key}`, { replace }));

i18n.on('languageChanged', () =>
  setCalendarNames({
    weekdays: i18n.t('calendar.weekdays').split(', '),
    weekdaysShort: i18n.t('calendar.weekdaysShort').split(', '),
    months: i18n.t('calendar.months').split(', '),
    monthsShort: i18n.t('calendar.monthsShort').split(', '),
  })
);

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: english },
  initAsync: false,
  // React Native shows text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
