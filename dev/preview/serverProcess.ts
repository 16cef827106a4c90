// Runs the server in a process of its own, so that an edit can restart it while
// the pages and the mail inbox stay.

import { fork, type ChildProcess } from 'node:child_process';
import { EventEmitter, once } from 'node:events';

const ENTRY = new URL('../demo/server.ts', import.meta.url);
/** An editor may save several files at once. */
const SETTLE_MS = 200;

export function startServerProcess(settings: Record<string, string>) {
  const events = new EventEmitter().setMaxListeners(0);
  let child: ChildProcess;
  let state: number | 'starting' | 'failed';
  let pendingRestart: NodeJS.Timeout | undefined;

  function settle(next: typeof state) {
    state = next;
    events.emit('settled');
  }

  function launch() {
    state = 'starting';
    child = fork(ENTRY, {
      execArgv: ['--import', 'tsx'],
      env: { ...process.env, ...settings },
    })
      .on('message', port => settle(Number(port)))
      .on('exit', () => settle('failed'));
  }

  function stop() {
    clearTimeout(pendingRestart);
    child.removeAllListeners('message').removeAllListeners('exit').kill();
  }

  /** Waits while the server starts. */
  async function port(): Promise<number> {
    while (state === 'starting') await once(events, 'settled');
    if (state === 'failed')
      throw new Error('The server stopped with an error.');
    return state;
  }

  launch();
  return {
    port,
    stop,
    restart() {
      stop();
      state = 'starting';
      pendingRestart = setTimeout(launch, SETTLE_MS);
    },
    async offerRide() {
      await port();
      child.send('offer a ride');
    },
  };
}
