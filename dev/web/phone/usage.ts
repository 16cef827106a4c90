// What the app has asked of the phone, and the system's permission prompts.

import { setSwitches, switches } from './switches';

type PermissionName = 'location' | 'camera' | 'tray';

export const usage = {
  prompts: [] as PermissionName[],
  locationReads: 0,
  watchesStarted: 0,
  watchesRunning: 0,
  awakeHolds: 0,
  brightnessHolds: 0,
  buzzes: [] as string[],
};

export const isAllowed = (part: PermissionName): boolean =>
  switches.get()[`${part}Permission`] === 'granted';

export async function requestPermission(
  part: PermissionName
): Promise<boolean> {
  usage.prompts.push(part);
  if (switches.get()[`${part}Permission`] === 'unasked')
    setSwitches({ [`${part}Permission`]: 'granted' });
  return isAllowed(part);
}
