// Words that several screens share, in Spanish.

import type { AppWords } from '../../translation';

export const common: AppWords['common'] = {
  back: 'Atrás',
  close: 'Cerrar',
  done: 'Listo',
  cancel: 'Cancelar',
  retry: 'Reintentar',
  loading: 'Cargando',
  showTyped: 'Mostrar lo escrito',
  hideTyped: 'Ocultar lo escrito',
  leaving: {
    message: 'No se ha enviado.',
    confirm: 'Descartar',
    dismiss: 'Seguir editando',
  },

  noConnection: 'Sin conexión',
  lostReply: {
    checking: 'No se ha podido confirmar. Comprobando…',
    unconfirmed:
      'No se ha podido confirmar. Lo comprobaremos cuando tengas conexión.',
    saved: 'Tu último cambio se ha guardado.',
    notSaved: 'Tu último cambio no se ha guardado. Vuelve a intentarlo.',
  },
  checkSignal: 'Comprueba la cobertura o el wifi.',
  loadFailed: 'No se ha podido cargar',
  unexpected: 'Algo ha fallado. Vuelve a intentarlo.',
  offline: 'Sin conexión',
  connecting: 'Conectando',
  updatedAt: '{{state}}, datos de {{time, article}}',
  updatedOn: '{{state}}, datos del {{day}}, {{time}}',

  openInMaps: 'Navegar',
  linkFailed: 'Ninguna app de este móvil puede abrir el enlace.',
  call: {
    title: 'Teléfonos de ayuda',
    deskPhone: 'Llamar a la central',
    emergencyPhone: 'Llamar a emergencias',
    failed: 'Este dispositivo no puede llamar. El número es {{number}}.',
  },
  openSettings: 'Abrir ajustes',
  settingsFailed: 'Abre los ajustes del móvil y elige Shiftline.',
  locationSettingsFailed: 'Abre los ajustes del móvil y elige Ubicación.',
  noMap:
    'Esta versión de la app no tiene mapa.\nLas paradas y las horas sí funcionan.',
  sheetDetails: 'Detalles',
  scanToBoard: 'Validar viaje',
  yourStop: 'Tu parada',
  metres: '{{value}}\u00A0m',
  kilometres: '{{value}}\u00A0km',
  decimalMark: ',',

  yesterday: 'Ayer',
  today: 'Hoy',
  tomorrow: 'Mañana',
  weekdayTime: '{{weekday}}\u00A0{{time}}',
  shift: { named: 'Turno {{name}}', word: 'turno' },

  tabs: {
    Home: 'Inicio',
    Trips: 'Viajes',
    Approvals: 'Solicitudes',
    History: 'Historial',
    Profile: 'Perfil',
    Today: 'Hoy',
  },
  tabPosition: '{{name}}, pestaña, {{position}} de {{total}}',
  tabWithBadge:
    '{{name}}, pestaña, {{position}} de {{total}}, {{count}} en espera',
  direction: { to_work: 'Al\u00A0trabajo', to_home: 'A\u00A0casa' },
  bookingStatus: {
    booked: 'Reservado',
    cancelled: 'Anulado',
    attended: 'Realizado',
    no_show: 'Falta',
  },
  tripStatus: {
    scheduled: 'Previsto',
    started: 'En ruta',
    completed: 'Finalizado',
    cancelled: 'Cancelado',
  },
};
