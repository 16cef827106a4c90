// Notifications, in Spanish.

import type { Words } from '../translation';

export const notices: Words['notices'] = {
  to_work: 'Al trabajo',
  to_home: 'A casa',
  pickup: '{{when}} desde {{stop}}',
  meetAt: 'Punto de encuentro: {{place}}',
  plate: 'Vehículo {{plate}}',
  quoted: '«{{text}}»',
  also: 'También: {{trips}}',
  alsoChanged: 'Otros cambios: {{trips}}',
  andMore: '{{trips}} y {{rest}} más',

  seatAssigned: 'Tienes plaza reservada',
  tripAssigned: 'Nuevo viaje asignado',
  inPlaceOf: 'Sustituye a tu plaza del {{when}}',

  wait: {
    seated: 'Ha quedado una plaza libre y es tuya',
    noSeat: 'Tu espera termina sin plaza',
    ended: 'La espera ha terminado y no tienes plaza en este bus',
    cancelled: 'Se ha cancelado el viaje que esperabas',
    seatKept: 'Conservas tu plaza en el otro bus',
    addedBus: 'Se ha añadido otro bus',
    bookAddedBus:
      'El bus que esperas está lleno, pero el nuevo tiene plazas. Reserva una en la app',
  },

  tripChanged: 'Cambio en el viaje',
  departAt: 'Salida',
  pickupAt: 'Recogida',
  driver: 'Al volante',
  vehicle: 'Vehículo',
  stop: 'Tu parada',
  dropOff: 'Tu bajada',
  meetingPoint: 'Punto de encuentro',
  added: '{{subject}}: ahora {{to}}',
  replaced: '{{subject}}: ahora {{to}} (antes {{from}})',
  removed: '{{subject}}: se suprime',
  stopMoved: 'Tu parada ha cambiado de sitio. Mira el mapa',
  arrivalChanged: 'Ha cambiado el lugar o la hora de llegada',

  tripCancelled: 'Viaje cancelado',
  seatCancelled: 'Se ha anulado tu plaza',
  tripReassigned: 'Ya no conduces este viaje',
  noBus: 'El bus no circulará',
  findAnother: 'Busca otro bus en Viajes',

  away: {
    title: 'Se ha registrado tu ausencia',
    dates: 'No se te reserva plaza durante tu ausencia: {{dates}}',
    released_one: 'Se ha liberado {{count}} plaza',
    released_other: 'Se han liberado {{count}} plazas',
    backEarly:
      '¿Vuelves antes? Finaliza la ausencia en Perfil o avisa a la oficina de transporte',
  },

  cutShort: 'Tu bus no va a llegar',
  seatReleased: 'El viaje se ha interrumpido. No cuenta como falta',
  problem: {
    brokenDown: {
      title: 'Tu bus no puede continuar',
      advice:
        'Aviso del bus a {{time, article}}. Te diremos si sale un bus de relevo. También puedes cambiar ya de bus',
    },
    goingOn: {
      title: 'Tu bus sí viene',
      advice: 'El aviso de avería de {{time, article}} queda anulado',
    },
    delayedBy: {
      title: 'Tu bus lleva unos {{minutes}} min de retraso',
      advice: 'Aviso del bus a {{time, article}}',
    },
    delayed: {
      title: 'Tu bus lleva retraso',
      advice: 'Aviso del bus a {{time, article}}',
    },
    noDelay: {
      title: 'Se retira el aviso de retraso',
      advice:
        'Tu bus puede llegar antes de lo avisado a {{time, article}}. Acude puntual a tu parada',
    },
  },
  reportAnswered: 'La central ha respondido',
  reportClosed: 'Se ha cerrado tu incidencia',

  requested: {
    open: '{{name}} pide un viaje extra',
    approved: 'Solicitud de {{name}} aprobada',
    declined: 'Solicitud de {{name}} rechazada',
    withdrawn: 'Solicitud de {{name}} retirada',
    expired: 'Solicitud de {{name}} caducada sin respuesta',
    passed_on: 'La solicitud de {{name}} pasa a otra persona',
  },
  approved: 'Viaje extra aprobado',
  seatBooked: 'Tu plaza está reservada',
  waitingForBus: 'Aprobado, pendiente de bus',
  seatToFollow: 'Te avisaremos en cuanto tengas plaza',
  declined: 'Viaje extra rechazado',
  taxiCalledOff: 'Tu taxi se ha anulado y esta solicitud no te da plaza',
  request: {
    taxi: 'Taxi reservado',
    own_seat: 'Solicitud cerrada: has reservado un bus',
    expired: 'Tu solicitud ha caducado',
    unmet: 'Tu solicitud ha caducado',
  },
  requestAdvice: {
    own_seat: 'No se buscará otro bus. Vuelve a pedirlo si aún lo necesitas',
    expired:
      'Nadie respondió a tiempo, así que no hay bus previsto. Mira en Viajes o llama a la central',
    unmet: 'Se aprobó, pero no se encontró ningún bus',
  },
  seatHeld: 'Tienes plaza el {{when}}',
  seatGivenUp: 'Se libera tu plaza del {{when}}',
  aboutRider: '{{name}}: {{text}}',

  announcement: 'Aviso de la oficina de transporte',
  unknown: 'Abre Shiftline para ver qué ha cambiado',
};
