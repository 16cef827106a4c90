// Gives the selected people a route, a manager or sign-in slips, all at once.

import { Button } from '@mantine/core';
import {
  usersApi,
  type HeldSeat,
  type User,
  type UserFilter,
} from '@shiftline/shared/contracts/admin/users';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { useState } from 'react';
import { SelectionBar } from '../../components/SelectionBar';
import { useApiQuery } from '../../hooks/queries/api';
import { useDialog } from '../../hooks/useDialog';
import { PrintSlipsButton } from '../slips/PrintSlipsButton';
import { AssignDialog, type Assignable } from './AssignDialog';
import { OldRouteSeatsDialog } from './OldRouteSeatsDialog';

export function useUserSelection(filter: UserFilter, shown: User[]) {
  const [selected, setSelected] = useState<User[]>([]);
  // "Select all" ends when the filter changes, so it never grows unnoticed.
  const [selectAllKey, setSelectAllKey] = useState<string>();
  const filterKey = JSON.stringify(filter);
  const isAll = selectAllKey === filterKey;

  const matching = { ...filter, role: filter.role ?? 'passenger' };
  const canSelectAll =
    isAll || (selected.length > 0 && shown.some(isPassenger));
  const { data: found } = useApiQuery(
    usersApi.list,
    canSelectAll ? { query: { ...matching, pageSize: 1 } } : null
  );
  const total = (canSelectAll && found?.total) || 0;

  function select(users: User[]) {
    setSelected(users);
    setSelectAllKey(undefined);
  }

  return {
    rows: isAll ? shown.filter(isPassenger) : selected,
    target: isAll ? { matching } : { userIds: selected.map(({ id }) => id) },
    count: isAll ? total : selected.length,
    total,
    select,
    selectAll() {
      setSelected([]);
      setSelectAllKey(filterKey);
    },
  };
}

type UserSelection = ReturnType<typeof useUserSelection>;

export function AssignBar({ selection }: { selection: UserSelection }) {
  const { target, count, total } = selection;
  const clear = () => selection.select([]);
  const dialog = useDialog();
  const assign = (field: Assignable) =>
    dialog.open(AssignDialog, { field, target, count, onAssigned });

  function onAssigned(seats: HeldSeat[]) {
    clear();
    if (seats.length > 0) dialog.open(OldRouteSeatsDialog, { seats });
  }

  return (
    <>
      <SelectionBar count={count} onClear={clear}>
        {total > count && (
          <Button variant="subtle" onClick={selection.selectAll}>
            Select all {formatNumber(total)}
          </Button>
        )}
        <Button onClick={() => assign('route')}>Assign route</Button>
        <Button variant="light" onClick={() => assign('manager')}>
          Assign manager
        </Button>
        <PrintSlipsButton target={target} />
      </SelectionBar>
      {dialog.element}
    </>
  );
}
