// The fake server's notification and extra-request routes.

import { randomUUID } from 'node:crypto';
import type {
  Notice,
  NotificationRecord,
} from '@shiftline/shared/contracts/notices';
import {
  INBOX_PAGE_SIZE,
  notificationsApi,
} from '@shiftline/shared/contracts/notifications';
import {
  requestsApi,
  type Outlook,
  type RequestToReview,
  type TeamJourney,
  type TeamMember,
} from '@shiftline/shared/contracts/requests';
import { describeNotice } from '@shiftline/shared/words/noticeText';
import type { FakeServer } from './fakeServer';
import { berlin, type FakeSite } from './fakeSite';

export function serveNotifications(server: FakeServer) {
  const records: (NotificationRecord & { acknowledged: boolean })[] = [];
  const mark = (ids: string[] | undefined, fields: object) =>
    records
      .filter(({ id }) => !ids || ids.includes(id))
      .forEach(record => Object.assign(record, fields));

  server.on(notificationsApi.list, ({ query }) => ({
    items: records
      .slice(records.findIndex(({ id }) => id === query.before) + 1)
      .filter(({ acknowledged }) => !query.only || !acknowledged)
      .slice(0, INBOX_PAGE_SIZE),
  }));
  server.on(notificationsApi.unreadCount, () => ({
    count: records.filter(({ read }) => !read).length,
  }));
  server.on(notificationsApi.acknowledge, ({ body }) =>
    mark(body.ids, { acknowledged: true })
  );
  server.on(notificationsApi.markRead, ({ body }) =>
    mark(body.ids, { acknowledged: true, read: true })
  );
  server.on(notificationsApi.registerPushToken, () => null);

  function addNotice(notice: Notice) {
    const sentAt = new Date().toISOString();
    records.unshift({
      ...describeNotice(notice, 'Europe/Berlin'),
      ...notice,
      id: randomUUID(),
      sentAt,
      read: false,
      acknowledged: false,
    });
    return records[0];
  }
  return { addNotice };
}

export function serveRequests(server: FakeServer, site: FakeSite) {
  const requests: RequestToReview[] = [];
  const team: (TeamMember & { outlook: Outlook })[] = [];
  const { account, toHome } = site;
  const noTrip = { verdict: 'no_trip', seat: null } as const;

  /** The account's own, unless given another rider. */
  function addRequest({
    date = '2027-01-15',
    desiredTime = '18:15',
    ...more
  }: Partial<RequestToReview> = {}) {
    requests.unshift({
      id: randomUUID(),
      riderId: account.id,
      riderName: account.fullName,
      managerId: account.managerId,
      managerName: account.managerName,
      date,
      desiredTime,
      desiredAt: berlin(`${date} ${desiredTime}`).toISOString(),
      direction: 'to_home',
      stopId: toHome.stops[2].id,
      stopName: toHome.stops[2].name,
      routeId: toHome.id,
      routeName: toHome.name,
      reason: 'Stock count',
      status: 'pending',
      note: null,
      createdAt: new Date().toISOString(),
      decidedAt: null,
      decidedByName: null,
      tripId: null,
      booking: null,
      outlook: noTrip,
      ...more,
    });
    return requests[0];
  }

  /** `outlook` is what keeping them late would do, at any time. */
  function addTeamMember(fullName: string, more?: Partial<(typeof team)[0]>) {
    team.push({
      id: randomUUID(),
      fullName,
      staffNumber: null,
      routeName: toHome.name,
      outlook: noTrip,
      ...more,
    });
    return team.at(-1)!;
  }

  const previewTeam = ({ riderIds }: TeamJourney) =>
    riderIds.map(riderId => ({
      ...team.find(({ id }) => id === riderId)!,
      riderId,
      request: requests.find(one => one.riderId === riderId) ?? null,
    }));

  const bookingFor = ({ seat }: Outlook): RequestToReview['booking'] =>
    seat && {
      id: randomUUID(),
      status: 'booked',
      pickupAt: seat.pickupAt,
      stopName: toHome.stops[0].name,
      meetingPoint: toHome.stops[0].meetingPoint,
    };

  const settleAs =
    (status: string) =>
    ({ params, body }) =>
      Object.assign(
        requests.find(({ id }) => id === params.id)!,
        body,
        { status }
      );

  server.on(requestsApi.list, () => ({
    items: requests.filter(({ riderId }) => riderId === account.id),
  }));
  server.on(requestsApi.toReview, () => ({
    items: requests.filter(
      ({ managerId, status }) =>
        managerId === account.id && status === 'pending'
    ),
  }));
  server.on(requestsApi.preview, () => noTrip);
  server.on(requestsApi.create, ({ body }) => addRequest(body));
  server.on(requestsApi.withdraw, settleAs('withdrawn'));
  server.on(requestsApi.approve, settleAs('approved'));
  server.on(requestsApi.decline, settleAs('declined'));
  server.on(requestsApi.team, () => ({ items: team }));
  server.on(requestsApi.previewTeam, ({ body }) => ({
    items: previewTeam(body),
  }));
  server.on(requestsApi.approveTeam, ({ body }) => ({
    items: previewTeam(body).map(
      ({ riderId, fullName, outlook, request }) =>
        request ??
        addRequest({
          ...body,
          riderId,
          riderName: fullName,
          status: 'approved',
          tripId: outlook.seat?.tripId ?? null,
          booking: bookingFor(outlook),
        })
    ),
  }));
  return { addRequest, addTeamMember };
}
