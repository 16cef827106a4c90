// The record of admins' changes.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import { listActivity } from '../../services/activity/listActivity';
import { handle } from '../handle';

export const activityRoutes = [
  handle(activityApi.list, ({ ctx, caller, query }) =>
    listActivity(ctx, caller, query)
  ),
];
