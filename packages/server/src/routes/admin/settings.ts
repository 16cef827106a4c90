// The organisation's settings and its set-up checklist.

import { settingsApi } from '@shiftline/shared/contracts/admin/settings';
import { readChecklist } from '../../services/organisations/checklist';
import { editSettings } from '../../services/organisations/editSettings';
import { readAdminSettings } from '../../services/organisations/readOrganisation';
import { forward } from '../forward';

export const settingsRoutes = [
  forward(settingsApi.get, readAdminSettings),
  forward(settingsApi.update, editSettings),
  forward(settingsApi.checklist, readChecklist),
];
