// The rider's Home.

export const home = {
  headline: {
    unknown: 'Your rides',
    none: 'Nothing booked',
    today_one: '{{count}} ride today',
    today_other: '{{count}} rides today',
    tomorrow_one: '{{count}} ride tomorrow',
    tomorrow_other: '{{count}} rides tomorrow',
    later_one: 'Ride in {{count}} day',
    later_other: 'Ride in {{count}} days',
  },
  nextTrip: 'Next trip · {{day}}\u00A0· {{direction}}',
  pickupAndArrival: 'pickup · arrives {{time}}',
  scheduledPickup: 'scheduled pickup',
  temporaryPlace: 'Temporary meeting point',
  destination: {
    to_work: 'to {{stop}}',
    to_home: 'get off at {{stop}}',
  },
  trackBus: 'Track bus',
  requestExtra: 'Request extra trip',
  upcoming: 'Upcoming',
  thisShift: 'This shift',
  tonight: 'Tonight',
  flaw: {
    no_way_home: 'No way home',
    no_way_in: 'No way to work',
    home_first: 'The trip home is before the trip to work',
    home_early: 'The trip home leaves soon after you arrive',
    home_late: 'The trip home is over 14 hours after you arrive',
  },
  mend: {
    to_work: 'Choose a trip to work for {{day}}',
    to_home: 'Choose a trip home for {{day}}',
  },
  unconfirmed:
    'Your last change may have gone through. If it did, this screen doesn’t show it yet.',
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
