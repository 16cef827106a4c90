// Prepared, because it runs before most calls.

import { z } from 'zod';
import { statement } from '../db/statement';
import type { Caller } from './context';

export const isSignedIn = (id: string, role: string, signInId: string) => `
  (SELECT active AND role::text = ${role} FROM users WHERE id = ${id})
  AND (${signInId} IS NULL OR (SELECT true FROM sign_ins WHERE id = ${signInId}))`;

/** The same check inside a call's own first read, which saves a round trip. */
export const callerCheck = {
  params: ['callerId', 'callerRole', 'signInId'] as const,
  condition: isSignedIn('$callerId', '$callerRole::text', '$signInId::uuid'),
  valuesFor: ({ id, role, signInId }: Caller) => ({
    callerId: id,
    callerRole: role,
    signInId,
  }),
};

/** The positions, from 0, of those holders whose account and sign-in stand. */
export const selectActiveSessions = statement({
  name: 'active-sessions',
  params: ['holders'],
  row: z.object({ index: z.int() }),
  text: `SELECT index
    FROM json_to_recordset($holders) AS holder(index int, id uuid, role text, "signInId" uuid)
    WHERE ${isSignedIn('holder.id', 'holder.role', 'holder."signInId"')}`,
});
