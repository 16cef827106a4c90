// Stop closures with their stops' names, and which of them apply to a trip.

import type {
  ClosedSide,
  StopClosure,
} from '@shiftline/shared/contracts/admin/stopClosures';
import {
  closedStopSchema,
  type ClosedStop,
  type ClosedStops,
} from '@shiftline/shared/contracts/closedStops';
import type { Route } from '@shiftline/shared/contracts/routes';
import {
  daysBefore,
  includesDate,
  localDate,
  type Time,
} from '@shiftline/shared/rules/time';
import { MoreThanOrEqual } from 'typeorm';
import { StopClosureEntity } from '../../db/entities/StopClosure';
import type { Context, Tenant } from '../context';
import { readLocalDate } from '../organisations/readOrganisation';
import { findStop, readRoutes } from './readRoutes';

/** Last night's bus may still be running, in any timezone. */
const DAYS_BACK = 2;

function sideOf(
  routes: Route[],
  stopId: string | null,
  replacementStopId: string | null
): ClosedSide[] {
  return routes.flatMap(route => {
    const stop = findStop([route], stopId);
    const replacement = findStop([route], replacementStopId);
    if (!stop || (replacementStopId && !replacement)) return [];
    return {
      stopId: stop.id,
      stopName: stop.name,
      routeId: route.id,
      routeName: route.name,
      direction: route.direction,
      replacementStopId,
      replacementName: replacement?.name ?? null,
    };
  });
}

/** Undefined once its stops have been removed for good. */
export function toStopClosure(
  row: StopClosureEntity,
  routes: Route[]
): StopClosure | undefined {
  const { orgId, returnStopId, returnReplacementId, ...fields } = row;
  const [side, returnStop = null] = [
    ...sideOf(routes, row.stopId, row.replacementStopId),
    ...sideOf(routes, returnStopId, returnReplacementId),
  ];
  return side && { ...fields, ...side, returnStop };
}

/** All that can apply to a trip that isn't over. */
export async function readStopClosures(
  ctx: Context,
  { orgId }: Tenant
): Promise<StopClosure[]> {
  const since = localDate(daysBefore(ctx.clock.now(), DAYS_BACK), 'UTC');
  const rows = await ctx.db.find(StopClosureEntity, {
    where: { orgId, untilDate: MoreThanOrEqual(since) },
    order: { fromDate: 'ASC', id: 'ASC' },
  });
  if (rows.length === 0) return [];
  const routes = await readRoutes(ctx, { orgId });
  return rows.flatMap(row => toStopClosure(row, routes) ?? []);
}

export async function listStopClosures(ctx: Context, tenant: Tenant) {
  const today = await readLocalDate(ctx, tenant);
  return (await readStopClosures(ctx, tenant)).filter(
    ({ untilDate }) => untilDate >= today
  );
}

export const sidesOf = (closure: StopClosure): ClosedSide[] =>
  closure.returnStop ? [closure, closure.returnStop] : [closure];

export const closedStopOf = (
  closure: StopClosure,
  side: ClosedSide
): ClosedStop => closedStopSchema.parse({ ...closure, ...side });

export function closedStopsFor(
  trip: { routeId: string; departAt: Time },
  closures: readonly StopClosure[],
  timezone: string
): ClosedStops | null {
  const date = localDate(trip.departAt, timezone);
  const entries = closures
    .filter(closure => includesDate(closure, date))
    .flatMap(closure =>
      sidesOf(closure)
        .filter(({ routeId }) => routeId === trip.routeId)
        .map(side => [side.stopId, closedStopOf(closure, side)] as const)
    );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}
