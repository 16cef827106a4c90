// Two organisations on one server. Each call through `attempt` starts from the
// same data, and is checked for leaks and for changes that it shouldn't make.

import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { expect } from 'vitest';
import { openXlsx } from '../sheets/files';
import { startTestServer } from '../support/testServer';
import { createCheckpoint } from './checkpoint';
import { createWorld, type World } from './world';

const ID_OR_EMAIL = /[\da-f]{8}-[\da-f-]{27}|\w+\.[\da-f]{8}@example\.test/g;
const HASH_OR_KEY = /\$argon2|passwordHash|qrSecret/;
/** The list of imports shows files that couldn't be read. */
const FAILED_IMPORT = /^import_jobs .*,failed,/;

export const occurring = (needles: unknown[], text: string) =>
  needles.filter(needle => text.includes(String(needle)));

const homePointsOf = (...people): number[] =>
  people.flatMap(({ homeLat, homeLng }) => [homeLat, homeLng]);

/** A workbook gives its cells, since its bytes hold the time of writing. */
export async function textOf(body: unknown): Promise<string> {
  if (!Buffer.isBuffer(body)) return JSON.stringify(body);
  if (body.toString('latin1', 0, 2) !== 'PK') return body.toString();
  const { worksheets } = await openXlsx(body);
  return JSON.stringify(worksheets.map(sheet => sheet.getSheetValues()));
}

export async function startNeighbours() {
  const server = await startTestServer();
  const ours = await createWorld(server);
  const theirs = await createWorld(server);
  const { rows, rollBack } = await createCheckpoint(server);

  const everyone = [ours, theirs].flatMap(({ people }) =>
    Object.values(people)
  );
  const stored = await server.db.query(
    `SELECT "qrSecret" AS secret FROM trips UNION SELECT hash FROM refresh_tokens`
  );
  const secrets = [
    server.ctx.settings.TOKEN_SECRET,
    ...stored.map(({ secret }) => secret),
    ...everyone.map(({ pushToken }) => pushToken),
    ...[ours, theirs].flatMap(world => [world.password, world.refreshToken]),
  ];
  const marksOf = ({ org }: World) => [
    ...new Set(
      String(rows.filter(row => row.includes(org.id))).match(ID_OR_EMAIL)
    ),
  ];
  const [ourMarks, theirMarks] = [ours, theirs].map(marksOf);

  const events = [];
  const { publish } = server.ctx;
  server.ctx.publish = (...event) => {
    events.push(event);
    publish(...event);
  };

  async function attempt(who, endpoint: Endpoint, input, label: string) {
    const logStart = server.logLines.length;
    const reply = await server.call(who, endpoint, input).catch(async error => {
      await rollBack();
      events.length = 0;
      throw new Error(`${label}: ${error.message}`, { cause: error });
    });
    const changes = await rollBack();
    if (endpoint.roles === 'public')
      await server.db.query('DELETE FROM allowances');

    const text = JSON.stringify(reply.headers) + (await textOf(reply.body));
    const published = events.splice(0);
    const logged = server.logLines.slice(logStart).join();
    const overheard = JSON.stringify(published) + logged;
    const strangers = everyone.filter(
      ({ id }) => id !== (reply.body.user ?? who)?.id
    );
    const foreignMarks = who?.orgId === theirs.org.id ? ourMarks : theirMarks;
    // A preview repeats and keeps the cells of its file, whatever they name.
    const foreignIn = (found: string, sent = '') =>
      occurring(foreignMarks, found).filter(
        mark => !(sent + input.file?.content).includes(mark)
      );

    // A scan without a seat is refused, and puts a question to the driver.
    const effects =
      reply.body.details?.cause === 'driver_asked'
        ? changes.filter(row => !row.startsWith('walk_ons '))
        : [...changes.filter(row => !FAILED_IMPORT.test(row)), ...published];

    const findings = {
      secrets: occurring(secrets, text + overheard),
      hashes: (text + overheard).match(HASH_OR_KEY) ?? [],
      loggedTokens: logged.match(/eyJ[\w-]+\./) ?? [],
      homePoints: [
        ...occurring(homePointsOf(...strangers), text),
        ...occurring(homePointsOf(...everyone), overheard),
      ],
      foreignRecordsShown: foreignIn(text, JSON.stringify(input.body)),
      foreignRecordsTouched: foreignIn(changes + JSON.stringify(published)),
      effectsOfRefusal: reply.status >= 400 ? effects : [],
      effectsOfReading: endpoint.method === 'get' ? changes : [],
    };
    const faults = Object.entries(findings).filter(
      ([, found]) => found.length > 0
    );
    expect.soft(Object.fromEntries(faults), label).toEqual({});
    return { ...reply, text, changes };
  }

  return { server, ours, theirs, attempt };
}
