// What an import says of a sheet and its rows.

/** What is wrong with a row, and what to do about it. */
const problem = <Cause extends string, Hint extends string>(
  cause: Cause,
  hint: Hint
) => ({ cause, hint });

export const imports = {
  sheet: 'Sheet “{{name}}”',
  file: 'The file',
  rows_one: '{{count}} row',
  rows_other: '{{count, number}} rows',
  added: {
    shifts_one: '{{count}} new booking',
    shifts_other: '{{count, number}} new bookings',
    people_one: '{{count}} new person',
    people_other: '{{count, number}} new people',
  },
  ended: {
    shifts: '{{total, number}} released',
    people: '{{total, number}} deactivated',
  },
  remarks: {
    hidden_one:
      'Row {{rows}} was hidden or filtered out, but read like the rest.',
    hidden_other:
      'Rows {{rows}} were hidden or filtered out, but read like the rest.',
    notes_one: 'Row {{rows}} was passed over: a note or a total.',
    notes_other: 'Rows {{rows}} were passed over: a note or a total.',
    notDays_one:
      'The column {{rows}} wasn’t read. If it is a day, head it with only its date.',
    notDays_other:
      'The columns {{rows}} weren’t read. If they are days, head each with only its date.',
    notWorking_one:
      'The status in row {{rows}} says off or left, but its days are booked as written. Write Off under those that need no seat.',
    notWorking_other:
      'The status in rows {{rows}} says off or left, but their days are booked as written. Write Off under those that need no seat.',
    endDate_one:
      'The column {{rows}} wasn’t read, so each row books only its first day. For several days, list shifts instead of trips.',
    endDate_other:
      'The columns {{rows}} weren’t read, so each row books only its first day. For several days, list shifts instead of trips.',
    sheets_one:
      'Sheet {{rows}} was passed over: its layout isn’t one that we read.',
    sheets_other:
      'Sheets {{rows}} were passed over: their layout isn’t one that we read.',
    blank_one: 'Row {{rows}} has nothing under any day.',
    blank_other: 'Rows {{rows}} have nothing under any day.',
    cancelled_one:
      'Row {{rows}} was passed over: marked as cancelled. To release a seat, write Off.',
    cancelled_other:
      'Rows {{rows}} were passed over: marked as cancelled. To release a seat, write Off.',
  },
  quoted: '“{{text}}”',
  cell: 'Cell {{column}}{{row}}',
  row: 'Row {{row}}',
  error: '{{place}}: {{cause}}. {{hint}}',
  errorInValue: '{{place}} (“{{value}}”): {{cause}}. {{hint}}',
  didYouMean: 'Did you mean {{name}}?',
  fields: {
    name: 'name',
    email: 'email',
    firstName: 'first name',
    surname: 'last name',
    date: 'date',
    direction: 'direction',
    route: 'route',
    stop: 'stop',
  },
  changedFields: {
    fullName: 'Name',
    email: 'Email',
    staffNumber: 'Staff number',
    mobile: 'Mobile',
    language: 'Language',
    role: 'Role',
    routeId: 'Route',
    homeStopId: 'Home stop',
    managerId: 'Manager',
  },
  none: 'none',
  numbers: { '2': 'Two', '3': 'Three', '4': 'Four', '5': 'Five', '6': 'Six' },
  way: { to_work: 'to work', to_home: 'to home' },
  seat: {
    to_work: '{{time}} from {{place}}',
    to_home: '{{time}} to {{place}}',
  },
  order: { day_first: 'the day first', month_first: 'the month first' },
  notes: {
    repeats: 'Repeats row {{row}}',
    invited: 'Invited as {{role}}',
    addedWithoutEmail:
      'Added as {{role}}. With no email, they need a sign-in slip',
    halfAName: 'They have no {{field}}',
    ownManager: 'Listed as their own manager, so they have none',
    unknownLanguage:
      'The language “{{language}}” is left out. Shiftline has {{languages}}',
    ownLanguage: 'Keeps {{language}}, which they use in the app',
    unknownStatus: '“{{status}}” is read as still employed',
    leftBeforeJoining: 'They have left, so they get no account',
    alreadyLeft: 'Already deactivated',
    changed: '{{field}}: {{before}} → {{after}}',
    signedOut: 'They are signed out',
    invitedAgain: 'They are signed out, and sign in with the new email',
    teamLosesManager_one: '{{count}} person loses their manager',
    teamLosesManager_other: '{{count, number}} people lose their manager',
    seatsOnOldRoute_one: '{{count}} coming seat stays on the old route',
    seatsOnOldRoute_other: '{{count}} coming seats stay on the old route',
    seatsAtOldStop_one: '{{count}} coming seat keeps its stop',
    seatsAtOldStop_other: '{{count}} coming seats keep their stop',
    rosteredSeatsFollow_one:
      '{{count}} rostered seat moves with them, if there is room',
    rosteredSeatsFollow_other:
      '{{count}} rostered seats move with them, where there is room',
    seatsReleased_one: '{{count}} coming seat is released',
    seatsReleased_other: '{{count}} coming seats are released',
    requestsWithdrawn_one: '{{count}} request is withdrawn',
    requestsWithdrawn_other: '{{count}} requests are withdrawn',
    tripsNeedDriver_one: '{{count}} coming trip needs another driver',
    tripsNeedDriver_other: '{{count}} coming trips need another driver',
    booked: 'On the {{time}}',
    diverted: 'On the {{time}}, using {{stop}} while {{closed}} is closed',
    leavesOn: 'It leaves on {{date}}',
    off: 'Any seat that an import booked for that day is released',
    oldSeatKept: '{{hint}}. They keep the {{seat}}',
    oldSeatReleased: '{{hint}}. Their old shift’s {{seat}} is released',
    moved: 'On the {{time}}. Was the {{seat}}',
  },
  roles: {
    rider: 'rider',
    driver: 'driver',
    manager: 'manager',
    admin: 'admin',
  },
  problems: {
    missing: problem('No {{field}}', 'Fill in this cell'),
    formula: problem('Formula error', 'Mend the formula, or type the value'),
    unknownEmployee: problem('Unknown employee', 'No user has this email'),
    unknownNumber: problem('Unknown employee', 'No user has this staff number'),
    unknownName: problem('Unknown employee', 'No user has this name'),
    numberUnclear: problem(
      'Several staff numbers fit',
      'Write it with its leading zeros'
    ),
    numberOfAnother: problem(
      'Someone else’s staff number',
      'It belongs to {{name}}'
    ),
    deactivated: problem(
      'Deactivated employee',
      'Reactivate {{name}} under Users first'
    ),
    isAdmin: problem('Not a rider', '{{name}} has an admin’s account'),
    isDriver: problem('Not a rider', '{{name}} has a driver’s account'),
    unknownRoute: problem('Unknown route', 'No route has this name'),
    unknownStop: problem('Unknown stop', '{{route}} doesn’t stop there'),
    twoStops: problem(
      'Two stops have this name',
      'Give them different names on {{route}}'
    ),
    lastStop: problem('The trip ends there', 'Name the stop where they board'),
    earlyDropOff: problem('Not after the pickup', 'Name a later stop'),
    unknownDirection: problem('Unknown direction', 'Write To work or To home'),
    wrongDirection: problem('Wrong direction', '{{name}} doesn’t run {{way}}'),
    notATime: problem('Not a time', 'Write it as in 05:10'),
    notADate: problem('Not a date', 'Write it as in 18 Jan 2027'),
    utcDate: problem('Not a local date', 'Write the shift date without a time'),
    weekday: problem('Weekday and date disagree', '{{date}} is a {{weekday}}'),
    swapped: problem('Day and month swapped', 'The other dates have {{order}}'),
    unclearDate: problem(
      'Day and month unclear',
      'This may be {{dates}}. Say which comes first'
    ),

    unclearMonth: problem('Month unclear', 'Say which date the first day is'),
    otherDay: problem(
      'Date and time disagree',
      'This cell holds another day. Write only the time'
    ),
    tooFarAhead: problem(
      'Too far ahead',
      'A date is in {{year}}. Check the year'
    ),
    endsBeforeStart: problem(
      'Dates out of order',
      'The end date is before the date'
    ),
    unknownCode: problem('Unknown code', 'Say what “{{code}}” means'),
    startsPastMidnight: problem(
      'Day unclear',
      'Write “{{hours}}” as a clock shows it, under the day on which it starts'
    ),
    otherDuty: problem(
      'Listed twice',
      'Row {{row}} says something else for {{date}}'
    ),
    gap: problem(
      '{{cause}}',
      'They have no seat {{way}} for the shift of {{date}}'
    ),
    stranded: problem(
      'No seat the other way',
      'This row is applied, and their old shift’s {{seat}} is released. Add a row for that direction'
    ),

    noTripForShift: problem(
      'No bus for that shift',
      '{{route}} has no trip {{way}} for {{shift}} that day'
    ),
    noPickupAt: problem(
      'No bus picks up at {{wanted}}',
      'That day’s buses set off at {{times}}'
    ),
    away: problem(
      'Away that day',
      'No import books it. If they are back, end the absence on their page'
    ),
    adminReleased: problem(
      'An admin released this seat',
      'That choice stands. Book it by hand to undo it'
    ),
    noTrip: problem(
      'No trip that day',
      '{{route}} has no trip {{way}} for this shift date'
    ),
    noTripAt: problem('No trip at {{wanted}}', 'Choose {{times}}'),
    severalTrips: problem('{{number}} trips that day', 'Choose {{times}}'),
    tripOver: problem('Trip is over', 'The {{time}} has already run'),
    tripFull: {
      cause: 'Trip full',
      hint_one: 'The only seat on the {{times}} is taken',
      hint_other: 'All {{count}} seats on the {{times}} are taken',
    },
    otherJourney: problem(
      'Listed twice',
      'Row {{row}} gives them another trip or stop for this date and direction'
    ),
    riderCancelled: problem(
      'The rider cancelled this trip',
      'Their own choice stands. They can book again in the app'
    ),
    tooLate: problem('Too late to change', 'Their {{seat}} has already left'),
    kept: problem('{{cause}}', 'Their own booking, the {{seat}}, is kept'),
    sincePreview: problem(
      '{{cause}}',
      'This changed after the preview. Upload the row again if it still holds'
    ),
    notSaved: problem(
      'Not saved',
      'Something went wrong on our side. Upload this row again'
    ),

    notAnEmail: problem(
      'Not an email address',
      'Write it as in name@company.example'
    ),
    emailInUse: problem(
      'Email in use',
      'This email address already has an account'
    ),
    emailTwice: problem('Listed twice', 'This email is also in row {{row}}'),
    personTwice: problem('Listed twice', 'This person is also in row {{row}}'),
    noEmailOrNumber: problem(
      'No email',
      'Give them an email or a staff number'
    ),
    emailOfAnother: problem('Email in use', 'It belongs to {{name}}'),
    likelyDuplicate: problem(
      'Probably has an account',
      '{{name}} is already here as {{knownAs}}. If that is them, update that account under Users. If not, give both a staff number'
    ),
    halfAName: problem(
      'Half a name',
      'To rename {{name}}, fill in both the first and the last name'
    ),
    badNumber: problem('Not a staff number', 'Use at most 40 characters'),
    roundedNumber: problem(
      'Rounded by Excel',
      'Format the column as text, and enter the numbers again'
    ),
    notAMobile: problem(
      'Not a mobile number',
      'Write it with its country code, or leave it empty'
    ),
    leaverRenumbered: problem(
      'Another staff number',
      'Their account has {{number}}. If they have left, deactivate them under Users'
    ),
    adminLeaves: problem('An admin’s account', 'Deactivate it under Users'),
    badName: problem('Name not accepted', '{{faults}}'),
    unknownRole: problem('Unknown role', 'Write {{roles}}'),
    roleFixed: problem(
      'Role can’t change here',
      'Their role is {{role}}. Change it under Users'
    ),
    stopNeedsRoute: problem('No route', 'A home stop needs a route'),
    notAHomeStop: problem('Not a home stop', 'This stop is at the workplace'),
    unknownManagerEmail: problem('Unknown manager', 'No user has this email'),
    unknownManagerName: problem(
      'Unknown manager',
      'Nobody has this name or staff number'
    ),
    namesakes: problem(
      'Several people have this name',
      'Give their staff number or email'
    ),
    managerLeft: problem(
      'Their manager has left',
      'Row {{row}} says so. Name someone else'
    ),
    deactivatedManager: problem(
      'Deactivated manager',
      'Name someone other than {{name}}'
    ),
    notAManager: problem('Not a manager', 'Give {{name}} the role Manager'),
    managerRow: problem('Their manager’s row has an error', 'Mend row {{row}}'),
  },
  keptBecause: {
    self: 'The rider chose differently',
    request: 'An approved request differs',
    admin: 'An admin booked differently',
    walk_on: 'A driver let them on',
  },
  gaps: {
    full: 'Trip full',
    no_trip: 'No bus for that shift',
    trip_cancelled: 'Trip cancelled',
    mistimed: 'Their own seat doesn’t fit',
    clash: 'Two shifts on one shift date',
    no_stop: 'No home stop',
    no_route: 'No route',
  },
  sincePreview: {
    dayChanged: 'Changed meanwhile',
    seatChanged: 'Their booking was changed or cancelled',
    accountChanged: 'Their account was changed',
  },
} as const;
