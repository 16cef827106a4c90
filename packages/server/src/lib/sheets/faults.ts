// Why a whole file is refused. Each message names the cause and the cure.

import {
  FILE_TOO_LARGE,
  IMPORT_LIMITS,
} from '@shiftline/shared/contracts/admin/imports';
import { formatNumber } from '@shiftline/shared/rules/counts';
import { Refusal } from '../refusal';

export const unreadable = (code: string, message: string) =>
  new Refusal(400, { code, message });

const tooLarge = (message: string) =>
  new Refusal(413, { code: 'too_large', message });

const COPY_OUT = 'Copy the rows you need into a new workbook and upload that';

export const uploadTooLarge = () => tooLarge(FILE_TOO_LARGE);

export const unpacksTooLarge = () =>
  tooLarge(
    `The workbook unpacks to more than ${IMPORT_LIMITS.unpackedMb} MB. ${COPY_OUT}`
  );

export const tooHeavy = () =>
  tooLarge(`The workbook takes too much time or memory to read. ${COPY_OUT}`);

export const tooManyRows = () =>
  tooLarge(
    `The sheet has more than ${formatNumber(IMPORT_LIMITS.rows)} rows. Split it into smaller files`
  );

export const notASpreadsheet = () =>
  unreadable(
    'not_a_spreadsheet',
    'This file isn’t a spreadsheet, or it is damaged. Open it in Excel, save it as .xlsx or CSV and upload that'
  );

export const passwordProtected = () =>
  unreadable(
    'password_protected',
    'This workbook is protected by a password. Save a copy without the password and upload that'
  );

export const notUtf8 = () =>
  unreadable(
    'not_utf8',
    'This file’s text isn’t UTF-8. In Excel, choose Save As and then “CSV UTF-8” or .xlsx'
  );

export const emptyFile = () =>
  unreadable('empty', 'This file is empty. Fill in the template and upload it');
