// Delays, breakdowns and reports, in German.

import type { AppWords } from '../../translation';

export const trouble: AppWords['trouble'] = {
  delayed: 'Ihr Bus hat Verspätung',
  delayedBy: 'Ca. {{minutes}}\u00A0Min. später',
  delayedPill: 'Verspätet',
  notLeft: 'Noch nicht abgefahren',
  noNews: 'Keine Daten zu Ihrem Bus',
  noNewsDetail: 'Er sollte um {{time}} abfahren, und Ihr Handy ist offline',
  lateToLeave: '{{minutes}}\u00A0Min. später · Abfahrt laut Plan {{time}}',
  notLeftAndLate: 'Nicht abgefahren · {{minutes}}\u00A0Min. später',
  reportedAt: 'Um {{time}} aus dem Bus gemeldet',
  reliefSent: 'Ersatzbus {{plate}} wird geschickt',
  deskTold: {
    title: 'Die Leitstelle ist informiert',
    waiting:
      'Hier erfahren Sie, wenn ein anderer Bus unterwegs ist. Die Fahrt gilt nicht als versäumt.',
    onBoard:
      'Folgen Sie den Anweisungen des Fahrpersonals. Hier erfahren Sie, wenn ein anderer Bus unterwegs ist.',
  },
  cutShort: {
    waiting:
      'Ihr Platz um {{time}} ist freigegeben. Die Fahrt gilt nicht als versäumt.',
    onBoard:
      'Die Fahrt endete vor der Endhaltestelle. Für die Weiterfahrt wenden Sie sich an die Leitstelle.',
  },
  moved: 'Ihr Platz ist jetzt in diesem Bus, Einstieg um {{time}}.',
  nextBus: 'Nächster: {{time}}',
  nextDaysBus:
    'Umbuchen auf den Bus des nächsten Tages geht nicht. Fragen Sie im Bus oder bei der Leitstelle.',
  noNextBus: 'Kein späterer Bus hat Platz',
  requestInstead: 'Sonderfahrt beantragen',
  giveUp: 'Platz freigeben',

  report: {
    title: 'Problem melden',
    kind: {
      not_picked_up: 'Ich wurde nicht abgeholt',
      was_on_board: 'Ich war in diesem Bus',
      lost_item: 'Ich habe etwas liegen lassen',
      safety: 'Ich fühlte mich nicht sicher',
      other: 'Etwas anderes',
    },
    question: {
      not_picked_up: 'Wo und wann haben Sie gewartet? (optional)',
      was_on_board: 'Warum waren Sie nicht eingecheckt? (optional)',
      lost_item: 'Was ist es, und wo saßen Sie?',
      safety: 'Was ist passiert? (optional)',
      other: 'Was ist passiert?',
    },
    needsNote:
      'Schreiben Sie ein paar Worte, damit die Leitstelle helfen kann.',
    inDanger:
      'Wenn Sie jetzt in Gefahr sind, rufen Sie Hilfe. Warten Sie nicht auf eine Antwort hier.',
    privacy:
      'Nur die Leitstelle sieht Ihre Meldung und Ihren Namen, das Fahrpersonal nicht. Ihr Standort wird nicht gesendet.',
    send: 'Meldung senden',
    sent: 'Meldung gesendet. Wir informieren Sie, wenn die Leitstelle antwortet.',
    discard: 'Meldung verwerfen?',
    yours_one: 'Ihre Meldung',
    yours_other: 'Ihre Meldungen',
    sentAt: '{{day}}, {{time}}',
    answeredAt: 'Leitstelle · {{day}}, {{time}}',
    status: {
      open: 'Gesendet',
      answered: 'Beantwortet',
      closed: 'Erledigt',
      withdrawn: 'Zurückgezogen',
    },
    withdraw: 'Zurückziehen',
    withdrawTitle_one: 'Meldung zurückziehen?',
    withdrawTitle_other:
      'Ihre {{count}} offenen Meldungen dieser Art zurückziehen?',
    withdrawConfirm: 'Ja, zurückziehen',
    notLoaded: 'Ihre gesendeten Meldungen konnten nicht geladen werden.',
  },
};
