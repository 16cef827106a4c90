// Waiting for a seat on a full trip.

export const waitlist = {
  title: 'Waiting for a seat',
  // Hermes has no plural rules for ordinals.
  place: { first: '1st', second: '2nd', third: '3rd', later: 'no. {{place}}' },
  inLine: '{{place}} in line',
  wouldBe: 'You would be {{place}} in line',
  youAre: 'You are {{place}} in line',
  promise: {
    sameDay: 'If a seat frees up by {{time}}, we book it and tell you.',
    dayBefore:
      'If a seat frees up by {{time}} the day before, we book it and tell you.',
    earlier:
      'If a seat frees up by {{time}} on {{day}}, we book it and tell you.',
  },
  replaces: 'Until then you keep your seat on the {{time}}, {{day}}.',
  join: 'Join the waiting list',
  leave: {
    action: 'Stop waiting',
    title: 'Give up your place in line?',
    confirm: 'Yes, stop waiting',
    keep: 'Keep my place',
  },
  joined: 'You are {{place}} in line. You have no seat on this bus yet.',
  left: 'You have left the waiting list',
  howLong: {
    title: 'How long do you want to wait?',
    until: 'Until {{time}}, {{day}}',
    rested: 'You know before you sleep whether you have a seat',
    closing: 'When booking closes. You may get the seat while you sleep',
  },
  otherBus: {
    to_work: '{{time}} also gets you there',
    to_home: '{{time}} also gets you home',
    arrives: 'Arrives {{time}}',
  },
} as const;
