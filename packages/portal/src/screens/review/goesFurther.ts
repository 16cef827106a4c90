// Compares a review that has been read again with the one that the admin saw.

import type { Review } from '@shiftline/shared/contracts/admin/review';

const addsName = (latest: string[], seen: string[]) =>
  new Set([...seen, ...latest]).size > new Set(seen).size;

/**
 * One more rider who is merely told doesn't count: at a busy site that happens
 * all the time, and nothing could ever be confirmed.
 */
export const goesFurther = (latest: Review, seen: Review): boolean =>
  latest.seats.lost > seen.seats.lost ||
  addsName(latest.losing, seen.losing) ||
  addsName(latest.riders.noMailbox, seen.riders.noMailbox) ||
  (latest.riders.people > 0 && seen.riders.people === 0);
