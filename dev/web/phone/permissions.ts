// Stands in for the system's permission prompts.

import { flip, switches } from './switches';
import { usage, type Guarded } from './usage';

export const isAllowed = (part: Guarded): boolean =>
  switches.get()[`${part}Permission`] === 'granted';

export async function askFor(part: Guarded): Promise<boolean> {
  usage.prompts.push(part);
  if (switches.get()[`${part}Permission`] === 'unasked')
    flip({ [`${part}Permission`]: 'granted' });
  return isAllowed(part);
}
