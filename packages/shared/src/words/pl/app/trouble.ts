// Delays, breakdowns and reports, in Polish.

import type { AppWords } from '../../translation';

export const trouble: AppWords['trouble'] = {
  delayed: 'Autobus jest opóźniony',
  delayedBy: 'Opóźnienie ok. {{minutes}}\u00A0min',
  delayedPill: 'Opóźniony',
  notLeft: 'Jeszcze nie wyjechał',
  noNews: 'Brak danych o autobusie',
  noNewsDetail: 'Miał wyjechać o\u00A0{{time}}, a Twój telefon jest offline',
  lateToLeave: '{{minutes}}\u00A0min po czasie · miał wyjechać o\u00A0{{time}}',
  notLeftAndLate: 'Nie wyjechał · {{minutes}}\u00A0min po czasie',
  reportedAt: 'Zgłoszenie kierowcy z {{time}}',
  reliefSent: 'Wysyłamy autobus zastępczy {{plate}}',
  deskTold: {
    title: 'Dyspozytornia już wie',
    waiting:
      'Damy tu znać, gdy wyjedzie inny autobus. Kurs nie policzy się jako opuszczony.',
    onBoard:
      'Stosuj się do poleceń kierowcy. Damy tu znać, gdy wyjedzie inny autobus.',
  },
  cutShort: {
    waiting:
      'Twoje miejsce o\u00A0{{time}} zwolniono. Kurs nie liczy się jako opuszczony.',
    onBoard:
      'Zakończył się przed ostatnim przystankiem. Jeśli nadal potrzebujesz transportu, skontaktuj się z dyspozytornią.',
  },
  moved: 'Masz teraz miejsce w tym autobusie. Wsiadasz o\u00A0{{time}}.',
  nextBus: 'Następny: {{time}}',
  nextDaysBus:
    'Miejsca nie można przenieść na kurs z następnego dnia. Zapytaj kierowcę lub dyspozytornię.',
  noNextBus: 'Na późniejsze kursy brak miejsc',
  requestInstead: 'Poproś o dodatkowy kurs',
  giveUp: 'Oddaj miejsce',

  report: {
    title: 'Zgłoś problem',
    kind: {
      not_picked_up: 'Autobus mnie nie zabrał',
      was_on_board: 'Nie zapisano mojego przejazdu',
      lost_item: 'Moja rzecz została w autobusie',
      safety: 'Było niebezpiecznie',
      other: 'Coś innego',
    },
    question: {
      not_picked_up: 'Miejsce i czas oczekiwania (opcjonalnie)',
      was_on_board: 'Czemu nie potwierdzono wejścia? (opcjonalnie)',
      lost_item: 'Co to za rzecz i gdzie było Twoje miejsce?',
      safety: 'Co się stało? (opcjonalnie)',
      other: 'Co się stało?',
    },
    needsNote: 'Napisz kilka słów, aby dyspozytornia mogła pomóc.',
    inDanger:
      'Jeśli coś Ci teraz grozi, zadzwoń po pomoc. Nie czekaj na odpowiedź tutaj.',
    privacy:
      'Zgłoszenie i Twoje nazwisko widzi tylko dyspozytornia, nie kierowca. Nie wysyłamy Twojej lokalizacji.',
    send: 'Wyślij zgłoszenie',
    sent: 'Zgłoszenie wysłane. Damy znać, gdy dyspozytornia odpowie.',
    discard: 'Porzucić to zgłoszenie?',
    yours_one: 'Twoje zgłoszenie',
    yours_few: 'Twoje zgłoszenia',
    yours_many: 'Twoje zgłoszenia',
    sentAt: '{{day}}, {{time}}',
    answeredAt: 'Dyspozytornia · {{day}}, {{time}}',
    status: {
      open: 'Wysłane',
      answered: 'Z odpowiedzią',
      closed: 'Zamknięte',
      withdrawn: 'Wycofane',
    },
    withdraw: 'Wycofaj',
    withdrawTitle_one: 'Wycofać to zgłoszenie?',
    withdrawTitle_few: 'Wycofać {{count}} otwarte zgłoszenia tego typu?',
    withdrawTitle_many: 'Wycofać {{count}} otwartych zgłoszeń tego typu?',
    withdrawConfirm: 'Tak, wycofaj',
    notLoaded: 'Nie udało się wczytać Twoich zgłoszeń.',
  },
};
