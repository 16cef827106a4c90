// A running trip, with the steps of a morning on which something goes wrong.

import { adminProblemsApi } from '@shiftline/shared/contracts/admin/problems';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { problemsApi } from '@shiftline/shared/contracts/problems';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import { at, runningTrip } from '../support/runningTrip';

export async function badMorning(server) {
  const { ok, call } = server;
  const site = await runningTrip(server);
  const { params, driver, rider, admin } = site;
  const inbox = async (who = rider) =>
    (await ok(who, notificationsApi.list)).items.toReversed();
  return {
    ...site,
    inbox,
    report: (body, who = driver, trip = params) =>
      call(who, problemsApi.report, { params: trip, body }),
    withdraw: (body, who = driver) =>
      ok(who, problemsApi.withdraw, { params, body }),
    titles: async (who = rider) =>
      (await inbox(who)).map(
        notice => describeNotice(notice, 'Europe/Berlin').title
      ),
    history: async (who = rider) => (await ok(who, bookingsApi.history)).items,
    listed: async (query = {}) =>
      (await ok(admin, adminProblemsApi.list, { query })).items,
    async mailsBy(time: string, email = admin.email) {
      server.clock.set(at(time));
      await server.runJobs();
      return server.mailer.sent.filter(({ to }) => to === email);
    },
  };
}
