// Days away, in Spanish.

import type { AppWords } from '../../translation';

export const away: AppWords['away'] = {
  title: 'Ausencias',
  intro:
    'Tus plazas de esos días pasan a otras personas y el cuadrante no te reserva ninguna. No hace falta dar el motivo.',
  firstDay: 'Primer día',
  lastDay: 'Último día',
  nightShift: 'El turno de noche cuenta el día del viaje de ida.',
  noSeats: 'No tienes plazas esos días.',
  releases_one: 'Se liberará {{count}} plaza.',
  releases_other: 'Se liberarán {{count}} plazas.',
  submit: 'Registrar ausencia',
  saved: 'Ausente: {{dates}}',
  noneReleased: 'No se ha liberado ninguna plaza.',
  released_one: 'Se ha liberado {{count}} plaza.',
  released_other: 'Se han liberado {{count}} plazas.',
  tooLate_one: 'Ya no se puede liberar {{count}} plaza',
  tooLate_other: 'Ya no se pueden liberar {{count}} plazas',
  cutOff_one:
    'Solo se puede anular hasta {{minutes}} min antes de la salida, así que sigue reservada. La central aún puede liberarla.',
  cutOff_other:
    'Solo se puede anular hasta {{minutes}} min antes de la salida, así que siguen reservadas. La central aún puede liberarlas.',
  planned: 'Tus ausencias',
  end: {
    label: 'Finalizar',
    spoken: 'Finalizar: {{dates}}',
    title: '¿Finalizar esta ausencia?',
    message:
      'Tus turnos del cuadrante se reservan de nuevo si hay sitio. Reserva las demás plazas en Viajes.',
    confirm: 'Finalizar ausencia',
    keep: 'Seguir ausente',
  },
};
