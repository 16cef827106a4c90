// Fails the build if a language lacks a text, a plural form or a placeholder.

import { APP_WORDS } from './src/words/appWords';
import { words } from './src/words/en/index';
import { LANGUAGE_CODES, LANGUAGES } from './src/words/languages';
import { faultsOf } from './src/words/translation';

const faults = LANGUAGE_CODES.filter(code => code !== 'en').flatMap(code =>
  faultsOf(
    code,
    { ...LANGUAGES[code].words, app: APP_WORDS[code] },
    { ...words, app: APP_WORDS.en }
  )
);

if (faults.length > 0)
  throw new Error(`The languages differ:\n${faults.join('\n')}`);
