// How the demo page and the tests reach into a phone: `window.phone`.

import { skipToNextStop } from './autopilot';
import { heldPicture } from './cameraSources';
import { manualFix } from './gps';
import { setSwitches, switches } from './switches';
import { tapNotice, trayNotices } from './tray';
import { usage } from './usage';

export const handles = {
  switches,
  setSwitches,
  usage,
  manualFix,
  heldPicture,
  trayNotices,
  tapNotice,
  skipToNextStop,
};

declare global {
  interface Window {
    phone?: typeof handles;
  }
}
