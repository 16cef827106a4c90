// Profile, in German.

import type { AppWords } from '../../translation';

export const profile: AppWords['profile'] = {
  noRoute: 'Noch keine Linie',
  driver: 'Fahrpersonal',
  password: 'Passwort',
  passwordUnset: 'Keines',
  language: { title: 'Sprache', message: 'Gilt auch für E-Mails und SMS.' },
  appearance: {
    title: 'Darstellung',
    system: 'System',
    light: 'Hell',
    dark: 'Dunkel',
  },
  roster: {
    title: 'Nach Schichtplan buchen',
    on: 'Ausschalten, wenn Sie selbst fahren',
    off: 'Sie buchen Ihre Plätze selbst',
    stopTitle: 'Nicht mehr nach Schichtplan buchen?',
    stopMessage:
      'Künftige Plätze aus dem Schichtplan werden storniert, außer für eine laufende Schicht. Selbst gebuchte Plätze bleiben.',
    stopConfirm: 'Nicht mehr buchen',
  },
  reminder: {
    title: 'Erinnerung',
    help: 'Sie erscheint vor dem Einstieg, auch bei geschlossener App. Im Energiesparmodus kann sie sich verspäten und ersetzt daher keinen Wecker.',
    blocked:
      'Mitteilungen sind für Shiftline ausgeschaltet. Es erscheint keine Erinnerung.',
    off: 'Aus',
    before: '{{minutes}}\u00A0Min. vorher',
    notice: {
      to_work: 'Zur Arbeit: Einstieg {{time}}',
      to_home: 'Nach Hause: Einstieg {{time}}',
      body: '{{place}}\nDen aktuellen Stand sehen Sie in Shiftline.',
    },
  },
  signOut: {
    title: 'Abmelden?',
    message:
      'Ihre Fahrten bleiben bestehen. Zum erneuten Anmelden brauchen Sie eine Verbindung.',
    unsent_one:
      '{{count}} Offline-Änderung ist noch nicht gesendet. Das geschieht bei Ihrer nächsten Anmeldung auf diesem Handy.',
    unsent_other:
      '{{count}} Offline-Änderungen sind noch nicht gesendet. Das geschieht bei Ihrer nächsten Anmeldung auf diesem Handy.',
    confirm: 'Ja, abmelden',
    stay: 'Angemeldet bleiben',
  },
  driverPrivacy:
    'Ihr Standort wird nur gesendet, solange Ihre Fahrt läuft und die App offen ist.',
  home: {
    title: 'Einstieg am Wohnort',
    setOnMap: 'Zur Karte',
    unset: 'Keine Haltestelle',
    unsetHint: 'Wählen und schneller buchen',
    distance: '{{distance}} von Ihrem Wohnort',
    privacy:
      'Ihr Standort wird einmal abgefragt, während die Karte offen ist. Gesendet wird nur die Markierung, die Sie speichern.',
    remove: 'Wohnort entfernen',
    removeTitle: 'Wohnort entfernen?',
    removeMessage:
      'Die Markierung wird gelöscht. Ihre Stammhaltestelle bleibt.',
    removeConfirm: 'Entfernen',
    pin: 'Wohnort',
    instruction:
      'Tippen Sie auf Ihren Wohnort oder halten und ziehen Sie die Markierung.',
    locate: 'Meinen Standort verwenden',
    locating: 'Standort wird gesucht …',
    denied:
      'Der Standort ist für Shiftline aus. Setzen Sie die Markierung selbst.',
    unavailable:
      'Ihr Standort ist nicht verfügbar. Setzen Sie die Markierung selbst.',
    instruction_noMap:
      'Verwenden Sie Ihren Standort oder wählen Sie eine Haltestelle.',
    denied_noMap:
      'Der Standort ist für Shiftline aus. Wählen Sie eine Haltestelle.',
    unavailable_noMap:
      'Ihr Standort ist nicht verfügbar. Wählen Sie eine Haltestelle.',
    stop: 'Stammhaltestelle',
    stopHint: 'Das Fahrpersonal sieht die Haltestelle, nie Ihren Wohnort.',
    placeFirst:
      'Setzen Sie zuerst die Markierung oder wählen Sie eine Haltestelle.',
    savePin: 'Als Wohnort speichern',
    savePin_noMap: 'Standort als Wohnort speichern',
    save: 'Speichern',
    saved: 'Einstieg gespeichert',
  },
};
