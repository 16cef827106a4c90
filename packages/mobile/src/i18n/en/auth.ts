// Signing in, and choosing a password.

export const auth = {
  name: 'Shiftline',
  tagline: 'Your seat to work and home.',
  email: 'Work email',
  emailExample: 'name@company.example',
  password: 'Password',
  signIn: 'Sign in',
  signOut: 'Sign out',
  useCode: 'Email me a code instead',
  codeHelp: 'New here, or forgot your password? Use a code.',
  reason: {
    refused: 'You were signed out. Sign in again to carry on.',
    unreadable:
      'Your saved sign\u2011in couldn’t be read. Reopen the app, or sign in again.',
  },
  code: {
    title: 'Check your email',
    sent: 'If {{email}} has an account, a code is on its way. It works for 10 minutes.',
    label: '6-digit code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way. Earlier ones no longer work.',
    help: 'No email? Check your spam folder. Ask your transport admin for an account if you have none.',
  },
  portal: {
    title: 'Admins use the web portal',
    message:
      'This app is for riders, drivers and managers. Routes, trips and people are managed at {{address}}',
    open: 'Open the portal',
  },
  newPassword: {
    setTitle: 'Set a password',
    changeTitle: 'Change password',
    firstTitle: 'Choose your password',
    firstMessage:
      'The password from your transport admin was temporary. Choose your own to carry on.',
    note: 'Saving it signs you out on every other phone.',
    label: 'New password',
    hint: 'At least {{count}} characters. A few words are easy to remember.',
    save: 'Save password',
    saved: 'Password saved',
  },
} as const;
