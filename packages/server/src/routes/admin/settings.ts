// The organisation's settings and its set-up checklist.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { readChecklist } from '../../services/organisations/checklist';
import { editSettings } from '../../services/organisations/editSettings';
import { readAdminSettings } from '../../services/organisations/readOrganisation';
import { handle } from '../handle';

export const settingsRoutes = [
  handle(settingsApi.get, ({ ctx, caller }) => readAdminSettings(ctx, caller)),
  handle(settingsApi.update, ({ ctx, caller, body }) =>
    editSettings(ctx, caller, body)
  ),
  handle(settingsApi.checklist, ({ ctx, caller }) =>
    readChecklist(ctx, caller)
  ),
];
