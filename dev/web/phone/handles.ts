// How the demo page and the tests reach into a phone: `window.phone`.

import { skipToNextStop } from './autopilot';
import { heldPicture } from './cameraSights';
import { givenFix } from './gps';

import { flip, switches } from './switches';
import { tapNotice, trayNotices } from './tray';
import { usage } from './usage';

export const handles = {
  switches,
  flip,
  usage,
  givenFix,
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
