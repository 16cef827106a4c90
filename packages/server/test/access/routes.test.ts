// Every route, called by those who may not use it.

import { randomUUID } from 'node:crypto';
import { readsApi } from '@shiftline/shared/contracts/reads';
import { addMinutes } from '@shiftline/shared/rules/time';
import { describe, expect, test } from 'vitest';
import { signAccessToken } from '../../src/services/people/auth/accessTokens';
import { START } from '../support/testServer';
import { idPathsOf, indexUsing, valueAt, withValue } from './fields';
import { occurring, startNeighbours, textOf } from './neighbours';
import { ROUTES, RULES } from './rules';

const { server, ours, theirs, attempt } = await startNeighbours();
const { ctx } = server;

const [, claims] = (await signAccessToken(ctx, ours.admin)).split('.');
const SIGNED_OUT = {
  nobody: null,
  'an unsigned token': `${Buffer.from('{"alg":"none"}').toString('base64url')}.${claims}.`,
  'another server’s token': await signAccessToken(
    { ...ctx, settings: { TOKEN_SECRET: randomUUID() } },
    ours.admin
  ),
  'an expired token': await signAccessToken(
    { ...ctx, clock: { now: () => addMinutes(START, -15) } },
    ours.admin
  ),
};
const FORMER_ADMINS = {
  'a deactivated admin': ours.leaver,
  'a demoted admin': { ...ours.otherRider, role: 'admin' },
};
const BEFORE_OWN_PASSWORD = ['GET /me', 'PATCH /me', 'PUT /me/password'];
const RIDERS_OWN = [
  ours.rider,
  ours.booking,
  ours.ride,
  ours.request,
  ours.notice,
].map(({ id }) => id);

test('every route has a rule, and every rule a route', () => {
  expect(ROUTES.map(({ name }) => name).sort()).toEqual(
    Object.keys(RULES).sort()
  );
});

test('every list holds the same records in each of its orders', async () => {
  const lists = ROUTES.filter(({ endpoint }) => endpoint.query?.shape?.sort);
  expect(lists.length).toBeGreaterThan(10);
  for (const { name, endpoint, callsIn } of lists) {
    const [call] = callsIn(ours);
    const readings = new Set<string>();
    for (const sort of endpoint.query.shape.sort.unwrap().options) {
      const query = { ...call.query, sort };
      const { items } = await server.ok(ours.admin, endpoint, {
        ...call,
        query,
      });
      readings.add(
        items
          .map(item => JSON.stringify(item))
          .sort()
          .join()
      );
    }
    expect(readings.size, name).toBe(1);
  }
});

describe.each(ROUTES)('$name', route => {
  const { name, endpoint, roles, only, mayBeUnknown } = route;
  const calls = route.callsIn(ours);
  const idPaths = idPathsOf(endpoint);

  async function expectOutcome(label: string, who, call, outcome: RegExp) {
    const reply = await attempt(who, endpoint, call, label);
    const code = reply.status >= 400 ? reply.body.code : '';
    expect
      .soft(`${reply.status} ${code}`, `${label}: ${reply.body.message}`)
      .toMatch(outcome);
    return reply;
  }

  if (roles === 'public') {
    test('needs no token', async () => {
      expect(endpoint.roles).toBe('public');
      await expectOutcome('nobody', null, calls[0], only ? /^401/ : /^20/);
    });
    return;
  }

  const byRole = ({ role }, outcome: RegExp) =>
    roles.includes(role) ? outcome : /^403 forbidden/;

  test('turns away everyone without a good sign-in', async () => {
    const [call] = calls;
    for (const [label, token] of Object.entries(SIGNED_OUT))
      await expectOutcome(label, token, call, /^401 signed_out/);
    for (const [label, who] of Object.entries(FORMER_ADMINS))
      await expectOutcome(label, who, call, byRole(who, /^401 signed_out/));
    await expectOutcome(
      'a temporary password',
      ours.newcomers.find(({ role }) => role === roles[0]),
      call,
      BEFORE_OWN_PASSWORD.includes(name) ? /^20/ : /^403 password_change/
    );
  });

  // Some writes make this check in their own first read.
  if (endpoint.method !== 'get' && endpoint !== readsApi.many)
    test('turns away a token whose sign-in or role has ended', async () => {
      const who = ours[only?.[0] ?? roles[0]];
      const other = who.role === 'rider' ? ours.driver : ours.rider;
      for (const [label, holder] of Object.entries({
        'an ended sign-in': { ...who, signInId: randomUUID() },
        'a former role': { ...other, role: who.role },
      })) {
        const token = await signAccessToken(ctx, holder);
        await expectOutcome(label, token, calls[0], /^401 signed_out/);
      }
    });

  test('admits only those it is for', async () => {
    expect([...endpoint.roles].sort()).toEqual(roles.toSorted());
    for (const call of calls) {
      for (const [label, who] of Object.entries(ours.people)) {
        const admitted = only?.some(owner => owner === label) ?? true;
        const outcome = admitted ? /^20/ : /^404|not_booked/;
        const { text, changes } = await expectOutcome(
          label,
          who,
          call,
          byRole(who, outcome)
        );
        if (label.startsWith('other'))
          expect.soft(occurring(RIDERS_OWN, text + changes), label).toEqual([]);
      }

      const namesRecord = idPaths.some(
        path => valueAt(call, path) && !mayBeUnknown(path)
      );
      for (const role of ['rider', 'driver', 'manager', 'admin']) {
        const who = theirs[role];
        const outcome = namesRecord
          ? /^404|^400 invalid|^409 not_booked/
          : /^20/;
        await expectOutcome(`their ${role}`, who, call, byRole(who, outcome));
      }
    }
  });

  test.for(idPaths.map(path => [path.join('.'), path] as const))(
    'takes another organisation’s id in %s for an unknown one',
    async ([label, path]) => {
      const index = indexUsing(calls, path);
      const who = ours[only?.[0] ?? roles[0]];
      const tryWith = async (id: string) => {
        const call = withValue(calls[index], path, id);
        const { status, body } = await attempt(who, endpoint, call, label);
        // Two new records never read alike.
        return {
          status,
          body:
            status === 201
              ? 'created'
              : (await textOf(body)).replaceAll(id, 'id'),
        };
      };

      const foreignId =
        valueAt(route.callsIn(theirs)[index], path) ?? theirs.stop.id;
      const reply = await tryWith(foreignId);
      expect(reply).toEqual(await tryWith(randomUUID()));
      if (!mayBeUnknown(path)) expect(reply.status).toBeGreaterThanOrEqual(400);
    }
  );
});
