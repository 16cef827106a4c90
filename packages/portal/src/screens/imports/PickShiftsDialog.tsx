// Lists the riders whose rows match several departures, to be given a shift.

import { Button, Group, Text } from '@mantine/core';
import type { RiderChoice } from '@shiftline/shared/contracts/admin/imports';
import { directionSchema } from '@shiftline/shared/contracts/fields';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { useState } from 'react';
import { Dialog } from '../../components/Dialog';
import { Pager } from '../../components/Pager';
import { PlainTable, type Column } from '../../components/PlainTable';
import { SearchField } from '../../components/SearchField';
import { StatusPill } from '../../components/StatusPill';
import { TwoLines } from '../../components/TwoLines';
import { ShiftForm } from './ShiftForm';

const PAGE_SIZE = 6;

const COLUMNS: Column<RiderChoice>[] = [
  {
    title: 'Rider',
    render: ({ fullName, email }) => (
      <TwoLines primary={fullName} secondary={email} />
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
    render: ({ picked, departures }: RiderChoice) =>
      picked[direction].length > 0 ? (
        <StatusPill tone="good">{picked[direction].join(', ')}</StatusPill>
      ) : (
        <Text size="xs" c="dimmed">
          {departures[direction].join(', ')}
        </Text>
      ),
  })),
];

const mentions = (search: string) => (rider: RiderChoice) =>
  [rider.fullName, rider.email, ...rider.routeNames].some(text =>
    text.toLowerCase().includes(search.trim().toLowerCase())
  );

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
  const matching = riders.filter(mentions(search));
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
          <PlainTable
            label="Riders"
            rows={listed.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
            columns={COLUMNS}
            selection={{
              rows: selected,
              onChange: setSelected,
              nameOf: rider => rider.fullName,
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
        offered={selected.length > 0 ? selected : listed}
        riderIds={selected.map(({ id }) => id)}
        onPicked={afterPick}
      />
    </Dialog>
  );
}
