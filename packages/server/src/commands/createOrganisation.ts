// `npm run org:create`: an organisation and its first admin.

import { parseArgs } from 'node:util';
import { settingsInputSchema } from '@shiftline/shared/contracts/admin/settings';
import { emailSchema, requiredText } from '@shiftline/shared/contracts/fields';
import {
  readSettings,
  SettingsError,
  settingsSchema,
} from '../config/settings';
import { openDatabase } from '../db/dataSource';
import { createFirstAdmin } from '../services/people/createFirstAdmin';
import { runCommand } from './runCommand';

const USAGE = `Usage: npm run org:create -- --name "Northfield Works" --timezone Europe/Berlin \\
         --admin-name "Petra Lindqvist" --admin-email petra@company.example`;

const argumentsSchema = settingsInputSchema
  .pick({ name: true, timezone: true })
  .extend({
    'admin-name': requiredText(120),
    'admin-email': emailSchema,
  });

const misuse = (fault: string) => new SettingsError(`${fault}\n\n${USAGE}`);

function readOptions() {
  const text = { type: 'string' } as const;
  try {
    return parseArgs({
      options: {
        name: text,
        timezone: text,
        'admin-name': text,
        'admin-email': text,
        help: { type: 'boolean' },
      },
    }).values;
  } catch (error) {
    throw error instanceof TypeError ? misuse(error.message) : error;
  }
}

runCommand(async () => {
  const options = readOptions();
  if (options.help) return console.log(USAGE);

  const { data, error } = argumentsSchema.safeParse(options);
  if (error) {
    const faults = error.issues.map(
      ({ path, message }) => `--${String(path[0])}: ${message}`
    );
    throw misuse(faults.join('\n'));
  }
  const { name, timezone, 'admin-name': fullName, 'admin-email': email } = data;
  const settings = readSettings(
    settingsSchema.pick({ DATABASE_URL: true }),
    process.env
  );

  const dataSource = await openDatabase(settings.DATABASE_URL);
  await createFirstAdmin(
    { db: dataSource.manager, clock: { now: () => new Date() } },
    { name, timezone, admin: { fullName, email } }
  );
  await dataSource.destroy();
  console.log(`Created ${name} (${timezone}).`);
  console.log(
    `${email} can now sign in at the server’s /portal/ with an emailed code.`
  );
});
