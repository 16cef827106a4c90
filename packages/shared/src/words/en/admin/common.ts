// Counts and names that admins’ texts are made of.

import { common as everyones } from '../common';

export const common = {
  ...everyones,
  system: 'Shiftline',
  minutes: '{{minutes}} min',
  seats_one: '{{count}} seat',
  seats_other: '{{count, number}} seats',
  people_one: '{{count}} person',
  people_other: '{{count, number}} people',
  comingTrips_one: '{{count}} coming trip',
  comingTrips_other: '{{count, number}} coming trips',
  timetables_one: '{{count}} timetable',
  timetables_other: '{{count, number}} timetables',
  route: { to_work: '{{name}} to work', to_home: '{{name}} to home' },
  trip: '{{route}} ({{date}} {{time}})',
  vehicle: '{{plate}} ({{seats}})',
  ridersNotMoved: '{{riders}} can’t be moved. {{reason}}',
} as const;
