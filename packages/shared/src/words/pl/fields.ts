// A form’s faults, in Polish.

import type { Words } from '../translation';

export const fields: Words['fields'] = {
  named: '{{field}}: {{fault}}',
  required: 'Wypełnij to pole',
  choice: 'Wybierz jedną z opcji',
  tooShort: 'Minimalna liczba znaków: {{limit}}',
  tooLong: 'Maksymalna liczba znaków: {{limit}}',
  unreadable: 'Usuń nieczytelne znaki',
  latitude: 'Podaj szerokość geograficzną od -90 do 90',
  longitude: 'Podaj długość geograficzną od -180 do 180',
  coordinates: 'Podaj obie współrzędne albo sam przystanek',
  date: 'Podaj datę, np. 2027-01-18',
  month: 'Podaj miesiąc, np. 2027-01',
  year: 'Podaj rok od 2000 do 2099',
  time: 'Podaj godzinę, np. 05:10',
  instant: 'Podaj czas, np. 2027-01-18T04:10:00Z',
  untilTooEarly: 'Wybierz pierwszy dzień lub późniejszy',
  noEmail: 'Wpisz adres e-mail',
  email: 'Wpisz adres e-mail, np. nazwisko@firma.example',
  password: 'Wpisz swoje hasło',
  newPassword: 'Wpisz hasło',
  code: 'Wpisz {{length}} cyfr z wiadomości',
  backupCode: 'Wpisz wszystkie 16 znaków kodu zapasowego',
  passwordOrCode: 'Podaj albo hasło, albo kod',
};
