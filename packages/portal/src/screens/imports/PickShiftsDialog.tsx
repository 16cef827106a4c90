// Lists the riders whose rows match several departures, to be given a shift.

import { Button, Group, Select, Text } from '@mantine/core';
import {
  importsApi,
  type RiderChoice,
  type ShiftTimes,
} from '@shiftline/shared/contracts/admin/imports';
import {
  directionSchema,
  type Direction,
} from '@shiftline/shared/contracts/fields';
import type { Shift } from '@shiftline/shared/contracts/shifts';
import { countOf, formatNumber } from '@shiftline/shared/rules/counts';
import { searchFor } from '@shiftline/shared/rules/search';
import { nameHours } from '@shiftline/shared/rules/shifts';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { DataTable, type Column } from '../../components/DataTable';
import { Dialog, DialogActions } from '../../components/Dialog';
import { Pager } from '../../components/Pager';
import { SearchField } from '../../components/SearchField';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { useImportMutation } from '../../hooks/queries/imports';
import { useShifts } from '../../hooks/queries/shifts';
import { shiftGroups } from './shiftGroups';

interface ShiftFormProps {
  importId: string;
  /** The riders whose departures fill the selects. */
  riders: RiderChoice[];
  riderIds: string[];
  shifts: Shift[];
  onPicked: () => void;
}

const groupLabel = (times: string[]) =>
  times.length > 1 ? `${times[0]}–${times.at(-1)}, by route` : times.join();

const BY_DEPARTURE = { value: 'departure', label: 'By departure' };

function ShiftForm({
  importId,
  riders,
  riderIds,
  shifts,
  onPicked,
}: ShiftFormProps) {
  const pick = useImportMutation(importsApi.pickShift, importId);
  const [chosen, setChosen] = useState<Partial<ShiftTimes>>({});
  const [shiftId, setShiftId] = useState<string | null>(null);
  const isByDeparture = shifts.length === 0 || shiftId === BY_DEPARTURE.value;
  const directions = directionSchema.options
    .map(direction => {
      const groups = shiftGroups(
        riders.map(rider => rider.departures[direction])
      );
      // Groups change with the selection, so the chosen one is found by its times.
      const times = groups.find(group =>
        group.some(time => chosen[direction]?.includes(time))
      );
      return { direction, groups, times };
    })
    .filter(({ groups }) => isByDeparture && groups.length > 0);

  function choose(
    direction: Direction,
    groups: string[][],
    name: string | null
  ) {
    const index = groups.findIndex(group => groupLabel(group) === name);
    const home = directions[1]?.groups;
    // With equally many departures each way, the nth of each is the same shift.
    const prefillsHome =
      direction === 'to_work' && home?.length === groups.length;
    setChosen({
      ...chosen,
      ...(prefillsHome && { to_home: home[index] }),
      [direction]: groups[index],
    });
  }

  function apply() {
    const times = Object.fromEntries(
      directions.map(entry => [entry.direction, entry.times])
    );
    pick.mutate(
      shiftId && !isByDeparture ? { riderIds, shiftId } : { riderIds, times },
      { onSuccess: onPicked }
    );
  }

  const disabledReason =
    (riderIds.length === 0 && 'Select riders first') ||
    (isByDeparture
      ? !directions.some(({ times }) => times) && 'Choose a departure'
      : !shiftId && 'Choose a shift');
  return (
    <DialogActions error={pick.error}>
      {shifts.length > 0 && (
        <Select
          flex={1}
          label="Shift"
          placeholder="Shift"
          data={[
            ...shifts.map(shift => ({
              value: shift.id,
              label: `${shift.name}, ${nameHours(shift)}`,
            })),
            BY_DEPARTURE,
          ]}
          value={shiftId}
          onChange={setShiftId}
        />
      )}
      {directions.map(({ direction, groups, times }) => (
        <Select
          key={direction}
          flex={1}
          label={DIRECTION_NAMES[direction]}
          placeholder="Departure"
          data={groups.map(groupLabel)}
          value={times ? groupLabel(times) : null}
          onChange={name => choose(direction, groups, name)}
        />
      ))}
      <Button
        flex={1}
        mt="auto"
        disabled={Boolean(disabledReason)}
        loading={pick.isPending}
        onClick={apply}
      >
        {disabledReason || `Apply to ${countOf(riderIds.length, 'rider')}`}
      </Button>
    </DialogActions>
  );
}

const PAGE_SIZE = 6;

const columnsWith = (shifts: Shift[]): Column<RiderChoice>[] => [
  {
    title: 'Rider',
    render: ({ fullName, email }) => (
      <TwoLines primary={fullName} secondary={realEmailOf({ email })} />
    ),
  },
  {
    title: 'Route',
    width: '18%',
    render: ({ routeNames }) => (
      <TwoLines plain primary={routeNames.join(', ')} />
    ),
  },
  ...directionSchema.options.map(direction => ({
    title: DIRECTION_NAMES[direction],
    width: '21%',
    render: ({ picked, departures, shiftId }: RiderChoice) =>
      shiftId || picked[direction].length > 0 ? (
        <StatusPill tone="good">
          {shifts.find(({ id }) => id === shiftId)?.name ??
            picked[direction].join(', ')}
        </StatusPill>
      ) : (
        <Text size="xs" c="dimmed">
          {departures[direction].join(', ')}
        </Text>
      ),
  })),
];

interface PickShiftsDialogProps {
  importId: string;
  riders: RiderChoice[];
  onClose: () => void;
}

export function PickShiftsDialog({
  importId,
  riders,
  onClose,
}: PickShiftsDialogProps) {
  const [{ search, page }, setView] = useState({ search: '', page: 1 });
  const [selected, setSelected] = useState<RiderChoice[]>([]);
  const isFound = searchFor(search);
  const shifts = useShifts().data?.items ?? [];
  const matching = riders.filter(rider =>
    isFound(rider.fullName, rider.email, ...rider.routeNames)
  );
  const waiting = matching.filter(({ openRows }) => openRows > 0);
  const listed = [
    ...waiting,
    ...matching.filter(({ openRows }) => openRows === 0),
  ];

  function afterPick() {
    const picked = new Set(selected.map(({ id }) => id));
    if (riders.every(({ id, openRows }) => picked.has(id) || openRows === 0))
      onClose();
    setSelected([]);
  }

  return (
    <Dialog title="Pick shifts" size={860} onClose={onClose}>
      <Group gap="xs">
        <SearchField
          label="Search by name or route"
          value={search}
          onChange={text => setView({ search: text, page: 1 })}
        />
        {selected.length > 0 ? (
          <Button variant="default" ml="auto" onClick={() => setSelected([])}>
            Clear selection
          </Button>
        ) : (
          listed.length > 0 && (
            <Button
              variant="light"
              ml="auto"
              onClick={() => setSelected(waiting.length > 0 ? waiting : listed)}
            >
              {waiting.length > 0
                ? `Select all ${formatNumber(waiting.length)} without a shift`
                : 'Select all'}
            </Button>
          )
        )}
      </Group>
      {listed.length > 0 ? (
        <>
          <DataTable
            label="Riders"
            rows={listed.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
            columns={columnsWith(shifts)}
            selection={{
              rows: selected,
              onChange: setSelected,
              getName: rider => rider.fullName,
            }}
          />
          <Pager
            page={page}
            pageSize={PAGE_SIZE}
            total={listed.length}
            onChange={next => setView({ search, page: next })}
          />
        </>
      ) : (
        <Text c="dimmed" ta="center" py="xl">
          No rider matches “{search}”.
        </Text>
      )}
      <ShiftForm
        importId={importId}
        riders={selected.length > 0 ? selected : listed}
        riderIds={selected.map(({ id }) => id)}
        shifts={shifts}
        onPicked={afterPick}
      />
    </Dialog>
  );
}
