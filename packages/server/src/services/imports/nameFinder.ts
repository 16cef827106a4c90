// Finds routes, stops and people by a typed name.

import { nearMatcher } from '../sheets/nearMatch';
import { nameKey, remembered, tidy } from '../sheets/text';

export interface Found<Item> {
  matches: Item[];
  /** With no match, the name that was probably meant. */
  suggestion?: string;
}

export function nameFinder<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string
): (typed: string) => Found<Item> {
  const byKey = new Map<string, Item[]>();
  for (const item of items) {
    const key = nameKey(tidy(nameOf(item)));
    if (!byKey.get(key)?.push(item)) byKey.set(key, [item]);
  }
  const nearest = nearMatcher(byKey.keys());

  return remembered((typed: string) => {
    const key = nameKey(typed);
    const alike = byKey.get(key);
    if (!alike) {
      const [meant] = byKey.get(nearest(key) ?? key) ?? [];
      return { matches: [], suggestion: meant && nameOf(meant) };
    }
    const exact = alike.filter(item => nameOf(item) === typed);
    return { matches: exact.length > 0 ? exact : alike };
  });
}
