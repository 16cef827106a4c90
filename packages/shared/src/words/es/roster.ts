// A rider’s roster, in Spanish.

import type { Words } from '../translation';

export const roster: Words['roster'] = {
  title: 'Tus turnos y buses',
  titleWithGaps: 'A uno de tus turnos le falta bus',
  week: 'Semana del {{date}}',
  line: '{{days}}: {{text}}',
  duty: { off: 'libre', no_bus: 'sin bus' },
  released:
    'No necesitas bus, así que se anula cualquier plaza o espera del cuadrante',
  booked: { to_work: '{{time}} desde {{stop}}', to_home: 'vuelta {{time}}' },
  chosen: {
    to_work: 'Conservas tu ida de {{time, article}}',
    to_home: 'Conservas tu vuelta de {{time, article}}',
  },
  mistimed: {
    to_work: 'Tu ida de {{time, article}} no encaja con el turno',
    to_home: 'Tu vuelta de {{time, article}} no encaja con el turno',
  },
  missing: {
    to_work: 'Sin plaza de ida: {{reason}}',
    to_home: 'Sin plaza de vuelta: {{reason}}',
    both: 'Sin plazas: {{reason}}',
  },
  reason: {
    full: 'el bus está completo',
    waiting: 'el bus está completo y estás en lista de espera',
    no_trip: 'no hay bus a esa hora',
    trip_cancelled: 'el viaje se ha cancelado',
    clash: 'ese día tienes plaza para otro turno',
    no_stop: 'elige tu parada habitual en Perfil',
    no_route: 'no tienes línea',
    later: 'se reserva cuatro semanas antes',
    left: 'el bus ya ha salido',
    cancelled_by_rider: 'has anulado la reserva',
    released_by_admin: 'la oficina de transporte ha anulado la reserva',
    extra_trip: 'tienes un viaje extra en su lugar',
    away: 'estás ausente',
    opted_out: 'reservas por tu cuenta',
    not_needed: 'no hace falta',
  },
};
