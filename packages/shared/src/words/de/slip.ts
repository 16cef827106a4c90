// The sign-in slip, in German.

import type { Words } from '../translation';

export const slip: Words['slip'] = {
  signInName: 'Anmeldename (bei „E-Mail“ eingeben)',
  password: 'Vorläufiges Passwort',
  useBy: 'Gültig bis',
  date: '{{date}} {{year}}',
  steps:
    'In der Shiftline-App auf {{button}} tippen und eigenes Passwort wählen. Zettel niemandem zeigen.',
  button: 'Anmeldezettel scannen',
};
