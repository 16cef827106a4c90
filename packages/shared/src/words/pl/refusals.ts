// The server’s refusals, in Polish.

import type { Words } from '../translation';

export const refusals: Words['refusals'] = {
  not_found: {
    absence: 'Nie znaleziono nieobecności',
    account: 'Nie znaleziono konta',
    address: 'Nie znaleziono adresu',
    booking: 'Nie znaleziono rezerwacji',
    organisation: 'Nie znaleziono firmy',
    problem: 'Nie znaleziono zgłoszenia',
    record: 'Nie znaleziono wpisu',
    request: 'Nie znaleziono wniosku',
    rider: 'Nie znaleziono tej osoby',
    route: 'Nie znaleziono linii',
    shift: 'Nie znaleziono zmiany',
    stop: 'Nie znaleziono przystanku',
    trip: 'Nie znaleziono kursu',
    user: 'Nie znaleziono tej osoby',
    wait: 'Nie ma Cię w tej kolejce',
  },
  invalid: {
    fields: '{{faults}}',
    notJson: 'Wyślij treść jako JSON, z Content-Type: application/json',
    brokenJson: 'Treść żądania to niepoprawny JSON',
    unreadable: 'Nie udało się odczytać żądania',
    datesOutOfOrder: 'Data końcowa jest wcześniejsza niż początkowa',
    tooManyDays: 'Pobierz najwyżej {{days}} dni naraz',
    waitHasEnded: 'Ta godzina już minęła. Wybierz późniejszą',
    stopNotOnRoute: 'Tego przystanku nie ma na tej linii',
    stopNotOnYourRoute: 'Tego przystanku nie ma na Twojej linii',
    lastStop: 'Tam kurs się kończy. Wybierz wcześniejszy przystanek',
    dropOffBeforePickup:
      'Wysiąść można dopiero za przystankiem, na którym wsiadasz',
    samePassword: 'Wybierz hasło inne niż tymczasowe',
    dateTooFar: 'Wybierz datę w ciągu najbliższych {{days}} dni',
    timePassed: 'Ta godzina już minęła',
  },
  too_large: { request: 'Żądanie jest większe niż 1 MB' },
  unavailable: 'Shiftline chwilowo nie działa. Spróbuj ponownie',
  server_error: 'Wystąpił błąd po naszej stronie. Spróbuj ponownie',

  signed_out: 'Zaloguj się, aby kontynuować',
  forbidden: 'Twoje konto na to nie pozwala',
  wrong_credentials: {
    password:
      'E-mail i hasło nie pasują do siebie. Pierwszy raz? Poproś dział transportu o konto',
    code: 'Kod jest błędny lub wygasł. Pierwszy raz? Poproś dział transportu o konto',
    expired: 'Hasło tymczasowe wygasło. Poproś dział transportu o nowe',
    deactivated:
      'Twoje konto jest wyłączone. Poproś dział transportu o jego włączenie',
  },
  current_password: {
    missing:
      'Wpisz obecne hasło. Albo zaloguj się ponownie i od razu ustaw nowe',
    wrong: 'To nie jest Twoje obecne hasło',
  },
  too_many_calls: 'Za dużo żądań naraz. Spróbuj za kilka sekund',
  too_many_attempts_one: 'Za dużo prób. Spróbuj za minutę',
  too_many_attempts_few: 'Za dużo prób. Spróbuj za {{count}} minuty',
  too_many_attempts_many: 'Za dużo prób. Spróbuj za {{count}} minut',
  password_change_required: 'Najpierw ustaw własne hasło',

  trip_full: 'Brak miejsc',
  trip_not_full: 'Na ten kurs jest wolne miejsce. Możesz je zarezerwować',
  already_seated: 'Masz już miejsce na ten kurs',
  trip_cancelled: 'Ten kurs odwołano',
  trip_over: {
    over: 'Ten kurs już się odbył',
    ended: 'Ten kurs się zakończył',
    cancelled: 'Ten kurs odwołano',
  },
  not_your_route: 'To nie jest kurs Twojej linii',
  not_a_rider: 'Miejsce mogą mieć tylko aktywni pasażerowie i przełożeni',
  away: 'Na ten dzień wpisano nieobecność',
  no_trip: 'Tego dnia nie ma kursu o {{time}}',
  superseded: 'Tę rezerwację w międzyczasie zmieniono',
  booking_closed: 'Rezerwacja na ten kurs jest zamknięta',
  not_open_yet: 'Rezerwacja rusza {{days}} dni przed odjazdem',
  already_booked: {
    inShift: 'Na tę zmianę jest już rezerwacja w tym kierunku',
    otherShift:
      'Tego dnia jest już rezerwacja na inną zmianę. Potrzebny jest kurs z inną datą zmiany lub taksówka',
  },
  already_rode: {
    inShift: 'Przejazd w tym kierunku na tej zmianie już się odbył',
    request:
      'Przejazd w tym kierunku na tej zmianie już się odbył. Na jedną zmianę przysługuje jeden w każdą stronę',
  },
  not_movable:
    'Przenieść można tylko aktywną rezerwację, na kurs w tym samym kierunku i na tej samej zmianie',
  booking_settled: {
    attended: 'Twoje wejście jest już potwierdzone',
    no_show: 'Ten kurs już się odbył',
    cancelled: 'Tę rezerwację anulowano',
  },
  cancelling_closed: {
    cancel: 'Anulować można do {{minutes}} min przed początkiem kursu',
    change:
      'Rezerwację można zmienić do {{minutes}} min przed początkiem kursu',
  },
  stop_closed: {
    noJourney: 'Jeden z przystanków jest na tym kursie nieczynny. Wybierz inne',
  },

  not_booked: {
    scan: 'Brak rezerwacji na ten autobus',
    report: 'Zgłoszenie może dotyczyć tylko kursu z Twoją rezerwacją',
    tracking: 'Zarezerwuj miejsce, aby śledzić ten autobus',
  },
  trip_not_started: 'Kurs się nie rozpoczął',
  code_expired: 'Kod wygasł, zeskanuj ponownie',
  already_checked_in: 'Wejście już potwierdzone',
  admin_decided: 'Obecność tej osoby ustalił dział transportu',
  walk_ons_off: 'Twoja firma nie pozwala na przejazd bez rezerwacji',
  scan_first:
    'Ta osoba nie jest z tej linii. Najpierw musi zeskanować Twój kod',
  scanned: 'Wejście potwierdzono kodem. Cofnąć to może tylko dział transportu',
  too_early: 'Kurs można rozpocząć najwcześniej {{minutes}} min przed odjazdem',
  other_trip_running: { own: 'Najpierw zakończ trwający kurs' },
  double_booked: {
    tick: 'Ta osoba ma już miejsce na inny kurs w tym kierunku',
  },

  too_many_reports:
    'Limit zgłoszeń na jeden kurs to {{limit}}. Zadzwoń do dyspozytorni',
  bus_not_coming: 'Ten autobus też ma awarię lub nie wyjechał',

  no_route: {
    own: 'Nie masz linii w tym kierunku. Zgłoś się do działu transportu',
    other:
      '{{name}} nie ma linii w tym kierunku. Może ją przypisać dział transportu',
  },
  already_requested: 'Wniosek o ten kurs jest już złożony',
  too_many_requests: 'Limit otwartych wniosków to {{limit}}',
  own_request: 'Twój wniosek musi rozpatrzyć ktoś inny',
  already_settled: {
    approved: 'Wniosek już zatwierdzono ({{name}})',
    declined: 'Wniosek już odrzucono ({{name}})',
    withdrawn: 'Wniosek już wycofano ({{name}})',
  },
  time_passed: 'Godzina z wniosku już minęła',
  pickup_passed: 'Godzina odjazdu już minęła',
};
