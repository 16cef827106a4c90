// Reports, exports, and the record of admins' changes.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import {
  exportsApi,
  reportsApi,
  type ExportName,
} from '@shiftline/shared/contracts/admin/reports';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { keyedQueue } from '../../lib/keyedQueue';
import { sendFile } from '../../middleware/files';
import { listActivity } from '../../services/activity/listActivity';
import { exportRange } from '../../services/reports/exportRange';
import {
  listBoardings,
  listNoShowRiders,
  readReport,
} from '../../services/reports/readReport';
import { listReportTrips } from '../../services/reports/tripResults';
import { forward, forwardList } from '../forward';
import { handle } from '../handle';

const inOrder = keyedQueue();

/** An admin's exports run one at a time, and a stalled download loses its turn. */
const exportRoute = (name: ExportName) =>
  handle(exportsApi[name], ({ ctx, caller, query, response }) =>
    inOrder(caller.id, async () => {
      if (response.destroyed) return;
      response.setTimeout(2 * MINUTE_MS);
      await sendFile(response, await exportRange(ctx, caller, name, query));
    })
  );

export const reportRoutes = [
  forward(reportsApi.get, readReport),
  forward(reportsApi.trips, listReportTrips),
  forwardList(reportsApi.stops, listBoardings),
  forwardList(reportsApi.noShows, listNoShowRiders),
  exportRoute('bookings'),
  exportRoute('attendance'),
  exportRoute('trips'),
  exportRoute('operators'),

  forward(activityApi.list, listActivity),
];
