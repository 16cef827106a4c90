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
  codeHelp:
    'New here, or forgot your password? Use a code. No email? Ask your transport admin for a slip.',
  reason: {
    refused: 'You were signed out. Sign in again to carry on.',
    unreadable:
      'Your saved sign\u2011in couldn’t be read. Reopen the app, or sign in again.',
  },
  unsaved:
    'This phone can’t save your sign\u2011in. The app works for now, but you may have to sign in again after closing it.',
  code: {
    mail: {
      title: 'Check your email',
      sent: 'If {{email}} has an account, a code is on its way. It works for 10 minutes.',
      help: 'No email? Check your spam folder. Ask your transport admin for an account if you have none.',
    },
    text: {
      title: 'Check your text messages',
      sent: 'If your site sends texts and has your mobile number, a code is on its way. It works for 10 minutes.',
      help: 'No text? Ask your transport admin for a sign\u2011in slip.',
    },
    label: '6-digit code',
    backupLabel: 'Backup code',
    backupHelp:
      'The newest message from Shiftline has a long backup code. It works for 30 minutes, also after too many attempts.',
    useBackup: 'Use the backup code',
    useDigits: 'Use the 6-digit code',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{seconds}} s',
    resent: 'A new code is on its way. Earlier ones no longer work.',
  },
  slip: {
    title: 'Scan your sign-in slip',
    hint: 'Point at the code on your slip',
    checking: 'Signing you in',
    foreign:
      'That isn’t a sign\u2011in slip. Ask your transport admin for one.',
    deniedMessage:
      'Shiftline needs the camera to read your slip. It takes no photos. Without it, go back and type the slip’s sign\u2011in name and password.',
    unavailableMessage:
      'Close other apps that use it and try again, or go back and type the slip’s sign\u2011in name and password.',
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
    signInName: 'Next time, sign in as {{email}}',
    current: 'Current password',
    currentHint:
      'Forgot it? Sign in again with a code, or ask your transport admin for a slip.',
    temporaryHint: 'The temporary one on your slip.',
    label: 'New password',
    hint: 'At least {{count}} characters. A few words are easy to remember.',
    save: 'Save password',
    saved: 'Password saved',
    unconfirmed:
      'That couldn’t be confirmed, so your password may have changed. Save it again once you are online.',
  },
} as const;
