// What admins do after a bad ride: answer and close reports, and excuse no-shows.

import type {
  Answer,
  Excuse,
} from '@shiftline/shared/contracts/admin/problems';
import { Any } from 'typeorm';
import { BookingEntity } from '../../db/entities/Booking';
import { ProblemEntity } from '../../db/entities/Problem';
import { idsOf } from '../../lib/collections';
import { conflict, notFound } from '../../lib/refusal';
import { nameRiders, nameTrips } from '../activity/names';
import { recordActivity } from '../activity/recordActivity';
import { lockTrip } from '../bookings/lockTrips';
import { readOrganisation } from '../organisations/readOrganisation';
import { transactional } from '../transactional';
import { notifyOfProblem } from './problemNotices';
import { findReportersSeat, readProblem } from './readProblems';
import { publishToReporter } from './reportProblems';
import { takeBackTripProblem } from './tripProblems';

export const answerProblem = transactional(
  async (tx, caller, id: string, input: Answer) => {
    const { tripId, reporterName } = await readProblem(tx, caller, id);
    const trip = await lockTrip(tx, caller, tripId);
    const problem = await tx.db.findOneByOrFail(ProblemEntity, { id });
    const { kind, status } = problem;
    const answer = (input.answer !== problem.answer && input.answer) || null;
    const closes = Boolean(input.close) && status === 'open';
    if (!answer && !closes) return readProblem(tx, caller, id);

    await tx.db.update(ProblemEntity, id, {
      ...(closes && { status: 'closed' }),
      ...(answer && {
        answer,
        answeredAt: tx.clock.now(),
        answeredById: caller.id,
      }),
    });
    if (closes && kind === trip.problem?.kind)
      await takeBackTripProblem(tx, trip);
    const { timezone } = await readOrganisation(tx, caller);
    await notifyOfProblem(
      tx,
      { ...trip, timezone },
      [
        {
          userId: problem.reporterId,
          seat: await findReportersSeat(tx, problem),
        },
      ],
      ride => ({ report: { ...ride, id, kind, answer, closed: closes } })
    );
    publishToReporter(tx, problem);

    const names = {
      name: reporterName,
      trips: await nameTrips(tx, caller, [tripId]),
    };
    if (answer)
      await recordActivity(tx, caller, 'trip.reportAnswered', tripId, {
        ...names,
        answer,
      });
    if (closes)
      await recordActivity(tx, caller, 'trip.reportClosed', tripId, names);
    return readProblem(tx, caller, id);
  }
);

export const excuseNoShows = transactional(
  async (tx, caller, tripId: string, { bookingIds, excused }: Excuse) => {
    const trip = await lockTrip(tx, caller, tripId);
    const seats = await tx.db.findBy(BookingEntity, {
      tripId,
      ...(bookingIds ? { id: Any(bookingIds) } : { status: 'no_show' }),
    });
    if (seats.length < new Set(bookingIds).size) throw notFound('booking');
    const others = seats.filter(({ status }) => status !== 'no_show');
    if (others.length > 0)
      throw conflict('not_a_no_show', { riders: await nameRiders(tx, others) });

    const changed = seats.filter(seat => seat.excused !== excused);
    if (changed.length > 0) {
      await tx.db.update(BookingEntity, idsOf(changed), { excused });
      tx.record(caller, 'tripsTouched', [trip]);
      const action = excused ? 'excused' : 'counted';
      await recordActivity(tx, caller, `booking.${action}`, tripId, {
        riders: await nameRiders(tx, changed),
        trips: await nameTrips(tx, caller, [tripId]),
      });
    }
    return { changed: changed.length };
  }
);
