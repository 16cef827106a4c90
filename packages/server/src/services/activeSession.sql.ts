// Prepared, because it runs before most calls.

import { statement } from '../db/statement';

export const selectActiveSession = statement({
  name: 'active-session',
  params: ['id', 'role', 'signInId'],
  text: `SELECT FROM users
    WHERE id = $id AND role = $role AND active AND (
      $signInId::uuid IS NULL OR EXISTS (SELECT FROM sign_ins WHERE id = $signInId))`,
});
