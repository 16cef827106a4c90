// The inbox. The notifications' own texts are shared with the server's mails.

export const inbox = {
  title: 'Inbox',
  bell: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  showOlder: 'Show older',
  empty: 'No notifications yet',
  emptyHelp: 'News of your trips appears here.',
  boardingChannel: 'Updates while the code is shown',
  trayChannel: 'Trip updates',
} as const;
