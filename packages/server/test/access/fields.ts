// Lists the fields of a contract's input, and reads or replaces one in a call.

import type { Endpoint } from '@shiftline/shared/contracts/endpoint';
import { z } from 'zod';

type Path = (string | number)[];

export interface Field {
  /** Such as ['body', 'stops', 0, 'name']. */
  path: Path;
  schema: z.core.JSONSchema.JSONSchema;
}

function walk(schema, path: Path): Field[] {
  const shapes = schema.anyOf ?? schema.oneOf ?? schema.allOf;
  if (Array.isArray(schema.type))
    return schema.type.flatMap(type => walk({ ...schema, type }, path));
  if (shapes) return shapes.flatMap(shape => walk(shape, path));
  return [
    { path, schema },
    ...(schema.items ? walk(schema.items, [...path, 0]) : []),
    ...Object.entries(schema.properties ?? {}).flatMap(([key, property]) =>
      walk(property, [...path, key])
    ),
  ];
}

export const fieldsOf = (endpoint: Endpoint): Field[] => [
  ...[...endpoint.path.matchAll(/:(\w+)/g)].map(([, name]) => ({
    path: ['params', name],
    schema: { type: 'string' as const, format: 'uuid' },
  })),
  ...['query', 'body'].flatMap(part =>
    endpoint[part]
      ? walk(z.toJSONSchema(endpoint[part], { io: 'input' }), [part])
      : []
  ),
];

export const idPathsOf = (endpoint: Endpoint): Path[] =>
  fieldsOf(endpoint)
    .filter(({ schema }) => schema.format === 'uuid')
    .map(({ path }) => path);

export const valueAt = (call: object, path: Path) =>
  path.reduce((value, key) => value?.[key], call);

export function withValue(call: object, [key, ...rest]: Path, value: unknown) {
  const copy = Array.isArray(call) ? [...call] : { ...call };
  const inner = call?.[key] ?? (rest[0] === 0 ? [] : {});
  copy[key] = rest.length > 0 ? withValue(inner, rest, value) : value;
  return copy;
}

/** The index of the call that uses this field, or else of the first. */
export const indexUsing = (calls: object[], path: Path) =>
  Math.max(
    0,
    calls.findIndex(call => valueAt(call, path) !== undefined)
  );
