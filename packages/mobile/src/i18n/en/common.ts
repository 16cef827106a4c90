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

  noConnection: 'No connection',
  checkSignal: 'Check your signal or Wi-Fi.',
  loadFailed: 'This didn’t load',
  unexpected: 'Something went wrong. Try again.',
  offline: 'Offline',
  connecting: 'Connecting',
  updatedAt: '{{state}}, updated {{time}}',
  updatedOn: '{{state}}, updated {{time}} on {{day}}',

  openInMaps: 'Open in maps',
  linkFailed: 'No app on this phone can open that link.',
  openSettings: 'Open settings',
  settingsFailed: 'Open your phone’s settings and choose Shiftline.',
  noMap: 'This version of the app has no map. Stops and times still work.',
  scanToBoard: 'Scan to board',
  yourStop: 'Your stop',
  metres: '{{value}}\u00A0m',
  kilometres: '{{value}}\u00A0km',

  yesterday: 'Yesterday',
  today: 'Today',
  tomorrow: 'Tomorrow',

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
  direction: { to_work: 'To work', to_home: 'To home' },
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
