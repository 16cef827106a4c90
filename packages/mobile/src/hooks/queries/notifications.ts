// The user's notifications, and which of them are read.

import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  INBOX_PAGE_SIZE,
  notificationsApi,
} from '@shiftline/shared/contracts/notifications';
import { useDevice } from '../../context/DeviceContext';
import { useApi } from '../../context/SessionContext';
import { KEPT_OFFLINE, queryKeys } from '../../services/queryKeys';

export function useInbox() {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: [...queryKeys.notifications, 'pages'],
    async queryFn({ pageParam }) {
      const query = { before: pageParam || undefined };
      return (await api.call(notificationsApi.list, { query })).items;
    },
    initialPageParam: '',
    getNextPageParam: page => page[INBOX_PAGE_SIZE - 1]?.id,
    select: ({ pages }) => pages.flat(),
    meta: KEPT_OFFLINE,
  });
}

export function useUnreadCount(): number {
  const api = useApi();
  const { data } = useQuery({
    queryKey: [...queryKeys.notifications, 'unread'],
    queryFn: () => api.call(notificationsApi.unreadCount),
    meta: KEPT_OFFLINE,
  });
  return data?.count ?? 0;
}

/** Marks one, or all when given no id, and takes them out of the tray. */
export function useMarkRead() {
  const api = useApi();
  const client = useQueryClient();
  const { tray } = useDevice();
  return useMutation({
    async mutationFn({ id }: { id?: string }) {
      await api.call(notificationsApi.markRead, {
        body: { ids: id ? [id] : undefined },
      });
      await tray.dismiss(id);
    },
    onSettled: () =>
      void client.invalidateQueries({ queryKey: queryKeys.notifications }),
  });
}
