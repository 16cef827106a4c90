// The people, routes and stops that a sheet's cells may name.

import type { Problem } from '@shiftline/shared/contracts/admin/imports';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import type { UserEntity } from '../../db/entities/User';
import { queryRows } from '../../db/sql';
import type { Caller, Context } from '../context';
import { readRoutes } from '../network/readRoutes';
import { memoize } from '../../lib/collections';
import { nameFinder } from './nameFinder';
import { didYouMean, problem } from './verdict';

export type Person = Pick<
  UserEntity,
  | 'id'
  | 'fullName'
  | 'email'
  | 'role'
  | 'active'
  | 'routeId'
  | 'homeStopId'
  | 'managerId'
>;

export interface Directory {
  peopleByEmail: Map<string, Person>;
  routes: Route[];
  /** A pair of routes may share a name. */
  routesNamed(name: string): Route[] | Problem;
  stopNamed(route: Route, name: string): Stop | Problem;
}

export async function readDirectory(
  ctx: Context,
  caller: Caller
): Promise<Directory> {
  const people = await queryRows<Person>(
    ctx.db,
    `SELECT id, "fullName", email, role, active, "routeId", "homeStopId",
       "managerId"
     FROM users WHERE "orgId" = $1`,
    [caller.orgId]
  );
  const routes = await readRoutes(ctx, caller);
  const findRoutes = nameFinder(routes, ({ name }) => name);
  const stopFinder = memoize(({ stops }: Route) =>
    nameFinder(stops, ({ name }) => name)
  );

  return {
    peopleByEmail: new Map(people.map(person => [person.email, person])),
    routes,
    routesNamed(name) {
      const { matches, suggestion } = findRoutes(name);
      if (matches.length > 0) return matches;
      const hint = didYouMean(suggestion, 'No route has this name');
      return problem('route', 'Unknown route', hint);
    },
    stopNamed(route, name) {
      const { matches, suggestion } = stopFinder(route)(name);
      if (matches.length > 1) {
        const hint = `Give them different names on ${route.name}`;
        return problem('stop', 'Two stops have this name', hint);
      }
      if (matches[0]) return matches[0];
      const hint = didYouMean(suggestion, `${route.name} doesn’t stop there`);
      return problem('stop', 'Unknown stop', hint);
    },
  };
}
