// Says what a row of a staff list does: each old and new value, and all that
// follows from them.

import { formatMobile } from '@shiftline/shared/rules/mobiles';
import { ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import {
  LANGUAGE_CODES,
  nameLanguage,
} from '@shiftline/shared/words/languages';
import { joined, phrase } from '@shiftline/shared/words/phrase';
import { byId, groupBy } from '../../lib/collections';
import { parseEmployment, parseLanguage } from '../../lib/sheets/words';
import type { Caller, Context } from '../context';
import { selectComingTrips } from '../network/comingWork';
import { findStop, pairOf } from '../network/readRoutes';
import { readOpenRequests } from '../requests/readRequests';
import type { Directory, Person } from './directory';
import type { RowDraft } from './linkManagers';
import { emptyHalf } from './matchAccount';
import { note } from './rowResult';

const FIELDS = [
  'fullName',
  'email',
  'staffNumber',
  'mobile',
  'language',
  'role',
  'routeId',
  'homeStopId',
  'managerId',
] as const;

export const differences = (a: Person, b: Person) =>
  FIELDS.filter(field => a[field] !== b[field]);

function lookUpBy<Item>(items: Iterable<Item>, keyOf: (item: Item) => unknown) {
  const groups = groupBy(items, keyOf);
  return (key: string) => groups.get(key) ?? [];
}

/** What lies ahead of those who leave, or whose route or stop changes. */
async function readAhead(ctx: Context, caller: Caller, drafts: RowDraft[]) {
  const ids = drafts.flatMap(({ before, after }) =>
    before &&
    (!after.active ||
      before.routeId !== after.routeId ||
      before.homeStopId !== after.homeStopId)
      ? after.id
      : []
  );
  const seats = await selectComingTrips(ctx, caller)
    .innerJoin('bookings', 'seat', 'seat.tripId = trip.id')
    .select('seat."riderId", seat."rosterDate", trip."routeId"')
    .andWhere(`seat.status = 'booked' AND seat.riderId = ANY(:ids)`, { ids })
    .getRawMany<{
      riderId: string;
      rosterDate: string | null;
      routeId: string;
    }>();
  const trips = await selectComingTrips(ctx, caller)
    .select('trip."driverId"')
    .andWhere('trip.driverId = ANY(:ids)', { ids })
    .getRawMany<{ driverId: string }>();
  const requests = await readOpenRequests(ctx, caller, ids);
  return {
    seatsOf: lookUpBy(seats, ({ riderId }) => riderId),
    tripsOf: lookUpBy(trips, ({ driverId }) => driverId),
    requestsOf: lookUpBy(requests, ({ riderId }) => riderId),
  };
}

/** Says why a row's language isn't taken. */
function languageNote({ after, row }: RowDraft) {
  const { language } = row.cells;
  if (!language || !after.active) return null;
  const wanted = parseLanguage(language);
  if (!wanted) {
    const languages = joined(LANGUAGE_CODES.map(nameLanguage), 'and');
    return note('unknownLanguage', { language, languages });
  }
  const kept = after.language ?? wanted;
  return (
    kept !== wanted && note('ownLanguage', { language: nameLanguage(kept) })
  );
}

/** `drafts` are those that will be saved. A note has a line for each effect. */
export async function peopleDescriber(
  ctx: Context,
  caller: Caller,
  directory: Directory,
  drafts: RowDraft[]
): Promise<(draft: RowDraft) => string | null> {
  const { routes } = directory;
  const { seatsOf, tripsOf, requestsOf } = await readAhead(ctx, caller, drafts);
  const everyone = byId([
    ...directory.everyone,
    ...drafts.map(({ after }) => after),
  ]);
  const teamOf = lookUpBy(
    everyone.values(),
    one => one.active && one.managerId
  );

  const valuesOf = (person: Person) => ({
    ...person,
    email: realEmailOf(person),
    mobile: person.mobile && formatMobile(person.mobile),
    language: person.language && nameLanguage(person.language),
    role: ROLE_NAMES[person.role],
    routeId: routes.find(({ id }) => id === person.routeId)?.name,
    homeStopId: findStop(routes, person.homeStopId)?.name,
    managerId: everyone.get(person.managerId ?? '')?.fullName,
  });

  function changes(before: Person, after: Person) {
    const none = phrase('imports.none');
    return differences(before, after).map(field =>
      note('changed', {
        field: phrase(`imports.changedFields.${field}`),
        before: valuesOf(before)[field] ?? none,
        after: valuesOf(after)[field] ?? none,
      })
    );
  }

  function effects(before: Person, after: Person) {
    const { id, active, routeId, homeStopId } = after;
    const ownRoutes = new Set(
      pairOf(directory.routes, routeId).map(route => route.id)
    );
    const seats = seatsOf(id);
    const staying = seats.filter(({ rosterDate }) => !rosterDate);
    const onOwnRoute = staying.filter(seat =>
      ownRoutes.has(seat.routeId)
    ).length;
    const counts = active
      ? ([
          ['teamLosesManager', after.role !== 'manager' && teamOf(id).length],
          [
            'seatsOnOldRoute',
            before.routeId !== routeId && staying.length - onOwnRoute,
          ],
          ['seatsAtOldStop', before.homeStopId !== homeStopId && onOwnRoute],
          [
            homeStopId ? 'rosteredSeatsFollow' : 'seatsReleased',
            seats.length - staying.length,
          ],
        ] as const)
      : ([
          ['seatsReleased', seats.length],
          ['requestsWithdrawn', requestsOf(id).length],
          ['tripsNeedDriver', tripsOf(id).length],
          ['teamLosesManager', teamOf(id).length],
        ] as const);
    const signsOut =
      !active || before.role !== after.role || before.email !== after.email;
    return [
      ...counts.map(([key, count]) => count && note(key, { count })),
      signsOut &&
        note(before.email === after.email ? 'signedOut' : 'invitedAgain', {}),
    ];
  }

  function welcome({ after, row }: RowDraft) {
    const role = phrase(`imports.roles.${after.role}`);
    const empty = !after.fullName.includes(' ') && emptyHalf(row.cells);
    return [
      note(after.email ? 'invited' : 'addedWithoutEmail', { role }),
      empty && note('halfAName', { field: phrase(`imports.fields.${empty}`) }),
    ];
  }

  return draft => {
    const { before, after, isOwnManager, row } = draft;
    const { status } = row.cells;
    const lines = [
      ...(before
        ? [...changes(before, after), ...effects(before, after)]
        : welcome(draft)),
      languageNote(draft),
      isOwnManager && note('ownManager', {}),
      status && !parseEmployment(status) && note('unknownStatus', { status }),
    ];
    return lines.filter(Boolean).join('\n') || null;
  };
}
