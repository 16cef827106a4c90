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
    },
    inApp:
      'Open the Shiftline app on your phone, enter {{email}} and ask for a sign-in code. You can set a password afterwards.',
  },
  notice: {
    subject: '{{title}}: {{when}}',
    text: 'Shiftline: {{title}}\n{{body}}',
    textEnding: '… More in the app',
    decideInApp: 'Decide it under Approvals in the app',
    detailsInApp: 'The app shows each trip in full',
    footnote:
      'This comes by email because the app on your phone hasn’t shown it.',
  },
} as const;
