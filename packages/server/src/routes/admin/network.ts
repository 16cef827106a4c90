// Setting up bus routes, their stops and the fleet.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import { listRoutes, readAdminRoute } from '../../services/network/adminRoutes';
import { editRoute, previewRouteEdit } from '../../services/network/editRoute';
import {
  addReturnRoute,
  addRoute,
  removeRoute,
  restoreRoute,
} from '../../services/network/manageRoutes';
import {
  addVehicle,
  editVehicle,
  listVehicles,
  readVehicle,
  removeVehicle,
  restoreVehicle,
} from '../../services/network/vehicles';
import { forward } from '../forward';

export const networkRoutes = [
  forward(adminRoutesApi.list, listRoutes),
  forward(adminRoutesApi.get, readAdminRoute),
  forward(adminRoutesApi.create, addRoute),
  forward(adminRoutesApi.createReturn, addReturnRoute),
  forward(adminRoutesApi.update, editRoute),
  forward(adminRoutesApi.previewUpdate, previewRouteEdit),
  forward(adminRoutesApi.remove, removeRoute),
  forward(adminRoutesApi.restore, restoreRoute),

  forward(vehiclesApi.list, listVehicles),
  forward(vehiclesApi.get, readVehicle),
  forward(vehiclesApi.create, addVehicle),
  forward(vehiclesApi.update, editVehicle),
  forward(vehiclesApi.remove, removeVehicle),
  forward(vehiclesApi.restore, restoreVehicle),
];
