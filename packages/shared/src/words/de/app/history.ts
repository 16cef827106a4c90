// History, in German.

import type { AppWords } from '../../translation';

export const history: AppWords['history'] = {
  earlier: 'Voriger Monat',
  later: 'Nächster Monat',
  chooseMonth: 'Monat wählen',
  checkedIn: 'Check\u2011in\u00A0{{time}}',
  remark: {
    cut_short: 'Fahrt abgebrochen',
    trip_cancelled: 'Fahrt ausgefallen',
    left_early: 'Bus fuhr zu früh, zählt nicht',
    excused: 'Entschuldigt, zählt nicht',
    released: {
      admin: 'Vom Fahrdienst storniert',
      absence: 'Wegen Abwesenheit storniert',
      roster: 'Durch Schichtplan storniert',
      request: 'Durch Sonderfahrt ersetzt',
      deactivation: 'Storniert, Konto war deaktiviert',
      driver: 'Mitnahme zurückgenommen',
      bus_failed: 'Auf anderen Bus umgebucht',
    },
  },
  explained: {
    cut_short: 'Die Fahrt wurde vor der Endhaltestelle abgebrochen.',
    trip_cancelled: 'Diese Fahrt ist ausgefallen.',
    left_early:
      'Der Bus fuhr zu früh ab. Die versäumte Fahrt wird Ihnen nicht angerechnet.',
    excused:
      'Die versäumte Fahrt ist entschuldigt und wird Ihnen nicht angerechnet.',
    released: {
      admin: 'Der Fahrdienst hat diesen Platz freigegeben.',
      absence: 'Der Platz wurde wegen Ihrer Abwesenheit freigegeben.',
      roster: 'Laut Schichtplan brauchten Sie den Platz nicht mehr.',
      request: 'Eine genehmigte Sonderfahrt hat diesen Platz ersetzt.',
      deactivation:
        'Der Platz wurde freigegeben, als Ihr Konto deaktiviert wurde.',
      driver: 'Das Fahrpersonal hat Ihre Mitnahme zurückgenommen.',
      bus_failed:
        'Dieser Bus konnte Sie nicht mitnehmen. Ihr Platz wurde umgebucht.',
    },
  },
  ride: {
    status: 'Status',
    busLeft: 'Abfahrt an Ihrer Haltestelle',
    early: '{{time}}, {{minutes}}\u00A0Min. zu früh',
    checkedIn: 'Eingecheckt',
    moved: 'Ihr Platz wurde auf eine andere Fahrt umgebucht.',
  },
  neverRan: 'Ausgefallen',
  empty: {
    title: 'Keine Fahrten im {{month}}',
    message: 'Hier stehen vergangene Fahrten. Wählen Sie einen anderen Monat.',
  },
};
