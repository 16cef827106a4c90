// The server's clock, with its offset remembered for a start without signal.

import {
  createServerClock,
  type ServerClock,
} from '@shiftline/shared/client/serverClock';
import { SECOND_MS } from '@shiftline/shared/rules/time';
import { readPreference, savePreference } from './preferences';

export async function restoreClock(): Promise<ServerClock> {
  let saved = Number(await readPreference('clockOffset')) || 0;
  const clock = createServerClock(saved);
  return {
    ...clock,
    observe(serverMs, sentAtMs) {
      clock.observe(serverMs, sentAtMs);
      if (Math.abs(clock.offsetMs() - saved) < SECOND_MS) return;
      saved = clock.offsetMs();
      savePreference('clockOffset', String(saved));
    },
  };
}
