// The 120 people who ride: their line, their shift and their habits.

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

export interface Worker {
  fullName: string;
  line: Line;
  /** Null for those on call, who ride only the demo's extra trip. */
  shift: Shift | null;
  /** Monday is 1. */
  workdays: number[];
  homeStopIndex: number | null;
  /** Null for those whose seats come from the shift sheet. */
  booksDaysAhead: number | null;
}

function generateWorker(
  [line, shift]: [Line, Shift | null],
  serial: number
): Worker {
  // The lists' lengths are prime, so no name comes twice.
  const given = GIVEN_NAMES[(serial * 7) % GIVEN_NAMES.length];
  const family = FAMILY_NAMES[(serial * 11) % FAMILY_NAMES.length];
  return {
    fullName: `${given} ${family}`,
    line,
    shift,
    workdays: WEEKEND_ROTAS[serial % 5] ?? WEEKDAYS,
    homeStopIndex: (serial + Math.floor(serial / 5)) % (line.stops.length - 1),
    booksDaysAhead: seededRandom(serial) < 0.4 ? null : 3 + (serial % 4),
  };
}

const places = (count: number, line: Line, shift: Shift | null) =>
  Array.from({ length: count }, (): [Line, Shift | null] => [line, shift]);

const earlyNorth = {
  line: NORTH_LINE,
  shift: 'early' as const,
  workdays: WEEKDAYS,
  booksDaysAhead: null,
};

export const ROSTER: Worker[] = [
  {
    ...earlyNorth,
    fullName: LOGINS.manager.fullName,
    homeStopIndex: 1,
    booksDaysAhead: 3,
  },
  { ...earlyNorth, fullName: LOGINS.rider.fullName, homeStopIndex: 2 },
  {
    ...earlyNorth,
    fullName: LOGINS.newRider.fullName,
    homeStopIndex: null,
    workdays: [],
  },
  ...LINES.flatMap(line =>
    (['early', 'late', 'night'] as const).flatMap(shift =>
      places(line.riders[shift], line, shift)
    )
  )
    .concat(places(ON_CALL_RIDERS, NORTH_LINE, null))
    .map(generateWorker),
];

/** The first of each shift manages it. */
export const managerOf = ({ shift }: Worker): Worker | undefined =>
  ROSTER.find(other => other.shift === (shift ?? 'early'));
