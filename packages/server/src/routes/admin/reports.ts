// The report and the three exports.

import {
  exportsApi,
  reportsApi,
  type ExportName,
} from '@shiftline/shared/contracts/admin/reports';
import { sendFile } from '../../middleware/files';
import { exportRange } from '../../services/reports/exportRange';
import { readReport } from '../../services/reports/readReport';
import { handle } from '../handle';

const exportRoute = (name: ExportName) =>
  handle(exportsApi[name], async ({ ctx, caller, query, response }) =>
    sendFile(response, await exportRange(ctx, caller, name, query))
  );

export const reportRoutes = [
  handle(reportsApi.get, ({ ctx, caller, query }) =>
    readReport(ctx, caller, query)
  ),
  exportRoute('bookings'),
  exportRoute('attendance'),
  exportRoute('trips'),
];
