// Signing in, in Spanish.

import type { AppWords } from '../../translation';

export const auth: AppWords['auth'] = {
  name: 'Shiftline',
  tagline: 'Tu plaza al trabajo y a casa.',
  email: 'Correo',
  emailExample: 'nombre@empresa.example',
  password: 'Contraseña',
  signIn: 'Iniciar sesión',
  signOut: 'Cerrar sesión',
  useCode: 'Recibir un código por correo',
  codeHelp:
    '¿Primera vez o no recuerdas la contraseña? Usa un código. ¿Sin correo? Pide una hoja de acceso a la oficina de transporte.',
  reason: {
    refused: 'Se ha cerrado tu sesión. Vuelve a iniciarla para continuar.',
    unreadable:
      'No se ha podido leer tu sesión guardada. Abre de nuevo la app o inicia sesión.',
  },
  unsaved:
    'Este móvil no puede guardar tu sesión. La app funciona, pero quizá tengas que volver a entrar después de cerrarla.',
  code: {
    mail: {
      title: 'Mira tu correo',
      sent: 'Si {{email}} tiene cuenta, el código va de camino. Vale 10 minutos.',
      help: '¿No llega? Mira en el correo no deseado. Si no tienes cuenta, pídela a la oficina de transporte.',
    },
    text: {
      title: 'Mira tus SMS',
      sent: 'Si tu centro envía SMS y tiene tu número, el código va de camino. Vale 10 minutos.',
      help: '¿No llega? Pide una hoja de acceso a la oficina de transporte.',
    },
    label: 'Código de 6 cifras',
    backupLabel: 'Código de respaldo',
    backupHelp:
      'El último mensaje de Shiftline trae un código de respaldo largo. Vale 30 minutos, incluso tras demasiados intentos.',
    useBackup: 'Usar el código de respaldo',
    useDigits: 'Usar el código de 6 cifras',
    resend: 'Enviar otro código',
    resendIn: 'Enviar otro código en {{seconds}} s',
    resent: 'Va de camino un código nuevo. Los anteriores ya no valen.',
  },
  slip: {
    title: 'Escanear hoja de acceso',
    hint: 'Apunta al código de tu hoja',
    checking: 'Iniciando sesión',
    foreign: 'No es una hoja de acceso. Pide una a la oficina de transporte.',
    deniedMessage:
      'Shiftline necesita la cámara para leer tu hoja. No hace fotos. También puedes volver y escribir el usuario y la contraseña de la hoja.',
    unavailableMessage:
      'Cierra otras apps que la usen y reinténtalo, o vuelve y escribe el usuario y la contraseña de la hoja.',
  },
  portal: {
    title: 'La gestión se hace en el portal',
    message:
      'Esta app es para quienes viajan, conducen o aprueban viajes. Las líneas, los viajes y las personas se gestionan en {{address}}',
    open: 'Abrir el portal',
  },
  newPassword: {
    setTitle: 'Crear contraseña',
    changeTitle: 'Cambiar contraseña',
    firstTitle: 'Elige tu contraseña',
    firstMessage:
      'La contraseña que te dieron era provisional. Elige la tuya para continuar.',
    note: 'Al guardarla se cierra tu sesión en los demás móviles.',
    signInName: 'La próxima vez, entra como {{email}}',
    current: 'Contraseña actual',
    currentHint:
      '¿No la recuerdas? Vuelve a entrar con un código o pide una hoja de acceso a la oficina de transporte.',
    temporaryHint: 'La provisional de tu hoja.',
    label: 'Contraseña nueva',
    hint: 'Al menos {{count}} caracteres. Unas pocas palabras se recuerdan bien.',
    save: 'Guardar contraseña',
    saved: 'Contraseña guardada',
    unconfirmed:
      'No se ha podido confirmar, y puede que tu contraseña haya cambiado. Guárdala de nuevo cuando tengas conexión.',
  },
};
