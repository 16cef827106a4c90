// The local inbox's mail, newest first.

import { QueryClient, useQuery } from '@tanstack/react-query';
import type { Letter } from '../../mail/letter';

const client = new QueryClient();

export function useLetters(): Letter[] {
  const { data = [] } = useQuery(
    {
      queryKey: ['letters'],
      queryFn: async (): Promise<Letter[]> =>
        (await fetch('/mail/letters')).json(),
      refetchInterval: 1500,
      networkMode: 'always',
    },
    client
  );
  return data;
}
