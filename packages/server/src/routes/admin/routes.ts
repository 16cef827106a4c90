// Setting up bus routes and their stops.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { listRoutes, readAdminRoute } from '../../services/network/adminRoutes';
import { editRoute, previewRouteEdit } from '../../services/network/editRoute';
import {
  addReturnRoute,
  addRoute,
  removeRoute,
  restoreRoute,
} from '../../services/network/manageRoutes';
import { handle } from '../handle';

export const adminRouteRoutes = [
  handle(adminRoutesApi.list, ({ ctx, caller, query }) =>
    listRoutes(ctx, caller, query)
  ),
  handle(adminRoutesApi.get, ({ ctx, caller, params }) =>
    readAdminRoute(ctx, caller, params.id)
  ),
  handle(adminRoutesApi.create, ({ ctx, caller, body }) =>
    addRoute(ctx, caller, body)
  ),
  handle(adminRoutesApi.createReturn, ({ ctx, caller, params }) =>
    addReturnRoute(ctx, caller, params.id)
  ),
  handle(adminRoutesApi.update, ({ ctx, caller, params, body }) =>
    editRoute(ctx, caller, params.id, body)
  ),
  handle(adminRoutesApi.previewUpdate, ({ ctx, caller, params, body }) =>
    previewRouteEdit(ctx, caller, params.id, body)
  ),
  handle(adminRoutesApi.remove, ({ ctx, caller, params }) =>
    removeRoute(ctx, caller, params.id)
  ),
  handle(adminRoutesApi.restore, ({ ctx, caller, params }) =>
    restoreRoute(ctx, caller, params.id)
  ),
];
