// The phone's own home screen, which covers the app while it isn't in front.

import { useSyncExternalStore } from 'react';
import logo from '../logo.svg';
import { flip, switches } from './switches';

export function Launcher() {
  const { inFront } = useSyncExternalStore(switches.subscribe, switches.get);
  if (inFront) return null;
  return (
    <button className="launcher" onClick={() => flip({ inFront: true })}>
      <img src={logo} alt="" />
      Open Shiftline
    </button>
  );
}
