// The texts of mail. A notification's own words are in notices.ts.

export const mail = {
  sentTo: 'Sent to {{name}} by Shiftline for {{organisation}}.',
  code: {
    subject: '{{code}} is your Shiftline code',
    heading: 'Your sign-in code',
    text: '{{code}} is your Shiftline code. Never pass it on. If it is refused, use the backup code {{backupCode}}',
    use: 'Enter it in Shiftline within {{minutes}} minutes. It works once.',
    backup:
      'If it is refused, use this backup code within {{minutes}} minutes:\n{{backupCode}}',
    warning:
      'If you didn’t ask for it, ignore this email. Never pass a code on, not even to your transport admin.',
  },
  invitation: {
    subject: 'Your Shiftline account at {{organisation}}',
    heading: 'Welcome to Shiftline',
    ready:
      '{{organisation}} runs its staff shuttles with Shiftline, and your account is ready. {{purpose}}',
    purpose: {
      rider:
        'Book your seat to work and home, see when and where to board, and follow your bus on the map.',
      manager:
        'Book your seat to work and home, and approve your team’s extra trips.',
      driver:
        'See your trips, stops and passengers, and show the code that riders scan to board.',
      admin:
        'Set up routes, vehicles, people and trips, and follow each day’s service.',
    },
    inApp:
      'Open the Shiftline app on your phone, enter {{email}} and ask for a sign-in code. You can set a password afterwards.',
    inPortal:
      'Open the portal, enter {{email}} and ask for a sign-in code. You can set a password afterwards.',
    link: 'Open the portal',
  },
  duty: {
    broken_down: 'Breakdown: {{trips}}',
    broken_down_withdrawn: 'Going on after all: {{trips}}',
    safety: 'Safety report: {{trips}}',
    safety_withdrawn: 'Safety report taken back: {{trips}}',
    not_started: 'Not started: {{trips}}',
    needsBus_one: '{{count}} rider needs a bus: {{when}}',
    needsBus_other: '{{count}} riders need a bus: {{when}}',
    taxiNotNeeded_one: '{{count}} rider no longer needs a taxi: {{when}}',
    taxiNotNeeded_other: '{{count}} riders no longer need a taxi: {{when}}',
    riderCount_one: '{{count}} rider',
    riderCount_other: '{{count}} riders',
    byDriver: 'The driver reported this at {{time}}.',
    byRider:
      'A rider reported this at {{time}}. Their name and words are in the portal.',
    overdue: 'It is {{minutes}} min overdue.',
    delayReported: 'The driver has reported a delay.',
    riders: 'Riders waiting: {{waiting}}. On board: {{onBoard}}.',
    crew: 'Driver: {{driver}}. Vehicle: {{plate}}.',
    link: 'Open in the portal',
    footnote:
      'Urgent problems go to the duty addresses in Settings, or else to every admin.',
  },
  notice: {
    subject: '{{title}}: {{when}}',
    text: 'Shiftline: {{title}}\n{{body}}',
    textEnding: '… More in the app',
    reviewRequests: 'Review requests',
    decideInApp: 'Decide it under Approvals in the app',
    detailsInApp: 'The app shows each trip in full',
    footnote:
      'This comes by email because the app on your phone hasn’t shown it.',
  },
} as const;
