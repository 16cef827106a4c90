// A shift as a pill, whose icon and colour follow the time that it starts.

import { Text } from '@mantine/core';
import type { Duty } from '@shiftline/shared/contracts/roster';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { shiftOfDuty } from '@shiftline/shared/rules/roster';
import { partOfDay } from '@shiftline/shared/rules/shifts';
import {
  CloudSun,
  Hourglass,
  MoonStar,
  Sun,
  Sunrise,
  TriangleAlert,
} from 'lucide-react';
import classes from './Roster.module.css';

const ICONS = {
  early: Sunrise,
  day: CloudSun,
  late: Sun,
  night: MoonStar,
  waiting: Hourglass,
  lacking: TriangleAlert,
  struck: null,
};

interface ShiftPillProps {
  shift: Pick<Shift, 'name' | 'startTime'>;
  /** A leg's bus is full, a leg has no bus, or the shift is being taken away. */
  look?: 'waiting' | 'lacking' | 'struck';
}

export function ShiftPill({ shift, look }: ShiftPillProps) {
  const part = partOfDay(shift);
  const Icon = ICONS[look ?? part];
  return (
    <span className={classes.pill} data-look={look ?? part}>
      {Icon && <Icon size={13} />}
      <span>{shift.name}</span>
    </span>
  );
}

export const nameDuty = (duty: Duty, shifts: readonly Shift[]) =>
  shiftOfDuty(duty, shifts)?.name ?? (duty.kind === 'off' ? 'Off' : 'No bus');

interface DutyPillProps extends Pick<ShiftPillProps, 'look'> {
  duty: Duty;
  shifts: readonly Shift[];
}

export function DutyPill({ duty, shifts, look }: DutyPillProps) {
  const shift = shiftOfDuty(duty, shifts);
  if (shift) return <ShiftPill shift={shift} look={look} />;
  return (
    <Text span size="xs" c="dimmed">
      {nameDuty(duty, shifts)}
    </Text>
  );
}
