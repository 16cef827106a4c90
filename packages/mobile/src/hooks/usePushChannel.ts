// Runs the device's push channel for as long as someone is signed in.

import { useQueryClient, type Query } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import type { NotificationRecord } from '@shiftline/shared/contracts/notices';
import { useDevice } from '../context/DeviceContext';
import { useLive } from '../context/LiveContext';
import { useAccount, useSession } from '../context/SessionContext';
import { noticeText } from '../helpers/text';
import { readPreference, savePreference } from '../services/preferences';
import { liveKeys } from '../services/queryKeys';

/** Identifies this installation. It grants no access, so it isn't a secret. */
async function readPushToken(): Promise<string> {
  const saved = await readPreference('pushToken');
  if (saved) return saved;
  const token = `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
  savePreference('pushToken', token);
  return token;
}

/** Anything read this recently came in the same reply as the notice. */
const JUST_READ_MS = 1000;

const isFromBefore = ({ state }: Query) =>
  Math.abs(Date.now() - state.dataUpdatedAt) > JUST_READ_MS;

export function usePushChannel(onOpen: (record: NotificationRecord) => void) {
  const device = useDevice();
  const session = useSession();
  const live = useLive();
  const client = useQueryClient();
  const { id: userId, organisation } = useAccount();
  const { timezone } = organisation;
  const open = useEffectEvent(onOpen);

  useEffect(() => {
    const channel = device.createPushChannel({
      api: session.api,
      live,
      tray: device.tray,
      describe: record => noticeText(record, timezone),
    });
    const stopOpening = channel.onOpen(record => open(record));
    const stopRefreshing = channel.onMessage(() => {
      for (const queryKey of liveKeys)
        void client.invalidateQueries(
          { queryKey, predicate: isFromBefore },
          { cancelRefetch: false }
        );
    });
    const registration = readPushToken().then(token => channel.register(token));

    return () => {
      stopOpening();
      stopRefreshing();
      void registration.then(unregister => unregister());
      // After sign-out, clear the tray so that the next user doesn't see them.
      if (session.state.get().account?.id !== userId)
        void device.tray.dismiss();
    };
  }, [device, session, live, client, timezone, userId]);
}
