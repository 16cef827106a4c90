// Routes with their stops. Prepared, since every opening of the app reads them.

import { routeSchema } from '@shiftline/shared/contracts/routes';
import { z } from 'zod';
import { statement } from '../../db/statement';
import { stopsOfRouteSql } from './stops.sql';

/** Selects the ids of user `$id`'s route and its pair. */
export const OWN_ROUTE_IDS = `
  SELECT unnest(ARRAY[own.id, own."pairedRouteId"])
  FROM users u JOIN routes own ON own.id = u."routeId" WHERE u.id = $id`;

const routesWhere = <Param extends string>(
  name: string,
  params: Param[],
  condition: string
) =>
  statement({
    name,
    params: ['orgId', ...params],
    row: routeSchema.extend({ polyline: z.string().nullable() }),
    text: `
      SELECT id, "orgId", name, direction, "pairedRouteId", "learnedLine" AS polyline, (
        SELECT coalesce(json_agg(stop ORDER BY seq), '[]') FROM (
          SELECT id, "routeId", seq, name, lat, lng, "offsetMin", "meetingPoint", "atWorkplace"
          FROM ${stopsOfRouteSql('r.id')}) stop
      ) AS stops
      FROM routes r WHERE "orgId" = $orgId AND ${condition} ORDER BY direction, name`,
  });

export const selectRoutesById = routesWhere(
  'routes-by-id',
  ['ids'],
  'id = ANY($ids)'
);

export const selectRoutesInUse = routesWhere(
  'routes-in-use',
  [],
  '"archivedAt" IS NULL'
);

export const selectRoutePairs = routesWhere(
  'route-pairs',
  ['ids'],
  '"archivedAt" IS NULL AND (id = ANY($ids) OR "pairedRouteId" = ANY($ids))'
);

export const selectOwnRoutes = routesWhere(
  'routes-of-user',
  ['id'],
  `id = ANY(ARRAY(${OWN_ROUTE_IDS}))`
);
