// Reads emails, directions, roles and statuses as people write them.

import type { Direction, Role } from '@shiftline/shared/contracts/fields';
import { nameWords, wordKey } from './text';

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

const HAS_LEFT =
  /\b(left|leaver|terminated|inactive|(not|non|no longer) (active|employed)|deactivated|disabled|resigned|retired|dismissed|separated|exited|ended|former|ex employee|deceased|ausgeschieden|ausgetreten|inaktiv|nicht aktiv|inactiv[oa]|cesad[oa]|nieaktywn[ya]|zwolnion[ya])\b|^(no?|false|0|nein|nie)$/;
const IS_EMPLOYED =
  /\b(activ[eoa]|aktiv|aktywn[ya]|employed|current)\b|^(y|yes|true|1|ja|si|tak)$/;

/** Reads the status column of a staff list. */
export function parseEmployment(text: string): 'left' | 'employed' | undefined {
  const words = text && nameWords(text).join(' ');
  if (HAS_LEFT.test(words)) return 'left';
  return IS_EMPLOYED.test(words) ? 'employed' : undefined;
}

/** Also from "mailto:…", and from "Mei Tanaka <…>;" as mail programs copy it. */
export const parseEmail = (text: string): string =>
  (/^[^<>]*<([^<>]+)>[;,]?$/.exec(text)?.[1] ?? text)
    .toLowerCase()
    .replace(/^["']?(mailto:)?|["';,]+$/g, '')
    .trim();
