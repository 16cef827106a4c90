// Asking for extra trips, deciding them, and finding them a bus.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import {
  approveRequest,
  declineRequest,
} from '../services/requests/decideRequest';
import {
  countOpenRequests,
  listAllRequests,
  listTeamRequests,
} from '../services/requests/listRequests';
import {
  previewRequest,
  submitRequest,
  withdrawRequest,
} from '../services/requests/ownRequests';
import {
  listOwnRequests,
  readRequest,
} from '../services/requests/readRequests';
import {
  addTripForGroup,
  arrangeTaxi,
  attachTrip,
  listAttachableTrips,
  listTripsForGroup,
  seatGroup,
} from '../services/requests/scheduleRequests';
import {
  approveTeamRequest,
  listTeam,
  previewTeamRequest,
} from '../services/requests/teamRequests';
import { forward, forwardList } from './forward';

export const requestRoutes = [
  forwardList(requestsApi.list, listOwnRequests),
  forward(requestsApi.preview, previewRequest),
  forward(requestsApi.create, submitRequest),
  forward(requestsApi.withdraw, withdrawRequest),
  forwardList(requestsApi.toReview, listTeamRequests),
  forward(requestsApi.approve, approveRequest),
  forward(requestsApi.decline, declineRequest),
  forwardList(requestsApi.team, listTeam),
  forwardList(requestsApi.previewTeam, previewTeamRequest),
  forwardList(requestsApi.approveTeam, approveTeamRequest),
  forward(requestsApi.get, readRequest),

  forward(adminRequestsApi.list, listAllRequests),
  forward(adminRequestsApi.counts, countOpenRequests),
  forwardList(adminRequestsApi.trips, listAttachableTrips),
  forward(adminRequestsApi.attach, attachTrip),
  forwardList(adminRequestsApi.groupTrips, listTripsForGroup),
  forwardList(adminRequestsApi.seat, seatGroup),
  forwardList(adminRequestsApi.addTrip, addTripForGroup),
  forwardList(adminRequestsApi.taxi, arrangeTaxi),
];
