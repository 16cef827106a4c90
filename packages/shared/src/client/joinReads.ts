// Sends reads that start together as one request, so that an event or a
// reconnection costs one however many lists an app has open.

import type { ReplyOf } from '../contracts/endpoint';
import { MAX_READS, type readsApi } from '../contracts/reads';
import type { RefusalBody } from '../contracts/refusal';
import { ApiError, noConnection } from './apiError';

type Replies = ReplyOf<typeof readsApi.many>;

export function joinReads(readMany: (paths: string[]) => Promise<Replies>) {
  let open: { paths: string[]; replies: Promise<Replies | null> } | undefined;

  function startGroup() {
    const paths: string[] = [];
    // The extra step lets in a read that starts from a settled promise.
    const replies = Promise.resolve()
      .then(() => undefined)
      .then(() => {
        if (open?.paths === paths) open = undefined;
        return paths.length > 1 ? readMany(paths) : null;
      });
    return { paths, replies };
  }

  return async (path: string, readAlone: () => Promise<unknown>) => {
    if (!open || open.paths.length === MAX_READS) open = startGroup();
    const index = open.paths.push(path) - 1;
    const replies = await open.replies;
    if (!replies) return readAlone();

    const reply = replies.items[index];
    if (!reply) throw noConnection();
    if (reply.status < 400) return reply.body;
    throw new ApiError(reply.status, reply.body as RefusalBody);
  };
}
