// Finds the account that a row of a staff list is about, and reads who they are.

import type { RowProblem } from '@shiftline/shared/contracts/admin/imports';
import type { Cells } from '@shiftline/shared/contracts/admin/sheets';
import { userInputSchema } from '@shiftline/shared/contracts/admin/users';
import { parseEmail } from '../../lib/sheets/words';
import { readMobile } from '../people/contactDetails';
import type { Directory, Person } from './directory';
import {
  containsName,
  nameFieldIn,
  nameIn,
  numberKey,
  shareAWord,
} from './findPeople';
import { brokenFormula, isProblem, missing, problem } from './rowResult';

type Identity = Pick<Person, 'fullName' | 'email' | 'staffNumber' | 'mobile'>;

const RULES = userInputSchema.shape;

export const hasOtherNumber = (
  { staffNumber: own }: Person,
  { staffNumber }: Cells
) => Boolean(own && staffNumber && numberKey(own) !== numberKey(staffNumber));

/** By staff number, else by email. Undefined for someone new. */
export function matchAccount(
  { people }: Directory,
  cells: Cells
): Person | RowProblem | undefined {
  const { staffNumber, email } = cells;
  if (!staffNumber && !email) return problem('email', 'noEmailOrNumber');
  const broken = brokenFormula(cells, 'staffNumber');
  if (broken) return broken;
  if (/^\d([.,]\d+)?E\+\d+$/.test(staffNumber ?? ''))
    return problem('staffNumber', 'roundedNumber');
  const name = nameIn(cells);
  const isStranger = ({ fullName }: Person) =>
    name && !shareAWord(name, fullName);
  const byEmail = email ? people.withEmail(email) : undefined;
  const numbered = staffNumber ? people.withNumber(staffNumber) : [];
  if (byEmail && numbered.includes(byEmail)) return byEmail;

  const [byNumber, another] = numbered;
  if (another) return problem('staffNumber', 'numberUnclear');
  if (
    byEmail &&
    (byNumber || (hasOtherNumber(byEmail, cells) && isStranger(byEmail)))
  )
    return problem('email', 'emailOfAnother', { name: byEmail.fullName });
  // A mistyped or reused number must not hand an account to someone else.
  if (byNumber && isStranger(byNumber))
    return problem('staffNumber', 'numberOfAnother', {
      name: byNumber.fullName,
    });
  return byNumber ?? byEmail;
}

/** The cell that is empty, when a name comes in two and the other is filled. */
export const emptyHalf = ({
  name,
  firstName,
  surname,
}: Cells): 'firstName' | 'surname' | undefined =>
  name || !firstName === !surname
    ? undefined
    : firstName
      ? 'surname'
      : 'firstName';

/** An empty half of a name leaves that half as it was. */
function wholeName(cells: Cells, before?: Person): string | RowProblem {
  const [typed, empty] = [nameIn(cells), emptyHalf(cells)];
  if (!before) return typed ?? missing('name');
  if (!typed) return before.fullName;
  if (!empty) return typed;
  if (containsName(before.fullName, typed)) return before.fullName;
  const [first, last, more] = before.fullName.split(' ');
  if (!last || more || typed.includes(' ') || before.fullName.includes(','))
    return problem(empty, 'halfAName', { name: before.fullName });
  return empty === 'surname' ? `${typed} ${last}` : `${first} ${typed}`;
}

/** Someone new without an email has an empty one, until the server names them. */
export function readIdentity(
  { organisation }: Directory,
  cells: Cells,
  before?: Person
): Identity | RowProblem {
  const email = cells.email
    ? RULES.email.safeParse(parseEmail(cells.email)).data
    : (before?.email ?? '');
  if (typeof email !== 'string') return problem('email', 'notAnEmail');

  const typed =
    brokenFormula(cells, 'name') ??
    brokenFormula(cells, 'firstName') ??
    brokenFormula(cells, 'surname') ??
    wholeName(cells, before);
  if (isProblem(typed)) return typed;
  const name = RULES.fullName.safeParse(typed);
  if (!name.success) {
    const faults = name.error.issues.map(({ message }) => message).join('. ');
    return problem(nameFieldIn(cells), 'badName', { faults });
  }

  const keepsNumber = before?.staffNumber && !hasOtherNumber(before, cells);
  const staffNumber = (keepsNumber ? before : cells).staffNumber ?? null;
  if (!RULES.staffNumber.safeParse(staffNumber).success)
    return problem('staffNumber', 'badNumber');

  // An exported CSV has an apostrophe before the plus.
  const typedMobile = cells.mobile?.replace(/^'/, '');
  const mobile =
    typedMobile && typedMobile !== before?.mobile
      ? readMobile(typedMobile, organisation)
      : (before?.mobile ?? null);
  if (mobile === undefined) return problem('mobile', 'notAMobile');
  return { fullName: name.data, email, staffNumber, mobile };
}
