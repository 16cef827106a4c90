// Each pair of routes with the departures of its timetables that haven't ended.

import type { Line } from '@shiftline/shared/contracts/admin/timetables';
import { compareNames } from '@shiftline/shared/rules/search';
import { runMinutesOf } from '@shiftline/shared/rules/stops';
import { pickTerms } from '@shiftline/shared/rules/timetables';
import type { Caller, Context } from '../context';
import { readRoutes } from '../network/readRoutes';
import { readLocalDate } from '../organisations/readOrganisation';
import { readSchedules } from './readTimetables';
import { periodsOf } from './versions';

export async function listLines(ctx: Context, caller: Caller): Promise<Line[]> {
  const today = await readLocalDate(ctx, caller);
  const timetables = await readSchedules(ctx, caller);
  const lines = new Map<string | null, Line>();
  for (const { id, name, direction, pairedRouteId, stops } of await readRoutes(
    ctx,
    caller
  )) {
    const line = lines.get(pairedRouteId) ?? { id, name, routes: [] };
    lines.set(line.id, line);
    line.routes.push({
      id,
      direction,
      runMin: runMinutesOf(stops),
      departures: timetables
        .filter(({ routeId }) => routeId === id)
        .flatMap(periodsOf)
        .filter(({ untilDate }) => (untilDate ?? today) >= today)
        .map(period =>
          pickTerms(period, ['departTime', 'weekdays', 'fromDate', 'untilDate'])
        ),
    });
  }
  return [...lines.values()].sort((a, b) => compareNames(a.name, b.name));
}
