// Words that several screens share, in Polish.

import type { AppWords } from '../../translation';

export const common: AppWords['common'] = {
  back: 'Wstecz',
  close: 'Zamknij',
  done: 'Gotowe',
  cancel: 'Anuluj',
  retry: 'Spróbuj ponownie',
  loading: 'Wczytywanie',
  showTyped: 'Pokaż wpisany tekst',
  hideTyped: 'Ukryj wpisany tekst',
  leaving: {
    message: 'Niczego jeszcze nie wysłano.',
    confirm: 'Porzuć',
    dismiss: 'Edytuj dalej',
  },

  noConnection: 'Brak połączenia',
  lostReply: {
    checking: 'Brak potwierdzenia. Sprawdzamy…',
    unconfirmed: 'Brak potwierdzenia. Sprawdzimy to, gdy wróci połączenie.',
    saved: 'Ostatnia operacja się udała.',
    notSaved: 'Ostatnia operacja się nie udała. Spróbuj ponownie.',
  },
  checkSignal: 'Sprawdź zasięg lub Wi-Fi.',
  loadFailed: 'Nie udało się wczytać',
  unexpected: 'Coś poszło nie tak. Spróbuj ponownie.',
  offline: 'Offline',
  connecting: 'Łączenie',
  updatedAt: '{{state}}, dane z {{time}}',
  updatedOn: '{{state}}, dane z {{day}}, {{time}}',

  openInMaps: 'Nawiguj',
  linkFailed: 'Żadna aplikacja w tym telefonie nie otworzy tego linku.',
  call: {
    title: 'Pomoc telefoniczna',
    deskPhone: 'Zadzwoń do dyspozytorni',
    emergencyPhone: 'Telefon alarmowy',
    failed: 'Z tego urządzenia nie można dzwonić. Numer: {{number}}.',
  },
  openSettings: 'Ustawienia',
  settingsFailed: 'Otwórz ustawienia telefonu i wybierz Shiftline.',
  locationSettingsFailed: 'Otwórz ustawienia telefonu i wybierz „Lokalizacja”.',
  noMap: 'Ta wersja aplikacji nie ma mapy.\nPrzystanki i godziny działają.',
  sheetDetails: 'Szczegóły',
  scanToBoard: 'Skanuj kod',
  yourStop: 'Twój przystanek',
  metres: '{{value}}\u00A0m',
  kilometres: '{{value}}\u00A0km',
  decimalMark: ',',

  yesterday: 'Wczoraj',
  today: 'Dziś',
  tomorrow: 'Jutro',
  weekdayTime: '{{weekday}}\u00A0{{time}}',
  shift: { named: 'Zmiana {{name}}', word: 'zmiana' },

  tabs: {
    Home: 'Start',
    Trips: 'Kursy',
    Approvals: 'Wnioski',
    History: 'Historia',
    Profile: 'Profil',
    Today: 'Dziś',
  },
  tabPosition: '{{name}}, zakładka, {{position}} z {{total}}',
  tabWithBadge:
    '{{name}}, zakładka, {{position}} z {{total}}, oczekujące: {{count}}',
  direction: { to_work: 'Do\u00A0pracy', to_home: 'Do\u00A0domu' },
  bookingStatus: {
    booked: 'Masz miejsce',
    cancelled: 'Anulowany',
    attended: 'Odbyty',
    no_show: 'Opuszczony',
  },
  tripStatus: {
    scheduled: 'Planowy',
    started: 'W trasie',
    completed: 'Zakończony',
    cancelled: 'Odwołany',
  },
};
