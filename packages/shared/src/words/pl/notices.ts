// Notifications, in Polish.

import type { Words } from '../translation';

export const notices: Words['notices'] = {
  to_work: 'Do pracy',
  to_home: 'Do domu',
  pickup: '{{when}}, {{stop}}',
  meetAt: 'Miejsce zbiórki: {{place}}',
  plate: 'Pojazd {{plate}}',
  quoted: '„{{text}}”',
  also: 'Także: {{trips}}',
  alsoChanged: 'Zmieniono też: {{trips}}',
  andMore: '{{trips}} i jeszcze {{rest}}',

  seatAssigned: 'Masz zarezerwowane miejsce',
  tripAssigned: 'Masz nowy kurs',
  inPlaceOf: 'Zastępuje Twoją rezerwację: {{when}}',

  wait: {
    seated: 'Zwolniło się miejsce i jest Twoje',
    noSeat: 'Brak miejsca z kolejki',
    ended: 'Czas oczekiwania minął. Nie masz miejsca w tym autobusie',
    cancelled: 'Kurs, na który czekasz, został odwołany',
    seatKept: 'Zachowujesz miejsce w drugim autobusie',
    addedBus: 'Dodano kolejny autobus',
    bookAddedBus:
      'Wybrany autobus jest pełny, ale w dodatkowym są miejsca. Zarezerwuj w aplikacji',
  },

  tripChanged: 'Zmiana w kursie',
  departAt: 'Początek kursu',
  pickupAt: 'Twój odjazd',
  driver: 'Kierowca',
  vehicle: 'Pojazd',
  stop: 'Twój przystanek',
  dropOff: 'Przystanek docelowy',
  meetingPoint: 'Miejsce zbiórki',
  added: '{{subject}}: teraz {{to}}',
  replaced: '{{subject}}: teraz {{to}} (wcześniej {{from}})',
  removed: '{{subject}}: usunięto',
  stopMoved: 'Twój przystanek przeniesiono. Sprawdź mapę',
  arrivalChanged: 'Zmieniło się miejsce lub czas przyjazdu',

  tripCancelled: 'Kurs odwołany',
  seatCancelled: 'Twoją rezerwację anulowano',
  tripReassigned: 'Nie prowadzisz już tego kursu',
  noBus: 'Autobus nie pojedzie',
  findAnother: 'Inny znajdziesz w zakładce Kursy',

  away: {
    title: 'Wpisano Twoją nieobecność',
    dates: 'Na czas nieobecności nie rezerwujemy Ci miejsc: {{dates}}',
    released_one: 'Zwolniono {{count}} miejsce',
    released_few: 'Zwolniono {{count}} miejsca',
    released_many: 'Zwolniono {{count}} miejsc',
    backEarly:
      'Wracasz wcześniej? Zakończ nieobecność w Profilu lub powiadom dział transportu',
  },

  cutShort: 'Twój autobus nie przyjedzie',
  seatReleased: 'Kurs został przerwany. Nie liczy się jako opuszczony',
  problem: {
    brokenDown: {
      title: 'Twój autobus nie może jechać dalej',
      advice:
        'Zgłoszenie kierowcy z {{time}}. Damy znać, jeśli wyjedzie autobus zastępczy. Możesz też od razu zmienić kurs',
    },
    goingOn: {
      title: 'Twój autobus jednak przyjedzie',
      advice: 'Zgłoszenie awarii z {{time}} jest już nieaktualne',
    },
    delayedBy: {
      title: 'Twój autobus spóźni się ok. {{minutes}} min',
      advice: 'Zgłoszenie kierowcy z {{time}}',
    },
    delayed: {
      title: 'Twój autobus jest opóźniony',
      advice: 'Zgłoszenie kierowcy z {{time}}',
    },
    noDelay: {
      title: 'Wycofano zgłoszenie opóźnienia',
      advice:
        'Autobus może przyjechać wcześniej, niż zgłoszono o {{time}}. Bądź na przystanku punktualnie',
    },
  },
  reportAnswered: 'Odpowiedź z dyspozytorni',
  reportClosed: 'Twoje zgłoszenie zamknięto',

  requested: {
    open: '{{name}} prosi o dodatkowy kurs',
    approved: '{{name}}: wniosek zatwierdzony',
    declined: '{{name}}: wniosek odrzucony',
    withdrawn: '{{name}}: wniosek wycofany',
    expired: '{{name}}: wniosek wygasł bez decyzji',
    passed_on: '{{name}}: wniosek rozpatrzy inna osoba',
  },
  approved: 'Dodatkowy kurs zatwierdzony',
  seatBooked: 'Masz zarezerwowane miejsce',
  waitingForBus: 'Zatwierdzono, szukamy autobusu',
  seatToFollow: 'Damy znać, gdy tylko dostaniesz miejsce',
  declined: 'Dodatkowy kurs odrzucony',
  taxiCalledOff: 'Taksówkę odwołano, a ten wniosek nie daje Ci miejsca',
  request: {
    taxi: 'Taksówka zamówiona',
    own_seat: 'Wniosek zamknięty: masz już rezerwację',
    expired: 'Twój wniosek wygasł',
    unmet: 'Twój wniosek wygasł',
  },
  requestAdvice: {
    own_seat: 'Nie szukamy innego autobusu. W razie potrzeby złóż nowy wniosek',
    expired:
      'Nie rozpatrzono go na czas, więc autobusu nie zaplanowano. Sprawdź zakładkę Kursy lub zadzwoń do dyspozytorni',
    unmet: 'Został zatwierdzony, ale nie znaleziono autobusu',
  },
  seatHeld: 'Masz miejsce: {{when}}',
  seatGivenUp: 'Zwolniono Twoje miejsce: {{when}}',
  aboutRider: '{{name}}: {{text}}',

  announcement: 'Komunikat działu transportu',
  unknown: 'Otwórz Shiftline i sprawdź, co się zmieniło',
};
