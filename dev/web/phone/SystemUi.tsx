// What a phone's system draws over the app: its bars, launcher and banners.

import { BatteryFull, Navigation, Plane, Wifi } from 'lucide-react';
import { localTime } from '@shiftline/shared/rules/time';
import { useState, useSyncExternalStore } from 'react';
import { TOWN_TIMEZONE } from '../../town/grid';
import type { TrayNotice } from '../../../packages/mobile/src/device/types';
import { usePolled } from '../usePolled';
import logo from '../logo.svg';
import { systemScheme } from '../appearance';
import { networkTime } from './system';
import { usage } from './usage';
import { setSwitches, switches } from './switches';
import { tapNotice, trayNotices, withoutBanner } from './tray';

/** react-native-web drops what the app tells StatusBar, so look at the page. */
function contrastColourAt(y: number) {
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
  const top = usePolled(() => contrastColourAt(20));
  const bottom = usePolled(() => contrastColourAt(innerHeight - 10));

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

/** The phone's own home screen, which covers the app while it isn't in front. */
export function Launcher() {
  const { inFront } = useSyncExternalStore(switches.subscribe, switches.get);
  if (inFront) return null;
  return (
    <button className="launcher" onClick={() => setSwitches({ inFront: true })}>
      <img src={logo} alt="" />
      Open Shiftline
    </button>
  );
}

/** The newest notice, shown for a few seconds. */
export function TrayBanner() {
  const notices = useSyncExternalStore(trayNotices.subscribe, trayNotices.get);
  const [seen, setSeen] = useState<TrayNotice[]>([]);
  const notice = notices.at(-1);
  if (!notice || seen.includes(notice) || withoutBanner.has(notice))
    return null;

  // CSS draws the words, so that a search for the app's text never finds them.
  return (
    <button
      key={notice.id}
      className="tray-banner"
      style={{ colorScheme: systemScheme() }}
      aria-label="System notice"
      aria-description={`${notice.title}. ${notice.body}`}
      onAnimationEnd={() => setSeen(notices)}
      onClick={() => {
        setSeen(notices);
        tapNotice(notice);
      }}
    >
      <img src={logo} alt="" />
      <span data-title={notice.title} data-body={notice.body} />
    </button>
  );
}
