// Suggests what a mistyped name was meant to be, without comparing it with
// every name: only those that share its rarest three-letter runs are tried.

import { distance } from 'fastest-levenshtein';
import { addToGroup } from '../collections';

const MAX_ENTRIES_READ = 1000;
const MAX_COMPARED = 25;

const runsOf = (key: string): Set<string> => {
  const padded = ` ${key} `;
  return new Set(Array.from(key, (_, start) => padded.slice(start, start + 3)));
};

function indexRuns(keys: Iterable<string>): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const key of keys) {
    for (const run of runsOf(ownPart(key))) addToGroup(index, run, key);
  }
  return index;
}

/** Everyone shares the domain of an email, so it says nothing of who is meant. */
const ownPart = (key: string) => key.split('@', 1).join('');

function likelyKeys(index: Map<string, string[]>, typed: string): string[] {
  const rarestFirst = [...runsOf(typed)]
    .map(run => index.get(run) ?? [])
    .sort((a, b) => a.length - b.length);
  const shared = new Map<string, number>();
  let room = MAX_ENTRIES_READ;
  for (const keys of rarestFirst) {
    if (keys.length > room && shared.size > 0) break;
    room -= keys.length;
    for (const key of keys.slice(0, MAX_ENTRIES_READ))
      shared.set(key, (shared.get(key) ?? 0) + 1);
  }
  return [...shared]
    .sort((a, b) => b[1] - a[1])
    .slice(0, MAX_COMPARED)
    .map(([key]) => key);
}

export function nearMatcher(
  keys: Iterable<string>
): (typed: string) => string | undefined {
  // Most sheets have no typing error, and never need the index.
  let index: Map<string, string[]> | undefined;
  return typed => {
    index ??= indexRuns(keys);
    const own = ownPart(typed);
    const allowed = Math.min(3, Math.max(1, Math.round(own.length / 4.5)));
    const isNear = (key: string) =>
      distance(typed, key) <= allowed ||
      distance(own, ownPart(key)) <= allowed ||
      key.startsWith(`${typed} `) ||
      typed.startsWith(`${key} `);
    const [nearest] = likelyKeys(index, own)
      .filter(isNear)
      .map(key => ({ key, edits: distance(typed, key) }))
      .sort((a, b) => a.edits - b.edits);
    return nearest?.key;
  };
}
