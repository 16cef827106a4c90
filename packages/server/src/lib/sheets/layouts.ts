// The headings that each field goes by, and which column has the best of them.

import {
  PERSON_FIELDS,
  type ImportKind,
  type SheetField,
} from '@shiftline/shared/contracts/admin/sheets';
import { nameKey, wordKey } from './text';

interface Wording {
  field: SheetField;
  /** Where a sheet has several of these, the earliest wins. */
  keys: string[];
  /** Finds it in a longer heading, such as "Contact E-mail". */
  within?: RegExp;
}

const column = (field: SheetField, ...headings: string[]): Wording => ({
  field,
  keys: headings.flatMap(list => list.split(', ')).map(wordKey),
});

const WHOLE_NAME =
  'full name, display name, nombre completo, nombre y apellidos, imię i nazwisko, nazwisko i imię';
const WHOLE_NAME_KEYS = column('name', WHOLE_NAME).keys;
const ROUTE =
  'route name, route, bus route, shuttle route, route no, route number, bus line, line, linie, ruta, trasa';
const STOP =
  'stop name, stop, bus stop, pickup stop, pickup point, pickup location, ' +
  'boarding point, boarding stop, pickup drop off, pickup, haltestelle, parada, przystanek';
const SHIFT_DATE = 'shift date, work date';
const TRAVEL_DATE =
  'travel date, trip date, date of travel, journey date, departure date, pickup date';
const STATUS = 'status, estado';

const numbered = (owners: string) =>
  owners
    .split(', ')
    .map(
      owner =>
        `${owner} number, ${owner} no, ${owner} nr, ${owner} id, ${owner} code`
    );

const PERSON: Wording[] = [
  column(
    'staffNumber',
    ...numbered(
      'staff, personnel, employee, emp, payroll, worker, pers, personal, badge, clock'
    ),
    'personalnummer, mitarbeiternummer, número de empleado, no empleado, numer pracownika, nr pracownika, nr ewidencyjny'
  ),
  {
    ...column(
      'email',
      'employee email, employee email address, rider email, staff email, work email, work email address',
      'email work, company email, user email, email, email address, email id, mail, mail address'
    ),
    within: /\b(e?mail|correo)(adresse)?\b/,
  },
  column(
    'name',
    'full name, employee name, rider name, staff name, name, names',
    WHOLE_NAME,
    'employee, employees, rider, staff, staff member, team member, person, worker, colleague',
    'name vorname, mitarbeiter, mitarbeiterin, nombre, empleado, trabajador, pracownik'
  ),
  column('firstName', 'first name, given name, forename, vorname, imię'),
  column(
    'surname',
    'last name, surname, family name, nachname, familienname, apellidos, apellido, nazwisko'
  ),
];

const WORDINGS: Record<ImportKind, Wording[]> = {
  shifts: [
    ...PERSON,
    column(
      'date',
      'shift date, date, work date',
      TRAVEL_DATE,
      'roster date, datum, fecha, data, day'
    ),
    column(
      'endDate',
      'end date, last day, to date, date to, until, enddatum, datum bis, bis datum, fecha fin, fecha de fin, data do'
    ),
    column(
      'shift',
      'shift, shift name, shift code, shift type, duty, shift time, shift timing, schicht, dienst, turno, zmiana'
    ),
    column(
      'start',
      'shift start, start time, start, begin, time in, in, beginn, von, inicio, entrada, początek, od'
    ),
    column(
      'end',
      'shift end, end time, end, finish, time out, out, ende, bis, fin, salida, koniec, do'
    ),
    column(
      'pickupTime',
      'pickup time, boarding time, abholzeit, hora de recogida'
    ),
    column(
      'direction',
      'direction, trip direction, travel direction, dir, in out, inbound outbound',
      'to from, way, trip type, journey, trip, richtung, fahrtrichtung, sentido, kierunek'
    ),
    column('route', ROUTE),
    column('stop', STOP, 'home stop'),
    column(
      'dropOff',
      'drop off, drop off stop, drop off point, drop point',
      'ausstieg, ausstiegshaltestelle, parada de bajada, bajada, przystanek docelowy'
    ),
    column('status', 'booking status', STATUS),
    column(
      'time',
      'departure time, departure, departs, departs at, depart at, depart, depart time',
      // "Hora de salida" is when a shift ends.
      'abfahrt, abfahrtszeit, salida del bus, salida del autobús, odjazd, godzina odjazdu',
      'dep time, bus time, trip time, time'
    ),
  ],
  people: [
    ...PERSON,
    {
      ...column(
        'mobile',
        ...numbered('mobile, cell'),
        'mobile, mobile phone, cell, cell phone, handy, handynummer, mobil, mobilnummer, móvil, celular, komórka'
      ),
      within: /\b(mobile|móvil|komórkowy)\b/,
    },
    column(
      'language',
      'app language, preferred language, communication language, correspondence language',
      'language, language code, lang, locale, sprache, idioma, język'
    ),
    column(
      'role',
      'role, user role, account type, user type, rolle, rol, rola'
    ),
    column('route', ROUTE),
    column('stop', 'home stop, home stop name, home pickup', STOP),
    {
      ...column(
        'manager',
        'manager email, managers email, line manager email, supervisor email, email manager',
        ...numbered('manager, supervisor'),
        'manager, line manager, supervisor, reports to, manager name, vorgesetzter, responsable, przełożony'
      ),
      within: /^(?=.*\b(manager|supervisor)).*(mail|name|\b(id|no|number)\b)/,
    },
    column(
      'status',
      'employment status, employee status, staff status, worker status, account status',
      STATUS,
      'active, is active, employed, aktiv, activo, aktywny'
    ),
  ],
};

/** A sheet needs one field of each group. The first names the group. */
export const REQUIRED: Record<ImportKind, SheetField[][]> = {
  shifts: [
    ['email', ...PERSON_FIELDS],
    ['date'],
    ['shift', 'start', 'status', 'direction', 'route', 'time', 'pickupTime'],
  ],
  people: [
    ['name', 'firstName', 'surname'],
    ['email', 'staffNumber'],
  ],
};

/** What the heading of a column of dates says of them, if anything. */
export function datesUnder(heading: string): 'shift' | 'travel' | undefined {
  const suits = (headings: string) =>
    ranker(heading)(column('date', headings)) < Infinity;
  if (suits(TRAVEL_DATE)) return 'travel';
  return suits(SHIFT_DATE) ? 'shift' : undefined;
}

const OF_SOMEONE_ELSE =
  /\b(manager|supervisor|boss|lead(er)?s?\b|approver|emergency|kins?\b|spouse|partner|vorgesetzt|responsable|przełożon)/;
const SECOND_BEST = /\b(private?|personal|home|old|former|previous|maiden)\b/;
const [BY_PATTERN, LAST_RESORT] = [1000, 2000];

/** The lower, the better the heading suits the field. Infinity if it doesn't. */
function ranker(heading: string): (wording: Wording) => number {
  const words = nameKey(heading);
  const whole = wordKey(heading.replace('#', ' no'));
  // "Date (dd/mm/yyyy)" is a date, but "Email (manager)" isn't their email.
  const bare = wordKey(heading.replace(/\(.*?\)|\[.*?\]/g, ''));
  const demotion = SECOND_BEST.test(words) ? LAST_RESORT : 0;
  const isSomeoneElses = OF_SOMEONE_ELSE.test(words);
  return ({ field, keys, within }) => {
    if (keys.includes(whole)) return keys.indexOf(whole);
    if (field !== 'manager' && isSomeoneElses) return Infinity;
    if (keys.includes(bare)) return keys.indexOf(bare) + 0.5 + demotion;
    return within?.test(words) && !heading.includes('@')
      ? BY_PATTERN + demotion
      : Infinity;
  };
}

export const isHeadingOf = (
  kind: ImportKind,
  field: SheetField,
  text: string
) =>
  WORDINGS[kind].some(
    wording => wording.field === field && wording.keys.includes(wordKey(text))
  );

/** The field of each heading. Headings that suit one field equally well share it. */
export function fieldsOf(kind: ImportKind, headings: string[]) {
  const rankers = headings.map(ranker);
  const fields: (SheetField | null)[] = headings.map(() => null);
  for (const wording of WORDINGS[kind]) {
    const ranks = rankers.map((rank, at) =>
      fields[at] ? Infinity : rank(wording)
    );
    const best = Math.min(...ranks);
    ranks.forEach((rank, at) => {
      if (rank === best && best < Infinity) fields[at] = wording.field;
    });
  }

  // Beside only one half of a name, a plain "Name" is the other half.
  const halves = (['firstName', 'surname'] as const).filter(
    half => !fields.includes(half)
  );
  const otherHalf = halves.length === 1 ? halves[0] : undefined;

  return fields.map((field, at) =>
    field === 'name' && !WHOLE_NAME_KEYS.includes(wordKey(headings[at] ?? ''))
      ? (otherHalf ?? field)
      : field
  );
}
