// The inbox, in Spanish.

import type { AppWords } from '../../translation';

export const inbox: AppWords['inbox'] = {
  title: 'Avisos',
  bell: 'Avisos',
  bellWithUnread: 'Avisos, {{count}} sin leer',
  unread: 'Sin leer',
  markAllRead: 'Marcar todos como leídos',
  showOlder: 'Ver anteriores',
  empty: 'Aún no hay avisos',
  emptyHelp: 'Aquí verás las novedades de tus viajes.',
  boardingChannel: 'Avisos mientras se muestra el código',
  trayChannel: 'Avisos de viajes',
};
