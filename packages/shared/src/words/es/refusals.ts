// The server’s refusals, in Spanish.

import type { Words } from '../translation';

export const refusals: Words['refusals'] = {
  not_found: {
    absence: 'No se encuentra la ausencia',
    account: 'No se encuentra la cuenta',
    address: 'No se encuentra la dirección',
    booking: 'No se encuentra la reserva',
    organisation: 'No se encuentra la empresa',
    problem: 'No se encuentra la incidencia',
    record: 'No se encuentra el registro',
    request: 'No se encuentra la solicitud',
    rider: 'No se encuentra a esa persona',
    route: 'No se encuentra la línea',
    shift: 'No se encuentra el turno',
    stop: 'No se encuentra la parada',
    trip: 'No se encuentra el viaje',
    user: 'No se encuentra a esa persona',
    wait: 'No estás en esa lista de espera',
  },
  invalid: {
    fields: '{{faults}}',
    notJson: 'Envía el cuerpo como JSON, con Content-Type: application/json',
    brokenJson: 'El cuerpo de la petición no es JSON válido',
    unreadable: 'No se ha podido leer la petición',
    datesOutOfOrder: 'La última fecha es anterior a la primera',
    tooManyDays: 'Pide como máximo {{days}} días cada vez',
    waitHasEnded: 'Esa hora ya ha pasado. Elige una posterior',
    stopNotOnRoute: 'Esa parada no es de esta línea',
    stopNotOnYourRoute: 'Esa parada no es de tu línea',
    lastStop: 'El viaje termina en esa parada. Elige una anterior',
    dropOffBeforePickup: 'La bajada debe ir después de la recogida',
    samePassword: 'Elige una contraseña distinta de la provisional',
    dateTooFar: 'Elige una fecha de los próximos {{days}} días',
    timePassed: 'Esa hora ya ha pasado',
  },
  too_large: { request: 'La petición ocupa más de 1 MB' },
  unavailable: 'Shiftline no está disponible ahora mismo. Vuelve a intentarlo',
  server_error: 'Hemos tenido un fallo. Vuelve a intentarlo',

  signed_out: 'Inicia sesión para continuar',
  forbidden: 'Tu cuenta no permite hacer esto',
  wrong_credentials: {
    password:
      'El correo y la contraseña no coinciden. ¿Primera vez? Pide una cuenta a la oficina de transporte',
    code: 'El código es incorrecto o ha caducado. ¿Primera vez? Pide una cuenta a la oficina de transporte',
    expired:
      'La contraseña provisional ha caducado. Pide otra a la oficina de transporte',
    deactivated:
      'Tu cuenta está desactivada. Pide a la oficina de transporte que la reactive',
  },
  current_password: {
    missing:
      'Escribe tu contraseña actual. O cierra sesión, vuelve a entrar y crea la nueva enseguida',
    wrong: 'Esa no es tu contraseña actual',
  },
  too_many_calls: 'Demasiadas peticiones a la vez. Espera unos segundos',
  too_many_attempts_one: 'Demasiados intentos. Espera un minuto',
  too_many_attempts_other: 'Demasiados intentos. Espera {{count}} minutos',
  password_change_required: 'Elige tu propia contraseña para continuar',

  trip_full: 'No quedan plazas',
  trip_not_full: 'Hay una plaza libre en este viaje. Ya puedes reservarla',
  already_seated: 'Ya tienes plaza en este viaje',
  trip_cancelled: 'Este viaje se ha cancelado',
  trip_over: {
    over: 'Este viaje ya ha pasado',
    ended: 'Este viaje ha terminado',
    cancelled: 'Este viaje se ha cancelado',
  },
  not_your_route: 'Este viaje no es de tu línea',
  not_a_rider: 'Solo hay plaza para pasajeros y responsables con cuenta activa',
  away: 'Hay una ausencia registrada ese día',
  no_trip: 'Ese día no sale ningún bus a {{time, article}}',
  superseded: 'Ya hay un cambio más reciente para esta plaza',
  booking_closed: 'Las reservas de este viaje están cerradas',
  not_open_yet: 'Las reservas se abren {{days}} días antes de la salida',
  already_booked: {
    inShift: 'Ya hay reserva en este sentido para ese turno',
    otherShift:
      'Ya hay reserva para otro turno de ese día. Hace falta un viaje con otra fecha de turno o un taxi',
  },
  already_rode: {
    inShift: 'El viaje en este sentido de ese turno ya se ha hecho',
    request:
      'El viaje en este sentido de ese turno ya se ha hecho. Cada turno permite una ida y una vuelta',
  },
  not_movable:
    'Solo se puede cambiar una plaza reservada, y a un viaje del mismo sentido y turno',
  booking_settled: {
    attended: 'Ya has validado este viaje',
    no_show: 'Este viaje ya ha pasado',
    cancelled: 'Esta reserva se ha anulado',
  },
  cancelling_closed: {
    cancel: 'Solo se puede anular hasta {{minutes}} minutos antes de la salida',
    change:
      'Solo se puede cambiar hasta {{minutes}} minutos antes de la salida',
  },
  stop_closed: {
    noJourney: 'Hay una parada cerrada en este viaje. Elige otras paradas',
  },

  not_booked: {
    scan: 'Sin reserva en este bus',
    report:
      'Solo puedes comunicar incidencias de viajes en los que tenías plaza',
    tracking: 'Reserva una plaza para seguir este bus',
  },
  trip_not_started: 'El viaje no ha empezado',
  code_expired: 'Código caducado, vuelve a escanear',
  already_checked_in: 'Ya has validado',
  admin_decided: 'La oficina de transporte ya ha registrado si viajó',
  walk_ons_off: 'Tu empresa no permite subir sin reserva',
  scan_first:
    'Esta persona no es de esta línea. Pídele que escanee antes tu código',
  scanned:
    'Ha validado con el código. Solo la oficina de transporte puede deshacerlo',
  too_early:
    'El viaje se puede iniciar desde {{minutes}} minutos antes de la salida',
  other_trip_running: { own: 'Finaliza antes tu viaje en curso' },
  double_booked: {
    tick: 'Esta persona ya tiene plaza en otro viaje en este sentido',
  },

  too_many_reports:
    'Puedes comunicar {{limit}} incidencias por viaje. Llama a la central',
  bus_not_coming: 'Ese bus también está averiado o aún no ha salido',

  no_route: {
    own: 'No tienes línea en este sentido. Pídela a la oficina de transporte',
    other:
      '{{name}} no tiene línea en este sentido. La oficina de transporte puede asignarle una',
  },
  already_requested: 'Ya has pedido este viaje',
  too_many_requests: 'Puedes tener {{limit}} solicitudes abiertas a la vez',
  own_request: 'Tu propia solicitud debe resolverla otra persona',
  already_settled: {
    approved: '{{name}} ya ha aprobado esta solicitud',
    declined: '{{name}} ya ha rechazado esta solicitud',
    withdrawn: '{{name}} ya ha retirado esta solicitud',
  },
  time_passed: 'La hora de esta solicitud ya ha pasado',
  pickup_passed: 'La hora de recogida ya ha pasado',
};
