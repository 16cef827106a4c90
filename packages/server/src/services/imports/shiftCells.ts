// Turns the cells of a shift row into the journey that it asks for.

import type {
  Cells,
  DateOrder,
  Problem,
} from '@shiftline/shared/contracts/admin/imports';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { stopsFromOne } from '@shiftline/shared/rules/stops';
import { formatDate } from '@shiftline/shared/rules/time';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { findStop } from '../routes/readRoutes';
import { dateReadings, parseDate, parseTime } from '../sheets/dates';
import { nearMatcher } from '../sheets/nearMatch';
import { remembered } from '../sheets/maps';
import { parseDirection, parseEmail } from '../sheets/words';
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

const ORDER_WORDS: Record<DateOrder, string> = {
  day_first: 'the day first',
  month_first: 'the month first',
};

function dateOf(text: string, order: DateOrder | null): string | Problem {
  const date = parseDate(text, order);
  if (date) return date;
  const readings = Object.values(dateReadings(text)).flatMap(reading =>
    reading ? formatDate(reading, 'D MMMM') : []
  );
  if (readings.length === 0)
    return problem('date', 'Not a date', 'Write it in full, as in 18 Jan 2027');
  return order
    ? problem(
        'date',
        'Day and month swapped',
        `The other dates have ${ORDER_WORDS[order]}`
      )
    : problem(
        'date',
        'Day and month unclear',
        `This may be ${readings.join(' or ')}. Say which comes first`
      );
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
  const way = DIRECTION_NAMES[direction].toLowerCase();
  return (
    route ??
    problem('direction', 'Wrong direction', `${name} doesn’t run ${way}`)
  );
}

export function journeyReader(
  directory: Directory,
  dateOrder: DateOrder | null
): (cells: Cells) => Journey | Problem {
  const readRider = remembered(riderFinder(directory));
  const readDate = remembered((text: string) => dateOf(text, dateOrder));
  const readDirection = remembered(parseDirection);
  const readTime = remembered(parseTime);
  const homeStop = remembered((id: string | null) =>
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
    const named = directory.stopNamed(route, cells.stop);
    if (isProblem(named)) return named;
    const home = homeStop(rider.homeStopId);
    const { pickup = named, dropOff } = stopsFromOne(route, named, home);
    if (pickup === route.stops.at(-1))
      return problem(
        'stop',
        'The trip ends there',
        'Name the stop where they board'
      );

    const time = cells.time ? readTime(cells.time) : undefined;
    if (time === null)
      return problem('time', 'Not a time', 'Write it as in 05:10');
    return { rider, shiftDate, route, named, pickup, dropOff, time };
  };
}
