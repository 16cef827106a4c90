// Texts that the server shares with the app are kept in i18next's format, so
// that the app can add them to its own. Elsewhere, this fills them in.

export type Say<Words> = (
  key: keyof Words,
  values?: Record<string, string | number>
) => string;

export const sayFrom =
  <Key extends string>(words: Record<Key, string>): Say<typeof words> =>
  (key, values = {}) =>
    words[key].replace(/{{(\w+)}}/g, (_, name: string) => String(values[name]));
