// Runs the built server as a process of its own, for tests and benchmarks.

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  closeSync,
  mkdtempSync,
  openSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const BUILT_SERVER = fileURLToPath(
  new URL('../packages/server/dist/server.js', import.meta.url)
);

interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Everything it has printed. */
  output(): string;
  /** Resolves to its exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Rejects with the server's output if it ends without listening. */
export async function startProductionServer(
  settings: Record<string, string>,
  nodeArguments = [BUILT_SERVER]
): Promise<ServerProcess> {
  // An empty folder, so that a developer's own .env plays no part.
  const cwd = mkdtempSync(join(tmpdir(), 'shiftline-server-'));
  const logPath = join(cwd, 'server.log');
  const log = openSync(logPath, 'a');
  const child = spawn(process.execPath, nodeArguments, {
    cwd,
    env: { NODE_ENV: 'production', ...settings },
    stdio: ['ignore', log, log],
  });
  closeSync(log);

  let lastOutput: string | undefined;
  const output = () => lastOutput ?? readFileSync(logPath, 'utf8');
  const killOrphan = () => child.kill('SIGKILL');
  process.once('exit', killOrphan);
  const exited = once(child, 'exit').then(() => {
    lastOutput = output();
    rmSync(cwd, { recursive: true });
    process.off('exit', killOrphan);
    return child.exitCode;
  });

  while (lastOutput === undefined) {
    const port = Number(/"port":(\d+),"msg":"listening"/.exec(output())?.[1]);
    if (port && child.pid) {
      const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
        child.kill(signal);
        return exited;
      };
      return {
        url: `http://127.0.0.1:${port}`,
        port,
        pid: child.pid,
        output,
        stop,
      };
    }
    await pause(25);
  }
  throw new Error(lastOutput);
}
