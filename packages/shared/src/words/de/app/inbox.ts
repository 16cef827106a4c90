// The inbox, in German.

import type { AppWords } from '../../translation';

export const inbox: AppWords['inbox'] = {
  title: 'Mitteilungen',
  bell: 'Mitteilungen',
  bellWithUnread: 'Mitteilungen, {{count}} ungelesen',
  unread: 'Ungelesen',
  markAllRead: 'Alle als gelesen markieren',
  showOlder: 'Ältere anzeigen',
  empty: 'Noch keine Mitteilungen',
  emptyHelp: 'Hier erscheint Neues zu Ihren Fahrten.',
  boardingChannel: 'Neues, während der Code gezeigt wird',
  trayChannel: 'Neues zu Fahrten',
};
