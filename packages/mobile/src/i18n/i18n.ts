// Sets up the app's text. Keys are checked against the English files.

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { noticeWords } from '@shiftline/shared/rules/noticeWords';
import { auth } from './en/auth';
import { booking } from './en/booking';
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
    common,
    driver,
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

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: english },
  initAsync: false,
  // React Native shows text as text, so there is nothing to escape.
  interpolation: { escapeValue: false },
});
