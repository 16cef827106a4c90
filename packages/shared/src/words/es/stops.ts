// Closed and changed stops, in Spanish.

import type { Words } from '../translation';

export const stops: Words['stops'] = {
  closed: 'La parada {{stop}} está cerrada del {{from}} al {{until}}',
  closedOneDay: 'La parada {{stop}} está cerrada el {{date}}',
  closedLabel: 'Cerrada',
  because: '{{closed}} ({{reason}})',
  useInstead: 'Parada alternativa: {{stop}}',
  meetInstead: 'Punto de encuentro provisional: {{place}}',
  closedTitle: 'Tu parada cierra temporalmente',
  reopenedTitle: 'Tu parada está abierta',
  reopened: 'Se levanta el cierre de la parada {{stop}}',
  replacedTitle: 'Tu parada habitual ha cambiado',
  replaced: 'El bus ya no para en {{stop}}. Tu parada es ahora {{to}}',
  chooseAnother: 'Puedes elegir otra en Perfil',
  firstStop: 'primera parada {{stop}} a {{time, article}}',
  removed: 'No para en {{stops}}',
  added: 'Ahora también para en {{stops}}',
  changed: 'Cambio de hora, nombre o lugar: {{stops}}',
};
