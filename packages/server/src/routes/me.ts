// The caller's own account, routes and home.

import { meApi } from '@shiftline/shared/contracts/me';
import {
  removeHome,
  saveHome,
  readAccount,
} from '../services/people/ownAccount';
import { readOwnRoutes } from '../services/network/readRoutes';
import { asList, handle } from './handle';

export const meRoutes = [
  handle(meApi.get, ({ ctx, caller }) => readAccount(ctx, caller)),
  handle(meApi.routes, ({ ctx, caller }) => asList(readOwnRoutes(ctx, caller))),
  handle(meApi.saveHome, ({ ctx, caller, body }) =>
    saveHome(ctx, caller, body)
  ),
  handle(meApi.removeHome, ({ ctx, caller }) => removeHome(ctx, caller)),
];
