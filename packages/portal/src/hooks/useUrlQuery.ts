// Keeps a page's filters in its URL, so they survive a reload or a link.

import { useSearchParams } from 'react-router';
import { z } from 'zod';

export type QueryChange<Query> = { [Key in keyof Query]?: Query[Key] | null };

export function useUrlQuery<Schema extends z.ZodObject>(
  schema: Schema,
  defaults: Partial<z.input<Schema>> = {}
) {
  const [searchParams, setSearchParams] = useSearchParams();
  // An invalid value falls back to the default.
  const valid = [...searchParams].filter(
    ([name, value]) =>
      Object.hasOwn(schema.shape, name) &&
      z.safeParse(schema.shape[name], value).success
  );
  const parsed = schema.safeParse({
    ...defaults,
    ...Object.fromEntries(valid),
  });
  const query = parsed.success ? parsed.data : schema.parse(defaults);

  /** Null or empty clears a value. Any change but the page's returns to page 1. */
  function set(change: QueryChange<z.output<Schema>>) {
    // The router's params would be stale for a second change in the same render.
    const next = new URLSearchParams(window.location.search);
    next.delete('page');
    for (const [name, value] of Object.entries(change)) {
      if (value == null || value === '') next.delete(name);
      else next.set(name, String(value));
    }
    setSearchParams(next, { replace: true });
  }

  /** Binds a filter control to one value of the query. */
  const bind = <Key extends keyof typeof query>(name: Key) => ({
    value: query[name],
    onChange: (value: (typeof query)[Key] | null) =>
      set({ [name]: value } as QueryChange<typeof query>),
  });

  return { query, set, bind };
}
