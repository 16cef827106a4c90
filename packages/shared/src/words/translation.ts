// What a language has to hold. The types check its keys, and `faultsOf` also
// its placeholders and plural forms.

import type { app } from './en/app/index';
import type { words } from './en/index';

type LaterForms<Key> = Key extends `${infer Stem}_other`
  ? `${Stem}_${Exclude<Intl.LDMLPluralRule, 'one'>}`
  : never;

type Translation<English> = {
  [
    Key in Exclude<keyof English, `${string}_other`>
  ]: English[Key] extends string ? string : Translation<English[Key]>;
} & { [Key in LaterForms<keyof English>]?: string };

export type Words = Translation<typeof words>;
export type AppWords = Translation<typeof app>;

const entriesOf = (texts: object, prefix = ''): [string, string][] =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? [[prefix + name, text]]
      : entriesOf(text, `${prefix}${name}.`)
  );

const placeholdersOf = (text: string) =>
  [...new Set(text.replaceAll(', article}}', '}}').match(/{{.*?}}/g))]
    .sort()
    .join(' ');

/** Each key that the language needs, with the English text that it stands for. */
function wantedIn(language: string, english: object) {
  const rules = new Intl.PluralRules(language);
  // Counts are whole, and a hundred of them meet every form that they can take.
  const forms = new Set(
    Array.from({ length: 101 }, (_, count) => rules.select(count))
  );
  forms.delete('one');
  return new Map(
    entriesOf(english).flatMap(([key, text]): [string, string][] =>
      key.endsWith('_other')
        ? [...forms].map(form => [key.replace(/other$/, form), text])
        : [[key, text]]
    )
  );
}

export function faultsOf(
  language: string,
  texts: object,
  english: object
): string[] {
  const wanted = wantedIn(language, english);
  const given = new Map(entriesOf(texts));
  return [...new Set([...wanted.keys(), ...given.keys()])].flatMap(key => {
    const [model, text] = [wanted.get(key), given.get(key)];
    if (model === undefined) return `${language}: ${key} isn't used`;
    if (!text) return `${language}: ${key} is missing`;
    return placeholdersOf(text) === placeholdersOf(model)
      ? []
      : `${language}: ${key} needs ${placeholdersOf(model) || 'no placeholder'}`;
  });
}
