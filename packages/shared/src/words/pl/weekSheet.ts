// The printed week, in Polish.

import type { Words } from '../translation';

export const weekSheet: Words['weekSheet'] = {
  title: 'Twoje autobusy: {{dates}}',
  staffNumber: 'Nr {{number}}',
  day: 'Dzień',
  arrives: 'Przyjazd {{time}}, {{stop}}',
  noSeat: 'Bez rezerwacji',
  away: 'Nieobecność',
  advice:
    'Bądź na przystanku pięć minut wcześniej. Podaj nazwisko, a kierowca potwierdzi Twoje wejście.',
  changesByPhone:
    'Aby zmienić lub anulować rezerwację, zadzwoń do dyspozytorni: {{phone}}',
  changesInPerson:
    'Aby zmienić lub anulować rezerwację, zgłoś się do działu transportu.',
  emergency: 'W nagłym wypadku: {{phone}}',
  printed: 'Wydruk: {{when}}. Nie uwzględnia późniejszych zmian.',
};
