// What notifications are made of.

export const notices = {
  to_work: 'To work',
  to_home: 'To home',
  pickup: '{{when}} from {{stop}}',
  meetAt: 'Meeting point: {{place}}',
  plate: 'Vehicle {{plate}}',
  quoted: '“{{text}}”',
  also: 'Also: {{trips}}',
  alsoChanged: 'Also changed: {{trips}}',
  andMore: '{{trips}} and {{rest}} more',

  seatAssigned: 'Seat booked for you',
  tripAssigned: 'New trip to drive',
  inPlaceOf: 'Booked in place of your seat on {{when}}',

  wait: {
    seated: 'A seat freed up, and it’s yours',
    noSeat: 'No seat from the waiting list',
    ended: 'Your wait has ended, and you have no seat on this bus',
    cancelled: 'The trip that you were waiting for was cancelled',
    seatKept: 'You keep your seat on the other bus',
    addedBus: 'Another bus has been added',
    bookAddedBus:
      'You are waiting for a full bus, and this one has free seats. Book one in the app',
  },

  tripChanged: 'Trip changed',
  departAt: 'Departure',
  pickupAt: 'Pickup',
  driver: 'The driver',
  vehicle: 'The vehicle',
  stop: 'Your stop',
  dropOff: 'Your drop-off',
  meetingPoint: 'The meeting point',
  added: '{{subject}} is now {{to}}',
  replaced: '{{subject}} is now {{to}} (was {{from}})',
  removed: '{{subject}} was removed',
  stopMoved: 'Your stop has moved, so check the map',
  arrivalChanged: 'Where or when you arrive has changed',

  tripCancelled: 'Trip cancelled',
  seatCancelled: 'Your seat was cancelled',
  tripReassigned: 'You no longer drive this trip',
  noBus: 'The bus won’t run',
  findAnother: 'Find another bus under Trips',

  away: {
    title: 'You’re marked as away',
    dates: 'No seat is booked for you while you’re away: {{dates}}',
    released_one: '{{count}} seat was released',
    released_other: '{{count}} seats were released',
    backEarly:
      'Back sooner? End it under Profile, or tell your transport admin',
  },

  cutShort: 'Your bus isn’t coming',
  seatReleased: 'Its trip was cut short. This isn’t a no-show',
  problem: {
    brokenDown: {
      title: 'Your bus can’t go on',
      advice:
        'The driver reported it at {{time}}. We’ll tell you if a relief bus is sent, or you can switch to another bus now',
    },
    goingOn: {
      title: 'Your bus is coming after all',
      advice: 'The breakdown reported at {{time}} no longer applies',
    },
    delayedBy: {
      title: 'Your bus is about {{minutes}} min late',
      advice: 'The driver reported it at {{time}}',
    },
    delayed: {
      title: 'Your bus is delayed',
      advice: 'The driver reported it at {{time}}',
    },
    noDelay: {
      title: 'The delay was taken back',
      advice:
        'Your bus may come sooner than reported at {{time}}. Be at your stop on time',
    },
  },
  reportAnswered: 'The transport desk has answered',
  reportClosed: 'Your report has been closed',

  requested: {
    open: '{{name}} asks for an extra trip',
    approved: '{{name}}’s request was approved',
    declined: '{{name}}’s request was declined',
    withdrawn: '{{name}}’s request was withdrawn',
    expired: '{{name}}’s request expired undecided',
    passed_on: '{{name}}’s request has a new approver',
  },
  approved: 'Extra trip approved',
  seatBooked: 'Your seat is booked',
  waitingForBus: 'Approved, waiting for a bus',
  seatToFollow: 'We’ll tell you as soon as you have a seat',
  declined: 'Extra trip declined',
  taxiCalledOff: 'Your taxi is called off, and this request gives you no seat',
  request: {
    taxi: 'Taxi arranged',
    own_seat: 'Request closed: you booked a bus',
    expired: 'Your request has expired',
    unmet: 'Your request has expired',
  },
  requestAdvice: {
    own_seat:
      'No other bus will be looked for. Ask again if you still need one',
    expired:
      'Nobody decided in time, so no bus is arranged. Look under Trips, or call the transport desk',
    unmet: 'It was approved, but no bus was found',
  },
  seatHeld: 'You have a seat on {{when}}',
  seatGivenUp: 'Your seat on {{when}} is released',
  aboutRider: '{{name}}: {{text}}',

  announcement: 'From your transport admin',
  unknown: 'Open Shiftline to see what has changed',
} as const;
