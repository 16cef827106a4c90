// Words a phrase with i18next. Each call names its language, so that one
// process can answer people in several.

import { createInstance } from 'i18next';
import { english } from './en/index';
import type { Wordable } from './phrase';

const resources = { en: { translation: english } };

export type Language = keyof typeof resources;

const i18n = createInstance({
  resources,
  initAsync: false,
  // Whatever shows a text escapes it for its own medium.
  interpolation: { escapeValue: false },
});
void i18n.init();

// `Phrase` has checked the key. i18next's own types are for the phone's texts.
const translate = i18n.t as (key: string, options: object) => string;

export function word(text: Wordable, lng: Language = 'en'): string {
  if (typeof text !== 'object') return String(text);
  if ('items' in text) {
    const { items, joinedBy } = text;
    const worded = items.map(item => word(item, lng));
    if (items.length < 2 || (joinedBy !== 'and' && joinedBy !== 'or'))
      return worded.join(joinedBy);
    const replace = { last: worded.pop(), rest: worded.join(', ') };
    return translate(`common.${joinedBy}`, { lng, replace });
  }
  const replace = Object.fromEntries(
    Object.entries(text.values ?? {}).map(([name, value]) => [
      name,
      typeof value === 'object' ? word(value, lng) : value,
    ])
  );
  return translate(text.key, { lng, replace, count: replace.count });
}
