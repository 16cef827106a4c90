// The server carries out the next call to a path, but its reply is lost.

import type { Page } from '@playwright/test';

export const loseNextReply = (page: Page, path: string) =>
  page.route(`**${path}`, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
