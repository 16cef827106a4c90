// The server's health, and the settings that the portal needs.

import { setTimeout as pause } from 'node:timers/promises';
import { systemApi } from '@shiftline/shared/contracts/system';
import { unavailable } from '../lib/refusal';
import { handle } from './handle';

/** A database that hangs keeps its connections open, and so raises no error. */
const ANSWERS_WITHIN_MS = 5000;

export const systemRoutes = [
  handle(systemApi.health, async ({ ctx }) => {
    const answer = await Promise.race([
      ctx.db.query('SELECT 1'),
      pause(ANSWERS_WITHIN_MS, null, { ref: false }),
    ]);
    if (!answer) throw unavailable();
    return { status: 'ok' as const };
  }),
  handle(systemApi.texts, async ({ ctx }) => ({
    enabled: Boolean(ctx.settings.SMS_GATEWAY),
  })),
  handle(systemApi.mapsKey, async ({ ctx }) => ({
    key: ctx.settings.GOOGLE_MAPS_API_KEY ?? null,
  })),
];
