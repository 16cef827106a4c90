// Runs an entry point with `.env` loaded, and says plainly why it failed.

import { config as loadDotEnv } from 'dotenv';
import { SettingsError } from '../config/settings';
import { isDatabaseOutage } from '../db/errors';
import { Refusal } from '../lib/refusal';

function explain(error: unknown): string {
  if (error instanceof SettingsError || error instanceof Refusal)
    return error.message;
  if (isDatabaseOutage(error))
    return 'PostgreSQL doesn’t answer at DATABASE_URL. Check the address, and that it is running.';
  return error instanceof Error
    ? (error.stack ?? error.message)
    : String(error);
}

export function runCommand(command: () => Promise<void>): void {
  loadDotEnv({ quiet: true });
  command().catch((error: unknown) => {
    console.error(explain(error));
    process.exit(1);
  });
}
