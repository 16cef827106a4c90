// Days, months and date patterns, in Spanish.

import type { AppWords } from '../../translation';

export const calendar: AppWords['calendar'] = {
  pickerLocale: 'es-ES',
  patterns: {
    day: 'ddd D MMM',
    shortDay: 'ddd D',
    longDay: 'dddd, D [de] MMMM',
    dayOfMonth: 'D',
    weekday: 'dddd',
    shortWeekday: 'ddd',
    month: 'MMMM [de] YYYY',
  },
  weekdays: 'domingo, lunes, martes, miércoles, jueves, viernes, sábado',
  monthsAfterDay:
    'enero, febrero, marzo, abril, mayo, junio, julio, agosto, septiembre, octubre, noviembre, diciembre',
  months:
    'Enero, Febrero, Marzo, Abril, Mayo, Junio, Julio, Agosto, Septiembre, Octubre, Noviembre, Diciembre',
};
