// What a rider reads when a ride doesn't go to plan, and when reporting that.

export const trouble = {
  delayed: 'Your bus is delayed',
  delayedBy: 'Delayed about {{minutes}}\u00A0min',
  delayedPill: 'Delayed',
  notLeft: 'Hasn’t left yet',
  noNews: 'No news of your bus',
  noNewsDetail: 'It was due to leave at {{time}}, and your phone is offline',
  lateToLeave: '{{minutes}}\u00A0min late · was due to leave at {{time}}',
  notLeftAndLate: 'Hasn’t left yet · {{minutes}}\u00A0min late',
  reportedAt: 'The driver reported it at {{time}}',
  reliefSent: 'Relief bus {{plate}} is being sent',
  deskTold: {
    title: 'The transport desk has been told',
    waiting:
      'We’ll tell you here when another bus is on its way. This won’t count as a no\u2011show.',
    onBoard:
      'Follow the driver’s instructions. We’ll tell you here when another bus is on its way.',
  },
  cutShort: {
    waiting: 'Your {{time}} seat is released. This isn’t a no\u2011show.',
    onBoard:
      'It ended before its last stop. If you still need a ride, ask the transport desk.',
  },
  moved: 'Your seat is now on this bus, with pickup at {{time}}.',
  nextBus: 'Next bus: {{time}}',
  nextDaysBus:
    'Your seat can’t move to the next day’s bus. Ask its driver or the transport desk.',
  noNextBus: 'No later bus has a seat',
  requestInstead: 'Request an extra trip',
  giveUp: 'Give up my seat',

  report: {
    title: 'Report a problem',
    kind: {
      not_picked_up: 'I wasn’t picked up',
      was_on_board: 'I was on this bus',
      lost_item: 'I left something on the bus',
      safety: 'I felt unsafe',
      other: 'Something else',
    },
    question: {
      not_picked_up: 'Where and when did you wait? (optional)',
      was_on_board: 'Why weren’t you checked in? (optional)',
      lost_item: 'What is it, and where did you sit?',
      safety: 'What happened? (optional)',
      other: 'What happened?',
    },
    needsNote: 'Write a few words, so that the desk can help.',
    inDanger:
      'If you are in danger now, call for help. Don’t wait for an answer here.',
    privacy:
      'Only the transport desk sees your report and your name. The driver doesn’t, and your location isn’t sent.',
    send: 'Send report',
    sent: 'Report sent. We’ll tell you when the desk answers.',
    discard: 'Discard this report?',
    yours_one: 'Your report',
    yours_other: 'Your reports',
    sentAt: '{{day}}, {{time}}',
    answeredAt: 'Transport desk · {{day}}, {{time}}',
    status: {
      open: 'Sent',
      answered: 'Answered',
      closed: 'Closed',
      withdrawn: 'Taken back',
    },
    withdraw: 'Take back',
    withdrawTitle_one: 'Take back this report?',
    withdrawTitle_other: 'Take back your {{count}} open reports of this kind?',
    withdrawConfirm: 'Yes, take back',
    notLoaded: 'Reports that you have sent couldn’t be loaded.',
  },
} as const;
