// The language that the server writes to a person in.

import { languageSchema } from '@shiftline/shared/contracts/fields';
import { z } from 'zod';
import { statement } from '../../db/statement';

/** Reads `person` and `org`. Admins and duty addresses get the portal's English. */
export const READERS_LANGUAGE = `CASE WHEN person.role <> 'admin'
  THEN coalesce(person.language, org.language) ELSE 'en' END`;

/** Prepared, because a rush for the last seats is mostly refusals. */
export const selectLanguage = statement({
  name: 'language',
  params: ['userId'],
  row: z.object({ language: languageSchema }),
  text: `SELECT ${READERS_LANGUAGE} AS language
    FROM users person JOIN organisations org ON org.id = person."orgId"
    WHERE person.id = $userId`,
});
