// Describes the server's route table as an OpenAPI document.

import {
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import { adminTripSchema } from '@shiftline/shared/contracts/admin/trips';
import { passengerSchema } from '@shiftline/shared/contracts/boarding';
import { bookingSchema } from '@shiftline/shared/contracts/bookings';
import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { idSchema } from '@shiftline/shared/contracts/fields';
import { accountSchema } from '@shiftline/shared/contracts/me';
import { refusalSchema } from '@shiftline/shared/contracts/refusal';
import { extraRequestSchema } from '@shiftline/shared/contracts/requests';
import { routeSchema, stopSchema } from '@shiftline/shared/contracts/routes';
import { tripProgressSchema } from '@shiftline/shared/contracts/tracking';
import { tripSchema } from '@shiftline/shared/contracts/trips';
import { z } from 'zod';
import project from '../../package.json';
import { routeTable } from '../../packages/server/src/routes';

export const OPENAPI_FILE = new URL('../../docs/openapi.json', import.meta.url);

const RECORDS = {
  Account: accountSchema,
  AdminTrip: adminTripSchema,
  Booking: bookingSchema,
  ExtraRequest: extraRequestSchema,
  Passenger: passengerSchema,
  Refusal: refusalSchema,
  Route: routeSchema,
  Stop: stopSchema,
  Trip: tripSchema,
  TripProgress: tripProgressSchema,
};
for (const [id, schema] of Object.entries(RECORDS))
  z.globalRegistry.add(schema, { id });

const FILE = { type: 'string', format: 'binary' } as const;
const UPLOAD = {
  'multipart/form-data': {
    schema: {
      type: 'object' as const,
      properties: { file: FILE },
      required: ['file'],
    },
  },
};

const json = (schema?: z.ZodType) =>
  schema && { 'application/json': { schema } };

function requestOf({
  path,
  query,
  body,
  upload,
}: Endpoint): RouteConfig['request'] {
  const names = path.match(/(?<=:)\w+/g) ?? [];
  const content = upload ? UPLOAD : json(body);
  return {
    params: z.object(Object.fromEntries(names.map(name => [name, idSchema]))),
    query: query as z.ZodObject | undefined,
    body: content && { content, required: !body?.safeParse({}).success },
  };
}

function describe(endpoint: Endpoint): RouteConfig {
  const { method, path, summary, roles, reply, download } = endpoint;
  const content = download ? { '*/*': { schema: FILE } } : json(reply);
  const isPublic = roles === 'public';
  return {
    method,
    path: path.replace(/:(\w+)/g, '{$1}'),
    summary,
    description: isPublic ? 'Needs no token.' : `Roles: ${roles.join(', ')}.`,
    tags: path.match(/(?<=^\/)(?:admin\/)?[^/]+/g) ?? [],
    security: isPublic ? [] : [{ accessToken: [] }],
    request: requestOf(endpoint),
    responses: {
      [endpoint.status ?? (content ? 200 : 204)]: {
        description: 'Success',
        content,
      },
      default: { description: 'Refusal', content: json(refusalSchema) },
    },
  };
}

const generate = () =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'accessToken',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...routeTable
      .map(({ endpoint }) => describe(endpoint))
      .sort((a, b) => a.path.localeCompare(b.path, 'en'))
      .map(route => ({ type: 'route' as const, route })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: {
      title: 'Shiftline',
      version: project.version,
      description: project.description,
    },
  });

/** The generator joins a named record to null with allOf, which rules null out. */
function allowNull(
  _key: string,
  value: { allOf?: { type?: string[] }[] } | null
) {
  const [record, addition] = value?.allOf ?? [];
  return addition?.type?.includes('null')
    ? { anyOf: [record, { type: 'null' }] }
    : value;
}

export const openApiJson = (): string => JSON.stringify(generate(), allowNull);
