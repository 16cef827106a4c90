// Keeps what an import does to each person's days, and adds that up.

import type {
  PeopleFilter,
  PreviewPerson,
} from '@shiftline/shared/contracts/admin/importQuestions';
import type { ImportCounts } from '@shiftline/shared/contracts/admin/imports';
import type { PageQuery } from '@shiftline/shared/contracts/paging';
import { legStateSchema } from '@shiftline/shared/contracts/roster';
import { isGap } from '@shiftline/shared/rules/roster';
import { Between } from 'typeorm';
import type { ImportJobEntity } from '../../db/entities/ImportJob';
import {
  ImportPersonEntity,
  type PersonTally,
} from '../../db/entities/ImportPerson';
import { readPage } from '../../db/paging';
import { batchesInTurns, nextTurn } from '../../lib/batches';
import { sumOf } from '../../lib/collections';
import type { Context, Tx } from '../context';
import { insertImportPeople } from './imports.sql';

const PEOPLE_PER_BATCH = 50;

export function tallyOf({ userId, days }: PreviewPerson): PersonTally {
  const tally: PersonTally = userId ? {} : { attention: 1 };
  const count = (key: keyof PersonTally) =>
    (tally[key] = (tally[key] ?? 0) + 1);
  for (const { duty, saves, unread, omission, legs } of days) {
    if (saves) count('saves');
    if (omission) count('omission');
    if (unread || (duty && legs.some(({ state }) => isGap(state))))
      count('attention');
    for (const { action, state } of duty ? legs : []) {
      if (action) count(action);
      if (!action || state !== 'booked') count(state);
    }
  }
  return tally;
}

export async function insertPeople(
  { db }: Tx,
  { id: importId, orgId }: ImportJobEntity,
  people: PreviewPerson[]
) {
  for await (const batch of batchesInTurns(people, PEOPLE_PER_BATCH))
    await insertImportPeople(db, {
      importId,
      orgId,
      people: JSON.stringify(
        batch.map(person => ({
          tally: tallyOf(person),
          ...person,
          days: undefined,
        }))
      ),
      days: batch.map(({ days }) => JSON.stringify(days)).join('\n'),
    });
}

const FILTERS = {
  changes: 'saves',
  attention: 'attention',
  left_out: 'omission',
} satisfies Record<string, keyof PersonTally>;

export function selectPeople(
  { db }: Context,
  job: ImportJobEntity,
  show: PeopleFilter
) {
  const people = db
    .createQueryBuilder(ImportPersonEntity, 'person')
    .select('id, "userId", "fullName", "staffNumber", "routeName", days')
    .where({ importId: job.id });
  return show === 'all'
    ? people
    : people.andWhere('tally ? :key', { key: FILTERS[show] });
}

export const readPeoplePage = (
  ctx: Context,
  job: ImportJobEntity,
  query: PageQuery<'id' | 'fullName'> & { show: PeopleFilter }
) =>
  readPage<PreviewPerson, 'id' | 'fullName'>(
    selectPeople(ctx, job, query.show),
    query,
    {
      search: ['person.fullName', 'person.staffNumber', 'person.routeName'],
      sort: { id: 'person.id', fullName: 'person.fullName' },
    }
  );

/** Those with a day to save. */
export async function* changingPeople(ctx: Context, job: ImportJobEntity) {
  const last = await ctx.db.maximum(ImportPersonEntity, 'id', {
    importId: job.id,
  });
  for (let after = 0; after < (last ?? 0); after += PEOPLE_PER_BATCH) {
    await nextTurn();
    yield* await selectPeople(ctx, job, 'changes')
      .andWhere({ id: Between(after + 1, after + PEOPLE_PER_BATCH) })
      .orderBy('id')
      .getRawMany<PreviewPerson>();
  }
}

/** Adds the people's seats to those that the rows count. */
export async function addUpPeople(
  { db }: Context,
  job: ImportJobEntity,
  rows: ImportCounts
) {
  const people = await db
    .createQueryBuilder(ImportPersonEntity, 'person')
    .select('tally, count(*)')
    .where({ importId: job.id })
    .groupBy('tally')
    .getRawMany<{ tally: PersonTally; count: number }>();
  const sum = (key: keyof PersonTally, most = Infinity) =>
    sumOf(people, one => one.count * Math.min(one.tally[key] ?? 0, most));
  return {
    counts: {
      ...rows,
      new: rows.new + sum('book'),
      changed: rows.changed + sum('move'),
      unchanged: rows.unchanged + sum('booked') + sum('chosen'),
      released: rows.released + sum('release'),
    },
    findings: {
      ...job.findings,
      changedDays: sum('saves'),
      otherLegs: legStateSchema.options
        .filter(
          state =>
            state !== 'booked' && state !== 'not_needed' && sum(state) > 0
        )
        .map(state => ({ state, legs: sum(state), people: sum(state, 1) })),
    },
  };
}
