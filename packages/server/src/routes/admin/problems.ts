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
import { forward, forwardList } from '../forward';

export const adminProblemRoutes = [
  forward(adminProblemsApi.list, listProblems),
  forward(adminProblemsApi.get, readProblem),
  forward(adminProblemsApi.answer, answerProblem),
  forwardList(adminProblemsApi.missedStops, listMissedStops),
  forward(adminProblemsApi.excuse, excuseNoShows),
];
