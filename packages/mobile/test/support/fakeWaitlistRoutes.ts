// The fake server's waiting lists.

import { randomUUID } from 'node:crypto';
import { shiftsApi } from '@shiftline/shared/contracts/shifts';
import { waitlistApi, waitSchema } from '@shiftline/shared/contracts/waitlist';
import { bookingClosesAt } from '@shiftline/shared/rules/trips';
import { refuse, type FakeServer } from './fakeServer';
import type { FakeSite } from './fakeSite';

export function serveWaitlist(server: FakeServer, site: FakeSite) {
  const waits = new Map();

  server.on(shiftsApi.list, () => ({ items: [] }));
  server.on(waitlistApi.list, () => ({ items: [...waits.values()] }));
  server.on(waitlistApi.join, ({ body }) => {
    const trip = site.trips.find(({ id }) => id === body.tripId)!;
    if (trip.seatsLeft > 0) refuse(409, 'trip_not_full', 'A seat is free');
    const closesAt = bookingClosesAt(trip.departAt, site.account.organisation);
    const wait = waitSchema.parse({
      ...trip,
      ...site.seatFacts(body),
      id: waits.get(trip.id)?.id ?? randomUUID(),
      place: (trip.waiting ?? 0) + 1,
      until: body.until ?? closesAt.toISOString(),
    });
    waits.set(trip.id, wait);
    return wait;
  });
  server.on(waitlistApi.leave, ({ params }) => {
    for (const { id, tripId } of waits.values())
      if (id === params.id) waits.delete(tripId);
  });
}
