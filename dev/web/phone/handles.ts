// How the demo page and the tests reach into a phone: `window.phone`.

import { heldPicture } from './cameraSights';
import { givenFix } from './gps';
import { storageOf } from './storage';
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
  storageOf,
};

declare global {
  interface Window {
    phone?: typeof handles;
  }
}
