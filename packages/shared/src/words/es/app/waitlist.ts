// Waiting lists, in Spanish.

import type { AppWords } from '../../translation';

export const waitlist: AppWords['waitlist'] = {
  title: 'En lista de espera',
  place: {
    first: 'n.º\u00A01',
    second: 'n.º\u00A02',
    third: 'n.º\u00A03',
    later: 'n.º\u00A0{{place}}',
  },
  inLine: 'En espera: {{place}}',
  wouldBe: 'Tendrías el {{place}} de la lista',
  youAre: 'Tienes el {{place}} de la lista',
  promise: {
    sameDay:
      'Si se libera una plaza antes de {{time, article}}, la reservamos y te avisamos.',
    dayBefore:
      'Si se libera una plaza antes de {{time, article}} del día anterior, la reservamos y te avisamos.',
    earlier:
      'Si se libera una plaza antes de {{time, article}} del {{day}}, la reservamos y te avisamos.',
  },
  replaces: 'Mientras, conservas tu plaza de {{time, article}}, {{day}}.',
  join: 'Esperar plaza',
  leave: {
    action: 'Salir de la lista',
    title: '¿Salir de la lista de espera?',
    confirm: 'Sí, salir',
    keep: 'Seguir esperando',
  },
  joined: 'Tienes el {{place}} de la lista. Aún no tienes plaza en este bus.',
  left: 'Has salido de la lista de espera',
  howLong: {
    title: '¿Hasta cuándo quieres esperar?',
    until: 'Hasta {{time, article}}, {{day}}',
    rested: 'Sabrás antes de dormir si tienes plaza',
    closing: 'Al cierre de reservas. La plaza puede llegar mientras duermes',
  },
  otherBus: {
    to_work: 'Otra ida a {{time, article}}',
    to_home: 'Otra vuelta a {{time, article}}',
    arrives: 'Llega {{time}}',
  },
};
