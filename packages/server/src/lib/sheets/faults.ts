// Why a whole file is refused. Each message names the cause and the cure.

import { IMPORT_LIMITS } from '@shiftline/shared/contracts/admin/imports';
import { badRequest, tooLarge } from '../refusal';

export const uploadTooLarge = () =>
  tooLarge('too_large.upload', { megabytes: IMPORT_LIMITS.uploadMb });
export const unpacksTooLarge = () =>
  tooLarge('too_large.unpacked', { megabytes: IMPORT_LIMITS.unpackedMb });
export const tooHeavy = () => tooLarge('too_large.heavy');
export const tooManyRows = () =>
  tooLarge('too_large.rows', { rows: IMPORT_LIMITS.rows });
export const tooManyDays = () =>
  tooLarge('too_large.gridCells', { cells: IMPORT_LIMITS.gridCells });
export const notASpreadsheet = () => badRequest('not_a_spreadsheet');
export const passwordProtected = () => badRequest('password_protected');
export const notUtf8 = () => badRequest('not_utf8');
export const emptyFile = () => badRequest('empty.file');
