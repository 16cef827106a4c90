// Closes a site's Market Square for two days, with Canal Bridge in its place.

import { stopClosuresApi } from '@shiftline/shared/contracts/admin/stopClosures';
import { notificationsApi } from '@shiftline/shared/contracts/notifications';

export function roadworks(server, site) {
  const [, mill, market, canal] = site.toWork.stops;
  const closure = {
    stopId: market.id,
    replacementStopId: canal.id,
    fromDate: '2027-01-13',
    untilDate: '2027-01-14',
    reason: 'Roadworks',
  };
  return {
    ...site,
    mill,
    market,
    canal,
    closure,
    close: (fields = {}) =>
      server.ok(site.admin, stopClosuresApi.create, {
        body: { ...closure, ...fields },
      }),
    /** Their notices, newest first. */
    textsOf: async person =>
      (await server.ok(person, notificationsApi.list)).items.map(
        ({ title, body }) => `${title}\n${body}`
      ),
  };
}
