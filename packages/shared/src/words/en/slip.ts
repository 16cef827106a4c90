// A sign-in slip. It quotes the labels of the app's Sign in screen.

export const slip = {
  signInName: 'Sign-in name (type it as Work email)',
  password: 'Temporary password',
  useBy: 'Use by',
  date: '{{date}} {{year}}',
  steps:
    'Open the Shiftline app, tap {{button}} and choose your own password. Show this slip to nobody else.',
  button: 'Scan your sign-in slip',
} as const;
