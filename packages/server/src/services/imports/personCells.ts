// Turns the cells of a people row into an account. An empty cell changes nothing.

import { randomUUID } from 'node:crypto';
import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type { Cells } from '@shiftline/shared/contracts/admin/sheets';
import type { Role } from '@shiftline/shared/contracts/fields';
import { isPassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { joined } from '@shiftline/shared/words/phrase';
import { parseLanguage, parseRole } from '../../lib/sheets/words';
import { pairOf } from '../network/readRoutes';
import { homeStopOf } from '../people/placeUsers';
import type { Directory, Person } from './directory';
import { readIdentity } from './matchAccount';
import { isProblem, personFieldIn, problem } from './rowResult';

export interface Draft {
  /** Undefined for someone new. */
  before: Person | undefined;
  after: Person;
}

type Placing = Pick<Person, 'routeId' | 'homeStopId'>;

function roleOf(text: string | undefined, before?: Person): Role | RowProblem {
  const role = text ? parseRole(text) : (before?.role ?? 'rider');
  if (!role) {
    const roles = joined(Object.values(ROLE_NAMES), 'or');
    return problem('role', 'unknownRole', { roles });
  }
  // Any other change releases seats, strands trips or takes the portal away.
  const isHarmless =
    !before || before.role === role || [before, { role }].every(isPassenger);
  return isHarmless
    ? role
    : problem('role', 'roleFixed', { role: ROLE_NAMES[before.role] });
}

function placingOf(
  directory: Directory,
  cells: Cells,
  before?: Placing
): Placing | RowProblem {
  const named = cells.route ? directory.routesNamed(cells.route) : [];
  if (isProblem(named)) return named;
  const pair = pairOf(directory.routes, named[0]?.id ?? before?.routeId);
  const kept = pair.some(({ id }) => id === before?.routeId)
    ? before
    : undefined;
  const routeId = kept?.routeId ?? pair[0]?.id ?? null;
  const { stop: stopName } = cells;
  if (!stopName) return { routeId, homeStopId: before?.homeStopId ?? null };

  const found = pair.map(route => directory.stopNamed(route, stopName));
  const stops = pair
    .flatMap(homeSideStops)
    .filter(stop => found.includes(stop));
  const stop = stops.find(({ id }) => id === before?.homeStopId) ?? stops[0];
  if (stop) return { routeId, homeStopId: stop.id };
  if (!found[0]) return problem('route', 'stopNeedsRoute');
  return isProblem(found[0]) ? found[0] : problem('stop', 'notAHomeStop');
}

/** A weekly staff list must not undo what someone set in the app. */
function languageOf({ language = '' }: Cells, before?: Person) {
  const current = before?.language ?? null;
  if (current && current === before?.ownLanguage) return current;
  return parseLanguage(language) ?? current;
}

const NEWCOMER = {
  active: true,
  managerId: null,
  language: null,
  ownLanguage: null,
  homeLat: null,
  homeLng: null,
};

export function readPerson(
  directory: Directory,
  cells: Cells,
  before?: Person
): Draft | RowProblem {
  if (before && !before.active)
    return problem(personFieldIn(cells), 'deactivated', {
      name: before.fullName,
    });
  const identity = readIdentity(directory, cells, before);
  if (isProblem(identity)) return identity;
  const role = roleOf(cells.role, before);
  if (isProblem(role)) return role;
  const placing = placingOf(
    directory,
    isPassenger({ role }) ? cells : {},
    before
  );
  if (isProblem(placing)) return placing;

  const account = before ?? { ...NEWCOMER, id: randomUUID() };
  const language = languageOf(cells, before);
  const after = { ...account, ...identity, ...placing, role, language };
  if (before && before.routeId !== after.routeId)
    after.homeStopId = homeStopOf({ before, after }, directory.routes);
  return { before, after };
}
