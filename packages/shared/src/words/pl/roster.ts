// A rider’s roster, in Polish.

import type { Words } from '../translation';

export const roster: Words['roster'] = {
  title: 'Twoje zmiany i autobusy',
  titleWithGaps: 'Na jedną z Twoich zmian brak autobusu',
  week: 'Tydzień od {{date}}',
  line: '{{days}}: {{text}}',
  duty: { off: 'wolne', no_bus: 'bez autobusu' },
  released:
    'Autobus niepotrzebny, miejsca z grafiku zwolniono, także te w kolejce',
  booked: {
    to_work: '{{time}}, przystanek {{stop}}',
    to_home: 'powrót {{time}}',
  },
  chosen: {
    to_work: 'Twój kurs do pracy o {{time}} zostaje',
    to_home: 'Twój kurs do domu o {{time}} zostaje',
  },
  mistimed: {
    to_work: 'Twój kurs do pracy o {{time}} nie pasuje do zmiany',
    to_home: 'Twój kurs do domu o {{time}} nie pasuje do zmiany',
  },
  missing: {
    to_work: 'Bez dojazdu do pracy: {{reason}}',
    to_home: 'Bez powrotu: {{reason}}',
    both: 'Bez rezerwacji: {{reason}}',
  },
  reason: {
    full: 'autobus jest pełny',
    waiting: 'autobus jest pełny, czekasz w kolejce',
    no_trip: 'o tej porze nie ma kursu',
    trip_cancelled: 'kurs odwołano',
    clash: 'tego dnia masz miejsce na inną zmianę',
    no_stop: 'wybierz stały przystanek w Profilu',
    no_route: 'nie masz linii',
    later: 'rezerwujemy cztery tygodnie wcześniej',
    left: 'autobus już odjechał',
    cancelled_by_rider: 'anulowane przez Ciebie',
    released_by_admin: 'anulowane przez dział transportu',
    extra_trip: 'masz zamiast tego dodatkowy kurs',
    away: 'masz wpisaną nieobecność',
    opted_out: 'rezerwujesz samodzielnie',
    not_needed: 'nie ma potrzeby',
  },
};
