// Days away.

export const away = {
  title: 'Days away',
  intro:
    'Your seats on these days go to others, and no shift sheet books you. You don’t need to say why.',
  firstDay: 'First day',
  lastDay: 'Last day',
  nightShift: 'A night shift counts on the day that you set out for it.',
  noSeats: 'You have no seats on these days.',
  releases_one: '{{count}} seat will be released.',
  releases_other: '{{count}} seats will be released.',
  submit: 'Mark as away',
  saved: 'Away {{dates}}',
  noneReleased: 'No seat was released.',
  released_one: '{{count}} seat was released.',
  released_other: '{{count}} seats were released.',
  tooLate_one: 'Too late to release {{count}} seat',
  tooLate_other: 'Too late to release {{count}} seats',
  cutOff_one:
    'Cancelling closes {{minutes}} min before departure, so this seat stays booked. The transport desk can still release it.',
  cutOff_other:
    'Cancelling closes {{minutes}} min before departure, so these seats stay booked. The transport desk can still release them.',
  planned: 'You’re away',
  end: {
    label: 'End',
    spoken: 'End: {{dates}}',
    title: 'End this absence?',
    message:
      'Your rostered shifts are booked again where there is room. Book any other seat under Trips.',
    confirm: 'End absence',
    keep: 'Stay away',
  },
} as const;
