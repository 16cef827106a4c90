// The rider's Home.

export const home = {
  greeting: {
    morning: 'Good morning',
    afternoon: 'Good afternoon',
    evening: 'Good evening',
  },
  nextTrip: 'Next trip · {{day}}\u00A0· {{direction}}',
  pickupAndArrival: 'pickup · arrives {{time}}',
  scheduledPickup: 'scheduled pickup',
  destination: {
    to_work: 'to {{stop}}',
    to_home: 'get off at {{stop}}',
  },
  trackBus: 'Track bus',
  requestExtra: 'Request extra trip',
  upcoming: 'Upcoming',
  journey: {
    to_work: '{{from}}',
    to_home: '{{from}} to {{to}}',
  },
  tripCancelled: {
    to_work: '{{day}}: your {{time}} trip to work was cancelled.',
    to_home: '{{day}}: your {{time}} trip home was cancelled.',
  },
  seatCancelled: {
    to_work:
      '{{day}}: the transport admin cancelled your {{time}} seat to work.',
    to_home: '{{day}}: the transport admin cancelled your {{time}} seat home.',
  },
  rebook: 'Rebook',
  empty: {
    title: 'No upcoming trips',
    message: 'Book a seat, and your pickup time and place will show here.',
  },
} as const;
