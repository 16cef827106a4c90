// Trip lists work out dates in SQL, and some databases lack a zone's old names.

import { queryRows } from '../../db/sql';
import type { Context } from '../context';
import { invalid } from '../refusal';

export async function refuseUnknownZone(
  { db }: Pick<Context, 'db'>,
  timezone: string
): Promise<void> {
  const known = await queryRows(
    db,
    'SELECT FROM pg_timezone_names WHERE name = $1',
    [timezone]
  );
  if (known.length === 0)
    throw invalid(
      `The name ${timezone} is out of use. Choose another city in the same timezone`,
      'timezone'
    );
}
