// People's statements.

import { accountSchema } from '@shiftline/shared/contracts/me';
import { isoText, statement } from '../../db/statement';
import { MANAGED_COLUMNS } from './placeUsers';

/** Prepared: every opening of the app reads it. */
export const selectAccount = statement({
  name: 'account',
  params: ['orgId', 'id', 'signInId'],
  row: accountSchema.omit({ organisation: true }),
  text: `
    SELECT u.id, u."orgId", u.role, u."fullName", u.email, u."routeId",
      u."managerId", manager."fullName" AS "managerName", u."homeLat",
      u."homeLng", u."homeStopId", u.active, u."mustChangePassword", u.language,
      u."passwordHash" IS NOT NULL AS "hasPassword", (
        SELECT json_agg(json_build_object('fullName', "fullName", 'email', email)
          ORDER BY "noMailbox", "fullName") -> 0
        FROM users WHERE "orgId" = $orgId AND role = 'admin' AND active
      ) AS "transportAdmin", ${isoText('sign_in', 'signedInAt')}
    FROM users u LEFT JOIN users manager ON manager.id = u."managerId"
      AND manager.active AND manager.role = 'manager'
    LEFT JOIN (SELECT id, "startedAt" AS "signedInAt" FROM sign_ins) sign_in
      ON sign_in.id = $signInId
    WHERE u."orgId" = $orgId AND u.id = $id`,
});

const columns = (table = '') =>
  MANAGED_COLUMNS.map(column => `${table}"${column}"`).join(', ');
const GIVEN = 'json_populate_recordset(NULL::users, $people) given';

// These two are writes over a set: an import's thousands of people.
export const insertUserRows = statement({
  params: ['orgId', 'people', 'importId'],
  text: `INSERT INTO users ("orgId", "importId", id, ${columns()})
    SELECT $orgId, $importId, id, ${columns()} FROM ${GIVEN}`,
});

/** Not an upsert, whose stronger lock would block notices to these people. */
export const updateUserRows = statement({
  params: ['orgId', 'people'],
  text: `UPDATE users SET (${columns()}) = (${columns('given.')})
    FROM ${GIVEN} WHERE users."orgId" = $orgId AND users.id = given.id`,
});
