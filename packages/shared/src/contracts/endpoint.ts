// Describes one HTTP route. The server, both clients, the OpenAPI file and the
// access test are all driven by these descriptions.

import type { z } from 'zod';
import type { Role } from './fields';

export interface Endpoint {
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** Every `:name` in the path is a uuid. */
  path: string;
  summary: string;
  roles: readonly Role[] | 'public';
  query?: z.ZodType;
  body?: z.ZodType;
  /** The request is multipart, with one file in the field `file`. */
  upload?: true;
  /** The reply is a file, not JSON. */
  download?: true;
  reply?: z.ZodType;
  /** 200 by default, or 204 when there is nothing to send. */
  status?: 201 | 202;
}

export const endpoint = <const E extends Endpoint>(description: E): E =>
  description;

export const RIDERS = ['rider', 'manager'] as const;
export const ADMINS = ['admin'] as const;
export const EVERYONE = ['rider', 'driver', 'manager', 'admin'] as const;

export const adminEndpoint = <const E extends Omit<Endpoint, 'roles'>>(
  description: E
) => ({ ...description, roles: ADMINS });

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type ParamsOf<E extends Endpoint> = Record<
  ParamNames<E['path']>,
  string
>;
export type QueryOf<E> = E extends { query: infer S } ? z.output<S> : undefined;
export type BodyOf<E> = E extends { body: infer S } ? z.output<S> : undefined;
export type ReplyOf<E> = E extends { reply: infer S } ? z.output<S> : undefined;

/** What a client passes to call the endpoint. */
export type InputOf<E extends Endpoint> = ([ParamNames<E['path']>] extends [
  never,
]
  ? unknown
  : { params: ParamsOf<E> }) &
  (E extends { query: infer S } ? { query: z.input<S> } : unknown) &
  (E extends { body: infer S } ? { body: z.input<S> } : unknown);

export function fillPath(path: string, params: Record<string, string> = {}) {
  return path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? '')
  );
}
