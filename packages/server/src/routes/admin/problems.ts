// Reports as admins answer them, missed stops and excused no-shows.

import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import {
  answerProblem,
  excuseNoShows,
} from '../../services/problems/answerProblems';
import { listMissedStops } from '../../services/problems/missedStops';
import {
  listProblems,
  readProblem,
} from '../../services/problems/readProblems';
import { asList, handle } from '../handle';

export const adminProblemRoutes = [
  handle(adminProblemsApi.list, ({ ctx, caller, query }) =>
    listProblems(ctx, caller, query)
  ),
  handle(adminProblemsApi.get, ({ ctx, caller, params }) =>
    readProblem(ctx, caller, params.id)
  ),
  handle(adminProblemsApi.answer, ({ ctx, caller, params, body }) =>
    answerProblem(ctx, caller, params.id, body)
  ),
  handle(adminProblemsApi.missedStops, ({ ctx, caller }) =>
    asList(listMissedStops(ctx, caller))
  ),
  handle(adminProblemsApi.excuse, ({ ctx, caller, params, body }) =>
    excuseNoShows(ctx, caller, params.id, body)
  ),
];
