// History, in Polish.

import type { AppWords } from '../../translation';

export const history: AppWords['history'] = {
  earlier: 'Poprzedni miesiąc',
  later: 'Następny miesiąc',
  chooseMonth: 'Wybierz miesiąc',
  checkedIn: 'Wejście {{time}}',
  remark: {
    cut_short: 'Kurs przerwany',
    trip_cancelled: 'Kurs odwołany',
    left_early: 'Odjazd przed czasem, nie liczy się',
    excused: 'Usprawiedliwiony, nie liczy się',
    released: {
      admin: 'Anulował dział transportu',
      absence: 'Z powodu nieobecności',
      roster: 'Zgodnie z grafikiem',
      request: 'Zastąpiony dodatkowym kursem',
      deactivation: 'Konto było wyłączone',
      driver: 'Cofnięty przez kierowcę',
      bus_failed: 'Przeniesiony na inny kurs',
    },
  },
  explained: {
    cut_short: 'Kurs przerwano przed ostatnim przystankiem.',
    trip_cancelled: 'Ten kurs odwołano.',
    left_early:
      'Autobus odjechał przed czasem, więc nie liczymy Ci tego kursu jako opuszczonego.',
    excused: 'Opuszczenie tego kursu jest usprawiedliwione i się nie liczy.',
    released: {
      admin: 'Miejsce zwolnił dział transportu.',
      absence: 'Miejsce zwolniono z powodu Twojej nieobecności.',
      roster: 'Według grafiku to miejsce nie było już potrzebne.',
      request: 'Rezerwację zastąpił zatwierdzony dodatkowy kurs.',
      deactivation: 'Miejsce zwolniono po wyłączeniu Twojego konta.',
      driver: 'Zgoda kierowcy na Twój przejazd została cofnięta.',
      bus_failed:
        'Ten autobus nie mógł Cię zabrać, więc rezerwację przeniesiono.',
    },
  },
  ride: {
    status: 'Status',
    busLeft: 'Odjazd z Twojego przystanku',
    early: '{{time}}, {{minutes}}\u00A0min za wcześnie',
    checkedIn: 'Wejście',
    moved: 'Twoją rezerwację przeniesiono na inny kurs.',
  },
  neverRan: 'Nie odbył się',
  empty: {
    title: '{{month}}: brak kursów',
    message: 'Tu widać zakończone kursy. Wybierz inny miesiąc.',
  },
};
