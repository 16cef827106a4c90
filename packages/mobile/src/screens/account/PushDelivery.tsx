// Delivers notifications to the tray, and opens the one that is tapped.

import { usePushChannel } from '../../hooks/usePushChannel';
import { useOpenNotice } from './useOpenNotice';

export function PushDelivery() {
  usePushChannel(useOpenNotice('tray'));
  return null;
}
