// The rider's past trips.

export const history = {
  earlier: 'Previous month',
  later: 'Next month',
  chooseMonth: 'Choose a month',
  checkedIn: 'Checked in {{time}}',
  tripCancelled: 'Trip cancelled',
  neverRan: 'Did not run',
  empty: {
    title: 'No trips in {{month}}',
    message: 'Trips show here once they are over. Try another month.',
  },
} as const;
