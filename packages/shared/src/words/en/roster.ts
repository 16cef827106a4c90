// How a notice tells a rider their roster.

export const roster = {
  title: 'Your shifts and buses',
  titleWithGaps: 'A shift of yours lacks a bus',
  week: 'Week of {{date}}',
  line: '{{days}}: {{text}}',
  duty: { off: 'off', no_bus: 'no bus' },
  released: 'No bus needed, so any rostered seat or wait is given up',
  booked: {
    to_work: '{{time}} from {{stop}}',
    to_home: 'bus home {{time}}',
  },
  chosen: {
    to_work: 'Your {{time}} seat to work stays',
    to_home: 'Your {{time}} seat home stays',
  },
  mistimed: {
    to_work: 'Your {{time}} bus to work doesn’t fit the shift',
    to_home: 'Your {{time}} bus home doesn’t fit the shift',
  },
  missing: {
    to_work: 'No seat to work: {{reason}}',
    to_home: 'No seat home: {{reason}}',
    both: 'No seats: {{reason}}',
  },
  reason: {
    full: 'the bus is full',
    waiting: 'the bus is full, and you are on its waiting list',
    no_trip: 'no bus runs then',
    trip_cancelled: 'the bus is cancelled',
    clash: 'you have a seat for another shift that day',
    no_stop: 'choose your home stop in Profile',
    no_route: 'you have no route',
    later: 'booking follows four weeks before the day',
    left: 'the bus has left',
    cancelled_by_rider: 'you cancelled',
    released_by_admin: 'your transport admin cancelled',
    extra_trip: 'your extra trip takes its place',
    away: 'you are away',
    opted_out: 'you book for yourself',
    not_needed: 'none is needed',
  },
} as const;
