// What is wrong with a field of a form or request.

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
  untilTooEarly: 'Use the first day or a later one',

  noEmail: 'Enter an email address',
  email: 'Enter an email address such as name@company.example',
  password: 'Enter your password',
  newPassword: 'Enter a password',
  code: 'Enter the {{length}} digits from the email',
  backupCode: 'Enter all 16 letters and digits of the backup code',
  passwordOrCode: 'Give either a password or a code',
} as const;
