// The dispatcher's board.

import { todayApi } from '@shiftline/shared/contracts/admin/today';
import { readToday } from '../../services/trips/today';
import { handle } from '../handle';

export const todayRoutes = [
  handle(todayApi.get, ({ ctx, caller }) => readToday(ctx, caller)),
];
