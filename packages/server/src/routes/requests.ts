// Asking for extra trips, deciding them, and finding them a bus.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import {
  approveRequest,
  attachTrip,
  declineRequest,
} from '../services/requests/decideRequest';
import {
  countOpenRequests,
  listAllRequests,
  listAttachableTrips,
  listTeamRequests,
} from '../services/requests/listRequests';
import {
  previewRequest,
  submitRequest,
  withdrawRequest,
} from '../services/requests/ownRequests';
import { listOwnRequests } from '../services/requests/readRequests';
import { forward, forwardList } from './forward';

export const requestRoutes = [
  forwardList(requestsApi.list, listOwnRequests),
  forward(requestsApi.preview, previewRequest),
  forward(requestsApi.create, submitRequest),
  forward(requestsApi.withdraw, withdrawRequest),
  forwardList(requestsApi.toReview, listTeamRequests),
  forward(requestsApi.approve, approveRequest),
  forward(requestsApi.decline, declineRequest),

  forward(adminRequestsApi.list, listAllRequests),
  forward(adminRequestsApi.counts, countOpenRequests),
  forwardList(adminRequestsApi.trips, listAttachableTrips),
  forward(adminRequestsApi.attach, attachTrip),
];
