// The newest notice, which drops in over the app for a few seconds.

import { useState, useSyncExternalStore } from 'react';
import type { TrayNotice } from '../../../packages/mobile/src/device/types';
import logo from '../logo.svg';
import { systemScheme } from '../paletteStyle';
import { tapNotice, trayNotices } from './tray';

export function TrayBanner() {
  const notices = useSyncExternalStore(trayNotices.subscribe, trayNotices.get);
  const [seen, setSeen] = useState<TrayNotice[]>([]);
  const notice = notices.at(-1);
  if (!notice || seen.includes(notice)) return null;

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
