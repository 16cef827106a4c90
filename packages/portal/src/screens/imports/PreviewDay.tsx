// What an import does to one person's day: as a cell of the grid, and in full.

import { Group, Text } from '@mantine/core';
import type { PreviewDay } from '@shiftline/shared/contracts/admin/importQuestions';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { dutyKey, isGap, shiftOfDuty } from '@shiftline/shared/rules/roster';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { Dialog } from '../../components/Dialog';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useOrgTime } from '../../hooks/useOrgTime';
import { gapLookOf, LEG_STATES } from '../roster/labels';
import { DutyPill, nameDuty, ShiftPill } from '../roster/ShiftPill';
import classes from './Import.module.css';

interface DayProps {
  day: PreviewDay;
  shifts: Shift[];
}

const replacedIn = ({ duty, before }: PreviewDay) =>
  duty && before && dutyKey(duty) !== dutyKey(before) ? before : undefined;

export const byTheirCodes = (shifts: Shift[]) =>
  shifts.map(shift => ({ ...shift, name: shift.codes[0] ?? shift.name }));

export function describeDay({ day, shifts }: DayProps): string {
  const { duty, unread } = day;
  if (unread) return `Skipped: “${unread}”`;
  if (!duty) return 'Not in the sheet, and kept';
  const replaced = replacedIn(day);
  return (
    nameDuty(duty, shifts) +
    (replaced ? `, was ${nameDuty(replaced, shifts)}` : '')
  );
}

/** Only what changes, or needs attention, has a colour. */
export function DayCell({ day, shifts }: DayProps) {
  const { duty, before, unread, saves, legs } = day;
  if (unread) return <mark className={classes.invalid}>{unread}?</mark>;
  if (!duty)
    return (
      <span className={classes.kept}>
        {before ? nameDuty(before, shifts) : 'Seat'}
      </span>
    );

  if (legs.some(({ state }) => state === 'away'))
    return <small>{LEG_STATES.away}</small>;

  const replaced = replacedIn(day);
  const look = gapLookOf(legs);
  const dropped =
    (replaced && shiftOfDuty(replaced, shifts)) ??
    (legs.some(({ action }) => action) && { name: 'Seat', startTime: '00:00' });
  if (dropped && !shiftOfDuty(duty, shifts))
    return <ShiftPill shift={dropped} look="struck" />;
  if (!saves && !look) return <small>{nameDuty(duty, shifts)}</small>;
  return (
    <>
      {replaced && <small>{nameDuty(replaced, byTheirCodes(shifts))}→</small>}
      <DutyPill duty={duty} shifts={shifts} look={look} />
    </>
  );
}

const ACTIONS = {
  book: ['Will be booked', 'Booked'],
  move: ['Will move here', 'Moved here'],
  release: ['Will be released', 'Released'],
};

interface DayDialogProps extends DayProps {
  title: string;
  isApplied: boolean;
  onClose: () => void;
}

export function DayDialog({
  title,
  isApplied,
  onClose,
  ...shown
}: DayDialogProps) {
  const { dayAndTime } = useOrgTime();
  const { row, legs } = shown.day;
  return (
    <Dialog title={title} onClose={onClose}>
      <Text>
        <b>{describeDay(shown)}</b>
        {row && ` · row ${row} of the sheet`}
      </Text>
      {legs.map(({ direction, state, action, pickupAt }) => (
        <Group key={direction} justify="space-between" gap="xs">
          <TwoLines
            primary={DIRECTION_NAMES[direction]}
            secondary={
              pickupAt
                ? `${action === 'release' ? 'Old seat: ' : ''}${dayAndTime(pickupAt)}`
                : 'No seat'
            }
          />
          <Group gap={6}>
            {(!action || isGap(state)) && (
              <StatusPill tone={isGap(state) ? 'bad' : 'neutral'}>
                {LEG_STATES[state]}
              </StatusPill>
            )}
            {action && (
              <StatusPill tone={action === 'release' ? 'bad' : 'good'}>
                {ACTIONS[action][Number(isApplied)]}
              </StatusPill>
            )}
          </Group>
        </Group>
      ))}
    </Dialog>
  );
}
