// Finds routes, stops and people by a typed name.

import { addToGroup, memoize } from '../../lib/collections';
import { nearMatcher } from '../../lib/sheets/nearMatch';
import { nameKey, tidy } from '../../lib/sheets/text';

interface Found<Item> {
  matches: Item[];
  /** With no match, the name that was probably meant. */
  suggestion?: string;
}

export function nameFinder<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string
): (typed: string) => Found<Item> {
  const byKey = new Map<string, Item[]>();
  for (const item of items)
    addToGroup(byKey, nameKey(tidy(nameOf(item))), item);
  const nearest = nearMatcher(byKey.keys());

  return memoize((typed: string) => {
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
