// The two routes of a pair run opposite ways.

import type { Direction } from '../contracts/fields';

export const oppositeOf = (direction: Direction): Direction =>
  direction === 'to_work' ? 'to_home' : 'to_work';
