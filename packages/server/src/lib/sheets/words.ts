// Reads emails, directions and roles as people write them.

import type { Direction, Role } from '@shiftline/shared/contracts/fields';
import { wordKey } from './text';

function vocabulary<Meaning>(entries: [Meaning, string][]) {
  const meanings = new Map(
    entries.flatMap(([meaning, words]) =>
      words.split(', ').map(word => [wordKey(word), meaning] as const)
    )
  );
  return (text: string) => meanings.get(wordKey(text));
}

export const parseDirection = vocabulary<Direction>([
  [
    'to_work',
    'to work, work, in, inbound, inward, from home, home to work, to office, to site',
  ],
  [
    'to_home',
    'to home, home, out, outbound, homeward, return, from work, work to home, from office, from site',
  ],
]);

export const parseRole = vocabulary<Role>([
  ['rider', 'rider, employee, passenger, staff, worker'],
  ['driver', 'driver, bus driver'],
  ['manager', 'manager, line manager, supervisor'],
  ['admin', 'admin, transport admin'],
]);

/** Also from "mailto:…", and from "Mei Tanaka <…>;" as mail programs copy it. */
export const parseEmail = (text: string): string =>
  (/^[^<>]*<([^<>]+)>[;,]?$/.exec(text)?.[1] ?? text)
    .toLowerCase()
    .replace(/^["']?(mailto:)?|["';,]+$/g, '')
    .trim();
