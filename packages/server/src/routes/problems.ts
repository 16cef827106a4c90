// Drivers' and riders' reports about a trip.

import { problemsApi } from '@shiftline/shared/contracts/problems';
import { listOwnProblems } from '../services/problems/readProblems';
import {
  reportProblem,
  withdrawProblem,
} from '../services/problems/reportProblems';
import { asList, handle } from './handle';

export const problemRoutes = [
  handle(problemsApi.report, ({ ctx, caller, params, body }) =>
    reportProblem(ctx, caller, params.id, body)
  ),
  handle(problemsApi.withdraw, ({ ctx, caller, params, body }) =>
    withdrawProblem(ctx, caller, params.id, body)
  ),
  handle(problemsApi.list, ({ ctx, caller, params }) =>
    asList(listOwnProblems(ctx, caller, params.id))
  ),
];
