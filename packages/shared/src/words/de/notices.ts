// Notifications, in German.

import type { Words } from '../translation';

export const notices: Words['notices'] = {
  to_work: 'Zur Arbeit',
  to_home: 'Nach Hause',
  pickup: '{{when}} ab {{stop}}',
  meetAt: 'Treffpunkt: {{place}}',
  plate: 'Fahrzeug {{plate}}',
  quoted: '„{{text}}“',
  also: 'Außerdem: {{trips}}',
  alsoChanged: 'Ebenfalls geändert: {{trips}}',
  andMore: '{{trips}} und {{rest}} weitere',

  seatAssigned: 'Platz für Sie gebucht',
  tripAssigned: 'Neue Fahrt für Sie',
  inPlaceOf: 'Ersetzt Ihren Platz am {{when}}',

  wait: {
    seated: 'Ein Platz ist frei geworden und für Sie gebucht',
    noSeat: 'Kein Platz über die Warteliste',
    ended: 'Die Wartezeit ist vorbei. Sie haben keinen Platz in diesem Bus',
    cancelled: 'Die Fahrt, auf die Sie gewartet haben, fällt aus',
    seatKept: 'Ihr Platz im anderen Bus bleibt gebucht',
    addedBus: 'Ein zusätzlicher Bus fährt',
    bookAddedBus:
      'Ihr gewünschter Bus ist voll, im zusätzlichen sind Plätze frei. Buchen Sie in der App',
  },

  tripChanged: 'Fahrt geändert',
  departAt: 'Abfahrt',
  pickupAt: 'Einstieg',
  driver: 'Fahrpersonal',
  vehicle: 'Fahrzeug',
  stop: 'Ihre Haltestelle',
  dropOff: 'Ihr Ausstieg',
  meetingPoint: 'Treffpunkt',
  added: '{{subject}}: jetzt {{to}}',
  replaced: '{{subject}}: jetzt {{to}} (statt {{from}})',
  removed: '{{subject}}: entfällt',
  stopMoved: 'Ihre Haltestelle wurde verlegt. Bitte sehen Sie auf die Karte',
  arrivalChanged: 'Ort oder Zeit Ihrer Ankunft hat sich geändert',

  tripCancelled: 'Fahrt fällt aus',
  seatCancelled: 'Ihr Platz wurde storniert',
  tripReassigned: 'Sie fahren diese Fahrt nicht mehr',
  noBus: 'Der Bus fährt nicht',
  findAnother: 'Andere Busse finden Sie unter „Fahrten“',

  away: {
    title: 'Sie sind als abwesend eingetragen',
    dates: 'Während Ihrer Abwesenheit wird kein Platz gebucht: {{dates}}',
    released_one: '{{count}} Platz wurde freigegeben',
    released_other: '{{count}} Plätze wurden freigegeben',
    backEarly:
      'Früher zurück? Beenden Sie die Abwesenheit im Profil oder sagen Sie dem Fahrdienst Bescheid',
  },

  cutShort: 'Ihr Bus kommt nicht',
  seatReleased:
    'Die Fahrt wurde abgebrochen. Das zählt nicht als versäumte Fahrt',
  problem: {
    brokenDown: {
      title: 'Ihr Bus kann nicht weiterfahren',
      advice:
        'Um {{time}} aus dem Bus gemeldet. Wir informieren Sie, falls ein Ersatzbus kommt. Sie können auch sofort umbuchen',
    },
    goingOn: {
      title: 'Ihr Bus kommt doch',
      advice: 'Die Pannenmeldung von {{time}} gilt nicht mehr',
    },
    delayedBy: {
      title: 'Ihr Bus hat ca. {{minutes}} Min. Verspätung',
      advice: 'Um {{time}} aus dem Bus gemeldet',
    },
    delayed: {
      title: 'Ihr Bus hat Verspätung',
      advice: 'Um {{time}} aus dem Bus gemeldet',
    },
    noDelay: {
      title: 'Verspätungsmeldung aufgehoben',
      advice:
        'Ihr Bus kann früher kommen als um {{time}} gemeldet. Seien Sie pünktlich an der Haltestelle',
    },
  },
  reportAnswered: 'Die Leitstelle hat geantwortet',
  reportClosed: 'Ihre Meldung wurde abgeschlossen',

  requested: {
    open: '{{name}} beantragt eine Sonderfahrt',
    approved: 'Antrag von {{name}} genehmigt',
    declined: 'Antrag von {{name}} abgelehnt',
    withdrawn: 'Antrag von {{name}} zurückgezogen',
    expired: 'Antrag von {{name}} ohne Entscheidung abgelaufen',
    passed_on: 'Antrag von {{name}} weitergeleitet',
  },
  approved: 'Sonderfahrt genehmigt',
  seatBooked: 'Ihr Platz ist gebucht',
  waitingForBus: 'Genehmigt, Bus wird gesucht',
  seatToFollow: 'Wir melden uns, sobald Sie einen Platz haben',
  declined: 'Sonderfahrt abgelehnt',
  taxiCalledOff:
    'Ihr Taxi ist abbestellt. Über diesen Antrag erhalten Sie keinen Platz',
  request: {
    taxi: 'Taxi bestellt',
    own_seat: 'Antrag erledigt: Sie haben einen Bus gebucht',
    expired: 'Ihr Antrag ist abgelaufen',
    unmet: 'Ihr Antrag ist abgelaufen',
  },
  requestAdvice: {
    own_seat:
      'Es wird kein anderer Bus gesucht. Stellen Sie bei Bedarf einen neuen Antrag',
    expired:
      'Es wurde nicht rechtzeitig entschieden, daher ist kein Bus eingeplant. Sehen Sie unter „Fahrten“ nach oder rufen Sie die Leitstelle an',
    unmet: 'Er wurde genehmigt, aber es fand sich kein Bus',
  },
  seatHeld: 'Sie haben einen Platz am {{when}}',
  seatGivenUp: 'Ihr Platz am {{when}} ist freigegeben',
  aboutRider: '{{name}}: {{text}}',

  announcement: 'Mitteilung vom Fahrdienst',
  unknown: 'Öffnen Sie Shiftline, um die Änderung zu sehen',
};
