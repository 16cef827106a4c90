// Words of the inbox. Those of the notifications are shared with their mails.

export const inbox = {
  title: 'Notifications',
  bellWithUnread: 'Notifications, {{count}} unread',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  showOlder: 'Show older',
  empty: 'No notifications yet',
  emptyHelp:
    'News of your trips appears here. While the app is closed, it comes by email too.',
} as const;
