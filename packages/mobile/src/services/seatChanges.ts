// Carries out changes to one seat or a week's, or finds out which were made.

import type { ApiClient } from '@shiftline/shared/client/apiClient';
import {
  ApiError,
  hasCode,
  isNoConnection,
} from '@shiftline/shared/client/apiError';
import {
  bookingsApi,
  type Booking,
  type SeatChoice,
  type SeatOutcome,
} from '@shiftline/shared/contracts/bookings';
import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import { waitlistApi, type Wait } from '@shiftline/shared/contracts/waitlist';
import { isActive, isChoice } from '@shiftline/shared/rules/bookings';
import { errorText } from '../helpers/errors';
import { askedSeat } from '../helpers/stopChoice';
import { i18n } from '../i18n/i18n';

interface SeatStep {
  /** `move` changes only the stop. */
  kind: 'book' | 'switch' | 'move' | 'wait';
  seat: SeatChoice;
  pickupAt: Date;
  held: Booking | undefined;
  /** For the waiting list, should the bus be full. */
  until: string | null;
}

export type WeekStep = { date: string; direction: Direction } & (
  SeatStep | { kind: 'cancel'; held: Booking } | { kind: 'leave'; wait: Wait }
);

export const STEP_RESULTS = [
  'booked',
  'changed',
  'cancelled',
  'waiting',
  'left',
  'failed',
] as const;

interface Result {
  result: (typeof STEP_RESULTS)[number];
  booking?: Booking;
  /** Why it failed. */
  reason?: string;
}
export type StepOutcome = Result & { step: WeekStep };

export const placeSeat = (api: ApiClient, body: SeatChoice, held?: Booking) =>
  held
    ? api.call(bookingsApi.change, { params: { id: held.id }, body })
    : api.call(bookingsApi.create, { body });

/** What `placeSeat` made, if it did. */
export const findPlaced = (bookings: Booking[], choice: SeatChoice) =>
  bookings
    .filter(isActive)
    .find(seat => isChoice(seat, choice) || isChoice(askedSeat(seat), choice));

const seated = ({ held }: SeatStep, booking: Booking): Result => ({
  result: held ? 'changed' : 'booked',
  booking,
});
const failed = (reason: string): Result => ({ result: 'failed', reason });

/** A bus may have filled up, or got a free seat, since the week was drawn. */
async function seatOrWait(api: ApiClient, step: SeatStep, tried?: SeatOutcome) {
  const { seat: body, held, until } = step;
  const take = async () => seated(step, await placeSeat(api, body, held));

  try {
    if (tried?.booking) return seated(step, tried.booking);
    if (tried?.refusal) throw new ApiError(409, tried.refusal);
    if (step.kind !== 'wait') return await take();
  } catch (error) {
    if (!hasCode(error, 'trip_full')) throw error;
  }
  try {
    await api.call(waitlistApi.join, { body: { ...body, until } });
    return { result: 'waiting' } as const;
  } catch (error) {
    if (hasCode(error, 'trip_not_full')) return take();
    throw error;
  }
}

async function runSteps(api: ApiClient, steps: WeekStep[]) {
  const items = steps.flatMap(step => (step.kind === 'book' ? step.seat : []));
  const batch = items.length
    ? (await api.call(bookingsApi.createMany, { body: { items } })).items
    : [];

  async function run(step: WeekStep): Promise<Result> {
    if (step.kind === 'leave') {
      await api.call(waitlistApi.leave, { params: { id: step.wait.id } });
      return { result: 'left' };
    }
    if (step.kind !== 'cancel')
      return seatOrWait(api, step, batch[items.indexOf(step.seat)]);
    const params = { id: step.held.id };
    const booking = await api.call(bookingsApi.cancel, { params });
    return { result: 'cancelled', booking };
  }

  const running = steps.map(async (step): Promise<StepOutcome> => {
    try {
      return { step, ...(await run(step)) };
    } catch (error) {
      if (isNoConnection(error)) throw error;
      return { step, ...failed(errorText(error)) };
    }
  });
  // A lost reply is looked into only once no call is still on its way.
  await Promise.allSettled(running);
  return Promise.all(running);
}

/** Trips to work go first, so that no day is left with only its trip home. */
export async function saveWeek(api: ApiClient, steps: WeekStep[]) {
  const outcomes: StepOutcome[] = [];
  for (const direction of directionSchema.options) {
    const lost = outcomes.filter(({ result }) => result === 'failed');
    const due = steps.filter(step => step.direction === direction);
    const skipped = due.filter(({ date }) =>
      lost.some(({ step }) => step.date === date)
    );
    outcomes.push(
      ...(await runSteps(
        api,
        due.filter(step => !skipped.includes(step))
      )),
      ...skipped.map(step => ({
        step,
        ...failed(i18n.t('week.problem.skipped')),
      }))
    );
  }
  return outcomes;
}

/** Only reads. Undefined if no step took effect. */
export async function checkWeek(api: ApiClient, steps: WeekStep[]) {
  const [bookings, { items: waits }] = await Promise.all([
    api.call(bookingsApi.list),
    api.call(waitlistApi.list),
  ]);
  const seats = bookings.items.filter(isActive);

  function resultOf(step: WeekStep): Result | false {
    if (step.kind === 'leave' || step.kind === 'cancel') {
      const leaves = step.kind === 'leave';
      // By trip, since a wait is also gone once it has won its seat.
      const { tripId } = leaves ? step.wait : step.held;
      const isGone = [...seats, ...waits].every(one => one.tripId !== tripId);
      return isGone && { result: leaves ? 'left' : 'cancelled' };
    }
    const booking = findPlaced(seats, step.seat);
    if (booking) return seated(step, booking);
    const isWaiting = waits.some(wait => isChoice(wait, step.seat));
    return isWaiting && { result: 'waiting' };
  }

  const outcomes = steps.map((step): StepOutcome => ({
    step,
    ...(resultOf(step) || failed(i18n.t('week.problem.notSaved'))),
  }));
  return outcomes.every(({ result }) => result === 'failed')
    ? undefined
    : outcomes;
}
