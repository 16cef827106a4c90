// The rider’s Home, in Spanish.

import type { AppWords } from '../../translation';

export const home: AppWords['home'] = {
  headline: {
    unknown: 'Tus viajes',
    none: 'Sin reservas',
    today_one: '{{count}} viaje hoy',
    today_other: '{{count}} viajes hoy',
    tomorrow_one: '{{count}} viaje mañana',
    tomorrow_other: '{{count}} viajes mañana',
    later_one: 'Viajas en {{count}} día',
    later_other: 'Viajas en {{count}} días',
  },
  nextTrip: '{{day}}\u00A0· {{direction}}',
  pickupAndArrival: 'recogida · llega {{time}}',
  scheduledPickup: 'recogida prevista',
  temporaryPlace: 'Punto de encuentro provisional',
  destination: { to_work: 'hasta {{stop}}', to_home: 'bajas en {{stop}}' },
  trackBus: 'Seguir bus',
  requestExtra: 'Pedir viaje extra',
  upcoming: 'Próximos',
  thisShift: 'Este turno',
  tonight: 'Esta noche',
  flaw: {
    no_way_home: 'Sin vuelta',
    no_way_in: 'Sin ida',
    home_first: 'La vuelta es anterior a la ida',
    home_early: 'La vuelta sale poco después de tu llegada',
    home_late: 'La vuelta sale más de 14 horas después de tu llegada',
  },
  mend: {
    to_work: 'Elegir la ida del {{day}}',
    to_home: 'Elegir la vuelta del {{day}}',
  },
  unconfirmed:
    'Puede que tu último cambio se haya guardado, pero aquí aún no se ve.',
  journey: { to_work: '{{from}}', to_home: '{{from}} – {{to}}' },
  tripCancelled: {
    to_work: '{{day}}: se ha cancelado tu ida de {{time, article}}.',
    to_home: '{{day}}: se ha cancelado tu vuelta de {{time, article}}.',
  },
  seatCancelled: {
    to_work:
      '{{day}}: la oficina de transporte ha anulado tu ida de {{time, article}}.',
    to_home:
      '{{day}}: la oficina de transporte ha anulado tu vuelta de {{time, article}}.',
  },
  rebook: 'Buscar otro',
  empty: {
    title: 'No tienes viajes previstos',
    message: 'Reserva una plaza y aquí verás la hora y el lugar de recogida.',
  },
};
