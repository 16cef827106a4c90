// A site with tomorrow's trips, and a crowd of riders who want a seat on them.

import { randomUUID } from 'node:crypto';
import { bookingsApi } from '@shiftline/shared/contracts/bookings';
import { addDays, localDate } from '@shiftline/shared/rules/time';
import { expect } from 'vitest';
import { berlin, createSite } from '../../../packages/server/test/support/site';

export const SEATS = 40;

export async function prepareRush(
  deployment,
  riderCount: number,
  tripCount = 1
) {
  const { db, clientOf } = deployment;
  const site = await createSite(deployment);
  const orgId = site.org.id;
  const tomorrow = addDays(localDate(Date.now(), site.org.timezone), 1);
  const trips = await Promise.all(
    Array.from({ length: tripCount }, () =>
      site.addTrip(berlin(`${tomorrow} 13:00`), { capacity: SEATS })
    )
  );
  const riders = Array.from({ length: riderCount }, (_, index) => ({
    id: randomUUID(),
    orgId,
    role: 'rider',
    fullName: `Rider ${index}`,
    email: `${randomUUID()}@example.test`,
    routeId: site.toWork.id,
  }));
  await db.insert('users', riders);

  /** Resolves to the booking's `id`, or the failure's `code`. */
  async function book(index: number, server, timeoutMs?: number) {
    const api = await clientOf(riders[index], server);
    const trip = trips[index % tripCount];
    return api
      .call(
        bookingsApi.create,
        {
          body: { tripId: trip.id, stopId: trip.stops[2].id },
        },
        { timeoutMs }
      )
      .then(
        ({ id }) => ({ id, code: 'booked' }),
        ({ code }) => ({ code })
      );
  }

  /** The ids of the active bookings, once the trips' own counts agree with them. */
  async function heldSeats(): Promise<string[]> {
    const held = await db.findBy('bookings', { orgId, status: 'booked' });
    for (const { id, seatsTaken } of await db.findBy('trips', { orgId })) {
      expect(held.filter(({ tripId }) => tripId === id)).toHaveLength(
        seatsTaken
      );
      expect(seatsTaken).toBeLessThanOrEqual(SEATS);
    }
    return held.map(({ id }) => id).sort();
  }

  return { ...site, tomorrow, trips, riders, book, heldSeats };
}

export const bookedIn = (outcomes: { id?: string }[]) =>
  outcomes.flatMap(({ id }) => id ?? []).sort();

export const codesIn = (outcomes: { code: string }[]) =>
  [...new Set(outcomes.map(({ code }) => code))].sort();
