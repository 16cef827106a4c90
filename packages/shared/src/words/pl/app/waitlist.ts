// Waiting lists, in Polish.

import type { AppWords } from '../../translation';

export const waitlist: AppWords['waitlist'] = {
  title: 'Czekasz na miejsce',
  place: {
    first: 'nr\u00A01',
    second: 'nr\u00A02',
    third: 'nr\u00A03',
    later: 'nr\u00A0{{place}}',
  },
  inLine: 'Kolejka: {{place}}',
  wouldBe: 'Dostaniesz {{place}} w kolejce',
  youAre: 'Masz {{place}} w kolejce',
  promise: {
    sameDay:
      'Jeśli do {{time}} zwolni się miejsce, zarezerwujemy je i damy znać.',
    dayBefore:
      'Jeśli do {{time}} dzień wcześniej zwolni się miejsce, zarezerwujemy je i damy znać.',
    earlier:
      'Jeśli do {{time}} ({{day}}) zwolni się miejsce, zarezerwujemy je i damy znać.',
  },
  replaces: 'Do tego czasu zachowujesz miejsce o\u00A0{{time}}, {{day}}.',
  join: 'Zapisz się do kolejki',
  leave: {
    action: 'Opuść kolejkę',
    title: 'Opuścić kolejkę?',
    confirm: 'Tak, opuść',
    keep: 'Czekaj dalej',
  },
  joined: 'Masz {{place}} w kolejce. Nie masz jeszcze miejsca w tym autobusie.',
  left: 'Nie czekasz już w kolejce',
  howLong: {
    title: 'Jak długo chcesz czekać?',
    until: 'Do {{time}}, {{day}}',
    rested: 'Przed snem dowiesz się, czy masz miejsce',
    closing: 'Do końca rezerwacji. Miejsce może się zwolnić, gdy śpisz',
  },
  otherBus: {
    to_work: 'Inny kurs o\u00A0{{time}}',
    to_home: 'Inny powrót o\u00A0{{time}}',
    arrives: 'Przyjazd {{time}}',
  },
};
