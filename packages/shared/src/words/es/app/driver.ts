// The driver’s screens, in Spanish.

import type { AppWords } from '../../translation';

export const driver: AppWords['driver'] = {
  today: {
    trips_one: 'Viaje',
    trips_other: 'Viajes',
    booked: 'Reservas',
    finish: 'Fin',
    running: 'En curso',
    next: 'Próximo · {{day}}',
    leavesIn: 'Próximo · sale en {{minutes}}\u00A0min',
    leavesNow: 'Próximo · sale ahora',
    overdue: 'Debía salir hace {{minutes}}\u00A0min',
    bookedCount: '{{count}}\u00A0con reserva',
    stopCount: '{{count}}\u00A0paradas',
    from: 'desde {{stop}}',
    onBoardCount: '{{count}} a bordo',
    missed: 'Sin iniciar',
    earlier: 'Anteriores de hoy',
    later: 'Más tarde',
    emptyTitle: 'Hoy no hay viajes',
    emptyMessage:
      'Aquí verás los viajes que te asigne la oficina de transporte.',
    doneTitle: 'Es todo por hoy',
  },
  trip: {
    title: 'Viaje',
    reassigned: {
      title: 'Este viaje ya no es tuyo',
      message: 'La oficina de transporte se lo ha dado a otra persona.',
    },
    cancelled: {
      title: 'Este viaje se ha cancelado',
      message: 'No tienes que hacerlo.',
    },
    backToToday: 'Volver a Hoy',
    headcount: {
      scheduled: 'con reserva',
      started: 'de {{total}} a bordo',
      completed: 'de {{total}} con validación',
    },
    boardedShare: 'Personas que han validado',
    atStop: 'Parada actual',
    nextStop: 'Próxima parada',
    gettingOffCount: 'bajan: {{count}}',
    boardingAt: 'Suben en {{stop}}',
    gettingOffAt: 'Bajan en {{stop}}',
    nobodyHere: 'No sube nadie en {{stop}}.',
    allRiders: 'Ver todo el pasaje',
    fewerRiders: 'Ver solo esta parada',
    allStops: 'Ver las {{count}} paradas',
    fewerStops: 'Ver menos paradas',
    showQr: 'Mostrar QR',
  },
  passenger: {
    tapToTick: 'Marcar',
    absentByAdmin: 'Oficina: no viaja',
    onBoard: 'A bordo',
    absent: 'Sin validar',
    unsent: 'Sin enviar',
    byHand: 'A mano\n{{time}}',
    tickRefused: '{{name}}: {{reason}}',
  },
  start: {
    action: 'Iniciar viaje',
    opensAt: 'Puedes iniciarlo desde {{time, article}}',
    opensOn: 'Puedes iniciarlo el {{day}} desde {{time, article}}',
    question: '¿Iniciar el viaje de {{time, article}}?',
    anotherDue: 'Tu próximo viaje es el de {{time, article}}, no este.',
    pastFinish:
      'Debía terminar a {{time, article}}. Inícialo solo si lo estás haciendo ahora.',
    confirm: 'Iniciar el de {{time, article}}',
    takeOver: 'Tomar el relevo',
  },
  map: {
    title: 'Mapa de la línea',
    bus: 'Última posición del bus',
    next: 'Próxima parada, {{number}} de {{total}}',
    stop: 'Parada {{number}} de {{total}}',
    wholeRoute: 'Ver toda la línea',
    pauseTitle: 'Se dejará de enviar tu ubicación',
    pauseMessage:
      'Nadie ve el bus mientras tengas otra app abierta. Vuelve a Shiftline en la parada.',
    pauseConfirm: 'Pausar y abrir el mapa',
  },
  end: {
    action: 'Finalizar',
    title: {
      tapped: '¿Finalizar este viaje?',
      last_stop: 'Última parada. ¿Finalizar el viaje?',
      starting_another: 'Tu viaje de {{time, article}} sigue en curso',
    },
    missing_one: '1 persona no ha validado y constará como falta.',
    missing_other: '{{count}} personas no han validado y constarán como falta.',
    unknown: 'Quien no haya validado constará como falta.',
    nobodyMissing: 'No queda nadie por validar.',
    stopsRemain:
      'No consta que el bus haya llegado a la última parada. ¿El viaje se ha completado o interrumpido?',
    finished: 'Completado',
    cutShort: 'Interrumpido',
    released_one:
      'Se avisa a la persona que no está a bordo y no cuenta como falta.',
    released_other:
      'Se avisa a las {{count}} personas que no están a bordo y no cuenta como falta.',
    untold:
      'Sin cobertura: no se avisa a los pasajeros hasta que vuelva. Quizá puedas llamar.',
    notReached: 'El bus no llegará a la última parada.',
    confirm: 'Finalizar ahora',
    confirmAndStart: 'Finalizarlo e iniciar este',
    keepGoing: 'Seguir en ruta',
    done: 'Viaje finalizado. Ya no se envía tu ubicación.',
    refused: 'No se ha podido finalizar el viaje: {{reason}}',
  },
  early: {
    label_one: '{{minutes}} min antes · falta 1 persona',
    label_other: '{{minutes}} min antes · faltan {{count}} personas',
    wait_one:
      'Vas con adelanto. Espera en {{stop}} hasta {{time, article}}: falta 1 persona.',
    wait_other:
      'Vas con adelanto. Espera en {{stop}} hasta {{time, article}}: faltan {{count}} personas.',
    left_one:
      '{{stop}}: has salido antes de hora. 1 persona espera allí el bus a {{time, article}}.',
    left_other:
      '{{stop}}: has salido antes de hora. {{count}} personas esperan allí el bus a {{time, article}}.',
  },
  walkOn: {
    title: '{{name}} no tiene reserva. ¿Sube?',
    seatsFree_one: 'Hay 1 plaza libre',
    seatsFree_other: 'Hay {{count}} plazas libres',
    full: 'No hay plazas libres',
    otherSeat: 'Deja su plaza de {{time, article}}, {{route}}, {{day}}',
    behind: '{{count}} más en espera',
    letOn: 'Dejar subir',
    letOnNamed: 'Dejar subir a {{name}}',
    notNow: 'Ahora no',
    find: 'Dejar subir por nombre',
    name: 'Nombre',
    nobodyFound:
      'Nadie con ese nombre necesita plaza en esta línea. Quien tiene reserva está en Ver todo el pasaje.',
    typeMore: 'Puede haber más. Sigue escribiendo el nombre.',
  },
  problem: {
    action: 'Incidencia',
    title: '¿Qué ha pasado?',
    delayed: {
      label: 'Retraso',
      note: 'Avisa a quien espera: 10,\u00A020\u00A0o\u00A030\u00A0min',
      question: '¿Cuánto retraso llevas?',
      effect: 'Se avisa a quienes faltan por recoger.',
    },
    broken_down: {
      label: 'El bus no puede seguir',
      note: 'Se avisa al pasaje y a la central',
      question: '¿El bus no puede seguir?',
      effect:
        'Se avisa al pasaje y a la central, y quien espera puede cambiar de bus.',
      confirm: 'Avisar',
    },
    minutes: '{{minutes}} min',
    offline:
      'Sin cobertura. El aviso se guarda y se envía cuando vuelva. Quizá puedas llamar.',
    open: {
      delayed: 'Has avisado de un retraso.',
      delayedBy: 'Has avisado de {{minutes}}\u00A0min de retraso.',
      broken_down: 'Aviso enviado: el bus no puede seguir.',
    },
    unsent: {
      delayed: 'Sin enviar: retraso.',
      delayedBy: 'Sin enviar: {{minutes}}\u00A0min de retraso.',
      broken_down: 'Sin enviar: el bus no puede seguir.',
    },
    sending: 'Enviando tu aviso.',
    saved: 'Aún no lo sabe nadie. Tu aviso se enviará cuando haya cobertura.',
    withdraw: 'Retirar',
    refused: 'No se ha aceptado tu aviso: {{reason}}',
  },
  refused: {
    title_one: '1 cambio no se ha aplicado',
    title_other: '{{count}} cambios no se han aplicado',
    advice: 'La oficina de transporte puede corregir el registro.',
    tick: 'Marcaste a {{name}}',
    untick: 'Desmarcaste a {{name}}',
    end: 'Finalizaste un viaje',
    report: 'Avisaste de una incidencia',
    withdraw: 'Retiraste un aviso',
    clear: 'Vaciar la lista',
  },
  unsent_one:
    'Hay 1 cambio guardado en este móvil. Se enviará cuando haya cobertura.',
  unsent_other:
    'Hay {{count}} cambios guardados en este móvil. Se enviarán cuando haya cobertura.',
  sharing: {
    on: 'Ubicación activa',
    onBriefly: 'Enviando',
    locating: 'Localizando',
    off: 'Sin ubicación',
    brief: {
      denied: 'Ubicación sin permiso',
      approximate: 'Ubicación solo aproximada',
      switched_off: 'Ubicación desactivada',
      no_fix: 'Sin posición',
      no_signal: 'Sin cobertura',
      awaits_take_over: 'Falta tomar el relevo',
      other_phone: 'Envía otro móvil',
      no_phone: 'Este móvil no envía',
      overdue: 'Ya debería haber acabado',
      finished: 'Envío detenido',
    },
    problem: {
      denied:
        'Nadie ve el bus. Permite la ubicación mientras se usa la app. Solo se lee durante el viaje.',
      approximate:
        'Nadie ve el bus porque Shiftline solo recibe una ubicación aproximada. Permite la ubicación exacta.',
      switched_off:
        'La ubicación de este móvil está desactivada, así que nadie ve el bus.',
      no_fix:
        'El móvil no encuentra su posición. Comprueba que la ubicación está activada y déjalo junto a una ventana.',
      no_signal:
        'Sin cobertura. Hasta que la recuperes, se ve la última posición del bus.',
      awaits_take_over:
        'Este viaje ahora es tuyo, con el {{plate}}. Toca Tomar el relevo al salir para que se vea tu bus.',
      other_phone: 'Otro móvil envía la ubicación de este viaje.',
      no_phone:
        'Este móvil no envía su ubicación. Si va en el bus, envíala para que puedan seguirlo.',
      overdue:
        'Este viaje ya debería haber terminado. Reanuda el envío si sigues en ruta, o finaliza el viaje.',
      finished:
        'Ya no se envía la ubicación porque el recorrido debería haber acabado. Finaliza el viaje.',
    },
    allow: 'Permitir',
    useThisPhone: 'Usar este móvil',
    resume: 'Reanudar',
    pausedTitle: 'Envío de ubicación en pausa',
    pausedBody: 'Nadie ve el bus. Abre Shiftline para continuar.',
  },
  qr: {
    code: 'Código de validación',
    loading: 'Obteniendo código',
    fresh: 'Nuevo código en {{seconds}} s',
    renewing: 'Renovando. Este vale {{seconds}} s más',
    timeLeft: 'Tiempo restante del código',
    withdrawn: {
      title: 'Sin cobertura no hay código',
      message:
        'Saldrá otro cuando vuelva la cobertura. Mientras, marca a mano a quien suba.',
    },
    refused: {
      title: 'Este viaje no está en curso',
      message: 'Solo se puede validar durante tu viaje.',
    },
    leaveAt: 'Salida {{time}}',
    dueAt: 'Llegada {{time}}',
    headcount: '{{onBoard}} de {{total}} a bordo',
    stillToBoard: '{{count}} por subir aquí',
    allAboard: 'Aquí no falta nadie',
    nobodyHere: 'Aquí no hay reservas',
    hideTicked: 'Solo pendientes',
    justBoarded: '{{name}} está a bordo',
    stopsAndRiders: 'Paradas y pasaje',
  },
};
