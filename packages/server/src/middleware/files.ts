// Takes in an uploaded file, and sends one out.

import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import {
  IMPORT_LIMITS,
  MEGABYTE,
} from '@shiftline/shared/contracts/admin/imports';
import type { Request, Response } from 'express';
import multer from 'multer';
import { badRequest } from '../lib/refusal';
import { uploadTooLarge } from '../lib/sheets/faults';
import type { Upload } from '../lib/sheets/openFile';
import type { Download } from '../lib/sheets/output';
import { tidy } from '../lib/sheets/text';

const readForm = promisify(
  multer({
    defParamCharset: 'utf8',
    limits: {
      fileSize: IMPORT_LIMITS.uploadMb * MEGABYTE,
      files: 1,
      fields: 10,
    },
  }).single('file')
);

const noFile = () => badRequest('invalid.noFile').at('file');

export async function receiveFile(
  request: Request,
  response: Response
): Promise<Upload> {
  try {
    await readForm(request, response);
  } catch (error) {
    const isTooLarge =
      error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE';
    throw isTooLarge ? uploadTooLarge() : noFile();
  }
  if (!request.file) throw noFile();
  return {
    name: tidy(request.file.originalname),
    content: request.file.buffer,
  };
}

export async function sendFile(
  response: Response,
  { name, content }: Download
): Promise<void> {
  try {
    await pipeline(content, response.attachment(name));
  } catch (error) {
    // Giving up on a download is no fault of ours.
    const { code } = error as NodeJS.ErrnoException;
    if (code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  }
}
