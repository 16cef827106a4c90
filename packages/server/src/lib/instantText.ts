// Prints instants for work in which thousands of seats share a few times.

import { memoize } from './collections';

/** Each call starts a cache of its own, which goes when that work is done. */
export const cachedInstantText = () =>
  memoize((ms: number) => new Date(ms).toISOString());
