// A desk with a daily 05:10 timetable's fields, and ways to read its trips.

import { expect } from 'vitest';
import { TripEntity } from '../../src/db/entities/Trip';
import { openDesk } from '../trips/desk';

export async function openPlanner(server) {
  const desk = await openDesk(server);
  const daily = {
    ...desk.crew,
    departTime: '05:10',
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    fromDate: '2027-01-01',
  };
  const tripsWhere = where =>
    server.db.find(TripEntity, {
      where: { orgId: desk.org.id, ...where },
      order: { departAt: 'ASC' },
    });
  const scheduled = () => tripsWhere({ status: 'scheduled' });

  async function tripOn(timetableDate: string, route = desk.toWork) {
    const [trip, ...more] = await tripsWhere({
      timetableDate,
      routeId: route.id,
    });
    expect(more).toEqual([]);
    return { ...trip, stops: route.stops };
  }

  return { desk, daily, tripsWhere, scheduled, tripOn };
}
