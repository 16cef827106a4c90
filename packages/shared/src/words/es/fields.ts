// A form’s faults, in Spanish.

import type { Words } from '../translation';

export const fields: Words['fields'] = {
  named: '{{field}}: {{fault}}',
  required: 'Rellena este campo',
  choice: 'Elige una opción',
  tooShort: 'Usa al menos {{limit}} caracteres',
  tooLong: 'Usa como máximo {{limit}} caracteres',
  unreadable: 'Quita los caracteres ilegibles',
  latitude: 'Usa una latitud entre -90 y 90',
  longitude: 'Usa una longitud entre -180 y 180',
  coordinates: 'Indica las dos coordenadas o solo una parada',
  date: 'Usa una fecha como 2027-01-18',
  month: 'Usa un mes como 2027-01',
  year: 'Usa un año entre 2000 y 2099',
  time: 'Usa una hora como 05:10',
  instant: 'Usa una hora como 2027-01-18T04:10:00Z',
  untilTooEarly: 'Elige el primer día o uno posterior',
  noEmail: 'Escribe un correo electrónico',
  email: 'Escribe un correo como nombre@empresa.example',
  password: 'Escribe tu contraseña',
  newPassword: 'Escribe una contraseña',
  code: 'Escribe las {{length}} cifras del mensaje',
  backupCode: 'Escribe los 16 caracteres del código de respaldo',
  passwordOrCode: 'Indica una contraseña o un código, no ambos',
};
