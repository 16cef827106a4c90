// Signing in, in German.

import type { AppWords } from '../../translation';

export const auth: AppWords['auth'] = {
  name: 'Shiftline',
  tagline: 'Ihr Platz zur Arbeit und nach Hause.',
  email: 'E-Mail',
  emailExample: 'name@firma.example',
  password: 'Passwort',
  signIn: 'Anmelden',
  signOut: 'Abmelden',
  useCode: 'Code per E-Mail senden',
  codeHelp:
    'Neu hier oder Passwort vergessen? Nutzen Sie einen Code. Keine E-Mail? Der Fahrdienst gibt Ihnen einen Anmeldezettel.',
  reason: {
    refused: 'Sie wurden abgemeldet. Bitte melden Sie sich neu an.',
    unreadable:
      'Ihre gespeicherte Anmeldung ist nicht lesbar. Öffnen Sie die App erneut oder melden Sie sich neu an.',
  },
  unsaved:
    'Dieses Handy kann Ihre Anmeldung nicht speichern. Die App funktioniert, aber nach dem Schließen müssen Sie sich eventuell neu anmelden.',
  code: {
    mail: {
      title: 'Code per E-Mail',
      sent: 'Wenn es ein Konto für {{email}} gibt, ist ein Code unterwegs. Er gilt 10 Minuten.',
      help: 'Keine E-Mail? Sehen Sie im Spam-Ordner nach. Ein Konto erhalten Sie beim Fahrdienst.',
    },
    text: {
      title: 'Code per SMS',
      sent: 'Wenn Ihr Betrieb SMS versendet und Ihre Handynummer kennt, ist ein Code unterwegs. Er gilt 10 Minuten.',
      help: 'Keine SMS? Der Fahrdienst gibt Ihnen einen Anmeldezettel.',
    },
    label: '6-stelliger Code',
    backupLabel: 'Ersatzcode',
    backupHelp:
      'In der neuesten Nachricht von Shiftline steht ein langer Ersatzcode. Er gilt 30 Minuten, auch nach zu vielen Versuchen.',
    useBackup: 'Ersatzcode verwenden',
    useDigits: '6-stelligen Code verwenden',
    resend: 'Neuen Code senden',
    resendIn: 'Neuer Code in {{seconds}} s möglich',
    resent: 'Ein neuer Code ist unterwegs. Frühere gelten nicht mehr.',
  },
  slip: {
    title: 'Anmeldezettel scannen',
    hint: 'Scannen Sie den Code auf dem Zettel',
    checking: 'Anmeldung läuft',
    foreign: 'Das ist kein Anmeldezettel. Sie erhalten ihn beim Fahrdienst.',
    deniedMessage:
      'Shiftline braucht die Kamera, um Ihren Zettel zu lesen, und macht keine Fotos. Sie können auch zurückgehen und Anmeldename und Passwort eintippen.',
    unavailableMessage:
      'Schließen Sie andere Kamera-Apps und versuchen Sie es erneut. Oder gehen Sie zurück und tippen Sie Anmeldename und Passwort ein.',
  },
  portal: {
    title: 'Verwaltung im Webportal',
    message:
      'Diese App ist für Fahrgäste, Fahrpersonal und Führungskräfte. Linien, Fahrten und Personen verwalten Sie unter {{address}}',
    open: 'Portal öffnen',
  },
  newPassword: {
    setTitle: 'Passwort festlegen',
    changeTitle: 'Passwort ändern',
    firstTitle: 'Passwort wählen',
    firstMessage:
      'Das Passwort vom Fahrdienst war vorläufig. Wählen Sie jetzt Ihr eigenes.',
    note: 'Beim Speichern werden Sie auf allen anderen Handys abgemeldet.',
    signInName: 'Melden Sie sich künftig als {{email}} an',
    current: 'Aktuelles Passwort',
    currentHint:
      'Vergessen? Melden Sie sich mit einem Code neu an oder holen Sie einen Anmeldezettel beim Fahrdienst.',
    temporaryHint: 'Das vorläufige von Ihrem Zettel.',
    label: 'Neues Passwort',
    hint: 'Mindestens {{count}} Zeichen. Ein paar Wörter merkt man sich leicht.',
    save: 'Passwort speichern',
    saved: 'Passwort gespeichert',
    unconfirmed:
      'Keine Bestätigung erhalten. Ihr Passwort wurde vielleicht geändert. Speichern Sie es erneut, sobald Sie online sind.',
  },
};
