// Profile, and setting the home pickup.

export const profile = {
  noRoute: 'No route yet',
  driver: 'Driver',
  password: 'Password',
  passwordUnset: 'Not set',
  language: {
    title: 'Language',
    message: 'Emails and text messages come in it too.',
  },
  appearance: {
    title: 'Appearance',
    system: 'System',
    light: 'Light',
    dark: 'Dark',
  },
  roster: {
    title: 'Book my rostered shifts',
    on: 'Turn it off if you drive',
    off: 'You book your own seats',
    stopTitle: 'Stop booking your shifts?',
    stopMessage:
      'The coming seats that your roster booked are given up, except for a shift that is under way. Seats that you chose yourself stay.',
    stopConfirm: 'Stop booking',
  },
  reminder: {
    title: 'Pickup reminder',
    help: 'It shows even with the app closed. A phone that is saving battery may show it late, so don’t use it as your alarm.',
    blocked: 'Notifications are off for Shiftline, so no reminder will show.',
    off: 'Off',
    before: '{{minutes}}\u00A0min before',
    notice: {
      to_work: 'Booked to work: pickup {{time}}',
      to_home: 'Booked home: pickup {{time}}',
      body: '{{place}}\nOpen Shiftline to check the live status.',
    },
  },
  signOut: {
    title: 'Sign out?',
    message:
      'Your trips aren’t affected. You need a connection to sign in and see them again.',
    unsent_one:
      '{{count}} change made without signal hasn’t been sent. It waits until you next sign in on this phone.',
    unsent_other:
      '{{count}} changes made without signal haven’t been sent. They wait until you next sign in on this phone.',
    confirm: 'Yes, sign out',
    stay: 'Stay signed in',
  },
  driverPrivacy:
    'Your location is shared only while your trip runs and this app is open.',
  home: {
    title: 'Home pickup',
    setOnMap: 'Set on map',
    unset: 'No home stop yet',
    unsetHint: 'Set one to book faster',
    distance: '{{distance}} from your home point',
    privacy:
      'Your location is read once, while the map is open. Only the pin you save is sent.',
    remove: 'Remove home point',
    removeTitle: 'Remove your home point?',
    removeMessage: 'The pin is deleted. Your home stop stays.',
    removeConfirm: 'Remove',
    pin: 'Home',
    instruction: 'Tap where you live, or hold the pin and drag it.',
    locate: 'Use my location',
    locating: 'Finding your location…',
    denied: 'Location is off for Shiftline, so place the pin yourself.',
    unavailable: 'Your location isn’t available, so place the pin yourself.',
    instruction_noMap: 'Use your location, or choose a stop.',
    denied_noMap: 'Location is off for Shiftline, so choose a stop.',
    unavailable_noMap: 'Your location isn’t available, so choose a stop.',
    stop: 'Home stop',
    stopHint: 'Drivers see this stop, never your home point.',
    placeFirst: 'Place the pin or choose a stop first.',
    savePin: 'Save the pin as my home point',
    savePin_noMap: 'Save this location as my home point',
    save: 'Save',
    saved: 'Home pickup saved',
  },
} as const;
