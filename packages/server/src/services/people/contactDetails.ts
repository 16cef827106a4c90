// Settles each person's mobile number, and a sign-in name for those without an
// email.

import { randomInt } from 'node:crypto';
import { parseMobile } from '@shiftline/shared/rules/mobiles';
import {
  realEmailOf,
  SIGN_IN_NAME_ENDING,
} from '@shiftline/shared/rules/signInNames';
import { getCountryForTimezone } from 'countries-and-timezones';
import { Any } from 'typeorm';
import type { OrganisationEntity } from '../../db/entities/Organisation';
import { UserEntity } from '../../db/entities/User';
import { badRequest } from '../../lib/refusal';
import type { Tx } from '../context';
import type { Person, UserRevision } from './placeUsers';

/** A number without a country code is of the country of the timezone. */
export const readMobile = (text: string, { timezone }: { timezone: string }) =>
  parseMobile(text, getCountryForTimezone(timezone)?.id);

const plainWords = (text: string): string[] =>
  text
    .normalize('NFKD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]{1,20}/g) ?? ['staff'];

/** Such as 0473@northfield.shiftline. A name that is taken gains digits. */
async function giveSignInNames(tx: Tx, orgName: string, people: Person[]) {
  if (people.length === 0) return;
  const nameOf = ({ staffNumber }: Person, suffix = '') =>
    `${plainWords(staffNumber ?? '').join('')}${suffix}@${plainWords(orgName)[0]}${SIGN_IN_NAME_ENDING}`;
  const namesakes = await tx.db.findBy(UserEntity, {
    email: Any(people.map(person => nameOf(person))),
  });
  const taken = new Set(namesakes.map(({ email }) => email));
  for (const person of people) {
    person.email = nameOf(person);
    while (taken.has(person.email))
      person.email = nameOf(person, `-${randomInt(10 ** 5, 10 ** 6)}`);
    taken.add(person.email);
  }
}

/** An empty `email` in a revision asks for a sign-in name. */
export async function settleContactDetails(
  tx: Tx,
  organisation: OrganisationEntity,
  revisions: readonly UserRevision[]
): Promise<UserRevision[]> {
  const settled = revisions.map(({ before, after }) => {
    const hasEmail = Boolean(realEmailOf(after));
    if (!hasEmail && !after.staffNumber)
      throw badRequest('invalid.emailOrStaffNumber').at('email');
    // The numbering plan may have changed since a stored number was checked.
    const isNewMobile = after.mobile && after.mobile !== before.mobile;
    const mobile = isNewMobile
      ? readMobile(after.mobile ?? '', organisation)
      : after.mobile || null;
    if (mobile === undefined) throw badRequest('invalid.mobile').at('mobile');
    return {
      before,
      after: {
        ...after,
        email: after.email || (realEmailOf(before) ? '' : before.email),
        staffNumber: after.staffNumber || null,
        mobile,
        noMailbox: after.noMailbox || !hasEmail,
      },
    };
  });
  const people = settled.map(({ after }) => after);
  await giveSignInNames(
    tx,
    organisation.name,
    people.filter(({ email }) => !email)
  );
  return settled;
}
