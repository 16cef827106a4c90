// A site whose rider can ask for Friday's 18:15 home, and the steps that follow.

import { adminRequestsApi } from '@shiftline/shared/contracts/admin/requests';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';
import { requestsApi } from '@shiftline/shared/contracts/requests';
import { berlin, createSite } from '../support/site';

export async function createRequestSite(server) {
  const site = await createSite(server);
  const wish = {
    date: '2027-01-15',
    direction: 'to_home',
    desiredTime: '18:15',
    stopId: site.toHome.stops[2].id,
    reason: 'Stock count',
  };
  const itemsOf =
    endpoint =>
    async (user = site.rider) =>
      (await server.ok(user, endpoint)).items;
  const step =
    (endpoint, usualCaller) =>
    ({ id }, caller = usualCaller, body?) =>
      server.call(caller, endpoint, { params: { id }, body });

  return {
    ...site,
    wish,
    submit: (fields = {}, rider = site.rider) =>
      server.call(rider, requestsApi.create, { body: { ...wish, ...fields } }),
    ask: (fields = {}, rider = site.rider) =>
      server.ok(rider, requestsApi.create, { body: { ...wish, ...fields } }),
    tripHome: (time: string, fields = {}) =>
      site.addTrip(berlin(`2027-01-15 ${time}`), {
        route: site.toHome,
        ...fields,
      }),
    addTeamMember: () => site.addUser('rider', { managerId: site.manager.id }),
    keepLate: (riders, fields = {}, endpoint = requestsApi.approveTeam) =>
      server.call(site.manager, endpoint, {
        body: {
          ...wish,
          stopId: undefined,
          riderIds: riders.map(({ id }) => id),
          ...fields,
        },
      }),
    forGroup: (endpoint, requests, fields = {}) =>
      server.call(site.admin, endpoint, {
        body: { requestIds: requests.map(({ id }) => id), ...fields },
      }),
    bookedTripsOf: async ({ id } = site.rider) =>
      (
        await server.db.find('bookings', {
          where: { riderId: id, status: 'booked' },
          order: { pickupAt: 'ASC' },
        })
      ).map(({ tripId }) => tripId),
    async subjectsMailedTo(address = site.admin.email) {
      await server.runJobs();
      return server.mailer.sent
        .filter(({ to }) => to === address)
        .map(({ subject }) => subject);
    },
    counts: () => server.ok(site.admin, adminRequestsApi.counts),
    approve: step(requestsApi.approve, site.manager),
    decline: step(requestsApi.decline, site.manager),
    withdraw: step(requestsApi.withdraw, site.rider),
    requestsOf: itemsOf(requestsApi.list),
    toReviewBy: itemsOf(requestsApi.toReview),
    bookingsOf: itemsOf(bookingsApi.list),
    noticesOf: itemsOf(notificationsApi.list),
  };
}
