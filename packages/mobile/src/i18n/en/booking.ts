// The week's trips, a trip's detail, and the usual week.

export const booking = {
  book: 'Book',
  switch: 'Switch',
  spoken: {
    book: 'Book {{time}}, {{day}}',
    switch: 'Switch to {{time}}, {{day}}',
    bookHome: 'Book the trip home',
    bookedDay: '{{day}}, booked',
  },
  directionLabel: 'Direction',
  dayLabel: 'Day',
  pickupAt: 'Pickup {{time}}',
  arrivesAt: 'home {{time}}',
  endsNightShift: 'Ends {{weekday}}’s night shift',
  chooseStop: 'Choose your stop',
  seatsLeft_one: '{{count}} seat left',
  seatsLeft_other: '{{count}} seats left',
  noTripsThatDay: 'No trips',
  noMoreTrips: 'No more trips today',
  noTrips: {
    title: 'No trips in the next 7 days',
    message: 'If you need to travel, request an extra trip.',
  },
  noRoute: {
    title: 'You have no route yet',
    ask: 'Ask your transport admin to assign you one.',
    askByName:
      'Ask your transport admin, {{fullName}} ({{email}}), to assign you one.',
  },

  obstacle: {
    full: 'Trip full',
    closed: 'Booking closed',
    not_open_yet: 'Not open yet',
    cancelled: 'Cancelled',
    seat_fixed: 'Too late to switch',
  },
  why: {
    full: 'Every seat is taken. One frees up if someone cancels.',
    closed: 'Booking closes {{minutes}} minutes before departure.',
    not_open_yet: 'Booking opens {{opens}}.',
    cancelled: 'This trip was cancelled. Choose another one.',
    seat_fixed: 'Your other seat for this shift can no longer be changed.',
    noStop: 'Tap the stop where you will board.',
    tooLate: 'Cancelling closes {{minutes}} minutes before departure.',
    checkedIn: 'You have checked in on this trip.',
  },

  detail: {
    title: 'Trip',
    choosing: 'Stop to choose',
    pickup: 'Pickup',
    dropOff: 'Drop-off',
    summary: 'Pickup {{time}} at {{stop}}',
    homeStop: 'Your home stop',
    boardHere: 'Board here',
    getOffHere: 'Get off here',
    nearest: 'Use the stop nearest to me',
    noLocation: 'Your location isn’t available. Tap your stop in the list.',
    addTripHome: 'Add the trip home',
    tripHome: '{{when}} from {{stop}}',
    bookTrips_one: 'Book {{count}} trip',
    bookTrips_other: 'Book {{count}} trips',
    switchNote: 'Replaces your seat on the {{time}}.',
    changeStop: 'Change stop',
    keepStop: 'Keep my stop',
  },
  cancel: {
    action: 'Cancel booking',
    title: 'Cancel this booking?',
    confirm: 'Yes, cancel it',
    keep: 'Keep my seat',
    done: 'Booking cancelled',
  },

  seat: '{{day}}, pickup {{time}}\n{{place}}',
  done: {
    booked: 'Booked. {{seat}}',
    switched: 'Switched. {{seat}}',
    moved: 'Stop changed. {{seat}}',
    both: 'Booked both ways. {{seat}}',
    onlyOut: 'Your trip to work is booked, but not the trip home: {{reason}}',
    seatKept: '{{reason}}. You keep your seat on the {{time}}.',
    addHome: 'Add {{time}} home',
    undo: 'Undo',
  },

  usual: {
    title: 'Book my usual week',
    trips_one: '{{count}} trip',
    trips_other: '{{count}} trips',
    to_work: '{{time}} out',
    to_home: '{{time}} back',
    review: 'Review',
    intro: 'Based on your recent weeks. Untick any trip you don’t need.',
    noneTicked: 'Tick at least one trip.',
    booked_one: '{{count}} trip booked',
    booked_other: '{{count}} trips booked',
    someFailed:
      '{{booked}} of {{total}} booked. The list says why the rest weren’t.',
    empty: {
      title: 'Nothing left to book',
      message:
        'Trips that repeat your recent weeks show here as they open for booking.',
    },
  },
} as const;
