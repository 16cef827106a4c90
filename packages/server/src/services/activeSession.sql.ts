// Prepared, because it runs before most calls.

import { z } from 'zod';
import { statement } from '../db/statement';

/** The positions, from 0, of those holders whose account and sign-in stand. */
export const selectActiveSessions = statement({
  name: 'active-sessions',
  params: ['holders'],
  row: z.object({ index: z.int() }),
  text: `SELECT index
    FROM json_to_recordset($holders) AS holder(index int, id uuid, role text, "signInId" uuid)
    WHERE (SELECT active AND role::text = holder.role FROM users WHERE id = holder.id)
      AND ("signInId" IS NULL OR (SELECT true FROM sign_ins WHERE id = "signInId"))`,
});
