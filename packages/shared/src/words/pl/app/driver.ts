// The driver’s screens, in Polish.

import type { AppWords } from '../../translation';

export const driver: AppWords['driver'] = {
  today: {
    trips_one: 'Kurs',
    trips_few: 'Kursy',
    trips_many: 'Kursów',
    booked: 'Rezerwacje',
    finish: 'Koniec',
    running: 'Trwa teraz',
    next: 'Następny · {{day}}',
    leavesIn: 'Następny · za {{minutes}}\u00A0min',
    leavesNow: 'Następny · odjazd teraz',
    overdue: '{{minutes}}\u00A0min po czasie',
    bookedCount: 'rezerwacje:\u00A0{{count}}',
    stopCount: 'przystanki:\u00A0{{count}}',
    from: 'start: {{stop}}',
    onBoardCount: '{{count}} w autobusie',
    missed: 'Nierozpoczęty',
    earlier: 'Wcześniej dziś',
    later: 'Później',
    emptyTitle: 'Dziś nie masz kursów',
    emptyMessage: 'Tu pojawią się kursy przydzielone przez dział transportu.',
    doneTitle: 'To wszystko na dziś',
  },
  trip: {
    title: 'Kurs',
    reassigned: {
      title: 'To już nie jest Twój kurs',
      message: 'Dział transportu przekazał go innej osobie.',
    },
    cancelled: {
      title: 'Ten kurs odwołano',
      message: 'Nie musisz go wykonywać.',
    },
    backToToday: 'Wróć do planu dnia',
    headcount: {
      scheduled: 'z rezerwacją',
      started: 'z {{total}} w autobusie',
      completed: 'z {{total}} potwierdzono',
    },
    boardedShare: 'Potwierdzone wejścia',
    atStop: 'Obecny przystanek',
    nextStop: 'Następny przystanek',
    gettingOffCount: 'wysiada: {{count}}',
    boardingAt: 'Wsiadają: {{stop}}',
    gettingOffAt: 'Wysiadają: {{stop}}',
    nobodyHere: '{{stop}}: nikt tu nie wsiada.',
    allRiders: 'Wszyscy pasażerowie',
    fewerRiders: 'Tylko z tego przystanku',
    allStops: 'Wszystkie przystanki ({{count}})',
    fewerStops: 'Mniej przystanków',
    showQr: 'Pokaż QR',
  },
  passenger: {
    tapToTick: 'Zaznacz',
    absentByAdmin: 'Dział transportu: nie jedzie',
    onBoard: 'W autobusie',
    absent: 'Bez wejścia',
    unsent: 'Nie wysłano',
    byHand: 'Ręcznie\n{{time}}',
    tickRefused: '{{name}}: {{reason}}',
  },
  start: {
    action: 'Rozpocznij kurs',
    opensAt: 'Możesz rozpocząć od {{time}}',
    opensOn: 'Możesz rozpocząć od {{time}}, {{day}}',
    question: 'Rozpocząć kurs z {{time}}?',
    anotherDue: 'Twój następny kurs jest o\u00A0{{time}}. To nie ten.',
    pastFinish:
      'Miał się skończyć o\u00A0{{time}}. Rozpocznij go tylko wtedy, gdy jedziesz nim teraz.',
    confirm: 'Rozpocznij kurs z {{time}}',
    takeOver: 'Przejmij',
  },
  map: {
    title: 'Mapa linii',
    bus: 'Ostatnia znana pozycja autobusu',
    next: 'Następny przystanek, {{number}} z {{total}}',
    stop: 'Przystanek {{number}} z {{total}}',
    wholeRoute: 'Pokaż całą linię',
    pauseTitle: 'To wstrzyma wysyłanie lokalizacji',
    pauseMessage:
      'Gdy otwarta jest inna aplikacja, pasażerowie nie widzą autobusu. Na przystanku wróć do Shiftline.',
    pauseConfirm: 'Wstrzymaj i otwórz mapy',
  },
  end: {
    action: 'Zakończ kurs',
    title: {
      tapped: 'Zakończyć ten kurs?',
      last_stop: 'Ostatni przystanek. Zakończyć kurs?',
      starting_another: 'Twój kurs z {{time}} nadal trwa',
    },
    missing_one:
      '1 osoba nie potwierdziła wejścia. Kurs policzy się jej jako opuszczony.',
    missing_few:
      '{{count}} osoby nie potwierdziły wejścia. Kurs policzy się im jako opuszczony.',
    missing_many:
      '{{count}} osób nie potwierdziło wejścia. Kurs policzy się im jako opuszczony.',
    unknown:
      'Osobom bez potwierdzonego wejścia kurs policzy się jako opuszczony.',
    nobodyMissing: 'Nikogo już nie brakuje.',
    stopsRemain:
      'Autobusu nie wykryto na ostatnim przystanku. Kurs jest wykonany czy przerwany?',
    finished: 'Wykonany',
    cutShort: 'Przerwany',
    released_one:
      'Powiadomimy 1 osobę, której nie ma w autobusie. Kurs nie policzy się jako opuszczony.',
    released_few:
      'Powiadomimy {{count}} osoby, których nie ma w autobusie. Kurs nie policzy się jako opuszczony.',
    released_many:
      'Powiadomimy {{count}} osób, których nie ma w autobusie. Kurs nie policzy się jako opuszczony.',
    untold:
      'Brak zasięgu. Pasażerowie dowiedzą się dopiero, gdy zasięg wróci. Może uda się zadzwonić.',
    notReached: 'Autobus nie dojedzie do ostatniego przystanku.',
    confirm: 'Zakończ teraz',
    confirmAndStart: 'Zakończ go i rozpocznij ten',
    keepGoing: 'Jedź dalej',
    done: 'Kurs zakończony. Lokalizacja nie jest już wysyłana.',
    refused: 'Nie udało się zakończyć kursu: {{reason}}',
  },
  early: {
    label_one: '{{minutes}} min za wcześnie · brak 1 osoby',
    label_few: '{{minutes}} min za wcześnie · brak {{count}} osób',
    label_many: '{{minutes}} min za wcześnie · brak {{count}} osób',
    wait_one:
      'Jesteś przed czasem. Czekaj na przystanku {{stop}} do {{time}}: brakuje 1 osoby.',
    wait_few:
      'Jesteś przed czasem. Czekaj na przystanku {{stop}} do {{time}}: brakuje {{count}} osób.',
    wait_many:
      'Jesteś przed czasem. Czekaj na przystanku {{stop}} do {{time}}: brakuje {{count}} osób.',
    left_one:
      '{{stop}}: odjazd przed czasem. 1 osoba spodziewa się tam autobusu o\u00A0{{time}}.',
    left_few:
      '{{stop}}: odjazd przed czasem. {{count}} osoby spodziewają się tam autobusu o\u00A0{{time}}.',
    left_many:
      '{{stop}}: odjazd przed czasem. {{count}} osób spodziewa się tam autobusu o\u00A0{{time}}.',
  },
  walkOn: {
    title: '{{name}} nie ma rezerwacji. Wpuścić?',
    seatsFree_one: '1 wolne miejsce',
    seatsFree_few: '{{count}} wolne miejsca',
    seatsFree_many: '{{count}} wolnych miejsc',
    full: 'Brak wolnych miejsc',
    otherSeat: 'Przeniesiemy rezerwację z {{time}}, {{route}}, {{day}}',
    behind: 'W kolejce jeszcze {{count}}',
    letOn: 'Wpuść',
    letOnNamed: 'Wpuść: {{name}}',
    notNow: 'Nie teraz',
    find: 'Wpuść po nazwisku',
    name: 'Imię lub nazwisko',
    nobodyFound:
      'Na tej linii nikt o tym nazwisku nie potrzebuje miejsca. Osoby z rezerwacją są na liście „Wszyscy pasażerowie”.',
    typeMore: 'Może być więcej osób. Wpisz dalszą część nazwiska.',
  },
  problem: {
    action: 'Problem',
    title: 'Co się stało?',
    delayed: {
      label: 'Opóźnienie',
      note: 'Powiadom czekających: 10,\u00A020\u00A0lub\u00A030\u00A0min',
      question: 'Jakie będzie opóźnienie?',
      effect: 'Powiadomimy osoby, które jeszcze czekają.',
    },
    broken_down: {
      label: 'Autobus nie pojedzie dalej',
      note: 'Powiadomimy pasażerów i dyspozytornię',
      question: 'Autobus nie pojedzie dalej?',
      effect:
        'Powiadomimy pasażerów i dyspozytornię. Czekający będą mogli zmienić kurs.',
      confirm: 'Zgłoś',
    },
    minutes: '{{minutes}} min',
    offline:
      'Brak zasięgu. Zgłoszenie zapiszemy i wyślemy, gdy zasięg wróci. Może uda się zadzwonić.',
    open: {
      delayed: 'Zgłoszono opóźnienie.',
      delayedBy: 'Zgłoszono {{minutes}}\u00A0min opóźnienia.',
      broken_down: 'Zgłoszono: autobus nie pojedzie dalej.',
    },
    unsent: {
      delayed: 'Nie wysłano: opóźnienie.',
      delayedBy: 'Nie wysłano: {{minutes}}\u00A0min opóźnienia.',
      broken_down: 'Nie wysłano: autobus nie pojedzie dalej.',
    },
    sending: 'Wysyłamy Twoje zgłoszenie.',
    saved: 'Nikt jeszcze o tym nie wie. Zgłoszenie wyślemy, gdy wróci zasięg.',
    withdraw: 'Wycofaj',
    refused: 'Zgłoszenia nie przyjęto: {{reason}}',
  },
  refused: {
    title_one: 'Nie zapisano 1 operacji',
    title_few: 'Nie zapisano {{count}} operacji',
    title_many: 'Nie zapisano {{count}} operacji',
    advice: 'Dział transportu może poprawić zapis.',
    tick: 'Zaznaczenie: {{name}}',
    untick: 'Odznaczenie: {{name}}',
    end: 'Zakończenie kursu',
    report: 'Zgłoszenie problemu',
    withdraw: 'Wycofanie zgłoszenia',
    clear: 'Wyczyść listę',
  },
  unsent_one: 'W telefonie zapisano 1 operację. Wyślemy ją, gdy wróci zasięg.',
  unsent_few:
    'W telefonie zapisano {{count}} operacje. Wyślemy je, gdy wróci zasięg.',
  unsent_many:
    'W telefonie zapisano {{count}} operacji. Wyślemy je, gdy wróci zasięg.',
  sharing: {
    on: 'Widać autobus',
    onBriefly: 'Na żywo',
    locating: 'Szukam pozycji',
    off: 'Bez lokalizacji',
    brief: {
      denied: 'Brak zgody na lokalizację',
      approximate: 'Lokalizacja przybliżona',
      switched_off: 'Lokalizacja wyłączona',
      no_fix: 'Brak pozycji',
      no_signal: 'Brak zasięgu',
      awaits_take_over: 'Kurs jeszcze nieprzejęty',
      other_phone: 'Wysyła inny telefon',
      no_phone: 'Ten telefon nie wysyła',
      overdue: 'Kurs powinien się skończyć',
      finished: 'Wysyłanie zakończone',
    },
    problem: {
      denied:
        'Pasażerowie nie widzą autobusu. Zezwól na lokalizację podczas używania aplikacji. Jest odczytywana tylko w trakcie kursu.',
      approximate:
        'Pasażerowie nie widzą autobusu, bo Shiftline dostaje tylko przybliżoną lokalizację. Zezwól na dokładną.',
      switched_off:
        'Lokalizacja w tym telefonie jest wyłączona, więc pasażerowie nie widzą autobusu.',
      no_fix:
        'Telefon nie może ustalić pozycji. Sprawdź, czy lokalizacja jest włączona, i trzymaj go przy szybie.',
      no_signal:
        'Brak zasięgu. Dopóki nie wróci, pasażerowie widzą ostatnią pozycję autobusu.',
      awaits_take_over:
        'To teraz Twój kurs, pojazd {{plate}}. Ruszając, wybierz „Przejmij”, aby pasażerowie widzieli Twój autobus.',
      other_phone: 'Lokalizację tego kursu wysyła inny telefon.',
      no_phone:
        'Ten telefon nie wysyła lokalizacji. Jeśli jest w autobusie, włącz wysyłanie dla pasażerów.',
      overdue:
        'Ten kurs powinien się już skończyć. Wznów wysyłanie, jeśli nadal jedziesz, albo zakończ kurs.',
      finished:
        'Lokalizacja nie jest już wysyłana, bo trasa powinna być przejechana. Zakończ kurs.',
    },
    allow: 'Zezwól',
    useThisPhone: 'Użyj tego telefonu',
    resume: 'Wznów',
    pausedTitle: 'Wysyłanie lokalizacji wstrzymane',
    pausedBody: 'Pasażerowie nie widzą autobusu. Otwórz Shiftline.',
  },
  qr: {
    code: 'Kod wejścia',
    loading: 'Pobieranie kodu',
    fresh: 'Nowy kod za {{seconds}} s',
    renewing: 'Odnawianie. Kod działa jeszcze {{seconds}} s',
    timeLeft: 'Pozostały czas kodu',
    withdrawn: {
      title: 'Bez zasięgu nie ma kodu',
      message:
        'Nowy pojawi się, gdy wróci zasięg. Do tego czasu zaznaczaj pasażerów ręcznie.',
    },
    refused: {
      title: 'Ten kurs nie trwa',
      message: 'Wejście można potwierdzić tylko w trakcie Twojego kursu.',
    },
    leaveAt: 'Odjazd {{time}}',
    dueAt: 'Przyjazd {{time}}',
    headcount: '{{onBoard}} z {{total}} w autobusie',
    stillToBoard: 'Brakuje tu jeszcze: {{count}}',
    allAboard: 'Wszyscy stąd już wsiedli',
    nobodyHere: 'Stąd nikt nie ma rezerwacji',
    hideTicked: 'Ukryj obecnych',
    justBoarded: '{{name}} jest w autobusie',
    stopsAndRiders: 'Przystanki i osoby',
  },
};
