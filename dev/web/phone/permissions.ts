// Stands in for the system's permission prompts.

import { setSwitches, switches } from './switches';
import { usage, type PermissionName } from './usage';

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
