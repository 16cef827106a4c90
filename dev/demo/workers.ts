// The 120 people who ride: their line, their shift and their habits.

import {
  daysBetween,
  startOfWeek,
  weekdayOf,
} from '@shiftline/shared/rules/time';
import { seededRandom } from '../town/seededRandom';
import { LINES, NORTH_LINE, type Line, type Shift } from './lines';
import { LOGINS } from './logins';

const GIVEN_NAMES = `Aisha Anders Beatriz Bogdan Carla Chidi Dagmar Darius Elif
  Emeka Farah Felix Greta Hamid Hana Ines Ivan Jana Joao Kaito Karin Lars Leila
  Luca Marta Mateo Noor Olga Omar Paulo Priya Rafael Ruth Samir Sofia Stefan
  Thea Viktor Wanda Yara Zoltan`.split(/\s+/);

const FAMILY_NAMES = `Adeyemi Albrecht Almeida Aydin Becker Bianchi Costa Demir
  Dubois Eriksen Farouk Fischer Gruber Hoffmann Horvat Ibrahim Jansen Kaya Keller
  Kowal Krause Lehmann Lindgren Mensah Moreau Nair Nguyen Novak Osei Park Petrovic
  Popescu Rahman Richter Rossi Santos Schubert Sharma Silva Vogel Weber Winter
  Yilmaz`.split(/\s+/);

const WEEKDAYS = [1, 2, 3, 4, 5];
const WEEKEND_ROTAS = [
  [3, 4, 5, 6, 7],
  [1, 2, 3, 6, 7],
];
const ON_CALL_RIDERS = 7;
const ROTATION = ['early', 'late', 'night'] as const;
/** The same number on each shift of a line, so that no bus gets fuller. */
const ROTATING_CREW = 5;

export interface Worker {
  fullName: string;
  line: Line;
  /** Null for those on call, who ride only the demo's extra trip. */
  shift: Shift | null;
  /** They move on to the next shift each week. */
  rotates: boolean;
  isRostered: boolean;
  /** Monday is 1. */
  workdays: number[];
  homeStopIndex: number | null;
  /** Null for those whose seats come from the roster or a shift sheet. */
  booksDaysAhead: number | null;
}

type Place = Pick<Worker, 'line' | 'shift' | 'rotates'>;

function generateWorker(
  { line, shift, rotates }: Place,
  serial: number
): Worker {
  // The lists' lengths are prime, so no name comes twice.
  const given = GIVEN_NAMES[(serial * 7) % GIVEN_NAMES.length];
  const family = FAMILY_NAMES[(serial * 11) % FAMILY_NAMES.length];
  return {
    fullName: `${given} ${family}`,
    line,
    shift,
    rotates,
    isRostered: shift !== null,
    workdays: WEEKEND_ROTAS[serial % 5] ?? WEEKDAYS,
    homeStopIndex: (serial + Math.floor(serial / 5)) % (line.stops.length - 1),
    booksDaysAhead:
      rotates || seededRandom(serial) < 0.4 ? null : 3 + (serial % 4),
  };
}

const places = (count: number, line: Line, shift: Shift | null) =>
  Array.from({ length: count }, (_, index): Place => ({
    line,
    shift,
    rotates: index >= count - ROTATING_CREW,
  }));

const earlyNorth = {
  line: NORTH_LINE,
  shift: 'early' as const,
  rotates: false,
  isRostered: false,
  workdays: WEEKDAYS,
  booksDaysAhead: null,
};

export const WORKERS: Worker[] = [
  {
    ...earlyNorth,
    fullName: LOGINS.manager.fullName,
    homeStopIndex: 1,
    isRostered: true,
  },
  { ...earlyNorth, fullName: LOGINS.rider.fullName, homeStopIndex: 2 },
  {
    ...earlyNorth,
    fullName: LOGINS.newRider.fullName,
    homeStopIndex: null,
    workdays: [],
  },
  ...LINES.flatMap(line =>
    ROTATION.flatMap(shift => places(line.riders[shift], line, shift))
  )
    .concat(places(ON_CALL_RIDERS, NORTH_LINE, null))
    .map(generateWorker),
];

/** Undefined on a day off. */
export function shiftOn({ shift, rotates, workdays }: Worker, date: string) {
  if (!shift || !workdays.includes(weekdayOf(date))) return undefined;
  const weeks = rotates ? daysBetween('2024-01-01', startOfWeek(date)) / 7 : 0;
  return ROTATION[(ROTATION.indexOf(shift) + weeks) % ROTATION.length];
}

/** The first of each shift manages it. */
export const managerOf = ({ shift }: Worker): Worker | undefined =>
  WORKERS.find(other => other.shift === (shift ?? 'early'));
