// The OpenAPI file is up to date.

import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { OPENAPI_FILE, openApiJson } from '../../dev/openapi/document';

test('docs/openapi.json matches the contracts', () => {
  expect(
    JSON.parse(readFileSync(OPENAPI_FILE, 'utf8')),
    'Run `npm run openapi`'
  ).toEqual(JSON.parse(openApiJson()));
});
