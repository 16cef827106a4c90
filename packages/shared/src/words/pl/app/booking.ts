// Trips and booking, in Polish.

import type { AppWords } from '../../translation';

export const booking: AppWords['booking'] = {
  book: 'Rezerwuj',
  switch: 'Zmień',
  spoken: {
    book: 'Rezerwuj {{time}}, {{day}}',
    switch: 'Zmień na {{time}}, {{day}}',
    book_bus: 'Rezerwuj {{time}}, {{day}}, autobus {{plate}}',
    switch_bus: 'Zmień na {{time}}, {{day}}, autobus {{plate}}',
    bookHome: 'Rezerwuj powrót',
    bookedDay: '{{day}}, z rezerwacją',
  },
  directionLabel: 'Kierunek',
  dayLabel: 'Dzień',
  pickupAt: 'Wsiadasz {{time}}',
  dropOffAt: 'Wysiadasz {{time}}',
  stopClosed: 'Przystanek {{stop}} nieczynny',
  fromStop: 'Wsiadasz: {{stop}}',
  endsShift: 'Po zmianie ({{weekday}})',
  endsNightShift: 'Po nocnej zmianie ({{weekday}})',
  chooseStop: 'Wybierz przystanek',
  seatsLeft_one: '{{count}} wolne miejsce',
  seatsLeft_few: '{{count}} wolne miejsca',
  seatsLeft_many: '{{count}} wolnych miejsc',
  noTripsThatDay: 'Brak kursów',
  notLoaded: 'Jeszcze nie wczytano. Ten dzień wymaga połączenia.',
  noMoreTrips: 'Dziś nie ma już kursów',
  noTrips: {
    title: 'Brak kursów przez najbliższe 7 dni',
    message: 'Jeśli musisz jechać, poproś o dodatkowy kurs.',
  },
  homeStop: {
    title: 'Ustaw stały przystanek',
    message: 'Rezerwuj jednym dotknięciem',
  },
  noRoute: {
    title: 'Nie masz jeszcze linii',
    ask: 'Poproś dział transportu o jej przypisanie.',
    askByName: 'Przypisze ją {{fullName}} z działu transportu.\n{{email}}',
  },

  obstacle: {
    full: 'Brak miejsc',
    closed: 'Po terminie',
    not_open_yet: 'Wkrótce',
    cancelled: 'Odwołany',
    seat_fixed: 'Bez zamiany',
    already_rode: 'Po przejeździe',
  },
  why: {
    full: 'Wszystkie miejsca są zajęte. Jeśli ktoś zrezygnuje, jedno się zwolni.',
    closed: 'Rezerwować można do {{minutes}} min przed początkiem kursu.',
    not_open_yet: 'Początek rezerwacji: {{day}}, {{time}}.',
    cancelled: 'Ten kurs odwołano. Wybierz inny.',
    seat_fixed: 'Twojej rezerwacji na tę zmianę nie da się już przenieść.',
    already_rode: 'Twój przejazd w tę stronę na tej zmianie już się odbył.',
    noStop: 'Wybierz przystanek, na którym wsiadasz.',
    tooLate: 'Anulować można do {{minutes}} min przed początkiem kursu.',
    checkedIn: 'Twoje wejście jest potwierdzone.',
  },

  gone: {
    title: 'Ten kurs jest niedostępny',
    message: 'Został usunięty lub nie należy do Twojej linii.',
  },
  detail: {
    title: 'Kurs',
    choosing: 'Wybierany przystanek',
    pickup: 'Skąd',
    dropOff: 'Dokąd',
    summary: 'Wsiadasz {{time}}, {{stop}}',
    homeStop: 'Twój stały przystanek',
    boardHere: 'Tu wsiadasz',
    getOffHere: 'Tu wysiadasz',
    nearest: 'Wybierz najbliższy przystanek',
    noLocation: 'Lokalizacja jest niedostępna. Wybierz przystanek z listy.',
    noDropOff: 'Wybierz przystanek, na którym wysiadasz.',
    addTripHome: 'Dodaj powrót',
    tripHome: '{{when}}, {{stop}}',
    bookTrips_one: 'Rezerwuj {{count}} kurs',
    bookTrips_few: 'Rezerwuj {{count}} kursy',
    bookTrips_many: 'Rezerwuj {{count}} kursów',
    switchNote: 'Zastąpi Twój kurs o\u00A0{{time}}, {{day}}.',
    findAnother: 'Wybierz inny kurs',
    changeStop: 'Inny przystanek',
    keepStop: 'Bez zmian',
  },
  giveUp: {
    title: 'Zmienić na kurs o\u00A0{{time}}?',
    message: 'Oddajesz miejsce na kurs o\u00A0{{time}}, {{day}}.',
    message_final:
      'Oddajesz miejsce na kurs o\u00A0{{time}}, {{day}}. Nie da się tego cofnąć.',
    confirm: 'Tak, zmień',
  },
  otherLeg: {
    title: {
      to_work: 'Zmienić też kurs do pracy?',
      to_home: 'Zmienić też powrót?',
    },
    message:
      'Nadal masz kurs o\u00A0{{time}}, {{day}}. Do nowej rezerwacji pasuje {{next}}.',
    message_final:
      'Nadal masz kurs o\u00A0{{time}}, {{day}}. Do nowej rezerwacji pasuje {{next}}, ale tej zamiany nie da się cofnąć.',
    confirm: 'Zmień na {{next}}',
    keep: 'Zostaw {{time}}',
    failed:
      'Zmieniono jeden kierunek, ale nadal masz kurs o\u00A0{{time}}, {{day}}: {{reason}}',
    misfit: {
      to_work:
        'Zmieniono, ale Twój kurs do pracy o\u00A0{{time}} ({{day}}) już nie pasuje.',
      to_home:
        'Zmieniono, ale Twój powrót o\u00A0{{time}} ({{day}}) już nie pasuje.',
    },
  },
  cancel: {
    action: 'Zrezygnuj',
    title: 'Anulować tę rezerwację?',
    confirm: 'Tak, anuluj',
    keep: 'Zostaw moje miejsce',
    done: 'Rezerwacja anulowana',
  },

  seat: '{{day}}, wsiadasz {{time}}\n{{place}}',
  done: {
    booked: 'Zarezerwowano: {{seat}}',
    switched: 'Zmieniono: {{seat}}',
    switchedBoth: 'Zmieniono w obie strony: {{seat}}',
    moved: 'Zmieniono przystanek: {{seat}}',
    both: 'Zarezerwowano w obie strony: {{seat}}',
    onlyOut: 'Zarezerwowano kurs do pracy, ale nie powrót: {{reason}}',
    seatKept: 'Brak miejsc. Zachowujesz miejsce na kurs o\u00A0{{time}}.',
    outdated:
      'Nic nie zrobiono, bo Twoja rezerwacja się zmieniła. Teraz masz: {{seat}}',
    addHome: '+ powrót {{time}}',
    undo: 'Cofnij',
    notUndone:
      'Nie udało się odzyskać miejsca na kurs o\u00A0{{time}}, {{day}}: {{reason}}',
  },
};
