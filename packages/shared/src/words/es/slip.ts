// The sign-in slip, in Spanish.

import type { Words } from '../translation';

export const slip: Words['slip'] = {
  signInName: 'Usuario (escríbelo en «Correo»)',
  password: 'Contraseña provisional',
  useBy: 'Válida hasta',
  date: '{{date}} {{year}}',
  steps:
    'Abre la app Shiftline, toca {{button}} y elige tu propia contraseña. No enseñes esta hoja a nadie.',
  button: 'Escanear hoja de acceso',
};
