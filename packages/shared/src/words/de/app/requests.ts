// Extra trips and Approvals, in German.

import type { AppWords } from '../../translation';

export const requests: AppWords['requests'] = {
  title: 'Sonderfahrt beantragen',
  date: 'Datum',
  time: 'Uhrzeit',
  choose: 'Wählen',
  pickupStop: 'Einstieg',
  dropOffStop: 'Ausstieg',
  yourStop: 'Haltestelle wählen',
  boardHere: 'Hier einsteigen',
  boardAt: 'Einstieg: {{stop}}',
  reason: 'Grund',
  reasonExample: 'Überstunden, Spätschicht, Wochenenddienst …',
  goesTo: '{{name}} entscheidet über den Antrag',
  goesToAdmin: 'Der Fahrdienst entscheidet über den Antrag',
  submit: 'Absenden',
  sent: 'Antrag gesendet. Wir melden uns mit der Antwort.',
  timePassed: 'Uhrzeit schon vorbei',
  missing: {
    date: 'Datum wählen',
    desiredTime: 'Uhrzeit wählen',
    stopId: 'Wählen Sie eine Haltestelle',
  },
  noRoute:
    'Sie haben keine Linie in diese Richtung. Wenden Sie sich an den Fahrdienst.',

  ifApproved: {
    seat: 'Bei Genehmigung erhalten Sie einen Platz mit Einstieg um {{time}}.',
    exchange:
      'Bei Genehmigung erhalten Sie einen Platz mit Einstieg um {{time}}. Ihr Platz um {{held}} ({{day}}) entfällt.',
    full: 'Die Fahrt um {{time}} ist ausgebucht. Bei Genehmigung sucht der Fahrdienst eine andere Lösung.',
    not_open_yet:
      'Die Fahrt um {{time}} ist noch nicht buchbar. Bei Genehmigung wird sie später für Sie gebucht, falls ein Platz frei ist.',
    other_shift:
      'Die Fahrt um {{time}} überschneidet sich mit Ihrem Platz für eine andere Schicht, den Sie behalten. Bei Genehmigung sucht der Fahrdienst eine andere Lösung.',
    no_trip:
      'Zu dieser Zeit gibt es noch keinen Platz. Bei Genehmigung sucht der Fahrdienst einen Bus.',
    already_rode:
      'Sie sind für diese Schicht schon in diese Richtung gefahren.',
  },
  discard: 'Antrag verwerfen?',

  mine: 'Meine Anträge',
  noneYet: 'Noch keine Anträge',
  noneYetHelp: 'Hier stehen Ihre Anträge mit der Antwort.',
  status: {
    pending: 'Offen',
    expired: 'Abgelaufen',
    waiting: 'Genehmigt',
    unmet: 'Abgelaufen',
    booked: 'Genehmigt',
    taxi: 'Genehmigt',
    seat_cancelled: 'Genehmigt',
    declined: 'Abgelehnt',
    withdrawn: 'Zurückgezogen',
  },
  summary: {
    pending: '{{reason}}',
    expired: 'Nicht rechtzeitig entschieden',
    waiting: 'Genehmigt, Bus wird gesucht',
    unmet: 'Kein Bus gefunden',
    booked: 'Platz für {{time}} gebucht',
    taxi: 'Taxi bestellt',
    seat_cancelled: 'Platz storniert',
    declined: '{{reason}}',
    withdrawn: '{{reason}}',
  },
  details: {
    pending: 'Noch nicht entschieden. Zuständig: {{approver}}.',
    expired: 'Es wurde nicht rechtzeitig entschieden.',
    waiting:
      'Genehmigt. Bis der Fahrdienst einen Bus findet, behalten Sie bereits gebuchte Plätze.',
    unmet: 'Genehmigt, aber es fand sich nicht rechtzeitig ein Bus.',
    booked: 'Genehmigt ({{approver}}).',
    taxi: 'Genehmigt ({{approver}}). Statt eines Busses ist ein Taxi bestellt.',
    seat_cancelled:
      'Genehmigt ({{approver}}). Der Platz wurde später storniert.',
    declined: 'Abgelehnt ({{approver}}).',
    withdrawn: 'Der Antrag wurde zurückgezogen.',
  },
  theAdmin: 'Fahrdienst',
  quoted: '„{{text}}“',
  noteFrom: 'Hinweis ({{name}})',
  yourSeat: 'Einstieg: {{day}}, {{time}}',
  withdraw: 'Antrag zurückziehen',
  withdrawn: 'Antrag zurückgezogen',
  yourTaxi: 'Ihr Taxi',
  withdrawApproved: {
    title: 'Genehmigten Antrag zurückziehen?',
    waiting: 'Es wird kein Bus mehr gesucht. Gebuchte Plätze behalten Sie.',
    taxi: 'Die Leitstelle wird gebeten, Ihr Taxi abzubestellen. Sie erhalten keinen Platz zurück. Buchen Sie bei Bedarf einen Bus.',
    keep: 'Behalten',
  },

  team: {
    title: 'Team bleibt länger',
    help: 'Eine Genehmigung für mehrere',
    usualReason: 'Überstunden',
    search: 'Namen suchen',
    noMatch: 'Kein Treffer. Prüfen Sie die Schreibweise.',
    who: 'Ihr Team',
    everyone: 'Alle',
    noRoute: 'Hat keine Linie',
    noneTicked: 'Wählen Sie mindestens eine Person',
    chooseLater: 'Wählen Sie einen späteren Zeitpunkt',
    tooMany: 'Wählen Sie höchstens {{limit}} Personen auf einmal',
    withoutSeat: 'Noch kein Platz für {{lacking}} von {{total}}',
    approve_one: 'Für {{count}} Person genehmigen',
    approve_other: 'Für {{count}} Personen genehmigen',
    approved_one: 'Für {{count}} Person genehmigt',
    approved_other: 'Für {{count}} Personen genehmigt',
    approvedFor: 'Genehmigt für {{day}}, {{time}}',
    allServed: 'Alle haben eine Fahrt und werden informiert.',
    someWait_one:
      '{{count}} Person hat noch keinen Bus und steht auf der Liste des Fahrdienstes. Gebuchte Plätze bleiben.',
    someWait_other:
      '{{count}} Personen haben noch keinen Bus und stehen auf der Liste des Fahrdienstes. Gebuchte Plätze bleiben.',
    waiting: 'Bus wird gesucht',
    served: 'Mit Fahrt',
    onBus: 'Fahrt um {{time}}',
    noBus: 'Noch kein Bus',
    discard: 'Ohne Genehmigung verlassen?',
    empty: 'Ihr Team ist leer',
    emptyHelp: 'Der Fahrdienst ordnet jeder Person eine Führungskraft zu.',
  },

  approvals: {
    waiting: '{{count}} offen',
    empty: 'Nichts zu prüfen',
    emptyHelp: 'Hier erscheinen Anträge Ihres Teams auf Sonderfahrten.',
    verdict: {
      seat: 'Platz frei um {{time}}',
      no_trip: 'Noch keine Fahrt: geht an den Fahrdienst',
      already_rode: 'Nicht möglich: für diese Schicht schon gefahren',
      time_passed: 'Nicht möglich: Zeitpunkt ist vorbei',
    },
    unavailable: {
      full: '{{time}} ausgebucht: geht an den Fahrdienst',
      not_open_yet: '{{time}} wird später gebucht',
      other_shift:
        '{{time}} überschneidet sich mit anderer Schicht: geht an den Fahrdienst',
    },
    replaces: 'Gibt den Platz um {{time}} ({{day}}) frei',
    approve: 'Genehmigen',
    decline: 'Ablehnen',
    approveSpoken: 'Antrag von {{name}} genehmigen',
    declineSpoken: 'Antrag von {{name}} ablehnen',
    declineTitle: 'Antrag ablehnen?',
    note: 'Hinweis (optional)',
    noteHint: 'Wird mit Ihrer Antwort angezeigt',
    confirmDecline: 'Antrag ablehnen',
    seated: 'Genehmigt. {{name}} hat einen Platz um {{time}}',
    passedOn: 'Genehmigt. Der Fahrdienst sucht einen Bus für {{name}}',
    declined: 'Abgelehnt. {{name}} wird informiert',
  },
};
