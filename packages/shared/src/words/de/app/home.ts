// The rider’s Home, in German.

import type { AppWords } from '../../translation';

export const home: AppWords['home'] = {
  headline: {
    unknown: 'Ihre Fahrten',
    none: 'Nichts gebucht',
    today_one: 'Heute {{count}} Fahrt',
    today_other: 'Heute {{count}} Fahrten',
    tomorrow_one: 'Morgen {{count}} Fahrt',
    tomorrow_other: 'Morgen {{count}} Fahrten',
    later_one: 'Fahrt in {{count}} Tag',
    later_other: 'Fahrt in {{count}} Tagen',
  },
  nextTrip: '{{day}}\u00A0· {{direction}}',
  pickupAndArrival: 'Einstieg · an {{time}}',
  scheduledPickup: 'Einstieg laut Plan',
  temporaryPlace: 'Vorübergehender Treffpunkt',
  destination: { to_work: 'bis {{stop}}', to_home: 'Ausstieg: {{stop}}' },
  trackBus: 'Bus live',
  requestExtra: 'Sonderfahrt',
  upcoming: 'Demnächst',
  thisShift: 'Diese Schicht',
  tonight: 'Heute Nacht',
  flaw: {
    no_way_home: 'Keine Heimfahrt',
    no_way_in: 'Keine Hinfahrt',
    home_first: 'Die Heimfahrt liegt vor der Hinfahrt',
    home_early: 'Die Heimfahrt ist kurz nach Ihrer Ankunft',
    home_late: 'Die Heimfahrt ist über 14 Stunden nach Ihrer Ankunft',
  },
  mend: {
    to_work: 'Hinfahrt für {{day}} wählen',
    to_home: 'Heimfahrt für {{day}} wählen',
  },
  unconfirmed:
    'Ihre letzte Änderung wurde vielleicht gespeichert, ist hier aber noch nicht zu sehen.',
  journey: { to_work: '{{from}}', to_home: '{{from}} bis {{to}}' },
  tripCancelled: {
    to_work: '{{day}}: Ihre Hinfahrt um {{time}} fällt aus.',
    to_home: '{{day}}: Ihre Heimfahrt um {{time}} fällt aus.',
  },
  seatCancelled: {
    to_work: '{{day}}: Der Fahrdienst hat Ihre Hinfahrt um {{time}} storniert.',
    to_home:
      '{{day}}: Der Fahrdienst hat Ihre Heimfahrt um {{time}} storniert.',
  },
  rebook: 'Buchen',
  empty: {
    title: 'Keine anstehenden Fahrten',
    message:
      'Buchen Sie einen Platz. Dann sehen Sie hier, wann und wo Sie einsteigen.',
  },
};
