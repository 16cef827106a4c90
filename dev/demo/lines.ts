// Northfield Works' three shifts, and the three bus lines that serve them.

import type { GridPoint } from '../town/grid';

export const SHIFTS = {
  early: { name: 'Early', codes: ['E'], startTime: '06:00', endTime: '14:00' },
  late: { name: 'Late', codes: ['L'], startTime: '14:00', endTime: '22:00' },
  night: { name: 'Night', codes: ['N'], startTime: '22:00', endTime: '06:00' },
};
export type Shift = keyof typeof SHIFTS;

export const DEPARTURES = {
  early: { to_work: '05:00', to_home: '14:15' },
  late: { to_work: '13:00', to_home: '22:15' },
  night: { to_work: '21:00', to_home: '06:15' },
};

export interface Line {
  name: string;
  bus: { plate: string; capacity: number; operator: string };
  /** Before noon, and after. */
  drivers: [string, string];
  riders: Record<Shift, number>;
  /** In the order of the trip to work. */
  stops: [
    name: string,
    spot: GridPoint,
    minutes: number,
    meetingPoint: string,
  ][];
}

// prettier-ignore
export const NORTH_LINE: Line = {
  name: 'North line',
  bus: { plate: 'KT 2208', capacity: 19, operator: 'Kestrel Coaches' },
  drivers: ['Tomas Berger', 'Ilse Brandt'],
  riders: { early: 17, late: 14, night: 9 },
  stops: [
    ['Riverside depot', [0, 0], 0, 'Bay 3, beside the ticket office'],
    ['Mill Lane', [2, 6], 8, 'The shelter opposite the bakery'],
    ['Market Square', [6, 12], 18, 'Outside the pharmacy, north side'],
    ['Canal Bridge', [8, 18], 25, 'The lay-by before the bridge'],
    ['Plant gate 2', [14, 30], 38, 'Stand A, by the turnstiles'],
  ],
};

// prettier-ignore
export const LINES: Line[] = [
  NORTH_LINE,
  {
    name: 'Harbour line',
    bus: { plate: 'KT 3056', capacity: 16, operator: 'Quayside Travel' },
    drivers: ['Marek Sobotka', 'Amara Diallo'],
    riders: { early: 16, late: 12, night: 8 },
    stops: [
      ['Ferry Steps', [-14, 15], 0, 'Under the harbour clock'],
      ['Fish Market', [-9, 18], 7, 'The corner by the ice house'],
      ['Ropewalk', [-5, 22], 14, 'In front of the library'],
      ['Linden Avenue', [1, 26], 22, 'The school’s main gate'],
      ['Orchard End', [8, 30], 31, 'Beside the post box'],
      ['Plant gate 2', [14, 30], 36, 'Stand B, by the bicycle shed'],
    ],
  },
  {
    name: 'East line',
    bus: { plate: 'KT 1170', capacity: 19, operator: 'Kestrel Coaches' },
    drivers: ['Henrik Vestergaard', 'Rosa Quintero'],
    riders: { early: 15, late: 12, night: 7 },
    stops: [
      ['Beacon Hill', [30, 7], 0, 'The turning circle at the water tower'],
      ['Playing Fields', [25, 12], 8, 'The car park entrance'],
      ['Station Square', [22, 15], 14, 'Stop C, behind the taxi rank'],
      ['Technical College', [22, 21], 21, 'At the foot of the main steps'],
      ['Plant gate 2', [14, 30], 34, 'Stand C, by the canteen'],
    ],
  },
];

/** Takes over from the demo's driver, so that you find him free. */
export const COVER_DRIVER = 'Yusuf Karaca';

export const SPARE_BUS = {
  plate: 'KT 4821',
  capacity: 24,
  operator: 'Kestrel Coaches',
};
