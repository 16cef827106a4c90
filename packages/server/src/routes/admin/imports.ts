// Uploading, previewing and confirming sheets.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { receiveFile, sendFile } from '../../middleware/files';
import {
  rejectedRowsFile,
  templateFile,
} from '../../services/imports/importFiles';
import {
  discardImport,
  findImport,
  listImports,
  readImport,
} from '../../services/imports/importJobs';
import { readRowPage } from '../../services/imports/importRows';
import {
  pickShift,
  previewUpload,
  recheckImport,
} from '../../services/imports/previews';
import { confirmImport } from '../../services/imports/confirmImport';
import { handle } from '../handle';

export const importRoutes = [
  handle(importsApi.upload, async ({ ctx, caller, query, request, response }) =>
    previewUpload(ctx, caller, await receiveFile(request, response), query)
  ),
  handle(importsApi.list, ({ ctx, caller, query }) =>
    listImports(ctx, caller, query)
  ),
  handle(importsApi.template, async ({ ctx, caller, query, response }) =>
    sendFile(response, await templateFile(ctx, caller, query.kind))
  ),
  handle(importsApi.get, ({ ctx, caller, params }) =>
    readImport(ctx, caller, params.id)
  ),
  handle(importsApi.rows, async ({ ctx, caller, params, query }) =>
    readRowPage(ctx, await findImport(ctx, caller, params.id), query)
  ),
  handle(importsApi.rejected, async ({ ctx, caller, params, response }) =>
    sendFile(response, await rejectedRowsFile(ctx, caller, params.id))
  ),
  handle(importsApi.recheck, ({ ctx, caller, params, body }) =>
    recheckImport(ctx, caller, params.id, body)
  ),
  handle(importsApi.choices, async ({ ctx, caller, params }) => ({
    items: (await findImport(ctx, caller, params.id)).choices,
  })),
  handle(importsApi.pickShift, ({ ctx, caller, params, body }) =>
    pickShift(ctx, caller, params.id, body)
  ),
  handle(importsApi.confirm, ({ ctx, caller, params }) =>
    confirmImport(ctx, caller, params.id)
  ),
  handle(importsApi.discard, ({ ctx, caller, params }) =>
    discardImport(ctx, caller, params.id)
  ),
];
