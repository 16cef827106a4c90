// Turns the cells of a people row into an account. An empty cell changes nothing.

import { randomUUID } from 'node:crypto';
import type { Cells, Problem } from '@shiftline/shared/contracts/admin/imports';
import { userInputSchema } from '@shiftline/shared/contracts/admin/users';
import type { Role } from '@shiftline/shared/contracts/fields';
import type { Route } from '@shiftline/shared/contracts/routes';
import { isPassenger, ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { joined } from '@shiftline/shared/words/phrase';
import { parseEmail, parseRole } from '../../lib/sheets/words';
import type { Directory, Person } from './directory';
import { brokenFormula, isProblem, missing, problem } from './rowResult';

export interface Draft {
  /** Undefined for someone new. */
  before: Person | undefined;
  after: Person;
}

type Placing = Pick<Person, 'routeId' | 'homeStopId'>;

function roleOf(text: string | undefined, before?: Person): Role | Problem {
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

const pairOf = (
  { routes }: Directory,
  id: string | null | undefined
): Route[] =>
  id
    ? routes.filter(route => [route.id, route.pairedRouteId].includes(id))
    : [];

function placingOf(
  directory: Directory,
  cells: Cells,
  before?: Placing
): Placing | Problem {
  const named = cells.route ? directory.routesNamed(cells.route) : [];
  if (isProblem(named)) return named;
  const pair = pairOf(directory, named[0]?.id ?? before?.routeId);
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

export function readPerson(
  directory: Directory,
  cells: Cells
): Draft | Problem {
  const { email: emailRule, fullName: nameRule } = userInputSchema.shape;
  if (!cells.email) return missing('email');
  const email = emailRule.safeParse(parseEmail(cells.email)).data;
  if (!email) return problem('email', 'notAnEmail');
  const before = directory.peopleByEmail.get(email);
  if (before && !before.active)
    return problem('email', 'deactivated', { name: before.fullName });

  if (!cells.name && !before) return missing('name');
  const broken = brokenFormula(cells, 'name');
  if (broken) return broken;
  const name = nameRule.safeParse(cells.name ?? before?.fullName);
  if (!name.success) {
    const faults = name.error.issues.map(({ message }) => message).join('. ');
    return problem('name', 'badName', { faults });
  }
  const role = roleOf(cells.role, before);
  if (isProblem(role)) return role;
  const placing = placingOf(
    directory,
    isPassenger({ role }) ? cells : {},
    before
  );
  if (isProblem(placing)) return placing;

  const account = before ?? { id: randomUUID(), active: true, managerId: null };
  return {
    before,
    after: { ...account, ...placing, fullName: name.data, email, role },
  };
}
