// Delays, breakdowns and reports, in Spanish.

import type { AppWords } from '../../translation';

export const trouble: AppWords['trouble'] = {
  delayed: 'Tu bus lleva retraso',
  delayedBy: 'Unos {{minutes}}\u00A0min de retraso',
  delayedPill: 'Con retraso',
  notLeft: 'Aún no ha salido',
  noNews: 'Sin noticias de tu bus',
  noNewsDetail: 'Debía salir a {{time, article}} y tu móvil no tiene conexión',
  lateToLeave: '{{minutes}}\u00A0min tarde · debía salir a {{time, article}}',
  notLeftAndLate: 'Sin salir · {{minutes}}\u00A0min tarde',
  reportedAt: 'Aviso del bus a {{time, article}}',
  reliefSent: 'Se envía el bus de relevo {{plate}}',
  deskTold: {
    title: 'La central ya lo sabe',
    waiting: 'Te avisaremos aquí cuando venga otro bus. No contará como falta.',
    onBoard:
      'Sigue las indicaciones de quien conduce. Te avisaremos aquí cuando venga otro bus.',
  },
  cutShort: {
    waiting:
      'Se ha liberado tu plaza de {{time, article}}. No cuenta como falta.',
    onBoard:
      'Terminó antes de la última parada. Si aún necesitas transporte, consulta a la central.',
  },
  moved: 'Ahora tu plaza es de este bus, con recogida a {{time, article}}.',
  nextBus: 'Próximo: {{time}}',
  nextDaysBus:
    'Tu plaza no puede pasar al bus del día siguiente. Pregunta en el bus o a la central.',
  noNextBus: 'No hay plaza en buses posteriores',
  requestInstead: 'Pedir un viaje extra',
  giveUp: 'Dejar mi plaza',

  report: {
    title: 'Comunicar incidencia',
    kind: {
      not_picked_up: 'No me recogieron',
      was_on_board: 'Sí iba en este bus',
      lost_item: 'Olvidé algo en el bus',
      safety: 'Sentí inseguridad',
      other: 'Otra cosa',
    },
    question: {
      not_picked_up: '¿Dónde y cuándo esperaste? (opcional)',
      was_on_board: '¿Por qué no validaste? (opcional)',
      lost_item: '¿Qué es y dónde te sentaste?',
      safety: '¿Qué pasó? (opcional)',
      other: '¿Qué pasó?',
    },
    needsNote: 'Escribe unas palabras para que la central pueda ayudarte.',
    inDanger:
      'Si estás en peligro ahora, llama para pedir ayuda. No esperes respuesta aquí.',
    privacy:
      'Solo la central ve tu incidencia y tu nombre. Quien conduce no los ve, y no se envía tu ubicación.',
    send: 'Enviar incidencia',
    sent: 'Incidencia enviada. Te avisaremos cuando responda la central.',
    discard: '¿Descartar esta incidencia?',
    yours_one: 'Tu incidencia',
    yours_other: 'Tus incidencias',
    sentAt: '{{day}}, {{time}}',
    answeredAt: 'Central · {{day}}, {{time}}',
    status: {
      open: 'Enviada',
      answered: 'Respondida',
      closed: 'Cerrada',
      withdrawn: 'Retirada',
    },
    withdraw: 'Retirar',
    withdrawTitle_one: '¿Retirar esta incidencia?',
    withdrawTitle_other:
      '¿Retirar tus {{count}} incidencias abiertas de este tipo?',
    withdrawConfirm: 'Sí, retirar',
    notLoaded: 'No se han podido cargar tus incidencias.',
  },
};
