// Every route of the API.

import { systemRoutes } from './system';

const parameterCount = (path: string) => path.split(':').length;

/** Fixed paths come first, so that an `:id` never swallows one. */
export const routeTable = [...systemRoutes].sort(
  (a, b) => parameterCount(a.endpoint.path) - parameterCount(b.endpoint.path)
);
