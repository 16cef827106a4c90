// Lines of the activity record, by subject. Each leaves out who did it.

const COVERED = 'Put {{replacement}} in place of {{name}} {{dates}}: {{work}}';

export const activity = {
  trip: {
    added: 'Added {{trips}}',
    changed: 'Changed {{trips}}: {{changes}}',
    reassigned: 'Gave {{trips}} to {{driver}} in place of {{former}}',
    cancelled: 'Cancelled {{trips}}',
    cancelledWithSeats: 'Cancelled {{trips}}, and the seats of {{riders}}',
    started: 'Started {{trips}}',
    ended: 'Ended {{trips}}',
    cutShort: 'Cut {{trips}} short',
    reportAnswered: 'Answered {{name}}’s report about {{trips}}: “{{answer}}”',
    reportClosed: 'Closed {{name}}’s report about {{trips}}',
    autoClosed: 'Ended {{trips}}, which had been running for {{hours}} hours',
    markedOnBoard: 'Marked {{rider}} as on board {{trips}}',
    markedAbsent: 'Marked {{rider}} as not on board {{trips}}',
  },
  booking: {
    booked: 'Booked {{riders}} on {{trips}}',
    moved: 'Moved {{riders}} from {{trips}} to {{targets}}',
    released: 'Released {{riders}} from {{trips}}',
    excused: 'Excused {{riders}} for missing {{trips}}',
    counted: 'Stopped excusing {{riders}} for missing {{trips}}',
  },
  request: {
    approved: 'Approved {{rider}}’s extra trip on {{date}} at {{time}}',
    declined: 'Declined {{rider}}’s extra trip on {{date}} at {{time}}',
    taxi: 'Arranged a taxi for {{rider}} on {{date}} at {{time}}',
    seated: 'Booked a seat for {{rider}}’s extra trip on {{date}} at {{time}}',
  },
  route: {
    added: 'Added route {{name}}',
    edited: 'Edited route {{name}}: {{edits}}{{seats}}',
    archived: 'Archived route {{name}}',
    deleted: 'Deleted route {{name}}',
    restored: 'Restored route {{name}}',
    stopClosed:
      'Closed {{stop}} on {{route}} ({{dates}}), with {{instead}} in its place{{seats}}',
    closureChanged:
      'Changed the closure of {{stop}} on {{route}}: now {{dates}}, was {{before}}{{seats}}',
    reopened:
      'Removed the closure of {{stop}} on {{route}} ({{dates}}){{seats}}',
    partlyApplied:
      'Couldn’t bring some trips in line with their route’s stops. Check its coming trips',
  },
  vehicle: {
    added: 'Added vehicle {{name}}',
    changed: 'Changed vehicle {{from}} to {{to}}',
    archived: 'Archived vehicle {{name}}',
    deleted: 'Deleted vehicle {{name}}',
    restored: 'Restored vehicle {{name}}',
    covered: COVERED,
  },
  user: {
    added: 'Added {{role}} {{name}}',
    changed: 'Changed {{name}}: {{changes}}',
    deactivated: 'Deactivated {{name}}',
    deactivatedAndChanged: 'Deactivated {{name}}, and changed {{changes}}',
    reactivated: 'Reactivated {{name}}',
    reactivatedAndChanged: 'Reactivated {{name}}, and changed {{changes}}',
    assigned: 'Set {{assignments}} for {{people}}',
    notAssigned:
      'Couldn’t set the route or manager of {{people}}. Assign them again',
    rostered: 'Changed {{name}}’s roster on {{date}} from {{from}} to {{to}}',
    away: 'Marked {{name}} as away ({{dates}})',
    back: 'Ended {{name}}’s absence ({{dates}})',
    covered: COVERED,
    invited: 'Invited {{name}} again',
    passwordIssued: 'Issued a temporary password to {{name}}',
  },
  timetable: {
    added:
      'Added the timetable of {{route}} at {{time}} ({{driver}}, {{plate}})',
    changed:
      'Changed the timetable of {{route}} at {{time}} {{dates}}: {{changes}}{{seats}}',
    removed:
      'Removed the timetable of {{route}} at {{time}} ({{driver}}, {{plate}}){{seats}}',
    partlyApplied:
      'Couldn’t bring some trips in line with the closures and settings. Check the coming trips',
    rosterPartlyApplied:
      'Couldn’t bring some seats in line with the roster. Check the coming weeks there',
    shiftAdded: 'Added the shift {{name}} ({{hours}})',
    shiftChanged: 'Changed the shift {{name}}: {{changes}}',
    shiftRemoved: 'Removed the shift {{name}} ({{hours}})',
    closureAdded: 'Added the closure “{{name}}” ({{dates}}){{seats}}',
    closureRemoved: 'Removed the closure “{{name}}” ({{dates}})',
  },
  import: {
    applied:
      'Imported {{file}}: {{added}}, {{changed, number}} changed, {{ended}}, {{faulty}} to look at',
  },
  announcement: {
    toRiders: 'Announced to the riders of {{name}}: “{{message}}”',
    toEveryone: 'Announced to everyone: “{{message}}”',
  },
  settings: { changed: 'Changed the settings: {{changes}}' },
} as const;

/** The parts of a line that says what an edit changed. */
export const changes = {
  fromTo: '{{field}} from {{from}} to {{to}}',
  setTo: 'the {{field}} to {{to}}',
  none: 'none',
  on: 'on',
  off: 'off',
  ownMailbox: 'their own',
  stopsAdded: 'added {{stops}}',
  stopsRemoved: 'removed {{stops}}',
  stopsChanged: 'changed {{stops}}',
  stopReplaced: '{{stop}} (replaced by {{to}})',
  ofStop: '{{stop}} ({{changes}})',
  bothWays: '{{name}} in both directions',
  renamed: 'renamed it {{name}}',
  paired: 'chose its return route',
  unpaired: 'unpaired it',
  fromDate: 'from {{date}}',
  forDates: 'for {{dates}}',
  replacedPlan: 'replacing the change planned for {{date}}',
  seats: '. Seats: {{kept, number}} kept, {{moved, number}} moved',
  seatsLost:
    '. Seats: {{kept, number}} kept, {{moved, number}} moved, {{lost, number}} lost by {{riders}}',
  shiftDate: {
    automatic: 'automatic',
    dayBefore: 'the day before',
    sameDay: 'the same day',
    dayAfter: 'the day after',
  },
  field: {
    name: 'name',
    email: 'email',
    staffNumber: 'staff number',
    mobile: 'mobile',
    language: 'language',
    role: 'role',
    route: 'route',
    manager: 'manager',
    homeStop: 'home stop',
    stopTime: 'time',
    meetingPoint: 'meeting point',
    coordinates: 'coordinates',
    atWorkplace: 'workplace stop',
    position: 'number',
    mailbox: 'mailbox',
    departure: 'departure',
    hours: 'hours',
    codes: 'codes',
    weekdays: 'days',
    firstDay: 'first day',
    lastDay: 'last day',
    shiftDate: 'shift date',
    driver: 'driver',
    bus: 'bus',
    timezone: 'timezone',
    bookingCutoff: 'booking cut-off',
    cancelCutoff: 'cancelling cut-off',
    deskPhone: 'desk’s phone number',
    emergencyPhone: 'emergency number',
    dutyEmails: 'duty addresses',
    walkOns: 'walk-ons',
    nightShiftEnd: 'end of the night shift',
    positionRetention: 'days that positions are kept',
  },
} as const;
