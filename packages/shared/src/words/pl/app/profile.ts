// Profile, in Polish.

import type { AppWords } from '../../translation';

export const profile: AppWords['profile'] = {
  noRoute: 'Jeszcze bez linii',
  driver: 'Kierowca',
  password: 'Hasło',
  passwordUnset: 'Brak',
  language: { title: 'Język', message: 'Dotyczy też e-maili i SMS-ów.' },
  appearance: {
    title: 'Wygląd',
    system: 'Systemowy',
    light: 'Jasny',
    dark: 'Ciemny',
  },
  roster: {
    title: 'Rezerwuj według grafiku',
    on: 'Wyłącz, jeśli jeździsz autem',
    off: 'Rezerwujesz samodzielnie',
    stopTitle: 'Wyłączyć rezerwacje z grafiku?',
    stopMessage:
      'Przyszłe rezerwacje z grafiku zostaną anulowane, poza trwającą zmianą. Te wybrane przez Ciebie zostają.',
    stopConfirm: 'Wyłącz',
  },
  reminder: {
    title: 'Przypomnienie',
    help: 'Pojawia się przed odjazdem, także przy zamkniętej aplikacji. Przy oszczędzaniu baterii może się spóźnić, więc nie zastąpi budzika.',
    blocked:
      'Powiadomienia Shiftline są wyłączone, więc przypomnienie się nie pojawi.',
    off: 'Wyłączone',
    before: '{{minutes}}\u00A0min przed',
    notice: {
      to_work: 'Do pracy: wsiadasz o\u00A0{{time}}',
      to_home: 'Do domu: wsiadasz o\u00A0{{time}}',
      body: '{{place}}\nAktualny stan sprawdzisz w Shiftline.',
    },
  },
  signOut: {
    title: 'Wylogować się?',
    message:
      'Twoje kursy zostają. Do ponownego zalogowania potrzebne jest połączenie.',
    unsent_one:
      'Nie wysłano {{count}} operacji wykonanej bez zasięgu. Wyślemy ją, gdy znów zalogujesz się na tym telefonie.',
    unsent_few:
      'Nie wysłano {{count}} operacji wykonanych bez zasięgu. Wyślemy je, gdy znów zalogujesz się na tym telefonie.',
    unsent_many:
      'Nie wysłano {{count}} operacji wykonanych bez zasięgu. Wyślemy je, gdy znów zalogujesz się na tym telefonie.',
    confirm: 'Tak, wyloguj',
    stay: 'Nie wylogowuj',
  },
  driverPrivacy:
    'Twoja lokalizacja jest wysyłana tylko w trakcie kursu, przy otwartej aplikacji.',
  home: {
    title: 'Przystanek przy domu',
    setOnMap: 'Na mapie',
    unset: 'Brak przystanku',
    unsetHint: 'Ustaw i rezerwuj szybciej',
    distance: '{{distance}} od Twojego domu',
    privacy:
      'Lokalizację odczytujemy raz, przy otwartej mapie. Wysyłana jest tylko zapisana pinezka.',
    remove: 'Usuń położenie domu',
    removeTitle: 'Usunąć położenie domu?',
    removeMessage: 'Pinezka zostanie usunięta. Stały przystanek zostaje.',
    removeConfirm: 'Usuń',
    pin: 'Dom',
    instruction:
      'Wskaż, gdzie mieszkasz, albo przytrzymaj i przeciągnij pinezkę.',
    locate: 'Użyj mojej lokalizacji',
    locating: 'Ustalanie lokalizacji…',
    denied: 'Shiftline nie ma dostępu do lokalizacji. Ustaw pinezkę ręcznie.',
    unavailable: 'Lokalizacja jest niedostępna. Ustaw pinezkę ręcznie.',
    instruction_noMap: 'Użyj lokalizacji lub wybierz przystanek.',
    denied_noMap:
      'Shiftline nie ma dostępu do lokalizacji. Wybierz przystanek.',
    unavailable_noMap: 'Lokalizacja jest niedostępna. Wybierz przystanek.',
    stop: 'Stały przystanek',
    stopHint: 'Kierowcy widzą tylko ten przystanek, a nie Twój dom.',
    placeFirst: 'Najpierw ustaw pinezkę lub wybierz przystanek.',
    savePin: 'Zapisz pinezkę jako mój dom',
    savePin_noMap: 'Zapisz tę lokalizację jako mój dom',
    save: 'Zapisz',
    saved: 'Przystanek zapisany',
  },
};
