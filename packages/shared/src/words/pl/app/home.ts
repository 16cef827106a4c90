// The rider’s Home, in Polish.

import type { AppWords } from '../../translation';

export const home: AppWords['home'] = {
  headline: {
    unknown: 'Twoje kursy',
    none: 'Brak rezerwacji',
    today_one: 'Dziś {{count}} kurs',
    today_few: 'Dziś {{count}} kursy',
    today_many: 'Dziś {{count}} kursów',
    tomorrow_one: 'Jutro {{count}} kurs',
    tomorrow_few: 'Jutro {{count}} kursy',
    tomorrow_many: 'Jutro {{count}} kursów',
    later_one: 'Kurs za {{count}} dzień',
    later_few: 'Kurs za {{count}} dni',
    later_many: 'Kurs za {{count}} dni',
  },
  nextTrip: '{{day}}\u00A0· {{direction}}',
  pickupAndArrival: 'odjazd · u celu {{time}}',
  scheduledPickup: 'planowy odjazd',
  temporaryPlace: 'Tymczasowe miejsce zbiórki',
  destination: { to_work: 'cel: {{stop}}', to_home: 'wysiadasz: {{stop}}' },
  trackBus: 'Śledź kurs',
  requestExtra: 'Dodatkowy kurs',
  upcoming: 'Kolejne kursy',
  thisShift: 'Ta zmiana',
  tonight: 'Dziś w nocy',
  flaw: {
    no_way_home: 'Brak powrotu',
    no_way_in: 'Brak dojazdu do pracy',
    home_first: 'Powrót jest przed kursem do pracy',
    home_early: 'Powrót jest tuż po Twoim przyjeździe',
    home_late: 'Powrót jest ponad 14 godzin po Twoim przyjeździe',
  },
  mend: {
    to_work: 'Wybierz kurs do pracy: {{day}}',
    to_home: 'Wybierz powrót: {{day}}',
  },
  unconfirmed:
    'Ostatnia operacja mogła się udać, ale tu jeszcze tego nie widać.',
  journey: { to_work: '{{from}}', to_home: '{{from}} – {{to}}' },
  tripCancelled: {
    to_work: '{{day}}: odwołano Twój kurs do pracy o\u00A0{{time}}.',
    to_home: '{{day}}: odwołano Twój kurs do domu o\u00A0{{time}}.',
  },
  seatCancelled: {
    to_work:
      '{{day}}: dział transportu anulował Twoją rezerwację do pracy o\u00A0{{time}}.',
    to_home:
      '{{day}}: dział transportu anulował Twoją rezerwację do domu o\u00A0{{time}}.',
  },
  rebook: 'Inny kurs',
  empty: {
    title: 'Brak zaplanowanych kursów',
    message: 'Zarezerwuj miejsce, a zobaczysz tu, kiedy i gdzie wsiadasz.',
  },
};
