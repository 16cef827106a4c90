// The rider's past trips.

export const history = {
  earlier: 'Previous month',
  later: 'Next month',
  chooseMonth: 'Choose a month',
  checkedIn: 'Checked in {{time}}',
  remark: {
    cut_short: 'Trip cut short',
    trip_cancelled: 'Trip cancelled',
    left_early: 'The bus left early, so not counted',
    excused: 'Excused, so not counted',
    released: {
      admin: 'Released by the transport admin',
      absence: 'Released while you were away',
      roster: 'Released by your roster',
      request: 'Replaced by an extra trip',
      deactivation: 'Released while your account was off',
      driver: 'Taken back by the driver',
      bus_failed: 'Changed to another bus',
    },
  },
  explained: {
    cut_short: 'This trip was cut short before its last stop.',
    trip_cancelled: 'This trip was cancelled.',
    left_early:
      'The bus left early, so this no-show isn’t counted against you.',
    excused: 'This no-show is excused, and isn’t counted against you.',
    released: {
      admin: 'The transport admin released this seat.',
      absence: 'This seat was released because you were away.',
      roster: 'Your roster no longer needed this seat.',
      request: 'An approved extra trip replaced this seat.',
      deactivation: 'This seat was released when your account was deactivated.',
      driver: 'The driver had let you on, and took that back.',
      bus_failed: 'This bus couldn’t take you, so your seat moved to another.',
    },
  },
  ride: {
    status: 'Status',
    busLeft: 'The bus left your stop',
    early: '{{time}}, {{minutes}}\u00A0min early',
    checkedIn: 'Checked in',
    moved: 'Your seat has moved to another trip.',
  },
  neverRan: 'Did not run',
  empty: {
    title: 'No trips in {{month}}',
    message: 'Trips show here once they are over. Try another month.',
  },
} as const;
