// Every route, given input that is wrong, awkward or unreadable.

import {
  importsApi,
  IMPORT_LIMITS,
  MEGABYTE,
} from '@shiftline/shared/contracts/admin/imports';
import { fillPath } from '@shiftline/shared/contracts/endpoint';
import { describe, expect, test } from 'vitest';
import { signAccessToken } from '../../src/services/people/auth/accessTokens';
import { csv, SHIFT_HEADER, xlsx, zip } from '../sheets/files';
import { shift } from '../sheets/importing';
import { fieldsOf, indexUsing, valueAt, withValue } from './fields';
import { startNeighbours } from './neighbours';
import { awkwardValues, wrongValues } from './oddValues';
import { ROUTES } from './rules';

const { server, ours, attempt } = await startNeighbours();

const REASON = {
  code: expect.any(String),
  message: expect.stringMatching(/\w+ \w+/),
};
const JSON_TYPE = { 'content-type': 'application/json' };

const UNREADABLE_BODIES = [
  ['cut-off JSON', 400, JSON_TYPE, '{"tripId": '],
  ['a bare value', 400, JSON_TYPE, 'null'],
  ['deep nesting', 400, JSON_TYPE, '['.repeat(20_000) + ']'.repeat(20_000)],
  ['over 1 MB', 413, JSON_TYPE, `{"note": "${'x'.repeat(MEGABYTE)}"}`],
  ['false gzip', 400, { ...JSON_TYPE, 'content-encoding': 'gzip' }, '{}'],
  [
    'another charset',
    415,
    { 'content-type': 'application/json; charset=koi8-r' },
    '{}',
  ],
  [
    'JSON sent as a form',
    415,
    { 'content-type': 'application/x-www-form-urlencoded' },
    '{"active": false}',
  ],
] as const;

async function send(who, path: string, { headers, ...init }: RequestInit) {
  const token = await signAccessToken(server.ctx, who);
  const reply = await fetch(server.url + path, {
    ...init,
    headers: { ...headers, authorization: `Bearer ${token}` },
  });
  return { status: reply.status, ...(!reply.ok && (await reply.json())) };
}

describe.each(ROUTES.filter(({ endpoint }) => fieldsOf(endpoint).length > 0))(
  '$name',
  ({ endpoint, roles, only, callsIn }) => {
    const calls = callsIn(ours);
    const who = ours[only?.[0] ?? roles[0]] ?? ours.rider;

    async function* repliesTo(valuesFor) {
      for (const field of fieldsOf(endpoint)) {
        const { path } = field;
        const call = calls[indexUsing(calls, path)];
        for (const value of valuesFor(field, valueAt(call, path))) {
          const label = `${path.join('.')} = ${JSON.stringify(value)?.slice(0, 60)}`;
          const reply = await attempt(
            who,
            endpoint,
            withValue(call, path, value),
            label
          );
          yield { ...reply, label, isInPath: path[0] === 'params' };
        }
      }
    }

    test('refuses a wrong value in any field, with a reason', async () => {
      for await (const { status, body, label, isInPath } of repliesTo(
        wrongValues
      ))
        expect
          .soft({ status, ...body }, label)
          .toMatchObject({ ...REASON, status: isInPath ? 404 : 400 });
    });

    if (!endpoint.body && !endpoint.query) return;

    test('accepts or refuses an awkward value in any field', async () => {
      for await (const { status, label } of repliesTo(awkwardValues))
        expect.soft(status, label).toBeLessThan(500);
    });

    if (!endpoint.body) return;

    test('refuses a body that can’t be read', async () => {
      const path = fillPath(endpoint.path, valueAt(calls[0], ['params']));
      const method = endpoint.method.toUpperCase();
      for (const [label, status, headers, body] of UNREADABLE_BODIES)
        expect
          .soft(await send(who, path, { method, headers, body }), label)
          .toMatchObject({ ...REASON, status });
    });
  }
);

const takesRange = ({ endpoint }) =>
  ['query.from', 'query.to'].every(name =>
    fieldsOf(endpoint).some(({ path }) => path.join('.') === name)
  );

test.for(ROUTES.filter(takesRange))(
  '$name refuses a range that ends before it begins',
  async ({ endpoint, name }) => {
    const query = { from: '2027-01-13', to: '2027-01-12' };
    expect(await attempt(ours.admin, endpoint, { query }, name)).toMatchObject({
      status: 400,
      body: { ...REASON, fields: { to: expect.any(String) } },
    });
  }
);

test.for([
  '/trips/%E0%A4%A',
  '/trips//position',
  '/nowhere',
  '/trips?from=%00&from[a]=1',
])('the address %s is refused with a reason', async path => {
  expect(await send(ours.admin, path, {})).toMatchObject({
    ...REASON,
    status: expect.toBeOneOf([400, 404]),
  });
});

describe('an upload', async () => {
  const rows = [SHIFT_HEADER, shift(ours.rider, '2027-01-14')];
  const workbook = (await xlsx(rows)).content;
  const form = (...files: [field: string, content: Buffer][]) => {
    const body = new FormData();
    for (const [field, content] of files)
      body.append(field, new Blob([content]), 'roster.xlsx');
    return { body };
  };
  const multipart = (disposition: string, ending = '\r\n--x--') => ({
    headers: { 'content-type': 'multipart/form-data; boundary=x' },
    body: `--x\r\nContent-Disposition: form-data; ${disposition}\r\n\r\n${csv(rows).content}${ending}`,
  });
  const upload = (init: RequestInit) =>
    send(ours.admin, importsApi.upload.path, { method: 'POST', ...init });

  test.for<[string, number, RequestInit]>([
    ['with no body', 400, {}],
    ['as JSON', 400, { headers: JSON_TYPE, body: '{"file": "roster.csv"}' }],
    [
      'with no boundary',
      400,
      { headers: { 'content-type': 'multipart/form-data' }, body: 'x' },
    ],
    ['that breaks off', 400, multipart('name="file"; filename="a.csv"', '')],
    ['with text for a file', 400, multipart('name="file"')],
    ['in a nameless field', 400, multipart('name=""; filename="a.csv"')],
    ['in another field', 400, form(['sheet', workbook])],
    ['of two files', 400, form(['file', workbook], ['file', workbook])],
    ['of an empty file', 400, form(['file', Buffer.alloc(0)])],
    ['of noise', 400, form(['file', workbook.subarray(100)])],
    [
      'of half a workbook',
      400,
      form(['file', workbook.subarray(0, workbook.length / 2)]),
    ],
    [
      'of another archive',
      400,
      form(['file', zip({ 'a.txt': Buffer.from('a') }).content]),
    ],
    [
      'past the size limit',
      413,
      form(['file', Buffer.alloc(IMPORT_LIMITS.uploadMb * MEGABYTE + 1)]),
    ],
  ])('%s is refused with a reason', async ([, status, init]) => {
    expect(await upload(init)).toMatchObject({ ...REASON, status });
  });

  test.for([
    'a%00b.csv',
    '..%2F..%2Fa.csv',
    '%ED%A0%80.csv',
    'a%0D%0A.csv',
    'a'.repeat(9000),
  ])('is read whatever its name (%#)', async name => {
    expect(
      await upload(multipart(`name="file"; filename*=utf-8''${name}`))
    ).toEqual({ status: 201 });
  });
});
