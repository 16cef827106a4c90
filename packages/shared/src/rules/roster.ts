// What a roster day asks for, and whether a leg of it lacks a seat.

import {
  gapReasonSchema,
  type Duty,
  type GapReason,
  type LegState,
} from '../contracts/roster';
import type { Hours, Shift } from '../contracts/shifts';
import { nameHours } from './shifts';

const GAP_REASONS = new Set<LegState | undefined>(gapReasonSchema.options);

export const isGap = (state: LegState | undefined): state is GapReason =>
  GAP_REASONS.has(state);

/** Equal for duties that are the same. */
export function dutyKey(duty: Duty): string {
  if (duty.kind === 'shift') return duty.shiftId;
  return duty.kind === 'hours' ? nameHours(duty) : duty.kind;
}

/** Plain hours are named by their times. Undefined if no bus is needed. */
export function shiftOfDuty(
  duty: Duty,
  shifts: readonly Shift[]
): (Hours & { name: string }) | undefined {
  if (duty.kind === 'shift')
    return shifts.find(({ id }) => id === duty.shiftId);
  return duty.kind === 'hours' ? { ...duty, name: nameHours(duty) } : undefined;
}
