// Prepared, because most of a phone's calls need the organisation's settings.

import { organisationSchema } from '@shiftline/shared/contracts/me';
import { statement } from '../../db/statement';

const COLUMNS = Object.keys(organisationSchema.shape).map(name => `"${name}"`);

export const selectOrganisation = statement({
  name: 'organisation',
  params: ['orgId'],
  row: organisationSchema,
  text: `SELECT ${COLUMNS.join(', ')} FROM organisations WHERE id = $orgId`,
});
