// The server's health, and the portal's map key.

import { systemApi } from '@shiftline/shared/contracts/system';
import { handle } from './handle';

export const systemRoutes = [
  handle(systemApi.health, async ({ ctx }) => {
    await ctx.db.query('SELECT 1');
    return { status: 'ok' as const };
  }),
  handle(systemApi.mapsKey, async ({ ctx }) => ({
    key: ctx.settings.GOOGLE_MAPS_API_KEY ?? null,
  })),
];
