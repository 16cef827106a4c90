// A route's stops, closed ones included, for use inside other statements.
// `IN_USE` is the same rule for entities.

/** Stands after FROM. */
export const stopsOfRouteSql = (routeId: string) =>
  `stops WHERE stops."routeId" = ${routeId} AND stops."archivedAt" IS NULL`;

/** The interval from departure to the last stop. */
export const runningTime = (routeId: string) =>
  `(SELECT max("offsetMin") * interval '1 min' FROM ${stopsOfRouteSql(routeId)})`;
