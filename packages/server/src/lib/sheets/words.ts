// Reads emails, directions, roles, languages and statuses as people write them.

import type { Direction, Role } from '@shiftline/shared/contracts/fields';
import {
  LANGUAGE_CODES,
  type Language,
} from '@shiftline/shared/words/languages';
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
    'to work, work, in, inbound, inward, from home, home to work, to office, to site, pickup, pick, login, ' +
      'zur arbeit, hin, hinfahrt, al trabajo, ida, entrada, do pracy, dojazd',
  ],
  [
    'to_home',
    'to home, home, out, outbound, homeward, return, from work, work to home, from office, from site, drop, drop off, logout, ' +
      'nach hause, rück, zurück, rückfahrt, heimfahrt, a casa, vuelta, regreso, salida, do domu, z pracy, powrót',
  ],
]);

export const parseRole = vocabulary<Role>([
  [
    'rider',
    'rider, employee, passenger, staff, worker, fahrgast, mitarbeiter, mitarbeiterin, ' +
      'pasajero, pasajera, empleado, empleada, pasażer, pasażerka, pracownik, pracownica',
  ],
  [
    'driver',
    'driver, bus driver, fahrer, fahrerin, busfahrer, busfahrerin, conductor, conductora, chófer, chofer, kierowca',
  ],
  [
    'manager',
    'manager, line manager, supervisor, vorgesetzter, vorgesetzte, führungskraft, ' +
      'responsable, supervisora, przełożony, przełożona, kierownik, kierowniczka',
  ],
  ['admin', 'admin, transport admin'],
]);

const wordSet = (words: string) => new Set(nameWords(words));
const OFF = wordSet(
  'off dayoff weekoff rest free sick sickness ill leave holiday holidays vacation absent pto ' +
    'frei krank urlaub feiertag abwesend libre descanso vacaciones baja enfermo enferma permiso festivo ' +
    'wolne wolny urlop chory chora choroba zwolnienie święto'
);
const KINDS_OF_OFF = wordSet(
  'on day time week weekly rostered annual paid unpaid public bank medical casual maternity paternity parental ' +
    'compassionate comp día médica dzień wypoczynkowy lekarskie'
);

/** "Annual leave" is, but "Half day leave" and "Holiday cover" aren't. */
export function isOff(text: string): boolean {
  const words = nameWords(text).filter(word => !KINDS_OF_OFF.has(word));
  return words.length > 0 && words.every(word => OFF.has(word));
}

export const isWorking = vocabulary([
  [
    true,
    'booked, attended, no show, confirmed, scheduled, planned, published, approved, active, working, work, on, present, ok, yes, ' +
      'gebucht, bestätigt, geplant, aktiv, anwesend, ja, reservado, reservada, confirmado, confirmada, ' +
      'programado, programada, activo, activa, sí, potwierdzony, potwierdzona, zaplanowany, zaplanowana, aktywny, aktywna, tak',
  ],
]);

const unaccented = (text = '') => nameWords(text).join(' ');

/** By its code, or its name in any of our languages. */
const languageNamed = vocabulary<Language>(
  LANGUAGE_CODES.map(code => {
    const names = LANGUAGE_CODES.map(reader =>
      new Intl.DisplayNames(reader, { type: 'language' }).of(code)
    );
    return [code, [code, ...names].map(unaccented).join(', ')];
  })
);

/** A country after it is ignored, as in "de-AT" and "Spanish (Mexico)". */
export const parseLanguage = (text: string) =>
  languageNamed(unaccented(text.split(/[-_(]/, 1)[0]));

const HAS_LEFT =
  /\b(left|leaver|terminated|inactive|(not|non|no longer) (active|employed)|deactivated|disabled|resigned|quit|withdrawn|retired|dismissed|separated|exited|ended|former|ex employee|deceased|ausgeschieden|ausgetreten|austritt|dad[oa] de baja|inaktiv|nicht aktiv|inactiv[oa]|cesad[oa]|nieaktywn[ya]|zwolnion[ya])\b|^(no?|false|0|nein|nie)$/;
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
