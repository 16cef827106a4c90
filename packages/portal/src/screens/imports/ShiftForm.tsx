// Chooses a departure each way, and gives it to the selected riders.

import { Button, Select } from '@mantine/core';
import type {
  RiderChoice,
  ShiftTimes,
} from '@shiftline/shared/contracts/admin/imports';
import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import { countOf } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { DialogActions } from '../../components/Dialog';
import { usePickShift } from '../../hooks/useImports';
import { shiftGroups } from './shiftGroups';

interface ShiftFormProps {
  importId: string;
  /** The riders whose departures are on offer. */
  offered: RiderChoice[];
  riderIds: string[];
  onPicked: () => void;
}

const nameOf = (times: string[]) =>
  times.length > 1 ? `${times[0]}–${times.at(-1)}, by route` : times.join();

export function ShiftForm({
  importId,
  offered,
  riderIds,
  onPicked,
}: ShiftFormProps) {
  const pick = usePickShift(importId);
  const [chosen, setChosen] = useState<Partial<ShiftTimes>>({});
  const ways = directionSchema.options
    .map(direction => {
      const groups = shiftGroups(
        offered.map(rider => rider.departures[direction])
      );
      // Groups grow and shrink with the selection, and the choice follows them.
      const times = groups.find(group =>
        group.some(time => chosen[direction]?.includes(time))
      );
      return { direction, groups, times };
    })
    .filter(({ groups }) => groups.length > 0);

  function choose(
    direction: Direction,
    groups: string[][],
    name: string | null
  ) {
    const index = groups.findIndex(group => nameOf(group) === name);
    const home = ways[1]?.groups;
    // With as many trips home as to work, the nth of each serve one shift.
    const proposesHome =
      direction === 'to_work' && home?.length === groups.length;
    setChosen({
      ...chosen,
      ...(proposesHome && { to_home: home[index] }),
      [direction]: groups[index],
    });
  }

  function apply() {
    const times = Object.fromEntries(
      ways.map(way => [way.direction, way.times])
    );
    pick.mutate({ riderIds, times }, { onSuccess: onPicked });
  }

  const missing =
    (riderIds.length === 0 && 'Select riders first') ||
    (!ways.some(({ times }) => times) && 'Choose a departure');
  return (
    <DialogActions failure={pick.error}>
      {ways.map(({ direction, groups, times }) => (
        <Select
          key={direction}
          flex={1}
          label={DIRECTION_NAMES[direction]}
          placeholder="Departure"
          data={groups.map(nameOf)}
          value={times ? nameOf(times) : null}
          onChange={name => choose(direction, groups, name)}
        />
      ))}
      <Button
        flex={1}
        mt="auto"
        disabled={Boolean(missing)}
        loading={pick.isPending}
        onClick={apply}
      >
        {missing || `Apply to ${countOf(riderIds.length, 'rider')}`}
      </Button>
    </DialogActions>
  );
}
