// The phone's screens in each language, apart so that the portal doesn't load them.

import { app as de } from './de/app/index';
import { app as en } from './en/app/index';
import { app as es } from './es/app/index';
import type { Language } from './languages';
import { app as pl } from './pl/app/index';
import type { AppWords } from './translation';

export const APP_WORDS = { en, de, es, pl } satisfies Record<
  Language,
  AppWords
>;
