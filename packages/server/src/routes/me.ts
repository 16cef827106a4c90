// The caller's own account, routes and home.

import { meApi } from '@shiftline/shared/contracts/me';
import { readOwnRoutes } from '../services/network/readRoutes';
import {
  chooseLanguage,
  readAccount,
  removeHome,
  saveHome,
} from '../services/people/ownAccount';
import { forward, forwardList } from './forward';

export const meRoutes = [
  forward(meApi.get, readAccount),
  forward(meApi.update, chooseLanguage),
  forwardList(meApi.routes, readOwnRoutes),
  forward(meApi.saveHome, saveHome),
  forward(meApi.removeHome, removeHome),
];
