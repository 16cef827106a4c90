// Setting up bus routes, their stops and the fleet.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { stopClosuresApi } from '@shiftline/shared/contracts/admin/stopClosures';
import { vehiclesApi } from '@shiftline/shared/contracts/admin/vehicles';
import {
  listRoutePairs,
  listRoutes,
  readAdminRoute,
} from '../../services/network/adminRoutes';
import { editRoute } from '../../services/network/editRoute';
import {
  addReturnRoute,
  addRoute,
  removeRoute,
  restoreRoute,
} from '../../services/network/manageRoutes';
import { previewRouteEdit } from '../../services/network/planRouteEdit';
import { listStopClosures } from '../../services/network/readStopClosures';
import {
  changeStopClosure,
  closeStop,
  previewStopClosure,
  previewStopClosureChange,
  reopenStop,
} from '../../services/network/stopClosures';
import {
  addVehicle,
  editVehicle,
  listVehicles,
  readVehicle,
  removeVehicle,
  restoreVehicle,
} from '../../services/network/vehicles';
import { readMeasuredTimes } from '../../services/tracking/measuredTimes';
import { forward, forwardList } from '../forward';

export const networkRoutes = [
  forward(adminRoutesApi.list, listRoutes),
  forward(adminRoutesApi.pairs, listRoutePairs),
  forward(adminRoutesApi.get, readAdminRoute),
  forward(adminRoutesApi.measuredTimes, readMeasuredTimes),
  forward(adminRoutesApi.create, addRoute),
  forward(adminRoutesApi.createReturn, addReturnRoute),
  forward(adminRoutesApi.update, editRoute),
  forward(adminRoutesApi.previewUpdate, previewRouteEdit),
  forward(adminRoutesApi.remove, removeRoute),
  forward(adminRoutesApi.restore, restoreRoute),

  forwardList(stopClosuresApi.list, listStopClosures),
  forward(stopClosuresApi.create, closeStop),
  forward(stopClosuresApi.preview, previewStopClosure),
  forward(stopClosuresApi.update, changeStopClosure),
  forward(stopClosuresApi.remove, reopenStop),
  forward(stopClosuresApi.previewChange, previewStopClosureChange),

  forward(vehiclesApi.list, listVehicles),
  forward(vehiclesApi.get, readVehicle),
  forward(vehiclesApi.create, addVehicle),
  forward(vehiclesApi.update, editVehicle),
  forward(vehiclesApi.remove, removeVehicle),
  forward(vehiclesApi.restore, restoreVehicle),
];
