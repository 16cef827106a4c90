// History, in Spanish.

import type { AppWords } from '../../translation';

export const history: AppWords['history'] = {
  earlier: 'Mes anterior',
  later: 'Mes siguiente',
  chooseMonth: 'Elige un mes',
  checkedIn: 'Validado\u00A0{{time}}',
  remark: {
    cut_short: 'Viaje interrumpido',
    trip_cancelled: 'Viaje cancelado',
    left_early: 'El bus salió antes: no cuenta',
    excused: 'Justificada: no cuenta',
    released: {
      admin: 'Anulado por la oficina de transporte',
      absence: 'Anulado por tu ausencia',
      roster: 'Anulado por tu cuadrante',
      request: 'Sustituido por un viaje extra',
      deactivation: 'Anulado al desactivarse tu cuenta',
      driver: 'Anulado en el bus',
      bus_failed: 'Cambiado a otro bus',
    },
  },
  explained: {
    cut_short: 'El viaje se interrumpió antes de la última parada.',
    trip_cancelled: 'Este viaje se canceló.',
    left_early:
      'El bus salió antes de hora, así que esta falta no se te cuenta.',
    excused: 'Esta falta está justificada y no se te cuenta.',
    released: {
      admin: 'La oficina de transporte liberó esta plaza.',
      absence: 'Esta plaza se liberó por tu ausencia.',
      roster: 'Tu cuadrante ya no necesitaba esta plaza.',
      request: 'Un viaje extra aprobado sustituyó a esta plaza.',
      deactivation: 'Esta plaza se liberó al desactivarse tu cuenta.',
      driver: 'Te dejaron subir al bus y luego se anuló.',
      bus_failed: 'Este bus no pudo llevarte, así que tu plaza pasó a otro.',
    },
  },
  ride: {
    status: 'Estado',
    busLeft: 'Salida de tu parada',
    early: '{{time}}, {{minutes}}\u00A0min antes',
    checkedIn: 'Validación',
    moved: 'Tu plaza ha pasado a otro viaje.',
  },
  neverRan: 'No circuló',
  empty: {
    title: '{{month}}: sin viajes',
    message: 'Aquí aparecen los viajes pasados. Prueba con otro mes.',
  },
};
