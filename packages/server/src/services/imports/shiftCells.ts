// Turns the cells of a shift row into the journey that it asks for.

import type { Problem } from '@shiftline/shared/contracts/admin/imports';
import type { Cells } from '@shiftline/shared/contracts/admin/sheets';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { stopsFromOne } from '@shiftline/shared/rules/stops';
import { formatDate } from '@shiftline/shared/rules/time';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { memoize } from '../../lib/collections';
import {
  dateReadings,
  isUtcInstant,
  parseDate,
  withoutWeekday,
  type DateContext,
} from '../../lib/sheets/dates';
import { parseTime } from '../../lib/sheets/times';
import { parseDirection } from '../../lib/sheets/words';
import { findStop } from '../network/readRoutes';
import type { Directory, Person } from './directory';
import { riderFinder } from './findPeople';
import { isProblem, missing, problem } from './rowResult';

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

function routeOf(directory: Directory, name: string, direction: Direction) {
  const routes = directory.routesNamed(name);
  if (isProblem(routes)) return routes;
  // Naming either route of a pair names both.
  const route =
    routes.find(named => named.direction === direction) ??
    directory.routes.find(({ id }) => id === routes[0]?.pairedRouteId);
  if (route) return route;
  const way = phrase(`imports.way.${direction}`);
  return problem('direction', 'wrongDirection', { name, way });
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
  if (pickup === route.stops.at(-1)) return problem('stop', 'lastStop');
  if (!dropOffName || route.direction === 'to_work' || named !== pickup)
    return { named, pickup, dropOff };

  const end = directory.stopNamed(route, dropOffName, true);
  if (isProblem(end)) return { ...end, field: 'dropOff' };
  return end.seq > pickup.seq
    ? { named: end, pickup, dropOff: end }
    : problem('dropOff', 'earlyDropOff');
}

export function journeyReader(
  directory: Directory,
  dateContext: DateContext
): (cells: Cells) => Journey | Problem {
  const readRider = riderFinder(directory.people);
  const readDate = memoize((text: string) => dateOf(text, dateContext));
  const readDirection = memoize(parseDirection);
  const readTime = memoize(parseTime);
  const homeStop = memoize((id: string | null) =>
    findStop(directory.routes, id)
  );

  return cells => {
    const rider = readRider(cells);
    if (isProblem(rider)) return rider;
    const shiftDate = cells.date ? readDate(cells.date) : missing('date');
    if (isProblem(shiftDate)) return shiftDate;

    if (!cells.direction) return missing('direction');
    const direction = readDirection(cells.direction);
    if (!direction) return problem('direction', 'unknownDirection');
    if (!cells.route) return missing('route');
    const route = routeOf(directory, cells.route, direction);
    if (isProblem(route)) return route;

    if (!cells.stop) return missing('stop');
    const home = homeStop(rider.homeStopId);
    const stops = stopsOf(directory, route, cells.stop, cells.dropOff, home);
    if (isProblem(stops)) return stops;
    const { named, pickup, dropOff } = stops;

    const time = cells.time ? readTime(cells.time) : undefined;
    if (time === null) return problem('time', 'notATime');
    return { rider, shiftDate, route, named, pickup, dropOff, time };
  };
}

function dateOf(text: string, context: DateContext): string | Problem {
  const date = parseDate(text, context);
  if (date) return date;
  if (isUtcInstant(text)) return problem('date', 'utcDate');
  const plain = parseDate(withoutWeekday(text), context);
  if (plain)
    return problem('date', 'weekday', {
      date: formatDate(plain, 'D MMMM YYYY'),
      weekday: formatDate(plain, 'dddd'),
    });

  const { dateOrder, uploadedAt } = context;
  const readings = Object.values(dateReadings(text, uploadedAt)).flatMap(
    reading => (reading ? formatDate(reading, 'D MMMM') : [])
  );
  if (readings.length === 0) return problem('date', 'notADate');
  return dateOrder
    ? problem('date', 'swapped', {
        order: phrase(`imports.order.${dateOrder}`),
      })
    : problem('date', 'unclearDate', { dates: joined(readings, 'or') });
}
