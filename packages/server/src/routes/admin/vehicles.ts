// Managing the fleet.

import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import {
  listVehicles,
  readVehicle,
  addVehicle,
  editVehicle,
  removeVehicle,
  restoreVehicle,
} from '../../services/network/vehicles';
import { handle } from '../handle';

export const vehicleRoutes = [
  handle(vehiclesApi.list, ({ ctx, caller, query }) =>
    listVehicles(ctx, caller, query)
  ),
  handle(vehiclesApi.get, ({ ctx, caller, params }) =>
    readVehicle(ctx, caller, params.id)
  ),
  handle(vehiclesApi.create, ({ ctx, caller, body }) =>
    addVehicle(ctx, caller, body)
  ),
  handle(vehiclesApi.update, ({ ctx, caller, params, body }) =>
    editVehicle(ctx, caller, params.id, body)
  ),
  handle(vehiclesApi.remove, ({ ctx, caller, params }) =>
    removeVehicle(ctx, caller, params.id)
  ),
  handle(vehiclesApi.restore, ({ ctx, caller, params }) =>
    restoreVehicle(ctx, caller, params.id)
  ),
];
