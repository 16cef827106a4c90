// The live socket, open only while the app is in front.

import {
  useEffect,
  useEffectEvent,
  useState,
  type PropsWithChildren,
} from 'react';
import {
  createLiveConnection,
  type LiveConnection,
} from '@shiftline/shared/client/liveConnection';
import type {
  LiveEventName,
  LiveEvents,
} from '@shiftline/shared/contracts/live';
import { useForeground } from '../hooks/useForeground';
import { requiredContext } from './requiredContext';
import { useApi } from './SessionContext';

const [LiveContext, useLive] = requiredContext<LiveConnection>('live');

export { useLive };

export function useLiveEvent<Name extends LiveEventName>(
  name: Name,
  handler: (data: LiveEvents[Name]) => void
) {
  const live = useLive();
  const handle = useEffectEvent(handler);
  useEffect(() => live.on(name, data => handle(data)), [live, name]);
}

export function LiveProvider({ children }: PropsWithChildren) {
  const api = useApi();
  const isForeground = useForeground();
  const [live] = useState(() => createLiveConnection(api));

  useEffect(() => {
    if (!isForeground) return;
    live.open();
    return live.close;
  }, [live, isForeground]);

  return <LiveContext value={live}>{children}</LiveContext>;
}
