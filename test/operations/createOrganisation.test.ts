// The built `org:create` command.

import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';
import { OrganisationEntity } from '../../packages/server/src/db/entities/Organisation';
import { signInSteps } from '../../packages/server/test/people/signInSteps';
import { createSite } from '../../packages/server/test/support/site';
import { startTestServer } from '../../packages/server/test/support/testServer';

const COMMAND = fileURLToPath(
  new URL('../../packages/server/dist/createOrganisation.js', import.meta.url)
);
const OPTIONS = {
  '--name': 'Harbour Foods',
  '--timezone': 'Asia/Kolkata',
  '--admin-name': 'Asha Rao',
  '--admin-email': 'Asha@Example.test',
};

const server = await startTestServer();
const { signIn, mailedCode, mailsTo } = signInSteps(server);

const run = (options: object) =>
  new Promise(resolve =>
    execFile(
      process.execPath,
      [COMMAND, ...Object.entries(options).flat()],
      { cwd: tmpdir(), env: { DATABASE_URL: server.database.url } },
      (error, stdout, stderr) =>
        resolve({ code: error?.code ?? 0, said: stdout + stderr })
    )
  );

test('it needs only the database, and its admin is invited and signs in by code', async () => {
  expect(await run(OPTIONS)).toEqual({
    code: 0,
    said: expect.stringContaining('Created Harbour Foods'),
  });

  const email = 'asha@example.test';
  server.clock.set(new Date());
  await server.runJobs();
  expect(mailsTo(email)[0].text).toContain('http://127.0.0.1/portal/');
  const { body } = await signIn({ email, code: await mailedCode(email) });
  expect(body.user).toMatchObject({
    role: 'admin',
    organisation: { name: 'Harbour Foods', timezone: 'Asia/Kolkata' },
  });
});

test('it names what is wrong and creates nothing', async () => {
  const { rider } = await createSite(server);
  const before = await server.db.count(OrganisationEntity);
  const outcomes = await Promise.all([
    run({ '--name': 'Harbour Foods', '--timezone': 'Berlin' }),
    run({ ...OPTIONS, '--admin-email': rider.email }),
  ]);
  expect(outcomes).toEqual([
    {
      code: 1,
      said: expect.stringMatching(
        /^--timezone: .*\n--admin-name: .*\n--admin-email: .*\n\nUsage/
      ),
    },
    {
      code: 1,
      said: `${rider.email} already has an account. Nothing was created.\n`,
    },
  ]);
  expect(await server.db.count(OrganisationEntity)).toBe(before);
});
