// Words that several screens share.

export const common = {
  back: 'Back',
  close: 'Close',
  done: 'Done',
  cancel: 'Cancel',
  retry: 'Try again',
  loading: 'Loading',
  showTyped: 'Show what you typed',
  hideTyped: 'Hide what you typed',
  leaving: {
    message: 'It hasn’t been sent.',
    confirm: 'Discard',
    dismiss: 'Keep editing',
  },

  noConnection: 'No connection',
  lostReply: {
    checking: 'That couldn’t be confirmed. Checking…',
    unconfirmed:
      'That couldn’t be confirmed. We’ll check once you are back online.',
    saved: 'Your last change went through.',
    notSaved: 'Your last change didn’t go through. Try again.',
  },
  checkSignal: 'Check your signal or Wi-Fi.',
  loadFailed: 'This didn’t load',
  unexpected: 'Something went wrong. Try again.',
  offline: 'Offline',
  connecting: 'Connecting',
  updatedAt: '{{state}}, updated {{time}}',
  updatedOn: '{{state}}, updated {{time}} on {{day}}',

  openInMaps: 'Open in maps',
  linkFailed: 'No app on this phone can open that link.',
  call: {
    title: 'Someone to call',
    deskPhone: 'Call the transport desk',
    emergencyPhone: 'Call the emergency number',
    failed: 'This device can’t make calls. The number is {{number}}.',
  },
  openSettings: 'Open settings',
  settingsFailed: 'Open your phone’s settings and choose Shiftline.',
  locationSettingsFailed: 'Open your phone’s settings and choose Location.',
  noMap: 'This app version has no map.\nStops and times still work.',
  sheetDetails: 'Details',
  scanToBoard: 'Scan to board',
  yourStop: 'Your stop',
  metres: '{{value}}\u00A0m',
  kilometres: '{{value}}\u00A0km',
  decimalMark: '.',

  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',
  weekdayTime: '{{weekday}}\u00A0{{time}}',
  /** A shift whose own name has `word` in it is shown by that name alone. */
  shift: { named: '{{name}} shift', word: 'shift' },

  tabs: {
    Home: 'Home',
    Trips: 'Trips',
    Approvals: 'Approvals',
    History: 'History',
    Profile: 'Profile',
    Today: 'Today',
  },
  tabPosition: '{{name}}, tab, {{position}} of {{total}}',
  tabWithBadge: '{{name}}, tab, {{position}} of {{total}}, {{count}} waiting',
  direction: { to_work: 'To\u00A0work', to_home: 'To\u00A0home' },
  bookingStatus: {
    booked: 'Booked',
    cancelled: 'Cancelled',
    attended: 'Attended',
    no_show: 'No-show',
  },
  tripStatus: {
    scheduled: 'Scheduled',
    started: 'Running',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
} as const;
