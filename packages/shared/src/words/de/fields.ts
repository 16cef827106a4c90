// A form’s faults, in German.

import type { Words } from '../translation';

export const fields: Words['fields'] = {
  named: '{{field}}: {{fault}}',
  required: 'Bitte ausfüllen',
  choice: 'Bitte auswählen',
  tooShort: 'Bitte mindestens {{limit}} Zeichen',
  tooLong: 'Bitte höchstens {{limit}} Zeichen',
  unreadable: 'Entfernen Sie die unlesbaren Zeichen',
  latitude: 'Der Breitengrad muss zwischen -90 und 90 liegen',
  longitude: 'Der Längengrad muss zwischen -180 und 180 liegen',
  coordinates: 'Geben Sie beide Koordinaten oder nur eine Haltestelle an',
  date: 'Geben Sie ein Datum wie 2027-01-18 an',
  month: 'Geben Sie einen Monat wie 2027-01 an',
  year: 'Das Jahr muss zwischen 2000 und 2099 liegen',
  time: 'Geben Sie eine Uhrzeit wie 05:10 an',
  instant: 'Geben Sie eine Zeit wie 2027-01-18T04:10:00Z an',
  untilTooEarly: 'Wählen Sie den ersten oder einen späteren Tag',
  noEmail: 'Geben Sie eine E-Mail-Adresse ein',
  email: 'Bitte in der Form name@firma.example',
  password: 'Geben Sie Ihr Passwort ein',
  newPassword: 'Geben Sie ein Passwort ein',
  code: 'Geben Sie die {{length}} Ziffern aus der Nachricht ein',
  backupCode: 'Geben Sie alle 16 Zeichen des Ersatzcodes ein',
  passwordOrCode: 'Geben Sie entweder ein Passwort oder einen Code an',
};
