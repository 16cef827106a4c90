// The people, routes and stops that a sheet's cells may name.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type { Organisation } from '@shiftline/shared/contracts/me';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { UserEntity } from '../../db/entities/User';
import { groupBy, memoize } from '../../lib/collections';
import { nearMatcher } from '../../lib/sheets/nearMatch';
import { nameKey, tidy } from '../../lib/sheets/text';
import type { Caller, Context } from '../context';
import { readRoutes } from '../network/readRoutes';
import { readOrganisation } from '../organisations/readOrganisation';
import { peopleIndex, type PeopleIndex } from './findPeople';
import { didYouMean, problem } from './rowResult';

export type Person = Pick<
  UserEntity,
  | 'id'
  | 'fullName'
  | 'email'
  | 'staffNumber'
  | 'mobile'
  | 'language'
  | 'ownLanguage'
  | 'homeLat'
  | 'homeLng'
  | 'role'
  | 'active'
  | 'routeId'
  | 'homeStopId'
  | 'managerId'
>;

export interface Directory {
  organisation: Organisation;
  everyone: Person[];
  people: PeopleIndex;
  routes: Route[];
  /** A pair of routes may share a name. */
  routesNamed(name: string): Route[] | RowProblem;
  /** Of a circular route's two ends it gives the first, unless `asEnd`. */
  stopNamed(route: Route, name: string, asEnd?: boolean): Stop | RowProblem;
}

export async function readDirectory(
  ctx: Context,
  caller: Caller
): Promise<Directory> {
  const everyone = await ctx.db
    .createQueryBuilder(UserEntity, 'person')
    .select('id, "fullName", email, "staffNumber", mobile, role, active')
    .addSelect('"routeId", "homeStopId", "managerId", "homeLat", "homeLng"')
    .addSelect('language, "ownLanguage"')
    .where({ orgId: caller.orgId })
    .getRawMany<Person>();
  const routes = await readRoutes(ctx, caller);
  const findRoutes = nameFinder(routes, ({ name }) => name);
  const stopFinder = memoize(({ stops }: Route) =>
    nameFinder(stops, ({ name }) => name)
  );

  return {
    organisation: await readOrganisation(ctx, caller),
    everyone,
    people: peopleIndex(everyone),
    routes,
    routesNamed(name) {
      const { matches, suggestion } = findRoutes(name);
      if (matches.length > 0) return matches;
      return didYouMean(suggestion, problem('route', 'unknownRoute'));
    },
    stopNamed(route, name, asEnd) {
      const { matches, suggestion } = stopFinder(route)(name);
      const values = { route: route.name };
      const [start, end] = matches;
      if (end && start === route.stops[0] && end === route.stops.at(-1))
        return (!asEnd && start) || end;
      if (matches.length > 1) return problem('stop', 'twoStops', values);
      if (matches[0]) return matches[0];
      return didYouMean(suggestion, problem('stop', 'unknownStop', values));
    },
  };
}

interface Found<Item> {
  matches: Item[];
  /** With no match, the name that was probably meant. */
  suggestion?: string;
}

function nameFinder<Item>(
  items: readonly Item[],
  nameOf: (item: Item) => string
): (typed: string) => Found<Item> {
  const byKey = groupBy(items, item => nameKey(tidy(nameOf(item))));
  const nearest = nearMatcher(byKey.keys());

  return memoize((typed: string) => {
    const key = nameKey(typed);
    const alike = byKey.get(key);
    if (!alike) {
      const [meant] = byKey.get(nearest(key) ?? key) ?? [];
      return { matches: [], suggestion: meant && nameOf(meant) };
    }
    const exact = alike.filter(item => nameOf(item) === typed);
    return { matches: exact.length > 0 ? exact : alike };
  });
}
