// Turns the cells of a shift row into the journey that it asks for.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type { Cells } from '@shiftline/shared/contracts/admin/sheets';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Duty } from '@shiftline/shared/contracts/roster';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import { shiftOfDuty } from '@shiftline/shared/rules/roster';
import {
  homeSideStops,
  stopsFromOne,
  twinOf,
} from '@shiftline/shared/rules/stops';
import { instantAt } from '@shiftline/shared/rules/time';
import { defaultShiftDate } from '@shiftline/shared/rules/trips';
import { phrase } from '@shiftline/shared/words/phrase';
import { byId, memoize } from '../../lib/collections';
import type { SheetRow } from '../../lib/sheets/readTable';
import { parseDirection } from '../../lib/sheets/words';
import { pairOf } from '../network/readRoutes';
import type { Directory, Person } from './directory';
import { whyUnread } from './duties';
import { isProblem, missing, problem } from './rowResult';
import type { OpenSheet } from './sheetRoster';
import { timingOf, type Timing } from './travelDates';

export interface DayOff {
  rider: Person;
  shiftDate: string;
  duty: Duty;
}

export interface Journey extends Timing {
  rider: Person;
  /** The one that its trip has by default. */
  shiftDate: string;
  route: Route;
  /** The stop in the row: the pickup or, going home, usually the drop-off. */
  named: Stop;
  pickup: Stop;
  dropOff: Stop | undefined;
  /** The row's own, or the one picked for its rider. */
  shift: ReturnType<typeof shiftOfDuty>;
  /** The row names one, at a site that defines none. */
  hasUnknownShift: boolean;
  /** The row itself doesn't say which departure it means. */
  isOpen: boolean;
}

/** One route, or both of a pair if nothing settles the direction yet. */
function routesOf(
  directory: Directory,
  name: string | undefined,
  ownId: string | null,
  direction: Direction | undefined
): Route[] | RowProblem {
  const routes = name
    ? directory.routesNamed(name)
    : pairOf(directory.routes, ownId);
  if (isProblem(routes)) return routes;
  const [first] = routes;
  if (!first) return missing('route');
  if (!direction) return routes;
  // Naming either route of a pair names both.
  const route =
    routes.find(named => named.direction === direction) ??
    directory.routes.find(({ id }) => id === first.pairedRouteId);
  if (route) return [route];
  const way = phrase(`imports.way.${direction}`);
  return problem('direction', 'wrongDirection', {
    name: name ?? first.name,
    way,
  });
}

function stopsOf(
  directory: Directory,
  route: Route,
  { stop: name, dropOff: dropOffName }: Cells,
  home: Stop | undefined
): Pick<Journey, 'named' | 'pickup' | 'dropOff'> | RowProblem {
  const livesOnLine =
    !name &&
    home &&
    pairOf(directory.routes, route.id).some(({ stops }) =>
      stops.includes(home)
    );
  const named = name
    ? directory.stopNamed(route, name)
    : (livesOnLine && twinOf(home, homeSideStops(route))) || missing('stop');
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

const isSound = (one: Journey | RowProblem): one is Journey => !isProblem(one);

/** A row gives a journey for each direction that it can mean. */
export function journeyReader(
  sheet: OpenSheet,
  shiftIdFor: (rider: Person) => string | undefined
): (row: SheetRow) => Journey[] | DayOff | RowProblem {
  const { directory, duties, job } = sheet;
  const { organisation } = directory;
  const readDirection = memoize(parseDirection);
  const stopsById = byId(directory.routes.flatMap(({ stops }) => stops));
  const shiftOf = memoize((duty: Duty) => shiftOfDuty(duty, duties.shifts));
  const timingIn = memoize((date: Cells['date']) =>
    memoize((time: Cells['time']) =>
      memoize((pickupTime: Cells['pickupTime']) =>
        timingOf({ date, time, pickupTime }, job)
      )
    )
  );
  const shiftDatesOf = memoize(
    ({ date, isTravelDate, pickupTime, time = pickupTime }: Timing) =>
      memoize((direction: Direction) =>
        isTravelDate && time
          ? defaultShiftDate(
              instantAt(date, time, organisation.timezone),
              direction,
              organisation
            )
          : date
      )
  );

  return ({ row, cells }) => {
    const rider = sheet.riderIn(cells);
    if (isProblem(rider)) return rider;
    const timing = timingIn(cells.date)(cells.time)(cells.pickupTime);
    const direction = cells.direction
      ? readDirection(cells.direction)
      : undefined;
    const shiftDate = isProblem(timing)
      ? sheet.dateIn(cells.date ?? '')
      : shiftDatesOf(timing)(direction ?? 'to_work');
    if (isProblem(shiftDate)) return isProblem(timing) ? timing : shiftDate;
    /** A faulty row still lists its day, so that its seats don't count as left out. */
    const faulty = (fault: RowProblem) => (
      sheet.addTripRow(rider, shiftDate, row),
      fault
    );

    const cell = duties.dutyCell(cells);
    const hasTime =
      isProblem(timing) || Boolean(timing.time ?? timing.pickupTime);
    // A time says it all, and a site with no shifts picks departures instead.
    const needsCode = !hasTime && duties.shifts.length > 0;
    const duty = cell && duties.dutyOf(cell.text, needsCode);
    if (duty && !shiftOf(duty)) return { rider, shiftDate, duty };
    if (cell && !duty && needsCode)
      return faulty(whyUnread(cell.field, cell.text));
    if (cells.direction && !direction)
      return faulty(problem('direction', 'unknownDirection'));
    const routes = routesOf(directory, cells.route, rider.routeId, direction);
    if (isProblem(routes)) return faulty(routes);

    const isOpen = !hasTime && !duty;
    const pickedId = isOpen ? shiftIdFor(rider) : undefined;
    const shift = duty
      ? shiftOf(duty)
      : duties.shifts.find(({ id }) => id === pickedId);
    const journeys = routes.map(route => {
      const stops = stopsOf(
        directory,
        route,
        cells,
        stopsById.get(rider.homeStopId ?? '')
      );
      if (isProblem(stops)) return stops;
      if (isProblem(timing)) return timing;
      return {
        rider,
        route,
        typedDate: timing.typedDate,
        date: timing.date,
        isTravelDate: timing.isTravelDate,
        time: timing.time,
        pickupTime: timing.pickupTime,
        shiftDate: shiftDatesOf(timing)(route.direction),
        named: stops.named,
        pickup: stops.pickup,
        dropOff: stops.dropOff,
        shift,
        hasUnknownShift: Boolean(cell && !duty),
        isOpen,
      };
    });
    if (journeys.every(isSound)) return journeys;
    const sound = journeys.filter(isSound);
    const fault = journeys.find(isProblem);
    return fault && sound.length === 0 ? faulty(fault) : sound;
  };
}
