// The report, the three exports, and the record of admins' changes.

import { activityApi } from '@shiftline/shared/contracts/admin/activity';
import {
  exportsApi,
  reportsApi,
  type ExportName,
} from '@shiftline/shared/contracts/admin/reports';
import { sendFile } from '../../middleware/files';
import { listActivity } from '../../services/activity/listActivity';
import { exportRange } from '../../services/reports/exportRange';
import { readReport } from '../../services/reports/readReport';
import { forward } from '../forward';
import { handle } from '../handle';

const exportRoute = (name: ExportName) =>
  handle(exportsApi[name], async ({ ctx, caller, query, response }) =>
    sendFile(response, await exportRange(ctx, caller, name, query))
  );

export const reportRoutes = [
  forward(reportsApi.get, readReport),
  exportRoute('bookings'),
  exportRoute('attendance'),
  exportRoute('trips'),

  forward(activityApi.list, listActivity),
];
