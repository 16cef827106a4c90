// How long before a pickup this rider is reminded. It is kept on the phone.

import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useAccount } from '../../context/SessionContext';
import { readPreference, savePreference } from '../../services/preferences';

/** In minutes, and 0 for no reminder. Undefined until storage has answered. */
export function useReminderLead() {
  const client = useQueryClient();
  const name = `reminder:${useAccount().id}` as const;
  const { data: minutes } = useQuery({
    queryKey: [name],
    queryFn: async () => Number(await readPreference(name)) || 0,
    staleTime: 'static',
    refetchInterval: false,
  });

  function save(chosen: number) {
    savePreference(name, String(chosen));
    client.setQueryData([name], chosen);
  }
  return [minutes, save] as const;
}
