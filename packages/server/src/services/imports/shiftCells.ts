// Turns the cells of a shift row into the journey that it asks for.

import type { Cells, Problem } from '@shiftline/shared/contracts/admin/imports';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { stopsFromOne } from '@shiftline/shared/rules/stops';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { findStop } from '../network/readRoutes';
import type { Dating } from '../../lib/sheets/dates';
import { nearMatcher } from '../../lib/sheets/nearMatch';
import { memoize } from '../../lib/collections';
import { parseTime } from '../../lib/sheets/times';
import { parseDirection, parseEmail } from '../../lib/sheets/words';
import { dateOf } from './dateCell';
import type { Directory, Person } from './directory';
import {
  deactivated,
  didYouMean,
  isProblem,
  missing,
  problem,
} from './verdict';

export interface Journey {
  rider: Person;
  shiftDate: string;
  route: Route;
  /** The stop in the row: the pickup or, going home, usually the drop-off. */
  named: Stop;
  pickup: Stop;
  dropOff: Stop | undefined;
  time: string | undefined;
}

function riderFinder({ peopleByEmail }: Directory) {
  const nearest = nearMatcher(peopleByEmail.keys());
  return (text: string): Person | Problem => {
    const email = parseEmail(text);
    const person = peopleByEmail.get(email);
    if (!person) {
      const hint = didYouMean(nearest(email), 'No user has this email');
      return problem('email', 'Unknown employee', hint);
    }
    const { fullName, role, active } = person;
    if (!active) return deactivated(fullName);
    return isPassenger(person)
      ? person
      : problem(
          'email',
          'Not a rider',
          `${fullName} has ${role === 'admin' ? 'an admin' : 'a driver'}’s account`
        );
  };
}

function routeOf(directory: Directory, name: string, direction: Direction) {
  const routes = directory.routesNamed(name);
  if (isProblem(routes)) return routes;
  // Naming either route of a pair names both.
  const route =
    routes.find(named => named.direction === direction) ??
    directory.routes.find(({ id }) => id === routes[0]?.pairedRouteId);
  if (route) return route;
  const way = DIRECTION_NAMES[direction].toLowerCase();
  return problem('direction', 'Wrong direction', `${name} doesn’t run ${way}`);
}

function stopsOf(
  directory: Directory,
  route: Route,
  name: string,
  dropOffName: string | undefined,
  home: Stop | undefined
): Pick<Journey, 'named' | 'pickup' | 'dropOff'> | Problem {
  const named = directory.stopNamed(route, name);
  if (isProblem(named)) return named;
  const { pickup = named, dropOff } = stopsFromOne(route, named, home);
  if (pickup === route.stops.at(-1))
    return problem(
      'stop',
      'The trip ends there',
      'Name the stop where they board'
    );
  if (!dropOffName || route.direction === 'to_work' || named !== pickup)
    return { named, pickup, dropOff };

  const end = directory.stopNamed(route, dropOffName);
  if (isProblem(end)) return { ...end, field: 'dropOff' };
  return end.seq > pickup.seq
    ? { named: end, pickup, dropOff: end }
    : problem('dropOff', 'Not after the pickup', 'Name a later stop');
}

export function journeyReader(
  directory: Directory,
  dating: Dating
): (cells: Cells) => Journey | Problem {
  const readRider = memoize(riderFinder(directory));
  const readDate = memoize((text: string) => dateOf(text, dating));
  const readDirection = memoize(parseDirection);
  const readTime = memoize(parseTime);
  const homeStop = memoize((id: string | null) =>
    findStop(directory.routes, id)
  );

  return cells => {
    const rider = cells.email ? readRider(cells.email) : missing('email');
    if (isProblem(rider)) return rider;
    const shiftDate = cells.date ? readDate(cells.date) : missing('date');
    if (isProblem(shiftDate)) return shiftDate;

    if (!cells.direction) return missing('direction');
    const direction = readDirection(cells.direction);
    if (!direction)
      return problem(
        'direction',
        'Unknown direction',
        'Write To work or To home'
      );
    if (!cells.route) return missing('route');
    const route = routeOf(directory, cells.route, direction);
    if (isProblem(route)) return route;

    if (!cells.stop) return missing('stop');
    const home = homeStop(rider.homeStopId);
    const stops = stopsOf(directory, route, cells.stop, cells.dropOff, home);
    if (isProblem(stops)) return stops;
    const { named, pickup, dropOff } = stops;

    const time = cells.time ? readTime(cells.time) : undefined;
    if (time === null)
      return problem('time', 'Not a time', 'Write it as in 05:10');
    return { rider, shiftDate, route, named, pickup, dropOff, time };
  };
}
