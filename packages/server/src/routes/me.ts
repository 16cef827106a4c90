// The caller's own account, routes and home.

import { meApi } from '@shiftline/shared/contracts/me';
import { removeHome, saveHome } from '../services/accounts/home';
import { readAccount } from '../services/accounts/readAccount';
import { readOwnRoutes } from '../services/routes/readRoutes';
import { asList, handle } from './handle';

export const meRoutes = [
  handle(meApi.get, ({ ctx, caller }) => readAccount(ctx, caller)),
  handle(meApi.routes, ({ ctx, caller }) => asList(readOwnRoutes(ctx, caller))),
  handle(meApi.saveHome, ({ ctx, caller, body }) =>
    saveHome(ctx, caller, body)
  ),
  handle(meApi.removeHome, ({ ctx, caller }) => removeHome(ctx, caller)),
];
