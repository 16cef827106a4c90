// The server’s refusals, in German.

import type { Words } from '../translation';

export const refusals: Words['refusals'] = {
  not_found: {
    absence: 'Abwesenheit nicht gefunden',
    account: 'Konto nicht gefunden',
    address: 'Adresse nicht gefunden',
    booking: 'Buchung nicht gefunden',
    organisation: 'Unternehmen nicht gefunden',
    problem: 'Meldung nicht gefunden',
    record: 'Eintrag nicht gefunden',
    request: 'Antrag nicht gefunden',
    rider: 'Fahrgast nicht gefunden',
    route: 'Linie nicht gefunden',
    shift: 'Schicht nicht gefunden',
    stop: 'Haltestelle nicht gefunden',
    trip: 'Fahrt nicht gefunden',
    user: 'Person nicht gefunden',
    wait: 'Sie stehen nicht auf dieser Warteliste',
  },
  invalid: {
    fields: '{{faults}}',
    notJson:
      'Senden Sie den Inhalt als JSON, mit Content-Type: application/json',
    brokenJson: 'Die Anfrage enthält kein gültiges JSON',
    unreadable: 'Die Anfrage ist nicht lesbar',
    datesOutOfOrder: 'Das letzte Datum liegt vor dem ersten',
    tooManyDays: 'Fragen Sie höchstens {{days}} Tage auf einmal ab',
    waitHasEnded: 'Dieser Zeitpunkt ist vorbei. Wählen Sie einen späteren',
    stopNotOnRoute: 'Diese Haltestelle liegt nicht auf der Linie',
    stopNotOnYourRoute: 'Diese Haltestelle liegt nicht auf Ihrer Linie',
    lastStop: 'Dort endet die Fahrt. Wählen Sie eine frühere Haltestelle',
    dropOffBeforePickup: 'Der Ausstieg muss nach dem Einstieg liegen',
    samePassword: 'Wählen Sie ein anderes Passwort als das vorläufige',
    dateTooFar: 'Wählen Sie ein Datum in den nächsten {{days}} Tagen',
    timePassed: 'Dieser Zeitpunkt ist vorbei',
  },
  too_large: { request: 'Die Anfrage ist größer als 1 MB' },
  unavailable: 'Shiftline ist kurz nicht erreichbar. Versuchen Sie es erneut',
  server_error: 'Bei uns ist ein Fehler aufgetreten. Versuchen Sie es erneut',

  signed_out: 'Bitte melden Sie sich an',
  forbidden: 'Mit Ihrem Konto ist das nicht möglich',
  wrong_credentials: {
    password:
      'E-Mail und Passwort passen nicht zusammen. Neu hier? Ein Konto erhalten Sie beim Fahrdienst',
    code: 'Der Code ist falsch oder abgelaufen. Neu hier? Ein Konto erhalten Sie beim Fahrdienst',
    expired:
      'Das vorläufige Passwort ist abgelaufen. Ein neues erhalten Sie beim Fahrdienst',
    deactivated:
      'Ihr Konto ist deaktiviert. Der Fahrdienst kann es wieder freischalten',
  },
  current_password: {
    missing:
      'Geben Sie Ihr aktuelles Passwort ein. Oder melden Sie sich neu an und legen Sie das neue gleich danach fest',
    wrong: 'Das ist nicht Ihr aktuelles Passwort',
  },
  too_many_calls:
    'Zu viele Anfragen auf einmal. Versuchen Sie es in ein paar Sekunden erneut',
  too_many_attempts_one: 'Zu viele Versuche. Bitte warten Sie eine Minute',
  too_many_attempts_other:
    'Zu viele Versuche. Bitte warten Sie {{count}} Minuten',
  password_change_required: 'Legen Sie zuerst ein eigenes Passwort fest',

  trip_full: 'Ausgebucht',
  trip_not_full: 'Auf dieser Fahrt ist ein Platz frei. Sie können jetzt buchen',
  already_seated: 'Diese Fahrt wurde für Sie gebucht',
  trip_cancelled: 'Diese Fahrt fällt aus',
  trip_over: {
    over: 'Diese Fahrt ist vorbei',
    ended: 'Diese Fahrt ist beendet',
    cancelled: 'Diese Fahrt fällt aus',
  },
  not_your_route: 'Diese Fahrt gehört nicht zu Ihrer Linie',
  not_a_rider: 'Plätze gibt es nur für aktive Fahrgäste und Führungskräfte',
  away: 'Für diesen Tag ist eine Abwesenheit eingetragen',
  no_trip: 'An diesem Tag fährt um {{time}} kein Bus',
  superseded: 'Für diesen Platz gilt bereits eine neuere Änderung',
  booking_closed: 'Der Buchungsschluss für diese Fahrt ist vorbei',
  not_open_yet: 'Buchen ist frühestens {{days}} Tage vor Abfahrt möglich',
  already_booked: {
    inShift: 'Für diese Schicht und Richtung ist schon ein Platz gebucht',
    otherShift:
      'Für eine andere Schicht an diesem Tag ist schon ein Platz gebucht. Nötig ist eine Fahrt mit anderem Schichtdatum oder ein Taxi',
  },
  already_rode: {
    inShift: 'Für diese Schicht bereits in diese Richtung gefahren',
    request:
      'Für diese Schicht bereits in diese Richtung gefahren. Pro Schicht gibt es eine Fahrt je Richtung',
  },
  not_movable:
    'Umbuchen lässt sich nur ein gebuchter Platz, und nur für dieselbe Schicht und Richtung',
  booking_settled: {
    attended: 'Sie sind für diese Fahrt schon eingecheckt',
    no_show: 'Diese Fahrt ist vorbei',
    cancelled: 'Diese Buchung wurde storniert',
  },
  cancelling_closed: {
    cancel: 'Stornieren ist nur bis {{minutes}} Minuten vor Abfahrt möglich',
    change: 'Umbuchen ist nur bis {{minutes}} Minuten vor Abfahrt möglich',
  },
  stop_closed: {
    noJourney:
      'Auf dieser Fahrt ist eine Haltestelle gesperrt. Wählen Sie andere Haltestellen',
  },

  not_booked: {
    scan: 'Keine Buchung für diesen Bus',
    report: 'Eine Meldung ist nur für Fahrten möglich, die Sie gebucht hatten',
    tracking: 'Buchen Sie einen Platz, um diesen Bus zu verfolgen',
  },
  trip_not_started: 'Fahrt nicht gestartet',
  code_expired: 'Code abgelaufen, bitte neu scannen',
  already_checked_in: 'Bereits eingecheckt',
  admin_decided: 'Der Fahrdienst hat die Mitfahrt bereits eingetragen',
  walk_ons_off: 'Ihr Unternehmen erlaubt keine Mitfahrt ohne Buchung',
  scan_first:
    'Dieser Fahrgast gehört nicht zur Linie und muss zuerst Ihren Code scannen',
  scanned: 'Per Scan eingecheckt. Das kann nur der Fahrdienst ändern',
  too_early: 'Der Start ist frühestens {{minutes}} Minuten vor Abfahrt möglich',
  other_trip_running: { own: 'Beenden Sie zuerst Ihre laufende Fahrt' },
  double_booked: {
    tick: 'Dieser Fahrgast hat inzwischen eine andere Fahrt in diese Richtung gebucht',
  },

  too_many_reports:
    'Pro Fahrt sind {{limit}} Meldungen möglich. Rufen Sie die Leitstelle an',
  bus_not_coming: 'Auch dieser Bus hat eine Panne oder ist nicht abgefahren',

  no_route: {
    own: 'Sie haben keine Linie in diese Richtung. Wenden Sie sich an den Fahrdienst',
    other:
      '{{name}} hat keine Linie in diese Richtung. Der Fahrdienst kann eine zuweisen',
  },
  already_requested: 'Sie haben diese Fahrt schon beantragt',
  too_many_requests: 'Es können höchstens {{limit}} Anträge offen sein',
  own_request: 'Über Ihren eigenen Antrag entscheidet jemand anderes',
  already_settled: {
    approved: '{{name}} hat den Antrag schon genehmigt',
    declined: '{{name}} hat den Antrag schon abgelehnt',
    withdrawn: '{{name}} hat den Antrag schon zurückgezogen',
  },
  time_passed: 'Der beantragte Zeitpunkt ist vorbei',
  pickup_passed: 'Die Einstiegszeit ist vorbei',
};
