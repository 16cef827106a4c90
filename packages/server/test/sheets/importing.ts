// A site, and the steps of an import as its admin takes them.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { BookingEntity } from '../../src/db/entities/Booking';
import { NotificationEntity } from '../../src/db/entities/Notification';
import { createSite } from '../support/site';
import type { startTestServer } from '../support/testServer';
import { csv, SHIFT_HEADER } from './files';

export const shift = (
  { email }: { email: string },
  date: string,
  time = '',
  { direction = 'To work', route = 'North line', stop = 'Market Square' } = {}
) => [email, date, direction, route, stop, time];

export async function importingSite(
  server: Awaited<ReturnType<typeof startTestServer>>
) {
  const site = await createSite(server);
  const orgId = site.org.id;
  const upload = (file, query = {}) =>
    server.ok(site.admin, importsApi.upload, { file, query });
  const on = (endpoint, { id }, input = {}) =>
    server.ok(site.admin, endpoint, { params: { id }, ...input });
  const preview = (...rows: string[][]) => upload(csv([SHIFT_HEADER, ...rows]));
  const confirm = job => on(importsApi.confirm, job);

  return {
    ...site,
    upload,
    on,
    preview,
    confirm,
    apply: async (...rows: string[][]) => confirm(await preview(...rows)),
    /** Each row's outcome, or the cause of its error. */
    verdicts: async job =>
      (await on(importsApi.rows, job)).items.map(
        ({ outcome, problem }) => problem?.cause ?? outcome
      ),
    bookings: () =>
      server.db.find(BookingEntity, {
        where: { orgId },
        order: { pickupAt: 'ASC' },
      }),
    notices: () => server.db.findBy(NotificationEntity, { orgId }),
  };
}
