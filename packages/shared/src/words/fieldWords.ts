// What is wrong with a field, for the schemas behind the app's forms.

import { sayFrom, type Say } from './say';

export const fieldWords = {
  required: 'Fill this in',
  choice: 'Choose one',
  tooShort: 'Use at least {{limit}} characters',
  tooLong: 'Use at most {{limit}} characters',
  unreadable: 'Remove the unreadable characters',
  date: 'Use a date such as 2027-01-18',
  year: 'Use a year from 2000 to 2099',
  time: 'Use a time such as 05:10',
  noEmail: 'Enter an email address',
  email: 'Enter an email address such as name@company.example',
  password: 'Enter your password',
  newPassword: 'Enter a password',
  code: 'Enter the {{length}} digits from the email',
};

type SayFault = Say<typeof fieldWords>;

let say: SayFault = sayFrom(fieldWords);

/** The app hands its own texts in, once. */
export function sayFaultsWith(translate: SayFault): void {
  say = translate;
}

/** A check's message, worded only when the check fails. */
export const fault = (...phrase: Parameters<SayFault>) => ({
  error: () => say(...phrase),
});
