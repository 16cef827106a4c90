// The sign-in slip, in Polish.

import type { Words } from '../translation';

export const slip: Words['slip'] = {
  signInName: 'Login (wpisz w polu „E-mail”)',
  password: 'Hasło tymczasowe',
  useBy: 'Ważne do',
  date: '{{date}} {{year}}',
  steps:
    'Otwórz aplikację Shiftline, wybierz {{button}} i ustaw własne hasło. Nie pokazuj nikomu tej karty.',
  button: 'Skanuj kartę logowania',
};
