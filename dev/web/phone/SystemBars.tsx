// The status bar and the home bar, in whichever shade shows on the app.

import { BatteryFull, Navigation, Plane, Wifi } from 'lucide-react';
import { localTime } from '@shiftline/shared/rules/time';
import { TOWN_TIMEZONE } from '../../town/grid';
import { usePolled } from '../usePolled';
import { networkTime } from './system';
import { usage } from './usage';

/** react-native-web drops what the app tells StatusBar, so look at the page. */
function shadeOver(y: number) {
  for (const element of document.elementsFromPoint(innerWidth / 2, y)) {
    const channels = getComputedStyle(element).backgroundColor.match(/[\d.]+/g);
    const [red = 0, green = 0, blue = 0, alpha = 1] =
      channels?.map(Number) ?? [];
    if (alpha > 0.5) return red + green + blue < 384 ? '#fff' : '#0e1116';
  }
  return undefined;
}

export function SystemBars() {
  const time = usePolled(() => localTime(networkTime.now(), TOWN_TIMEZONE));
  const online = usePolled(() => navigator.onLine);
  const locating = usePolled(() => usage.watchesRunning > 0);
  const top = usePolled(() => shadeOver(20));
  const bottom = usePolled(() => shadeOver(innerHeight - 10));

  return (
    <div aria-hidden>
      <div className="status-bar" data-time={time} style={{ color: top }}>
        {locating && <Navigation size={13} fill="currentColor" />}
        {online ? <Wifi size={17} /> : <Plane size={16} fill="currentColor" />}
        <BatteryFull size={22} />
      </div>
      <div className="home-bar" style={{ color: bottom }} />
    </div>
  );
}
