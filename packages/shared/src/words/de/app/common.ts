// Words that several screens share, in German.

import type { AppWords } from '../../translation';

export const common: AppWords['common'] = {
  back: 'Zurück',
  close: 'Schließen',
  done: 'Fertig',
  cancel: 'Abbrechen',
  retry: 'Erneut versuchen',
  loading: 'Wird geladen',
  showTyped: 'Eingabe anzeigen',
  hideTyped: 'Eingabe verbergen',
  leaving: {
    message: 'Es wurde noch nichts gesendet.',
    confirm: 'Verwerfen',
    dismiss: 'Weiter bearbeiten',
  },

  noConnection: 'Keine Verbindung',
  lostReply: {
    checking: 'Keine Bestätigung erhalten. Wird geprüft …',
    unconfirmed:
      'Keine Bestätigung erhalten. Wir prüfen das, sobald Sie wieder online sind.',
    saved: 'Ihre letzte Änderung wurde gespeichert.',
    notSaved:
      'Ihre letzte Änderung wurde nicht gespeichert. Versuchen Sie es erneut.',
  },
  checkSignal: 'Prüfen Sie Empfang oder WLAN.',
  loadFailed: 'Laden fehlgeschlagen',
  unexpected: 'Das hat nicht geklappt. Versuchen Sie es erneut.',
  offline: 'Offline',
  connecting: 'Verbindet',
  updatedAt: '{{state}}, Stand {{time}}',
  updatedOn: '{{state}}, Stand {{day}}, {{time}}',

  openInMaps: 'Navigation',
  linkFailed: 'Keine App auf diesem Handy kann den Link öffnen.',
  call: {
    title: 'Telefonische Hilfe',
    deskPhone: 'Leitstelle anrufen',
    emergencyPhone: 'Notfallnummer anrufen',
    failed:
      'Dieses Gerät kann nicht telefonieren. Die Nummer lautet {{number}}.',
  },
  openSettings: 'Einstellungen',
  settingsFailed:
    'Öffnen Sie die Einstellungen Ihres Handys und wählen Sie Shiftline.',
  locationSettingsFailed:
    'Öffnen Sie die Einstellungen Ihres Handys und wählen Sie „Standort“.',
  noMap:
    'Diese App-Version hat keine Karte.\nHaltestellen und Zeiten sehen Sie trotzdem.',
  sheetDetails: 'Details',
  scanToBoard: 'Einchecken',
  yourStop: 'Ihre Haltestelle',
  metres: '{{value}}\u00A0m',
  kilometres: '{{value}}\u00A0km',
  decimalMark: ',',

  yesterday: 'Gestern',
  today: 'Heute',
  tomorrow: 'Morgen',
  weekdayTime: '{{weekday}}\u00A0{{time}}',
  shift: { named: 'Schicht {{name}}', word: 'schicht' },

  tabs: {
    Home: 'Start',
    Trips: 'Fahrten',
    Approvals: 'Anträge',
    History: 'Verlauf',
    Profile: 'Profil',
    Today: 'Heute',
  },
  tabPosition: '{{name}}, Tab, {{position}} von {{total}}',
  tabWithBadge: '{{name}}, Tab, {{position}} von {{total}}, {{count}} offen',
  direction: { to_work: 'Zur\u00A0Arbeit', to_home: 'Nach\u00A0Hause' },
  bookingStatus: {
    booked: 'Gebucht',
    cancelled: 'Storniert',
    attended: 'Gefahren',
    no_show: 'Versäumt',
  },
  tripStatus: {
    scheduled: 'Geplant',
    started: 'Unterwegs',
    completed: 'Beendet',
    cancelled: 'Fällt aus',
  },
};
