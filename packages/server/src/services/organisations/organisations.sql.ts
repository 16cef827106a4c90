import { organisationSchema } from '@shiftline/shared/contracts/me';
import { z } from 'zod';
import { statement } from '../../db/statement';

const COLUMNS = Object.keys(organisationSchema.shape).map(name => `"${name}"`);

/** Prepared, because most of a phone's calls need the organisation's settings. */
export const selectOrganisation = statement({
  name: 'organisation',
  params: ['orgId'],
  row: organisationSchema,
  text: `SELECT ${COLUMNS.join(', ')} FROM organisations WHERE id = $orgId`,
});

/**
 * Advisory, because those are granted in order. On a row, steps that keep
 * sharing the lock would pass whoever waits to have it alone.
 */
export const lockOrganisation = statement({
  params: ['orgId', 'shared'],
  row: z.object({ held: z.unknown() }),
  text: `
    SELECT CASE WHEN $shared THEN pg_advisory_xact_lock_shared(key)
      ELSE pg_advisory_xact_lock(key) END AS held
    FROM hashtextextended($orgId, 0) key`,
});
