// Trips and booking, in Spanish.

import type { AppWords } from '../../translation';

export const booking: AppWords['booking'] = {
  book: 'Reservar',
  switch: 'Cambiar',
  spoken: {
    book: 'Reservar {{time}}, {{day}}',
    switch: 'Cambiar a {{time, article}}, {{day}}',
    book_bus: 'Reservar {{time}}, {{day}}, bus {{plate}}',
    switch_bus: 'Cambiar a {{time, article}}, {{day}}, bus {{plate}}',
    bookHome: 'Reservar la vuelta',
    bookedDay: '{{day}}, con reserva',
  },
  directionLabel: 'Sentido',
  dayLabel: 'Día',
  pickupAt: 'Recogida {{time}}',
  dropOffAt: 'Bajada {{time}}',
  stopClosed: '{{stop}}: parada cerrada',
  fromStop: 'Desde {{stop}}',
  endsShift: 'Tras el turno del {{weekday}}',
  endsNightShift: 'Tras el turno de noche del {{weekday}}',
  chooseStop: 'Elige tu parada',
  seatsLeft_one: '{{count}} plaza libre',
  seatsLeft_other: '{{count}} plazas libres',
  noTripsThatDay: 'Sin viajes',
  notLoaded: 'Aún sin cargar. Este día necesita conexión.',
  noMoreTrips: 'Hoy no hay más viajes',
  noTrips: {
    title: 'Sin viajes en los próximos 7 días',
    message: 'Si necesitas viajar, pide un viaje extra.',
  },
  homeStop: {
    title: 'Elige tu parada habitual',
    message: 'Para reservar con un toque',
  },
  noRoute: {
    title: 'Aún no tienes línea',
    ask: 'Pide a la oficina de transporte que te asigne una.',
    askByName:
      'Pídesela a {{fullName}}, de la oficina de transporte.\n{{email}}',
  },

  obstacle: {
    full: 'Completo',
    closed: 'Cerrado',
    not_open_yet: 'Aún no abre',
    cancelled: 'Cancelado',
    seat_fixed: 'Sin cambio',
    already_rode: 'Ya has viajado',
  },
  why: {
    full: 'No quedan plazas. Si alguien anula, se libera una.',
    closed: 'Las reservas cierran {{minutes}} minutos antes de la salida.',
    not_open_yet: 'Apertura de reservas: {{day}}, {{time}}.',
    cancelled: 'Este viaje se ha cancelado. Elige otro.',
    seat_fixed: 'Tu otra plaza de este turno ya no se puede cambiar.',
    already_rode: 'Ya has viajado en este sentido en este turno.',
    noStop: 'Toca la parada donde vas a subir.',
    tooLate:
      'Solo se puede anular hasta {{minutes}} minutos antes de la salida.',
    checkedIn: 'Ya has validado este viaje.',
  },

  gone: {
    title: 'Este viaje no está disponible',
    message: 'Se ha suprimido o no es de tu línea.',
  },
  detail: {
    title: 'Viaje',
    choosing: 'Parada que eliges',
    pickup: 'Recogida',
    dropOff: 'Bajada',
    summary: 'Recogida {{time}} en {{stop}}',
    homeStop: 'Tu parada habitual',
    boardHere: 'Subes aquí',
    getOffHere: 'Bajas aquí',
    nearest: 'Usar la parada más cercana',
    noLocation: 'Tu ubicación no está disponible. Toca tu parada en la lista.',
    noDropOff: 'Toca la parada donde vas a bajar.',
    addTripHome: 'Añadir la vuelta',
    tripHome: '{{when}} desde {{stop}}',
    bookTrips_one: 'Reservar {{count}} viaje',
    bookTrips_other: 'Reservar {{count}} viajes',
    switchNote: 'Sustituye a tu plaza de {{time, article}}, {{day}}.',
    findAnother: 'Elegir otro viaje',
    changeStop: 'Cambiar parada',
    keepStop: 'Mantener parada',
  },
  giveUp: {
    title: '¿Cambiar al de {{time, article}}?',
    message: 'Dejas tu plaza de {{time, article}}, {{day}}.',
    message_final:
      'Dejas tu plaza de {{time, article}}, {{day}}, y no podrás recuperarla.',
    confirm: 'Sí, cambiar',
  },
  otherLeg: {
    title: {
      to_work: '¿Cambiar también la ida?',
      to_home: '¿Cambiar también la vuelta?',
    },
    message:
      'Sigues en el de {{time, article}}, {{day}}. Con tu nuevo viaje encaja este: {{next}}.',
    message_final:
      'Sigues en el de {{time, article}}, {{day}}. Con tu nuevo viaje encaja este: {{next}}. No podrás deshacer el cambio.',
    confirm: 'Cambiar a {{next}}',
    keep: 'Mantener {{time}}',
    failed:
      'Se ha cambiado un sentido, pero sigues en el de {{time, article}}, {{day}}: {{reason}}',
    misfit: {
      to_work:
        'Cambio hecho, pero tu ida de {{time, article}} ({{day}}) ya no encaja.',
      to_home:
        'Cambio hecho, pero tu vuelta de {{time, article}} ({{day}}) ya no encaja.',
    },
  },
  cancel: {
    action: 'Anular reserva',
    title: '¿Anular esta reserva?',
    confirm: 'Sí, anular',
    keep: 'Mantener mi plaza',
    done: 'Reserva anulada',
  },

  seat: '{{day}}, recogida {{time}}\n{{place}}',
  done: {
    booked: 'Reservado: {{seat}}',
    switched: 'Cambiado: {{seat}}',
    switchedBoth: 'Ida y vuelta cambiadas: {{seat}}',
    moved: 'Parada cambiada: {{seat}}',
    both: 'Ida y vuelta reservadas: {{seat}}',
    onlyOut: 'La ida está reservada, pero la vuelta no: {{reason}}',
    seatKept: 'No quedan plazas. Conservas la tuya de {{time, article}}.',
    outdated:
      'No se ha hecho nada, porque tu reserva ha cambiado. Ahora es: {{seat}}',
    addHome: '+ vuelta {{time}}',
    undo: 'Deshacer',
    notUndone:
      'No has recuperado tu plaza de {{time, article}}, {{day}}: {{reason}}',
  },
};
