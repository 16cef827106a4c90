// Why a call is refused, by the refusal's code. A code with several texts has a
// name for each.

export const refusals = {
  not_found: {
    absence: 'Absence not found',
    account: 'Account not found',
    address: 'Address not found',
    booking: 'Booking not found',
    organisation: 'Organisation not found',
    problem: 'Report not found',
    record: 'Record not found',
    request: 'Request not found',
    rider: 'Rider not found',
    route: 'Route not found',
    shift: 'Shift not found',
    stop: 'Stop not found',
    trip: 'Trip not found',
    user: 'User not found',
    wait: 'You aren’t on that waiting list',
  },
  invalid: {
    fields: '{{faults}}',
    notJson: 'Send the body as JSON, with Content-Type: application/json',
    brokenJson: 'The request body isn’t valid JSON',
    unreadable: 'The request couldn’t be read',
    datesOutOfOrder: 'The last date is before the first',
    tooManyDays: 'Ask for at most {{days}} days at a time',
    waitHasEnded: 'That time has passed. Wait until a later one',
    stopNotOnRoute: 'That stop isn’t on this route',
    stopNotOnYourRoute: 'That stop isn’t on your route',
    lastStop: 'The trip ends at that stop. Choose an earlier one',
    dropOffBeforePickup: 'Choose a drop-off that comes after the pickup',
    samePassword: 'Choose a password other than the temporary one',
    dateTooFar: 'Choose a date in the next {{days}} days',
    timePassed: 'That time has passed',
  },
  too_large: {
    request: 'The request is larger than 1 MB',
  },
  unavailable: 'Shiftline is unavailable for a moment. Try again',
  server_error: 'Something went wrong on our side. Try again',

  // Signing in
  signed_out: 'Sign in to continue',
  forbidden: 'Your account can’t do this',
  wrong_credentials: {
    password:
      'That email and password don’t match. New here? Ask your transport admin for an account',
    code: 'That code is wrong or has expired. New here? Ask your transport admin for an account',
    expired:
      'This temporary password has expired. Ask your transport admin for a new one',
    deactivated:
      'Your account is deactivated. Ask your transport admin to turn it back on',
  },
  current_password: {
    missing:
      'Enter your current password. Or sign out, sign in again and set the new one straight away',
    wrong: 'That isn’t your current password',
  },
  too_many_calls: 'Too many requests at once. Try again in a few seconds',
  too_many_attempts_one: 'Too many attempts. Try again in a minute',
  too_many_attempts_other: 'Too many attempts. Try again in {{count}} minutes',
  password_change_required: 'Choose your own password to continue',

  // Seats
  trip_full: 'Trip full',
  trip_not_full: 'A seat is free on this trip, so you can book it now',
  already_seated: 'You have been booked on this trip',
  trip_cancelled: 'This trip was cancelled',
  trip_over: {
    over: 'This trip is over',
    ended: 'This trip has ended',
    cancelled: 'This trip was cancelled',
  },
  not_your_route: 'This trip isn’t on your route',
  not_a_rider: 'Only active riders and managers can have a seat',
  away: 'This rider is away on that day',
  no_trip: 'No bus leaves at {{time}} on that day',
  superseded: 'A later change to this seat has replaced this one',
  booking_closed: 'Booking has closed for this trip',
  not_open_yet: 'Booking opens {{days}} days before departure',
  already_booked: {
    inShift: 'Already booked in this direction for that shift',
    otherShift:
      'Already booked for another shift with this trip’s shift date. Add a trip with another shift date, or arrange a taxi',
  },
  already_rode: {
    inShift: 'Already travelled in this direction for that shift',
    request:
      'Already travelled in this direction for that shift. Each shift allows one trip each way',
  },
  not_movable:
    'Only a booked seat can move, and only to a trip in the same direction for the same shift',
  booking_settled: {
    attended: 'You have already checked in on this trip',
    no_show: 'This trip is over',
    cancelled: 'This booking was cancelled',
  },
  cancelling_closed: {
    cancel: 'Cancelling closes {{minutes}} minutes before departure',
    change: 'Changing a booking closes {{minutes}} minutes before departure',
  },

  // Boarding
  not_booked: {
    scan: 'Not booked on this bus',
    report: 'You can report only on a trip that you had a seat on',
    tracking: 'Book a seat to follow this bus',
  },
  trip_not_started: 'Trip not started',
  code_expired: 'Code expired, rescan',
  already_checked_in: 'Already checked in',
  admin_decided: 'An admin has set this rider’s attendance',
  walk_ons_off: 'Your organisation doesn’t let riders on without a booking',
  scan_first:
    'This rider isn’t on this route. Ask them to scan your code first',
  scanned: 'This rider scanned in. Only an admin can undo it',
  too_early: 'A trip can be started from {{minutes}} minutes before departure',
  other_trip_running: {
    own: 'End your running trip first',
  },

  // Problems
  too_many_reports:
    'You can make {{limit}} reports about one trip. Call the transport desk',
  bus_not_coming: 'That bus has broken down or hasn’t left either',

  // Trips and timetables
  double_booked: {
    tick: 'This rider has since taken a seat on another trip in this direction',
  },

  // Routes and vehicles
  stop_closed: {
    noJourney: 'A stop is closed for this trip, so choose other stops',
  },

  // Extra trips
  no_route: {
    own: 'You have no route in this direction. Ask your transport admin for one',
    other:
      '{{name}} has no route in this direction. The transport admin can assign one',
  },
  already_requested: 'You have already asked for this trip',
  too_many_requests: 'You can have {{limit}} requests open at a time',
  own_request: 'Someone else has to decide your own request',
  already_settled: {
    approved: '{{name}} has already approved this request',
    declined: '{{name}} has already declined this request',
    withdrawn: '{{name}} has already withdrawn this request',
  },
  time_passed: 'The time of this request has passed',
  pickup_passed: 'The pickup time has passed',
} as const;
