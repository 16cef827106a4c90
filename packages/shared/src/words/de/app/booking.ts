// Trips and booking, in German.

import type { AppWords } from '../../translation';

export const booking: AppWords['booking'] = {
  book: 'Buchen',
  switch: 'Umbuchen',
  spoken: {
    book: 'Buchen: {{time}}, {{day}}',
    switch: 'Umbuchen auf {{time}}, {{day}}',
    book_bus: 'Buchen: {{time}}, {{day}}, Bus {{plate}}',
    switch_bus: 'Umbuchen auf {{time}}, {{day}}, Bus {{plate}}',
    bookHome: 'Heimfahrt buchen',
    bookedDay: '{{day}}, gebucht',
  },
  directionLabel: 'Richtung',
  dayLabel: 'Tag',
  pickupAt: 'Einstieg {{time}}',
  dropOffAt: 'Ausstieg {{time}}',
  stopClosed: '{{stop}}: gesperrt',
  fromStop: 'Ab {{stop}}',
  endsShift: 'Schicht von {{weekday}}',
  endsNightShift: 'Nachtschicht von {{weekday}}',
  chooseStop: 'Haltestelle wählen',
  seatsLeft_one: '{{count}} Platz frei',
  seatsLeft_other: '{{count}} Plätze frei',
  noTripsThatDay: 'Keine Fahrten',
  notLoaded: 'Noch nicht geladen. Dafür ist eine Verbindung nötig.',
  noMoreTrips: 'Heute keine Fahrten mehr',
  noTrips: {
    title: 'Keine Fahrten in den nächsten 7 Tagen',
    message: 'Bei Bedarf können Sie eine Sonderfahrt beantragen.',
  },
  homeStop: {
    title: 'Ihre Haltestelle festlegen',
    message: 'Danach buchen Sie per Fingertipp',
  },
  noRoute: {
    title: 'Sie haben noch keine Linie',
    ask: 'Der Fahrdienst weist Ihnen eine zu.',
    askByName: 'Wenden Sie sich an {{fullName}} vom Fahrdienst.\n{{email}}',
  },

  obstacle: {
    full: 'Ausgebucht',
    closed: 'Geschlossen',
    not_open_yet: 'Bald buchbar',
    cancelled: 'Fällt aus',
    seat_fixed: 'Kein Wechsel',
    already_rode: 'Schon gefahren',
  },
  why: {
    full: 'Alle Plätze sind belegt. Storniert jemand, wird einer frei.',
    closed: 'Buchungsschluss ist {{minutes}} Minuten vor Abfahrt.',
    not_open_yet: 'Buchbar ab {{day}}, {{time}}.',
    cancelled: 'Diese Fahrt fällt aus. Wählen Sie eine andere.',
    seat_fixed:
      'Ihr anderer Platz für diese Schicht lässt sich nicht mehr umbuchen.',
    already_rode:
      'Sie sind für diese Schicht schon in diese Richtung gefahren.',
    noStop: 'Tippen Sie auf die Haltestelle, an der Sie einsteigen.',
    tooLate: 'Stornieren ist nur bis {{minutes}} Minuten vor Abfahrt möglich.',
    checkedIn: 'Sie sind für diese Fahrt eingecheckt.',
  },

  gone: {
    title: 'Fahrt nicht verfügbar',
    message: 'Sie wurde gestrichen oder gehört nicht zu Ihrer Linie.',
  },
  detail: {
    title: 'Fahrt',
    choosing: 'Haltestelle für',
    pickup: 'Einstieg',
    dropOff: 'Ausstieg',
    summary: 'Einstieg {{time}}, {{stop}}',
    homeStop: 'Ihre Stammhaltestelle',
    boardHere: 'Hier einsteigen',
    getOffHere: 'Hier aussteigen',
    nearest: 'Haltestelle in meiner Nähe',
    noLocation:
      'Ihr Standort ist nicht verfügbar. Wählen Sie die Haltestelle in der Liste.',
    noDropOff: 'Tippen Sie auf die Haltestelle, an der Sie aussteigen.',
    addTripHome: 'Heimfahrt mitbuchen',
    tripHome: '{{when}} ab {{stop}}',
    bookTrips_one: '{{count}} Fahrt buchen',
    bookTrips_other: '{{count}} Fahrten buchen',
    switchNote: 'Ersetzt Ihre Fahrt um {{time}}, {{day}}.',
    findAnother: 'Andere Fahrt wählen',
    changeStop: 'Halt ändern',
    keepStop: 'Halt behalten',
  },
  giveUp: {
    title: 'Auf {{time}} umbuchen?',
    message: 'Sie geben Ihren Platz um {{time}} ({{day}}) auf.',
    message_final:
      'Sie geben Ihren Platz um {{time}} ({{day}}) auf und können nicht zurückwechseln.',
    confirm: 'Ja, umbuchen',
  },
  otherLeg: {
    title: {
      to_work: 'Auch die Hinfahrt umbuchen?',
      to_home: 'Auch die Heimfahrt umbuchen?',
    },
    message:
      'Gebucht ist noch {{time}}, {{day}}. Zu Ihrer neuen Fahrt passt {{next}}.',
    message_final:
      'Gebucht ist noch {{time}}, {{day}}. Zu Ihrer neuen Fahrt passt {{next}}, aber danach können Sie nicht zurückwechseln.',
    confirm: 'Auf {{next}} umbuchen',
    keep: '{{time}} behalten',
    failed:
      'Eine Richtung ist umgebucht, aber {{time}}, {{day}} bleibt: {{reason}}',
    misfit: {
      to_work:
        'Umgebucht, aber Ihre Hinfahrt um {{time}} ({{day}}) passt nicht mehr.',
      to_home:
        'Umgebucht, aber Ihre Heimfahrt um {{time}} ({{day}}) passt nicht mehr.',
    },
  },
  cancel: {
    action: 'Stornieren',
    title: 'Buchung stornieren?',
    confirm: 'Ja, stornieren',
    keep: 'Platz behalten',
    done: 'Buchung storniert',
  },

  seat: '{{day}}, Einstieg {{time}}\n{{place}}',
  done: {
    booked: 'Gebucht. {{seat}}',
    switched: 'Umgebucht. {{seat}}',
    switchedBoth: 'Hin und zurück umgebucht. {{seat}}',
    moved: 'Haltestelle geändert. {{seat}}',
    both: 'Hin und zurück gebucht. {{seat}}',
    onlyOut: 'Die Hinfahrt ist gebucht, die Heimfahrt nicht: {{reason}}',
    seatKept: 'Ausgebucht. Sie behalten Ihren Platz um {{time}}.',
    outdated:
      'Nicht ausgeführt, weil sich Ihre Buchung geändert hat. Jetzt gilt: {{seat}}',
    addHome: '+ Heimfahrt {{time}}',
    undo: 'Rückgängig',
    notUndone:
      'Ihren Platz um {{time}} ({{day}}) haben Sie nicht zurückerhalten: {{reason}}',
  },
};
