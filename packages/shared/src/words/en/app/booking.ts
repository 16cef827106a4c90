// The week's trips, a trip's detail, and switching.

export const booking = {
  book: 'Book',
  switch: 'Switch',
  spoken: {
    book: 'Book {{time}}, {{day}}',
    switch: 'Switch to {{time}}, {{day}}',
    book_bus: 'Book {{time}}, {{day}}, bus {{plate}}',
    switch_bus: 'Switch to {{time}}, {{day}}, bus {{plate}}',
    bookHome: 'Book the trip home',
    bookedDay: '{{day}}, booked',
  },
  directionLabel: 'Direction',
  dayLabel: 'Day',
  pickupAt: 'Pickup {{time}}',
  dropOffAt: 'Drop-off {{time}}',
  stopClosed: '{{stop}} is closed',
  fromStop: 'From {{stop}}',
  endsShift: 'Ends {{weekday}}’s shift',
  endsNightShift: 'Ends {{weekday}}’s night shift',
  chooseStop: 'Choose your stop',
  seatsLeft_one: '{{count}} seat left',
  seatsLeft_other: '{{count}} seats left',
  noTripsThatDay: 'No trips',
  notLoaded: 'Not loaded yet. This day needs a connection.',
  noMoreTrips: 'No more trips today',
  noTrips: {
    title: 'No trips in the next 7 days',
    message: 'If you need to travel, request an extra trip.',
  },
  homeStop: {
    title: 'Set your home stop',
    message: 'Then a booking takes one tap',
  },
  noRoute: {
    title: 'You have no route yet',
    ask: 'Ask your transport admin to assign you one.',
    askByName:
      'Ask your transport admin, {{fullName}}, to assign you one.\n{{email}}',
  },

  obstacle: {
    full: 'Trip full',
    closed: 'Booking closed',
    not_open_yet: 'Not open yet',
    cancelled: 'Cancelled',
    seat_fixed: 'Can’t switch',
    already_rode: 'Already rode',
  },
  why: {
    full: 'Every seat is taken. One frees up if someone cancels.',
    closed: 'Booking closes {{minutes}} minutes before departure.',
    not_open_yet: 'Booking opens {{day}}, {{time}}.',
    cancelled: 'This trip was cancelled. Choose another one.',
    seat_fixed: 'Your other seat for this shift can no longer be changed.',
    already_rode: 'You have already travelled this way for this shift.',
    noStop: 'Tap the stop where you will board.',
    tooLate: 'Cancelling closes {{minutes}} minutes before departure.',
    checkedIn: 'You have checked in on this trip.',
  },

  gone: {
    title: 'This trip isn’t available',
    message: 'It was removed, or isn’t on your route.',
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
    noDropOff: 'Tap the stop where you will get off.',
    addTripHome: 'Add the trip home',
    tripHome: '{{when}} from {{stop}}',
    bookTrips_one: 'Book {{count}} trip',
    bookTrips_other: 'Book {{count}} trips',
    switchNote: 'Replaces your seat on the {{time}}, {{day}}.',
    findAnother: 'Choose another trip',
    changeStop: 'Change stop',
    keepStop: 'Keep my stop',
  },
  giveUp: {
    title: 'Switch to the {{time}}?',
    message: 'You give up your seat on the {{time}}, {{day}}.',
    message_final:
      'You give up your seat on the {{time}}, {{day}}, and can’t switch back.',
    confirm: 'Yes, switch',
  },
  otherLeg: {
    title: {
      to_work: 'Switch your trip to work too?',
      to_home: 'Switch your trip home too?',
    },
    message:
      'You are still on the {{time}}, {{day}}. The {{next}} goes with your new trip.',
    message_final:
      'You are still on the {{time}}, {{day}}. The {{next}} goes with your new trip, but you can’t switch back from it.',
    confirm: 'Switch to the {{next}}',
    keep: 'Keep the {{time}}',
    failed:
      'Switched one way, but you are still on the {{time}}, {{day}}: {{reason}}',
    misfit: {
      to_work: 'Switched, but your {{time}} to work on {{day}} no longer fits.',
      to_home: 'Switched, but your {{time}} home on {{day}} no longer fits.',
    },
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
    switchedBoth: 'Switched both ways. {{seat}}',
    moved: 'Stop changed. {{seat}}',
    both: 'Booked both ways. {{seat}}',
    onlyOut: 'Your trip to work is booked, but not the trip home: {{reason}}',
    seatKept: 'Trip full. You keep your seat on the {{time}}.',
    outdated:
      'Nothing was done, because your booking has changed. It is now: {{seat}}',
    addHome: 'Add {{time}} home',
    undo: 'Undo',
    notUndone:
      'You didn’t get back your seat on the {{time}}, {{day}}: {{reason}}',
  },
} as const;
