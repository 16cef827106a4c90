// What the app has asked of the phone since the page loaded.

import { flip, switches } from './switches';

type Guarded = 'location' | 'camera' | 'tray';

export const usage = {
  prompts: [] as Guarded[],
  locationReads: 0,
  watchesStarted: 0,
  watchesRunning: 0,
  awakeHolds: 0,
  buzzes: [] as string[],
};

export const isAllowed = (part: Guarded): boolean =>
  switches.get()[`${part}Permission`] === 'granted';

export async function askFor(part: Guarded): Promise<boolean> {
  usage.prompts.push(part);
  if (switches.get()[`${part}Permission`] === 'unasked')
    flip({ [`${part}Permission`]: 'granted' });
  return isAllowed(part);
}
