// Days away, in Polish.

import type { AppWords } from '../../translation';

export const away: AppWords['away'] = {
  title: 'Nieobecności',
  intro:
    'Twoje miejsca w te dni trafią do innych, a grafik niczego Ci nie zarezerwuje. Nie musisz podawać powodu.',
  firstDay: 'Pierwszy dzień',
  lastDay: 'Ostatni dzień',
  nightShift: 'Nocna zmiana liczy się do dnia wyjazdu do pracy.',
  noSeats: 'W te dni nie masz rezerwacji.',
  releases_one: 'Zwolnimy {{count}} miejsce.',
  releases_few: 'Zwolnimy {{count}} miejsca.',
  releases_many: 'Zwolnimy {{count}} miejsc.',
  submit: 'Zgłoś nieobecność',
  saved: 'Nieobecność: {{dates}}',
  noneReleased: 'Nie zwolniono żadnego miejsca.',
  released_one: 'Zwolniono {{count}} miejsce.',
  released_few: 'Zwolniono {{count}} miejsca.',
  released_many: 'Zwolniono {{count}} miejsc.',
  tooLate_one: 'Za późno, by zwolnić {{count}} miejsce',
  tooLate_few: 'Za późno, by zwolnić {{count}} miejsca',
  tooLate_many: 'Za późno, by zwolnić {{count}} miejsc',
  cutOff_one:
    'Anulować można do {{minutes}} min przed początkiem kursu, więc ta rezerwacja zostaje. Może ją jeszcze anulować dyspozytornia.',
  cutOff_few:
    'Anulować można do {{minutes}} min przed początkiem kursu, więc te rezerwacje zostają. Może je jeszcze anulować dyspozytornia.',
  cutOff_many:
    'Anulować można do {{minutes}} min przed początkiem kursu, więc te rezerwacje zostają. Może je jeszcze anulować dyspozytornia.',
  planned: 'Twoje nieobecności',
  end: {
    label: 'Zakończ',
    spoken: 'Zakończ: {{dates}}',
    title: 'Zakończyć tę nieobecność?',
    message:
      'Kursy z grafiku zarezerwujemy ponownie, o ile będą miejsca. Pozostałe zarezerwuj w zakładce Kursy.',
    confirm: 'Zakończ nieobecność',
    keep: 'Zostaw nieobecność',
  },
};
