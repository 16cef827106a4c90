// Why a call is refused, by the refusal's code. A code with several texts has a
// name for each.

export const refusals = {
  not_found: {
    absence: 'Absence not found',
    account: 'Account not found',
    address: 'Address not found',
    booking: 'Booking not found',
    closure: 'Closure not found',
    driver: 'Driver not found',
    import: 'Import not found',
    manager: 'Manager not found',
    organisation: 'Organisation not found',
    problem: 'Report not found',
    record: 'Record not found',
    request: 'Request not found',
    rider: 'Rider not found',
    route: 'Route not found',
    shift: 'Shift not found',
    stop: 'Stop not found',
    timetable: 'Timetable not found',
    trip: 'Trip not found',
    user: 'User not found',
    vehicle: 'Vehicle not found',
    wait: 'You aren’t on that waiting list',
  },
  invalid: {
    fields: '{{faults}}',
    notJson: 'Send the body as JSON, with Content-Type: application/json',
    brokenJson: 'The request body isn’t valid JSON',
    unreadable: 'The request couldn’t be read',
    noFile: 'Send one file as multipart form data, in the field “file”',
    datesOutOfOrder: 'The last date is before the first',
    tooManyDays: 'Ask for at most {{days}} days at a time',
    oldTimezone:
      'The name {{timezone}} is out of use. Choose another city in the same timezone',
    waitHasEnded: 'That time has passed. Wait until a later one',
    stopNotOnRoute: 'That stop isn’t on this route',
    stopNotOnYourRoute: 'That stop isn’t on your route',
    stopNotOnTheirRoute: 'That stop isn’t on their route',
    lastStop: 'The trip ends at that stop. Choose an earlier one',
    dropOffBeforePickup: 'Choose a drop-off that comes after the pickup',
    unfitReplacement:
      'Choose another stop of this route that the riders of {{stop}} can use',
    noReturnReplacement:
      'The return route has no stop to use instead. Close one direction, or give a meeting point',
    closureIsPast: 'Use today or a later day',
    stopReplacedTwice: '{{name}} can either stay or be replaced by one stop',
    pairRunsSameWay: 'Choose a route that runs the other way',
    pairTaken: '{{route}} already has a return route',
    shiftDateTooFar: 'Use a shift date within a day of the departure',
    notADriver: '{{name}} isn’t a driver',
    notAManager: '{{name}} isn’t a manager',
    emailOrStaffNumber: 'Enter an email address or a staff number',
    mobile:
      'That isn’t a mobile number. Begin one from abroad with + and its country code',
    ownManager: 'Nobody can be their own manager',
    deactivated: '{{name}} has been deactivated',
    nothingToAssign: 'Give a route or a manager',
    nothingToPreview: 'Give a timetable’s id, its fields or both',
    timetableEndsBefore: 'The timetable ends before that date',
    ownCover: 'Choose another one as the cover',
    timetableKeepsRoute:
      'A timetable keeps its route. Add another for that one',
    samePassword: 'Choose a password other than the temporary one',
    dateTooFar: 'Choose a date in the next {{days}} days',
    timePassed: 'That time has passed',
  },
  too_large: {
    gridCells:
      'This grid has more than {{cells, number}} cells under its days. Split it by month or by team',
    request: 'The request is larger than 1 MB',
    upload:
      'The file is larger than {{megabytes}} MB. Split it into smaller files',
    unpacked:
      'The workbook unpacks to more than {{megabytes}} MB. Copy the rows you need into a new workbook and upload that',
    heavy:
      'The workbook takes too much time or memory to read. Copy the rows you need into a new workbook and upload that',
    rows: 'The sheet has more than {{rows, number}} rows. Split it into smaller files',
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
  use_phone:
    'This portal is for transport admins. Sign in with the Shiftline app on your phone',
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
  attendance_recorded: 'Attendance is already recorded for {{riders}}',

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
    drivers: 'End this driver’s running trip first',
  },

  // Problems
  too_many_reports:
    'You can make {{limit}} reports about one trip. Call the transport desk',
  bus_not_coming: 'That bus has broken down or hasn’t left either',
  not_a_no_show: 'No no-show is recorded for {{riders}}',

  // Trips and timetables
  trip_started: {
    cancel: 'A trip that has started can’t be cancelled: {{trips}}',
    move: 'This trip has started, so only its driver and bus can change',
  },
  driver_busy: 'That driver is running another trip',
  too_few_seats: {
    otherBus:
      'That bus has too few seats for {{trips}}: {{riders}} would have none. Move or release riders first',
    resized:
      '{{seats}} won’t hold the riders booked on {{trips}}. Move or release some first.',
  },
  double_booked: {
    riders:
      '{{riders}} would have two seats in one direction for the same shift. Move or release them from {{trips}} first',
    justNow:
      'A rider has just booked another seat for that shift. Try again to see who',
    tick: 'This rider has since taken a seat on another trip in this direction',
  },
  too_many_changes: 'A timetable can have at most {{limit}} changes planned',
  partly_applied:
    'The change is saved, but {{trips}} couldn’t follow it, perhaps because a rider booked meanwhile. Save it again to see why',
  shift_closed: 'The closure “{{name}}” is for this shift. Remove that first',
  timetable_changed:
    'Someone has just changed this timetable. Review your changes again',
  nobody_to_tell: 'There is nobody to send this to',

  // Routes and vehicles
  name_taken: 'You already have a {{route}}',
  plate_taken: 'Another vehicle has the plate {{plate}}',
  already_paired: '{{route}} already has a return route',
  archived: 'Restore this route to change it',
  stops_changed: 'These stops have changed since you opened the route',
  stop_closed: {
    already:
      '{{stop}} is already closed ({{dates}}). Change that closure first.',
    noJourney: 'A stop is closed for this trip, so choose other stops',
  },
  stop_in_use: {
    standsIn:
      '{{replacement}} stands in for {{stop}} ({{dates}}). Change that closure first.',
    onBoard:
      'Riders of {{stop}} are on a bus now. Remove it once that trip has ended.',
    booked: 'Riders are booked at {{stop}}. Choose a stop to replace it.',
    order:
      'Riders are booked from {{stop}} to {{to}}. Keep where they board before where they get off.',
  },
  in_use: {
    route:
      '{{name}} still has {{work}}. End its timetables and cancel its trips first.',
    vehicle:
      '{{name}} still has {{work}}. Put another vehicle in its place first.',
    driver:
      '{{name}} still has {{work}}. Put another driver in their place before changing their role.',
  },

  // Shifts
  shift_code_taken: '“{{text}}” already means the shift {{shift}}',
  too_many_shifts: 'A site can have at most {{limit}} shifts',

  // People
  email_taken: {
    user: 'This email address already has an account',
    firstAdmin: '{{email}} already has an account. Nothing was created.',
  },
  staff_number_taken: 'Someone else has this staff number',
  deactivated: 'Reactivate {{name}} first',
  no_mailbox: '{{name}} has no mailbox. Issue a temporary password instead.',
  last_admin: 'This is the last admin. Make someone else an admin first.',
  own_account: {
    password: 'Set your own password from your account menu',
    mailbox: 'Set a password first. Without a mailbox you can’t get a code.',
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
  not_waiting: 'This request isn’t waiting for a bus',
  unsuitable_trip:
    'Choose a trip that serves {{stop}} in that direction within {{hours}} hours of the requested time',

  // Imports
  not_a_spreadsheet:
    'This file isn’t a spreadsheet, or it is damaged. Open it in Excel, save it as .xlsx or CSV and upload that',
  password_protected:
    'This workbook is protected by a password. Save a copy without the password and upload that',
  not_utf8:
    'This file’s text isn’t UTF-8. In Excel, choose Save As and then “CSV UTF-8” or .xlsx',
  broken_quotes:
    'Row {{row}} has a quotation mark (") that isn’t closed. Remove it and upload the file again',
  empty: {
    file: 'This file is empty. Fill in the template and upload it',
    table:
      '{{place}} has no rows under its headings. Fill it in and upload it again',
  },
  missing_column: {
    layout:
      '{{place}} has no {{titles}} column. We read a grid with people down and days across, or a list with a person, a date and a shift or a direction in each row',
    some_one:
      '{{place}} has no {{titles}} column. Add that heading in row {{row}}, or start from the template',
    some_other:
      '{{place}} has no {{titles}} column. Add these headings in row {{row}}, or start from the template',
    all: '{{place}} has no {{titles}} column. Put these headings above the rows, or start from the template',
  },
  repeated_column: {
    day: 'Row {{row}} has the day “{{heading}}” twice. Mend its heading and upload the file again',
    same: 'Columns {{first}} and {{second}} are both headed “{{heading}}”, and differ in row {{row}}. Rename or remove one of them',
    alike:
      '“{{firstHeading}}” and “{{heading}}” seem to hold the same, but differ in row {{row}}. Rename or remove one of them',
  },
  which_sheet: {
    several:
      'Several sheets hold rows to import. Upload the workbook with ?sheet= and one of {{sheets}}',
    unknown:
      'No sheet called “{{wanted}}” holds rows to import. Upload the workbook with ?sheet= and one of {{sheets}}',
  },
  answer_needed: {
    firstDate:
      'Say which date “{{heading}}” is: check the sheet again with a firstDate',
    datesAre:
      'The nights of {{name}} pair up only if the dates are days of travel: check the sheet again with a datesAre of travel or shift',
  },
  date_order_needed:
    'Say whether the day or the month comes first in dates such as {{example}}: check or upload the sheet again with a dateOrder of day_first or month_first',
  already_applied: {
    done: 'This import has already been applied',
    underWay: 'This import has been confirmed, and is being applied',
  },
  import_failed: '{{failure}}',
} as const;
