// Uploading, previewing and confirming sheets.

import { importsApi } from '@shiftline/shared/contracts/admin/imports';
import { receiveFile, sendFile } from '../../middleware/files';
import { confirmImport } from '../../services/imports/confirmImport';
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
import { readPeoplePage } from '../../services/imports/importPeople';
import { readRowPage } from '../../services/imports/importRows';
import {
  pickShift,
  previewUpload,
  recheckImport,
} from '../../services/imports/previews';
import { forward } from '../forward';
import { handle } from '../handle';

export const importRoutes = [
  handle(importsApi.upload, async ({ ctx, caller, query, request, response }) =>
    previewUpload(ctx, caller, await receiveFile(request, response), query)
  ),
  forward(importsApi.list, listImports),
  handle(importsApi.template, async ({ ctx, caller, query, response }) =>
    sendFile(response, await templateFile(ctx, caller, query))
  ),
  forward(importsApi.get, readImport),
  handle(importsApi.rows, async ({ ctx, caller, params, query }) =>
    readRowPage(ctx, await findImport(ctx, caller, params.id), query)
  ),
  handle(importsApi.people, async ({ ctx, caller, params, query }) =>
    readPeoplePage(ctx, await findImport(ctx, caller, params.id), query)
  ),
  handle(importsApi.rejected, async ({ ctx, caller, params, response }) =>
    sendFile(response, await rejectedRowsFile(ctx, caller, params.id))
  ),
  forward(importsApi.recheck, recheckImport),
  handle(importsApi.choices, async ({ ctx, caller, params }) => ({
    items: (await findImport(ctx, caller, params.id)).choices,
  })),
  forward(importsApi.pickShift, pickShift),
  forward(importsApi.confirm, confirmImport),
  forward(importsApi.discard, discardImport),
];
