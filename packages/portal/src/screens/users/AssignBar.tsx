// Floats over the list while people are ticked, to assign them all at once.

import { Button, CloseButton, Group, Paper, Text } from '@mantine/core';
import type { HeldSeat, User } from '@shiftline/shared/contracts/admin/users';
import { useState } from 'react';
import { formatNumber } from '../../helpers/words';
import { AssignDialog, type Assignable } from './AssignDialog';
import { SeatsLeftDialog } from './SeatsLeftDialog';

interface AssignBarProps {
  users: User[];
  onClear: () => void;
}

export function AssignBar({ users, onClear }: AssignBarProps) {
  const [assigning, setAssigning] = useState<Assignable | null>(null);
  const [seatsLeft, setSeatsLeft] = useState<HeldSeat[]>([]);

  if (seatsLeft.length > 0)
    return (
      <SeatsLeftDialog seats={seatsLeft} onClose={() => setSeatsLeft([])} />
    );
  if (users.length === 0) return null;
  return (
    <Paper
      pos="sticky"
      bottom={16}
      mx="auto"
      p="xs"
      pl="md"
      shadow="lg"
      withBorder
      data-no-print
    >
      <Group gap="xs">
        <Text role="status" fw={600} mr="xs">
          {formatNumber(users.length)} selected
        </Text>
        <Button onClick={() => setAssigning('route')}>Assign route</Button>
        <Button variant="light" onClick={() => setAssigning('manager')}>
          Assign manager
        </Button>
        <CloseButton
          aria-label="Clear selection"
          size={44}
          iconSize={20}
          onClick={onClear}
        />
      </Group>
      {assigning && (
        <AssignDialog
          what={assigning}
          users={users}
          onClose={() => setAssigning(null)}
          onAssigned={seats => {
            onClear();
            setSeatsLeft(seats);
          }}
        />
      )}
    </Paper>
  );
}
