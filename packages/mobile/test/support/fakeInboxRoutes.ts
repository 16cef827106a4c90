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
  type RequestToReview,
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
  return { addRequest };
}
