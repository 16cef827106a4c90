// Gives the selected people a route or a manager, all at once.

import { Button } from '@mantine/core';
import type { HeldSeat } from '@shiftline/shared/contracts/admin/users';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { useState } from 'react';
import { SelectionBar } from '../../components/SelectionBar';
import { AssignDialog, type Assignable } from './AssignDialog';
import { SeatsLeftDialog } from './SeatsLeftDialog';
import type { UserSelection } from './useUserSelection';

export function AssignBar({ selection }: { selection: UserSelection }) {
  const { who, count, total } = selection;
  const clear = () => selection.tick([]);
  const [assigning, setAssigning] = useState<Assignable | null>(null);
  const [seatsLeft, setSeatsLeft] = useState<HeldSeat[]>([]);

  if (seatsLeft.length > 0)
    return (
      <SeatsLeftDialog seats={seatsLeft} onClose={() => setSeatsLeft([])} />
    );
  return (
    <>
      <SelectionBar count={count} onClear={clear}>
        {total > count && (
          <Button variant="subtle" onClick={selection.selectAll}>
            Select all {formatNumber(total)}
          </Button>
        )}
        <Button onClick={() => setAssigning('route')}>Assign route</Button>
        <Button variant="light" onClick={() => setAssigning('manager')}>
          Assign manager
        </Button>
      </SelectionBar>
      {assigning && (
        <AssignDialog
          what={assigning}
          who={who}
          count={count}
          onClose={() => setAssigning(null)}
          onAssigned={seats => {
            clear();
            setSeatsLeft(seats);
          }}
        />
      )}
    </>
  );
}
