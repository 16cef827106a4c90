// Who is selected on the Users page: some ticked people, or all that it finds.

import {
  usersApi,
  type User,
  type UserFilter,
} from '@shiftline/shared/contracts/admin/users';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { useState } from 'react';
import { useApiQuery } from '../../hooks/useApi';

export function useUserSelection(filter: UserFilter, shown: User[]) {
  const [ticked, setTicked] = useState<User[]>([]);
  // "All" holds for one filter only, so that it never grows unnoticed.
  const [allOf, setAllOf] = useState<string>();
  const filterKey = JSON.stringify(filter);
  const isAll = allOf === filterKey;

  const matching = { ...filter, role: filter.role ?? 'passenger' };
  const canWiden = isAll || (ticked.length > 0 && shown.some(isPassenger));
  const { data: found } = useApiQuery(
    usersApi.list,
    { query: { ...matching, pageSize: 1 } },
    { enabled: canWiden }
  );
  const total = (canWiden && found?.total) || 0;

  function tick(users: User[]) {
    setTicked(users);
    setAllOf(undefined);
  }

  return {
    rows: isAll ? shown.filter(isPassenger) : ticked,
    who: isAll ? { matching } : { userIds: ticked.map(({ id }) => id) },
    count: isAll ? total : ticked.length,
    total,
    tick,
    selectAll() {
      setTicked([]);
      setAllOf(filterKey);
    },
  };
}

export type UserSelection = ReturnType<typeof useUserSelection>;
