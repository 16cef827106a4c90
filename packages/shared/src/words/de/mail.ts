// Mail and text messages, in German.

import type { Words } from '../translation';

export const mail: Words['mail'] = {
  sentTo: 'An {{name}}, gesendet von Shiftline für {{organisation}}.',
  code: {
    subject: '{{code}} ist Ihr Shiftline-Code',
    heading: 'Ihr Anmeldecode',
    text: '{{code}} ist Ihr Shiftline-Code. Nie weitergeben. Wird er abgelehnt, gilt der Ersatzcode {{backupCode}}',
    use: 'Geben Sie ihn innerhalb von {{minutes}} Minuten in Shiftline ein. Er gilt einmal.',
    backup:
      'Wird er abgelehnt, gilt {{minutes}} Minuten lang dieser Ersatzcode:\n{{backupCode}}',
    warning:
      'Sie haben keinen Code angefordert? Dann ignorieren Sie diese E-Mail. Geben Sie Codes nie weiter, auch nicht an den Fahrdienst.',
  },
  invitation: {
    subject: 'Ihr Shiftline-Konto bei {{organisation}}',
    heading: 'Willkommen bei Shiftline',
    ready:
      '{{organisation}} organisiert den Werksverkehr mit Shiftline. Ihr Konto ist eingerichtet. {{purpose}}',
    purpose: {
      rider:
        'Buchen Sie Ihren Platz zur Arbeit und nach Hause, sehen Sie, wann und wo Sie einsteigen, und verfolgen Sie Ihren Bus auf der Karte.',
      manager:
        'Buchen Sie Ihren Platz zur Arbeit und nach Hause und genehmigen Sie Sonderfahrten für Ihr Team.',
      driver:
        'Sehen Sie Ihre Fahrten, Haltestellen und Fahrgäste und zeigen Sie den Code, der beim Einsteigen gescannt wird.',
    },
    inApp:
      'Öffnen Sie die Shiftline-App, geben Sie {{email}} ein und fordern Sie einen Anmeldecode an. Danach können Sie ein Passwort festlegen.',
  },
  notice: {
    subject: '{{title}}: {{when}}',
    text: 'Shiftline: {{title}}\n{{body}}',
    textEnding: '… Mehr in der App',
    decideInApp: 'Entscheiden Sie in der App unter „Anträge“',
    detailsInApp: 'Alle Einzelheiten stehen in der App',
    footnote:
      'Sie erhalten diese E-Mail, weil die App auf Ihrem Handy die Mitteilung nicht angezeigt hat.',
  },
};
