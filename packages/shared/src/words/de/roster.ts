// A rider’s roster, in German.

import type { Words } from '../translation';

export const roster: Words['roster'] = {
  title: 'Ihre Schichten und Busse',
  titleWithGaps: 'Für eine Ihrer Schichten fehlt ein Bus',
  week: 'Woche ab {{date}}',
  line: '{{days}}: {{text}}',
  duty: { off: 'frei', no_bus: 'kein Bus' },
  released:
    'Kein Bus nötig. Buchungen und Wartelistenplätze aus dem Schichtplan entfallen',
  booked: { to_work: '{{time}} ab {{stop}}', to_home: 'Heimfahrt {{time}}' },
  chosen: {
    to_work: 'Ihre Hinfahrt um {{time}} bleibt gebucht',
    to_home: 'Ihre Heimfahrt um {{time}} bleibt gebucht',
  },
  mistimed: {
    to_work: 'Ihre Hinfahrt um {{time}} passt nicht zur Schicht',
    to_home: 'Ihre Heimfahrt um {{time}} passt nicht zur Schicht',
  },
  missing: {
    to_work: 'Keine Hinfahrt: {{reason}}',
    to_home: 'Keine Heimfahrt: {{reason}}',
    both: 'Keine Plätze: {{reason}}',
  },
  reason: {
    full: 'Der Bus ist ausgebucht',
    waiting: 'Der Bus ist ausgebucht, Sie stehen auf der Warteliste',
    no_trip: 'Zu dieser Zeit fährt kein Bus',
    trip_cancelled: 'Der Bus fällt aus',
    clash: 'Sie haben an dem Tag einen Platz für eine andere Schicht',
    no_stop: 'Wählen Sie im Profil Ihre Stammhaltestelle',
    no_route: 'Sie haben keine Linie',
    later: 'Gebucht wird vier Wochen vorher',
    left: 'Der Bus ist abgefahren',
    cancelled_by_rider: 'Sie haben storniert',
    released_by_admin: 'Der Fahrdienst hat storniert',
    extra_trip: 'Sie haben stattdessen eine Sonderfahrt',
    away: 'Sie sind abwesend',
    opted_out: 'Sie buchen selbst',
    not_needed: 'nicht nötig',
  },
};
