// Reporting and reading a bus's position.

import { trackingApi } from '@shiftline/shared/contracts/tracking';
import { readProgress } from '../services/tracking/readProgress';
import { reportPositions } from '../services/tracking/reportPositions';
import { handle } from './handle';

export const trackingRoutes = [
  handle(trackingApi.report, ({ ctx, caller, params, body }) =>
    reportPositions(ctx, caller, params.id, [body].flat())
  ),
  handle(trackingApi.progress, ({ ctx, caller, params }) =>
    readProgress(ctx, caller, params.id)
  ),
];
