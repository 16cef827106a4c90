// Mail and text messages, in Spanish.

import type { Words } from '../translation';

export const mail: Words['mail'] = {
  sentTo: 'Enviado a {{name}} por Shiftline en nombre de {{organisation}}.',
  code: {
    subject: '{{code}} es tu código de Shiftline',
    heading: 'Tu código de acceso',
    text: '{{code}} es tu código de Shiftline. No lo compartas. Si no funciona, usa el código de respaldo {{backupCode}}',
    use: 'Escríbelo en Shiftline en un plazo de {{minutes}} minutos. Solo sirve una vez.',
    backup:
      'Si no funciona, usa este código de respaldo en un plazo de {{minutes}} minutos:\n{{backupCode}}',
    warning:
      'Si no lo has pedido, ignora este correo. No des nunca un código a nadie, ni a la oficina de transporte.',
  },
  invitation: {
    subject: 'Tu cuenta de Shiftline en {{organisation}}',
    heading: 'Te damos la bienvenida a Shiftline',
    ready:
      '{{organisation}} gestiona su transporte de personal con Shiftline, y tu cuenta ya está lista. {{purpose}}',
    purpose: {
      rider:
        'Reserva tu plaza de ida y vuelta, consulta cuándo y dónde subir y sigue tu bus en el mapa.',
      manager:
        'Reserva tu plaza de ida y vuelta y aprueba los viajes extra de tu equipo.',
      driver:
        'Consulta tus viajes, paradas y pasajeros, y muestra el código que se escanea al subir.',
    },
    inApp:
      'Abre la app Shiftline en tu móvil, escribe {{email}} y pide un código de acceso. Después podrás crear una contraseña.',
  },
  notice: {
    subject: '{{title}}: {{when}}',
    text: 'Shiftline: {{title}}\n{{body}}',
    textEnding: '… Sigue en la app',
    decideInApp: 'Responde en la app, en Solicitudes',
    detailsInApp: 'Tienes los detalles de cada viaje en la app',
    footnote:
      'Recibes este correo porque la app de tu móvil no ha mostrado el aviso.',
  },
};
