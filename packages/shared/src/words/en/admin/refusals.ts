// Adds the refusals that only an admin can get.

import { refusals as everyones } from '../refusals';

export const refusals = {
  ...everyones,
  not_found: {
    ...everyones.not_found,
    closure: 'Closure not found',
    driver: 'Driver not found',
    import: 'Import not found',
    manager: 'Manager not found',
    timetable: 'Timetable not found',
    vehicle: 'Vehicle not found',
  },
  invalid: {
    ...everyones.invalid,
    noFile: 'Send one file as multipart form data, in the field “file”',
    oldTimezone:
      'The name {{timezone}} is out of use. Choose another city in the same timezone',
    splitsNight:
      'Choose a time after {{time}}, or a bus home from {{shift}} could count towards the next day',
    stopNotOnTheirRoute: 'That stop isn’t on their route',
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
  },
  too_large: {
    ...everyones.too_large,
    gridCells:
      'This grid has more than {{cells, number}} cells under its days. Split it by month or by team',
    upload:
      'The file is larger than {{megabytes}} MB. Split it into smaller files',
    unpacked:
      'The workbook unpacks to more than {{megabytes}} MB. Copy the rows you need into a new workbook and upload that',
    heavy:
      'The workbook takes too much time or memory to read. Copy the rows you need into a new workbook and upload that',
    rows: 'The sheet has more than {{rows, number}} rows. Split it into smaller files',
  },

  // Signing in
  use_phone:
    'This portal is for transport admins. Sign in with the Shiftline app on your phone',

  // Seats
  attendance_recorded: 'Attendance is already recorded for {{riders}}',
  seat_moved:
    'Nothing was changed, because someone has meanwhile moved {{riders}} to {{trips}}',

  // Boarding
  other_trip_running: {
    ...everyones.other_trip_running,
    drivers: 'End this driver’s running trip first',
  },

  // Problems
  not_a_no_show: 'No no-show is recorded for {{riders}}',

  // Trips and timetables
  trip_over: {
    ...everyones.trip_over,
    reassign:
      'Nothing was changed, because a trip that is cancelled or over can’t get another driver: {{trips}}',
  },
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
    ...everyones.double_booked,
    riders:
      '{{riders}} would have two seats in one direction for the same shift. Move or release them from {{trips}} first',
    justNow:
      'A rider has just booked another seat for that shift. Try again to see who',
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
    ...everyones.stop_closed,
    already:
      '{{stop}} is already closed ({{dates}}). Change that closure first.',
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
    days: '{{place}} has no day filled in for anyone. Write each person’s shifts under the days and upload it again',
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
