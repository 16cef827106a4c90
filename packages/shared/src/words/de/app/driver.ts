// The driver’s screens, in German.

import type { AppWords } from '../../translation';

export const driver: AppWords['driver'] = {
  today: {
    trips_one: 'Fahrt',
    trips_other: 'Fahrten',
    booked: 'Gebucht',
    finish: 'Ende',
    running: 'Läuft gerade',
    next: 'Nächste · {{day}}',
    leavesIn: 'Nächste · in {{minutes}}\u00A0Min.',
    leavesNow: 'Nächste · Abfahrt jetzt',
    overdue: 'Seit {{minutes}}\u00A0Min. fällig',
    bookedCount: '{{count}}\u00A0gebucht',
    stopCount: '{{count}}\u00A0Halte',
    from: 'ab {{stop}}',
    onBoardCount: '{{count}} an Bord',
    missed: 'Nicht gestartet',
    earlier: 'Heute bisher',
    later: 'Später',
    emptyTitle: 'Heute keine Fahrten',
    emptyMessage: 'Hier stehen die Fahrten, die der Fahrdienst Ihnen zuteilt.',
    doneTitle: 'Das war’s für heute',
  },
  trip: {
    title: 'Fahrt',
    reassigned: {
      title: 'Sie fahren diese Fahrt nicht mehr',
      message: 'Der Fahrdienst hat sie neu vergeben.',
    },
    cancelled: {
      title: 'Diese Fahrt fällt aus',
      message: 'Sie müssen sie nicht fahren.',
    },
    backToToday: 'Zurück zu „Heute“',
    headcount: {
      scheduled: 'gebucht',
      started: 'von {{total}} an Bord',
      completed: 'von {{total}} eingecheckt',
    },
    boardedShare: 'Eingecheckte Fahrgäste',
    atStop: 'Aktueller Halt',
    nextStop: 'Nächster Halt',
    gettingOffCount: '{{count}} aus',
    boardingAt: 'Einstieg: {{stop}}',
    gettingOffAt: 'Ausstieg: {{stop}}',
    nobodyHere: '{{stop}}: Hier steigt niemand ein.',
    allRiders: 'Alle Fahrgäste',
    fewerRiders: 'Nur Fahrgäste dieser Haltestelle',
    allStops: 'Alle {{count}} Haltestellen',
    fewerStops: 'Weniger Haltestellen',
    showQr: 'QR zeigen',
  },
  passenger: {
    tapToTick: 'Abhaken',
    absentByAdmin: 'Fahrdienst: nicht an Bord',
    onBoard: 'An Bord',
    absent: 'Nicht eingecheckt',
    unsent: 'Nicht gesendet',
    byHand: 'Von Hand\n{{time}}',
    tickRefused: '{{name}}: {{reason}}',
  },
  start: {
    action: 'Fahrt starten',
    opensAt: 'Start ab {{time}} möglich',
    opensOn: 'Start ab {{day}}, {{time}} möglich',
    question: 'Fahrt um {{time}} starten?',
    anotherDue: 'Ihre nächste Fahrt ist die um {{time}}, nicht diese.',
    pastFinish:
      'Die Fahrt sollte um {{time}} enden. Starten Sie nur, wenn Sie sie jetzt fahren.',
    confirm: 'Fahrt um {{time}} starten',
    takeOver: 'Übernehmen',
  },
  map: {
    title: 'Linienkarte',
    bus: 'Zuletzt gemeldete Position des Busses',
    next: 'Nächster Halt, {{number}} von {{total}}',
    stop: 'Halt {{number}} von {{total}}',
    wholeRoute: 'Ganze Linie anzeigen',
    pauseTitle: 'Die Standortfreigabe pausiert',
    pauseMessage:
      'Solange eine andere App offen ist, sehen Fahrgäste den Bus nicht. Öffnen Sie Shiftline an der Haltestelle wieder.',
    pauseConfirm: 'Pausieren und Karte öffnen',
  },
  end: {
    action: 'Fahrt beenden',
    title: {
      tapped: 'Fahrt beenden?',
      last_stop: 'Endhaltestelle. Fahrt beenden?',
      starting_another: 'Ihre Fahrt um {{time}} läuft noch',
    },
    missing_one:
      '1 Fahrgast ist nicht eingecheckt. Das zählt als versäumte Fahrt.',
    missing_other:
      '{{count}} Fahrgäste sind nicht eingecheckt. Das zählt als versäumte Fahrt.',
    unknown:
      'Für alle, die nicht eingecheckt sind, gilt die Fahrt als versäumt.',
    nobodyMissing: 'Es muss niemand mehr einchecken.',
    stopsRemain:
      'Der Bus wurde nicht an der Endhaltestelle erfasst. Ist die Fahrt abgeschlossen oder abgebrochen?',
    finished: 'Abgeschlossen',
    cutShort: 'Abgebrochen',
    released_one:
      '1 Fahrgast ist nicht an Bord und wird informiert. Die Fahrt gilt nicht als versäumt.',
    released_other:
      '{{count}} Fahrgäste sind nicht an Bord und werden informiert. Die Fahrt gilt nicht als versäumt.',
    untold:
      'Kein Empfang. Die Fahrgäste erfahren es erst, wenn er wieder da ist. Ein Anruf kommt vielleicht durch.',
    notReached: 'Der Bus erreicht die Endhaltestelle nicht.',
    confirm: 'Jetzt beenden',
    confirmAndStart: 'Beenden und diese starten',
    keepGoing: 'Weiterfahren',
    done: 'Fahrt beendet. Die Standortfreigabe ist aus.',
    refused: 'Die Fahrt wurde nicht beendet: {{reason}}',
  },
  early: {
    label_one: '{{minutes}} Min. zu früh · 1 fehlt noch',
    label_other: '{{minutes}} Min. zu früh · {{count}} fehlen noch',
    wait_one:
      'Sie sind zu früh. Warten Sie am Halt {{stop}} bis {{time}}: 1 Fahrgast fehlt noch.',
    wait_other:
      'Sie sind zu früh. Warten Sie am Halt {{stop}} bis {{time}}: {{count}} Fahrgäste fehlen noch.',
    left_one:
      '{{stop}}: zu früh abgefahren. 1 Fahrgast erwartet den Bus dort um {{time}}.',
    left_other:
      '{{stop}}: zu früh abgefahren. {{count}} Fahrgäste erwarten den Bus dort um {{time}}.',
  },
  walkOn: {
    title: '{{name}} hat nicht gebucht. Mitnehmen?',
    seatsFree_one: '1 Platz ist frei',
    seatsFree_other: '{{count}} Plätze sind frei',
    full: 'Kein Platz frei',
    otherSeat: 'Wird umgebucht von {{time}} {{route}}, {{day}}',
    behind: 'Danach noch {{count}}',
    letOn: 'Mitnehmen',
    letOnNamed: '{{name}} mitnehmen',
    notNow: 'Jetzt nicht',
    find: 'Fahrgast per Name mitnehmen',
    name: 'Name des Fahrgasts',
    nobodyFound:
      'Auf dieser Linie braucht niemand mit diesem Namen einen Platz. Wer gebucht hat, steht unter „Alle Fahrgäste“.',
    typeMore: 'Es kann weitere geben. Geben Sie mehr vom Namen ein.',
  },
  problem: {
    action: 'Störung',
    title: 'Was ist passiert?',
    delayed: {
      label: 'Verspätung',
      note: 'Wartende informieren: 10,\u00A020\u00A0oder\u00A030\u00A0Min.',
      question: 'Wie viel Verspätung?',
      effect: 'Alle, die noch einsteigen, werden informiert.',
    },
    broken_down: {
      label: 'Der Bus kann nicht weiter',
      note: 'Fahrgäste und Leitstelle werden informiert',
      question: 'Der Bus kann nicht weiter?',
      effect:
        'Fahrgäste und Leitstelle werden informiert. Wer noch wartet, kann umbuchen.',
      confirm: 'Melden',
    },
    minutes: '{{minutes}} Min.',
    offline:
      'Kein Empfang. Die Meldung wird gespeichert und später gesendet. Ein Anruf kommt vielleicht durch.',
    open: {
      delayed: 'Verspätung gemeldet.',
      delayedBy: '{{minutes}}\u00A0Min. Verspätung gemeldet.',
      broken_down: 'Gemeldet: Der Bus kann nicht weiter.',
    },
    unsent: {
      delayed: 'Noch nicht gesendet: Verspätung.',
      delayedBy: 'Noch nicht gesendet: {{minutes}}\u00A0Min. Verspätung.',
      broken_down: 'Noch nicht gesendet: Der Bus kann nicht weiter.',
    },
    sending: 'Ihre Meldung wird gesendet.',
    saved:
      'Noch ist niemand informiert. Ihre Meldung wird gesendet, sobald Empfang da ist.',
    withdraw: 'Aufheben',
    refused: 'Ihre Meldung wurde nicht angenommen: {{reason}}',
  },
  refused: {
    title_one: '1 Änderung nicht übernommen',
    title_other: '{{count}} Änderungen nicht übernommen',
    advice: 'Der Fahrdienst kann den Eintrag berichtigen.',
    tick: '{{name}} abgehakt',
    untick: 'Haken bei {{name}} entfernt',
    end: 'Fahrt beendet',
    report: 'Störung gemeldet',
    withdraw: 'Meldung aufgehoben',
    clear: 'Liste leeren',
  },
  unsent_one:
    '1 Änderung ist auf dem Handy gespeichert und wird gesendet, sobald Empfang da ist.',
  unsent_other:
    '{{count}} Änderungen sind auf dem Handy gespeichert und werden gesendet, sobald Empfang da ist.',
  sharing: {
    on: 'Standort an',
    onBriefly: 'Sendet',
    locating: 'Ortung läuft',
    off: 'Standort aus',
    brief: {
      denied: 'Standort nicht erlaubt',
      approximate: 'Standort nur ungefähr',
      switched_off: 'Standort ausgeschaltet',
      no_fix: 'Keine Ortung',
      no_signal: 'Kein Empfang',
      awaits_take_over: 'Noch nicht übernommen',
      other_phone: 'Anderes Handy sendet',
      no_phone: 'Dieses Handy sendet nicht',
      overdue: 'Fahrt sollte vorbei sein',
      finished: 'Senden beendet',
    },
    problem: {
      denied:
        'Fahrgäste sehen den Bus nicht. Erlauben Sie den Standort beim Verwenden der App. Er wird nur während der Fahrt gelesen.',
      approximate:
        'Fahrgäste sehen den Bus nicht, weil Shiftline nur den ungefähren Standort erhält. Erlauben Sie den genauen Standort.',
      switched_off:
        'Der Standort ist auf diesem Handy ausgeschaltet. Fahrgäste sehen den Bus nicht.',
      no_fix:
        'Das Handy findet keinen Standort. Prüfen Sie, ob die Ortung an ist, und legen Sie es ans Fenster.',
      no_signal:
        'Kein Empfang. Fahrgäste sehen die letzte Position, bis wieder Empfang da ist.',
      awaits_take_over:
        'Das ist jetzt Ihre Fahrt, mit {{plate}}. Tippen Sie beim Losfahren auf „Übernehmen“, damit Fahrgäste Ihren Bus sehen.',
      other_phone: 'Ein anderes Handy sendet den Standort dieser Fahrt.',
      no_phone:
        'Dieses Handy sendet keinen Standort. Ist es im Bus, geben Sie ihn für die Fahrgäste frei.',
      overdue:
        'Diese Fahrt sollte vorbei sein. Senden Sie weiter, wenn Sie noch fahren, oder beenden Sie sie.',
      finished:
        'Die Standortfreigabe ist aus, da die Fahrt am Ziel sein sollte. Bitte beenden Sie die Fahrt.',
    },
    allow: 'Erlauben',
    useThisPhone: 'Von hier senden',
    resume: 'Weiter senden',
    pausedTitle: 'Standortfreigabe pausiert',
    pausedBody: 'Fahrgäste sehen den Bus nicht. Öffnen Sie Shiftline.',
  },
  qr: {
    code: 'Check-in-Code',
    loading: 'Code wird geladen',
    fresh: 'Neuer Code in {{seconds}} s',
    renewing: 'Wird erneuert. Code gilt noch {{seconds}} s',
    timeLeft: 'Restzeit dieses Codes',
    withdrawn: {
      title: 'Ohne Empfang kein Code',
      message:
        'Mit Empfang erscheint ein neuer. Haken Sie Fahrgäste so lange von Hand ab.',
    },
    refused: {
      title: 'Diese Fahrt läuft nicht',
      message: 'Einchecken geht nur während Ihrer Fahrt.',
    },
    leaveAt: 'Abfahrt {{time}}',
    dueAt: 'Ankunft {{time}}',
    headcount: '{{onBoard}} von {{total}} an Bord',
    stillToBoard: 'Hier noch offen: {{count}}',
    allAboard: 'Hier sind alle an Bord',
    nobodyHere: 'Ab hier hat niemand gebucht',
    hideTicked: 'Nur Offene',
    justBoarded: '{{name}} ist an Bord',
    stopsAndRiders: 'Fahrgastliste',
  },
};
