// What an import says of a sheet and its rows.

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
} as const;
