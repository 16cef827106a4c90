// The people that a filter finds, as a sheet that can be imported again.

import type { FileFormat } from '@shiftline/shared/contracts/admin/reports';
import type { UserFilter } from '@shiftline/shared/contracts/admin/users';
import { ROLE_NAMES } from '@shiftline/shared/rules/roles';
import { realEmailOf } from '@shiftline/shared/rules/signInNames';
import { nameLanguage } from '@shiftline/shared/words/languages';
import { batchesInTurns } from '../../lib/batches';
import { byId } from '../../lib/collections';
import type { Download } from '../../lib/sheets/output';
import { writeCsv } from '../../lib/sheets/writeCsv';
import { writeWorkbook } from '../../lib/sheets/writeWorkbook';
import type { Caller, Context } from '../context';
import { readSelectedUsers } from '../people/readUsers';

const ROWS_PER_BATCH = 500;

const COLUMNS = Object.entries({
  'Staff number': 16,
  Name: 26,
  Email: 34,
  Mobile: 18,
  Role: 12,
  Route: 22,
  'Home stop': 22,
  Manager: 34,
  Status: 12,
  Language: 12,
}).map(([title, width]) => ({ title, width }));

export async function exportPeople(
  ctx: Context,
  caller: Caller,
  { format, ...matching }: UserFilter & { format: FileFormat }
): Promise<Download> {
  const people = await readSelectedUsers(ctx, caller, { matching });
  const managers = byId(
    await readSelectedUsers(ctx, caller, { matching: { role: 'manager' } })
  );
  const rows = people.map(person => [
    person.staffNumber,
    person.fullName,
    realEmailOf(person),
    person.mobile,
    ROLE_NAMES[person.role],
    person.routeName,
    person.homeStopName,
    managers.get(person.managerId ?? '')?.email ?? null,
    person.active ? 'Active' : 'Inactive',
    person.language && nameLanguage(person.language),
  ]);
  const sheet = {
    name: 'People',
    columns: COLUMNS,
    batches: batchesInTurns(rows, ROWS_PER_BATCH),
  };
  return {
    name: `people.${format}`,
    content: format === 'csv' ? writeCsv(sheet) : writeWorkbook(sheet),
  };
}
