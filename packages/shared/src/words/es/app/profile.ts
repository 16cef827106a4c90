// Profile, in Spanish.

import type { AppWords } from '../../translation';

export const profile: AppWords['profile'] = {
  noRoute: 'Aún sin línea',
  driver: 'Personal de conducción',
  password: 'Contraseña',
  passwordUnset: 'Sin definir',
  language: {
    title: 'Idioma',
    message: 'También se usa en los correos y SMS.',
  },
  appearance: {
    title: 'Aspecto',
    system: 'Sistema',
    light: 'Claro',
    dark: 'Oscuro',
  },
  roster: {
    title: 'Reservar según mi cuadrante',
    on: 'Desactívalo si vas por tu cuenta',
    off: 'Tú reservas tus plazas',
    stopTitle: '¿Dejar de reservar tus turnos?',
    stopMessage:
      'Se anulan las próximas plazas que reservó el cuadrante, salvo las de un turno en curso. Las que elegiste tú se mantienen.',
    stopConfirm: 'Dejar de reservar',
  },
  reminder: {
    title: 'Recordatorio',
    help: 'Aparece antes de la recogida, incluso con la app cerrada. Con el ahorro de batería puede llegar tarde: no lo uses como despertador.',
    blocked:
      'Las notificaciones de Shiftline están desactivadas, así que no verás el recordatorio.',
    off: 'No',
    before: '{{minutes}}\u00A0min antes',
    notice: {
      to_work: 'Al trabajo: recogida {{time}}',
      to_home: 'A casa: recogida {{time}}',
      body: '{{place}}\nAbre Shiftline para ver el estado actual.',
    },
  },
  signOut: {
    title: '¿Cerrar sesión?',
    message:
      'Tus viajes no cambian. Necesitarás conexión para volver a entrar y verlos.',
    unsent_one:
      'Hay {{count}} cambio hecho sin cobertura que no se ha enviado. Se enviará cuando vuelvas a entrar en este móvil.',
    unsent_other:
      'Hay {{count}} cambios hechos sin cobertura que no se han enviado. Se enviarán cuando vuelvas a entrar en este móvil.',
    confirm: 'Sí, cerrar sesión',
    stay: 'Mantener la sesión',
  },
  driverPrivacy:
    'Tu ubicación solo se envía durante tu viaje y con la app abierta.',
  home: {
    title: 'Recogida habitual',
    setOnMap: 'Ir al mapa',
    unset: 'Aún sin parada',
    unsetHint: 'Elige una y reserva más rápido',
    distance: 'A {{distance}} de tu casa',
    privacy:
      'Tu ubicación se lee una vez, con el mapa abierto. Solo se envía el marcador que guardes.',
    remove: 'Quitar mi casa del mapa',
    removeTitle: '¿Quitar tu casa del mapa?',
    removeMessage: 'Se borra el marcador. Tu parada habitual se mantiene.',
    removeConfirm: 'Quitar',
    pin: 'Casa',
    instruction: 'Toca donde vives, o mantén pulsado el marcador y arrástralo.',
    locate: 'Usar mi ubicación',
    locating: 'Buscando tu ubicación…',
    denied: 'Shiftline no tiene acceso a la ubicación. Coloca tú el marcador.',
    unavailable: 'Tu ubicación no está disponible. Coloca tú el marcador.',
    instruction_noMap: 'Usa tu ubicación o elige una parada.',
    denied_noMap: 'Shiftline no tiene acceso a la ubicación. Elige una parada.',
    unavailable_noMap: 'Tu ubicación no está disponible. Elige una parada.',
    stop: 'Parada habitual',
    stopHint: 'Quien conduce ve esta parada, nunca tu casa.',
    placeFirst: 'Coloca antes el marcador o elige una parada.',
    savePin: 'Guardar el marcador como mi casa',
    savePin_noMap: 'Guardar esta ubicación como mi casa',
    save: 'Guardar',
    saved: 'Recogida habitual guardada',
  },
};
