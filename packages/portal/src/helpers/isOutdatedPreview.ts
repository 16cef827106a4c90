// Compares an import that has been read again with the preview that the admin saw.

import type { ImportJob } from '@shiftline/shared/contracts/admin/imports';
import { changedFields } from './changedFields';

/** One that is confirmed already isn't outdated, since Confirm only joins it. */
export const isOutdatedPreview = (
  seen: ImportJob,
  latest: ImportJob
): boolean =>
  latest.status !== 'applied' &&
  latest.rowsSaved === null &&
  Object.keys(changedFields(seen, latest)).length > 0;
