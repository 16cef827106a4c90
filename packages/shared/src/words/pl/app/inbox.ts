// The inbox, in Polish.

import type { AppWords } from '../../translation';

export const inbox: AppWords['inbox'] = {
  title: 'Wiadomości',
  bell: 'Wiadomości',
  bellWithUnread: 'Wiadomości, nieprzeczytane: {{count}}',
  unread: 'Nieprzeczytana',
  markAllRead: 'Oznacz wszystkie jako przeczytane',
  showOlder: 'Pokaż starsze',
  empty: 'Brak wiadomości',
  emptyHelp: 'Tu pojawią się informacje o Twoich kursach.',
  boardingChannel: 'Informacje podczas pokazywania kodu',
  trayChannel: 'Informacje o kursach',
};
