// Issues sign-in slips in short calls, so that a page can show the progress.

import {
  MAX_SLIPS_PER_CALL,
  slipsApi,
  type Slip,
} from '@shiftline/shared/contracts/admin/slips';
import { MINUTE_MS } from '@shiftline/shared/rules/time';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { refreshQueries } from '../../services/queryClient';
import { call } from './api';

export function useIssueSlips() {
  const [slips, setSlips] = useState<Slip[]>([]);
  const [total, setTotal] = useState(0);
  const waiting = useRef<string[]>([]);
  // Once nobody can print them, no further password is replaced.
  useEffect(() => () => void (waiting.current = []), []);

  const { mutate, isPending, isSuccess, error } = useMutation({
    async mutationFn() {
      while (waiting.current.length > 0) {
        const userIds = waiting.current.slice(0, MAX_SLIPS_PER_CALL);
        const { items } = await call(
          slipsApi.issue,
          { body: { userIds } },
          { timeoutMs: 2 * MINUTE_MS }
        );
        waiting.current = waiting.current.slice(userIds.length);
        setSlips(made => [...made, ...items]);
      }
    },
    onSettled: () => void refreshQueries(),
  });

  return {
    slips,
    total,
    isPending,
    isSuccess,
    error,
    start(userIds: string[]) {
      waiting.current = userIds;
      setTotal(userIds.length);
      mutate();
    },
    /** After a failure, repeats that call and goes on. */
    resume: () => mutate(),
  };
}
