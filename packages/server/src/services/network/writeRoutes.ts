// The steps that adding, editing and retiring a route share. Each needs the
// set-up lock.

import { stopSchema, type Route } from '@shiftline/shared/contracts/routes';
import { routePhrase } from '@shiftline/shared/rules/names';
import { twinOf } from '@shiftline/shared/rules/stops';
import { Not } from 'typeorm';
import { RouteEntity } from '../../db/entities/Route';
import { StopEntity } from '../../db/entities/Stop';
import { IN_USE } from '../../db/filters';
import { badRequest, conflict, found } from '../../lib/refusal';
import type { Caller, Tenant, Tx } from '../context';
import type { StopPlan } from './planStops';
import { readRoute } from './readRoutes';

type Named = Pick<Route, 'id' | 'name' | 'direction'>;

/** Also keeps out a trip that is being added to the route. */
export async function lockRoute(tx: Tx, caller: Caller, id: string) {
  const row = await tx.db.findOne(RouteEntity, {
    where: { id, orgId: caller.orgId },
    lock: { mode: 'for_no_key_update' },
  });
  const archived = found(row, 'route').archivedAt !== null;
  return { ...(await readRoute(tx, caller, id)), archived };
}

/** Case doesn't count, since a shift sheet's route is matched without it. */
export async function refuseTakenName(tx: Tx, { orgId }: Caller, route: Named) {
  const { id, name, direction } = route;
  const where = { orgId, direction, id: Not(id), ...IN_USE };
  const others = await tx.db.findBy(RouteEntity, where);
  if (others.some(other => other.name.toLowerCase() === name.toLowerCase()))
    throw conflict('name_taken', { route: routePhrase(route) }).at('name');
}

/** Null leaves the route, and its former pair, on their own. */
export async function pairRoutes(
  tx: Tx,
  { orgId }: Caller,
  route: Named,
  pairedRouteId: string | null
) {
  await tx.db.update(
    RouteEntity,
    { pairedRouteId: route.id },
    { pairedRouteId: null }
  );
  if (pairedRouteId) {
    const where = { id: pairedRouteId, orgId, ...IN_USE };
    const other = found(await tx.db.findOneBy(RouteEntity, where), 'route');
    if (other.direction === route.direction)
      throw badRequest('invalid.pairRunsSameWay').at('pairedRouteId');
    if (other.pairedRouteId)
      throw badRequest('invalid.pairTaken', { route: routePhrase(other) }).at(
        'pairedRouteId'
      );
    await tx.db.update(RouteEntity, other.id, { pairedRouteId: route.id });
  }
  await tx.db.update(RouteEntity, route.id, { pairedRouteId });
}

const EDITED_COLUMNS = Object.keys(stopSchema.omit({ id: true }).shape);

export async function writeStops(tx: Tx, { orgId }: Caller, plan: StopPlan) {
  const { stops, removed } = plan;
  // `upsert` sets the id too, and that lock would deadlock with a booking.
  await tx.db
    .createQueryBuilder(StopEntity, 'stop')
    .insert()
    .values(stops.map(stop => ({ ...stop, orgId })))
    .orUpdate(EDITED_COLUMNS, ['id'])
    .execute();
  for (const old of removed) {
    // The nearest takes a seat that is booked while the edit is being saved.
    const alike = stops.filter(stop => stop.atWorkplace === old.atWorkplace);
    const successor = plan.successors.get(old.id) ?? twinOf(old, alike);
    await tx.db.update(StopEntity, old.id, {
      archivedAt: tx.clock.now(),
      replacedById: successor?.id ?? null,
    });
  }
}

export const recordRoutesChanged = (
  tx: Tx,
  tenant: Tenant,
  ids: (string | null)[]
) =>
  tx.record(
    tenant,
    'routesChanged',
    ids.flatMap(routeId => (routeId ? { routeId } : []))
  );
