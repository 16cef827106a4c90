// Finds the people that a sheet names: by staff number, email or name.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import {
  PERSON_FIELDS,
  type Cells,
} from '@shiftline/shared/contracts/admin/sheets';
import { isPassenger } from '@shiftline/shared/rules/roles';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import { byId, groupBy } from '../../lib/collections';
import { nearMatcher } from '../../lib/sheets/nearMatch';
import { nameWords } from '../../lib/sheets/text';
import { parseEmail } from '../../lib/sheets/words';
import type { Directory, Person } from './directory';
import {
  didYouMean,
  isProblem,
  missing,
  personFieldIn,
  problem,
} from './rowResult';

type Named = Pick<Person, 'fullName' | 'email' | 'staffNumber' | 'active'>;

/** Excel drops a number's leading zeros. */
export const numberKey = (staffNumber: string) =>
  staffNumber.toLowerCase().replace(/^0+(?=\d+$)/, '');

const personKey = (name: string) => nameWords(name).sort().join(' ');

export const containsName = (whole: string, part: string) => {
  const words = nameWords(whole);
  return nameWords(part).every(word => words.includes(word));
};

export const shareAWord = (a: string, b: string) =>
  nameWords(a).some(word => containsName(b, word));

/** From one cell, or from two of which either may hold all of it. */
export function nameIn({ name, firstName, surname }: Cells) {
  if (name || !firstName || !surname) return name ?? firstName ?? surname;
  const whole = [firstName, surname].find(
    text =>
      containsName(text, `${firstName} ${surname}`) && firstName !== surname
  );
  return whole ?? `${firstName} ${surname}`;
}

export const nameFieldIn = ({ name, firstName, surname }: Cells) =>
  (!name && (surname ? 'surname' : firstName && 'firstName')) || 'name';

/** Built when first used: most sheets need only one kind of key. */
function indexBy<One>(people: readonly One[], keyOf: (one: One) => string) {
  function build() {
    const groups = groupBy(people, keyOf);
    groups.delete('');
    return { groups, nearestKey: nearMatcher(groups.keys()) };
  }
  let index: ReturnType<typeof build> | undefined;
  const get = (key = '') => (index ??= build()).groups.get(key) ?? [];
  const nearest = (key: string) => get((index ??= build()).nearestKey(key))[0];
  return { get, nearest };
}

export function peopleIndex<One extends Named>(people: readonly One[]) {
  const emails = indexBy(people, ({ email }) => email);
  const numbers = indexBy(people, one => numberKey(one.staffNumber ?? ''));
  const names = indexBy(people, ({ fullName }) => personKey(fullName));
  const preferring = (all: One[], isBetter: (one: One) => boolean) =>
    all.some(isBetter) ? all.filter(isBetter) : all;

  return {
    withEmail: (text: string) => emails.get(parseEmail(text))[0],
    withNumber: (text: string) =>
      preferring(numbers.get(numberKey(text)), one => one.staffNumber === text),
    withName: (text: string) =>
      preferring(names.get(personKey(text)), ({ active }) => active),
    nearestEmail: (text: string) => emails.nearest(parseEmail(text)),
    nearestName: (text: string) => names.nearest(personKey(text)),
  };
}

export type PeopleIndex = ReturnType<typeof peopleIndex<Person>>;

/** A near match is offered, never taken. */
const offering = (
  near: Person | undefined,
  label: string | undefined,
  unknown: RowProblem
): RowProblem =>
  near
    ? {
        ...didYouMean(label, unknown),
        meant: { id: near.id, fullName: near.fullName },
      }
    : unknown;

/** Also "Ana Vega (team leader)", but not "Ana Vega (Jr)". */
function withNameOrTitle(people: PeopleIndex, name: string): Person[] {
  const exact = people.withName(name);
  return exact.length > 0
    ? exact
    : people.withName(name.replace(/\((?!junior|senior\))[^()]{4,}\)$/i, ''));
}

/** A weaker cell finds someone only if they have no such stronger one of their own. */
function identify(people: PeopleIndex, cells: Cells): Person | RowProblem {
  const { staffNumber } = cells;
  // A column headed "Employee" may hold emails.
  const emailField =
    cells.name?.includes('@') && !cells.email ? 'name' : 'email';
  const email = cells[emailField];
  const name = emailField === 'email' ? nameIn(cells) : undefined;
  const byEmail = email ? people.withEmail(email) : undefined;

  const numbered = staffNumber ? people.withNumber(staffNumber) : [];
  const [byNumber] = numbered;
  if (byNumber && numbered.length === 1) {
    const agrees = byEmail
      ? byEmail === byNumber
      : !name ||
        shareAWord(name, byNumber.fullName) ||
        people.withName(name).length === 0;
    return agrees
      ? byNumber
      : problem('staffNumber', 'numberOfAnother', { name: byNumber.fullName });
  }

  const mayHaveNumber = (one: Person) =>
    !staffNumber || !one.staffNumber || numbered.includes(one);
  if (byEmail) return byEmail;
  const namesakes = name ? withNameOrTitle(people, name) : [];
  const [byName, another] = namesakes.filter(
    one => mayHaveNumber(one) && !(email && realEmailOf(one))
  );
  if (another) return problem(nameFieldIn(cells), 'namesakes');
  if (byName) return byName;

  if (numbered.length > 1) return problem('staffNumber', 'numberUnclear');
  if (email) {
    const near = namesakes[0] ?? people.nearestEmail(email);
    return offering(near, near?.email, problem(emailField, 'unknownEmployee'));
  }
  const near = name ? (namesakes[0] ?? people.nearestName(name)) : undefined;
  return offering(
    near,
    near && [near.fullName, near.staffNumber].filter(Boolean).join(', '),
    staffNumber
      ? problem('staffNumber', 'unknownNumber')
      : problem(nameFieldIn(cells), 'unknownName')
  );
}

function asRider(person: Person, cells: Cells): Person | RowProblem {
  const { fullName: name, role, active } = person;
  const field = personFieldIn(cells);
  if (!active) return problem(field, 'deactivated', { name });
  return isPassenger(person)
    ? person
    : problem(field, role === 'admin' ? 'isAdmin' : 'isDriver', { name });
}

/** What the rows that name a person in the same way share. */
export const personCellsKey = (cells: Cells) =>
  PERSON_FIELDS.map(field => cells[field]).join('\n');

/** `peopleMeant` holds the admin's answers: an id for each `personCellsKey`. */
export function riderFinder(
  { people, everyone }: Directory,
  { peopleMeant: meant, columns }: ImportJobEntity
) {
  const accounts = byId(Object.keys(meant).length > 0 ? everyone : []);
  const known = new Map<string, Person | RowProblem>();
  const perhapsListed = new Set<string>();

  function riderIn(cells: Cells): Person | RowProblem {
    const key = personCellsKey(cells);
    const earlier = known.get(key);
    if (earlier) return earlier;
    if (!key.trim()) return missing(columns.email ? 'email' : 'name');
    const person = accounts.get(meant[key] ?? '') ?? identify(people, cells);
    if (isProblem(person))
      for (const one of [
        person.meant,
        people.withEmail(cells.email ?? ''),
        ...people.withNumber(cells.staffNumber ?? ''),
        ...withNameOrTitle(people, nameIn(cells) ?? ''),
      ])
        if (one) perhapsListed.add(one.id);
    const rider = isProblem(person) ? person : asRider(person, cells);
    known.set(key, rider);
    return rider;
  }
  return {
    riderIn,
    /** The ids of those whom a row that found nobody may mean. */
    perhapsListed,
  };
}
