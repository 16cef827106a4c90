// Asking for extra trips, and deciding them.

import { requestsApi } from '@shiftline/shared/contracts/requests';
import { listTeamRequests } from '../services/requests/listRequests';
import {
  previewRequest,
  submitRequest,
  withdrawRequest,
} from '../services/requests/ownRequests';
import { listOwnRequests } from '../services/requests/readRequests';
import {
  approveRequest,
  declineRequest,
} from '../services/requests/decideRequest';
import { asList, handle } from './handle';

export const requestRoutes = [
  handle(requestsApi.list, ({ ctx, caller }) =>
    asList(listOwnRequests(ctx, caller))
  ),
  handle(requestsApi.preview, ({ ctx, caller, query }) =>
    previewRequest(ctx, caller, query)
  ),
  handle(requestsApi.create, ({ ctx, caller, body }) =>
    submitRequest(ctx, caller, body)
  ),
  handle(requestsApi.withdraw, ({ ctx, caller, params }) =>
    withdrawRequest(ctx, caller, params.id)
  ),
  handle(requestsApi.toReview, ({ ctx, caller }) =>
    asList(listTeamRequests(ctx, caller))
  ),
  handle(requestsApi.approve, ({ ctx, caller, params, body }) =>
    approveRequest(ctx, caller, params.id, body)
  ),
  handle(requestsApi.decline, ({ ctx, caller, params, body }) =>
    declineRequest(ctx, caller, params.id, body)
  ),
];
