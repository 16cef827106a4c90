// The printed week, in Spanish.

import type { Words } from '../translation';

export const weekSheet: Words['weekSheet'] = {
  title: 'Tus buses: {{dates}}',
  staffNumber: 'N.º {{number}}',
  day: 'Día',
  arrives: 'Llegada {{time}}, {{stop}}',
  noSeat: 'Sin plaza',
  away: 'Ausente',
  advice:
    'Llega a tu parada cinco minutos antes. Di tu nombre al subir y validarán tu viaje.',
  changesByPhone:
    'Para cambiar o anular una plaza, llama a la central: {{phone}}',
  changesInPerson:
    'Para cambiar o anular una plaza, acude a la oficina de transporte.',
  emergency: 'En caso de emergencia: {{phone}}',
  printed: 'Impreso el {{when}}. No incluye cambios posteriores.',
};
