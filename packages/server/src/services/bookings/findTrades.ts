// Riders who swap between full buses need no free seat if they all move at once.

import { groupBy } from '../../lib/collections';

interface Move {
  from: string;
  to: string;
}

/** The moves that form rings, so that each trip gains as many as it loses. */
export function findTrades<M extends Move>(moves: Iterable<M>): M[] {
  const leaving = groupBy(moves, ({ from }) => from);

  const trades: M[] = [];
  for (const start of leaving.keys()) {
    const path: M[] = [];
    for (;;) {
      const move = leaving.get(path.at(-1)?.to ?? start)?.shift();
      if (move) {
        path.push(move);
        const ringStart = path.findIndex(({ from }) => from === move.to);
        if (ringStart >= 0) trades.push(...path.splice(ringStart));
      } else if (!path.pop()) break;
    }
  }
  return trades;
}
