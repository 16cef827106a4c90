// What is wrong with a field of a form or request.

import { refusals } from './refusals';

export const fields = {
  named: '{{field}}: {{fault}}',
  required: 'Fill this in',
  choice: 'Choose one',
  tooShort: 'Use at least {{limit}} characters',
  tooLong: 'Use at most {{limit}} characters',
  unreadable: 'Remove the unreadable characters',
  latitude: 'Use a latitude from -90 to 90',
  longitude: 'Use a longitude from -180 to 180',
  coordinates: 'Give both coordinates, or only a stop',

  date: 'Use a date such as 2027-01-18',
  month: 'Use a month such as 2027-01',
  year: 'Use a year from 2000 to 2099',
  time: 'Use a time such as 05:10',
  instant: 'Use a time such as 2027-01-18T04:10:00Z',
  timezone: 'Use a timezone such as Europe/Berlin',
  minutes: 'Use whole minutes from 0 to {{limit}}',
  days: 'Use 1 to {{limit}} days',
  noWeekday: 'Choose at least one day',
  untilTooEarly: 'Use the first day or a later one',
  datesOutOfOrder: refusals.invalid.datesOutOfOrder,
  endTooEarly: 'End on or after the first date',
  rangeTooLong: 'Choose ten years or less',

  noEmail: 'Enter an email address',
  email: 'Enter an email address such as name@company.example',
  password: 'Enter your password',
  newPassword: 'Enter a password',
  code: 'Enter the {{length}} digits from the email',
  passwordOrCode: 'Give either a password or a code',

  tooFewStops: 'Add at least two stops',
  tooManyStops: 'Use at most {{limit}} stops',
  stopTooEarly: 'Can’t be earlier than the stop before',
  stopNameTaken: 'Another stop on this route has this name',
  stopRepeated: 'This stop is listed twice',
  seats: 'Use 1 to {{limit}} seats',
  noRider: 'Select a rider',
  riderRepeated: 'Name each rider once',
  tooManyPeople: 'Tick at most {{limit}} people, or select all',
  idsOrFilter: 'Give either userIds or matching',
} as const;
