// The local inbox's mail, newest first.

import { QueryClient, useQuery } from '@tanstack/react-query';
import type { ReceivedMail } from '../../mail/receivedMail';

const client = new QueryClient();

export function useMails(): ReceivedMail[] {
  const { data = [] } = useQuery(
    {
      queryKey: ['mails'],
      queryFn: async (): Promise<ReceivedMail[]> =>
        (await fetch('/mail/inbox')).json(),
      refetchInterval: 1500,
      networkMode: 'always',
    },
    client
  );
  return data;
}
