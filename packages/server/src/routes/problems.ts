// Drivers' and riders' reports about a trip.

import { problemsApi } from '@shiftline/shared/contracts/problems';
import { listOwnProblems } from '../services/problems/readProblems';
import {
  reportProblem,
  withdrawProblem,
} from '../services/problems/reportProblems';
import { forward, forwardList } from './forward';

export const problemRoutes = [
  forward(problemsApi.report, reportProblem),
  forward(problemsApi.withdraw, withdrawProblem),
  forwardList(problemsApi.list, listOwnProblems),
];
