// Days away, in German.

import type { AppWords } from '../../translation';

export const away: AppWords['away'] = {
  title: 'Abwesenheit',
  intro:
    'Ihre Plätze an diesen Tagen gehen an andere, und der Schichtplan bucht nichts für Sie. Einen Grund müssen Sie nicht nennen.',
  firstDay: 'Erster Tag',
  lastDay: 'Letzter Tag',
  nightShift: 'Eine Nachtschicht zählt zum Tag der Hinfahrt.',
  noSeats: 'An diesen Tagen haben Sie keine Plätze.',
  releases_one: '{{count}} Platz wird freigegeben.',
  releases_other: '{{count}} Plätze werden freigegeben.',
  submit: 'Abwesenheit eintragen',
  saved: 'Abwesend: {{dates}}',
  noneReleased: 'Es wurde kein Platz freigegeben.',
  released_one: '{{count}} Platz wurde freigegeben.',
  released_other: '{{count}} Plätze wurden freigegeben.',
  tooLate_one: '{{count}} Platz nicht mehr stornierbar',
  tooLate_other: '{{count}} Plätze nicht mehr stornierbar',
  cutOff_one:
    'Stornieren ist nur bis {{minutes}} Min. vor Abfahrt möglich, der Platz bleibt also gebucht. Die Leitstelle kann ihn noch freigeben.',
  cutOff_other:
    'Stornieren ist nur bis {{minutes}} Min. vor Abfahrt möglich, die Plätze bleiben also gebucht. Die Leitstelle kann sie noch freigeben.',
  planned: 'Sie sind abwesend',
  end: {
    label: 'Beenden',
    spoken: 'Beenden: {{dates}}',
    title: 'Abwesenheit beenden?',
    message:
      'Ihre geplanten Schichten werden wieder gebucht, soweit Platz ist. Weitere Plätze buchen Sie unter „Fahrten“.',
    confirm: 'Abwesenheit beenden',
    keep: 'Abwesend bleiben',
  },
};
