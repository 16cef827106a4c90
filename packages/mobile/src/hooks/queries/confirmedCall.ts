// Settles a change whose reply was lost: says so, finds out what happened, and
// says that.

import { ApiError, isNoConnection } from '@shiftline/shared/client/apiError';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { UnconfirmedError } from '../../helpers/errors';
import { refresh } from '../../services/cacheUpdates';
import { queryKeys } from '../../services/queryKeys';

export interface Change<Reply> {
  send: () => Promise<Reply>;
  /** Only reads. Gives what `send` would have, or nothing if it took no effect. */
  check: () => Promise<Reply | undefined>;
  /** The toast for a success that the check finds, if there is more to say. */
  describe?: (reply: Reply) => string;
}

export function useConfirmedCall() {
  const { t } = useTranslation();
  const toast = useToast();
  const client = useQueryClient();
  const { reachable, state } = useSession();
  const warn = (message: string) =>
    toast({ tone: 'warning', title: t('common.noConnection'), message });

  const showSaved = <Reply>({ describe }: Change<Reply>, reply: Reply) =>
    toast({
      tone: 'good',
      message: describe?.(reply) ?? t('common.lostReply.saved'),
    });

  function checkOnceOnline<Reply>(change: Change<Reply>) {
    const userId = state.get().account?.id;
    const stop = reachable.subscribe(async () => {
      if (state.get().account?.id !== userId) return stop();
      if (!reachable.get()) return;
      try {
        const reply = await change.check();
        refresh(client, ...Object.values(queryKeys));
        if (reply) showSaved(change, reply);
        else toast({ tone: 'bad', message: t('common.lostReply.notSaved') });
      } catch (error) {
        if (isNoConnection(error)) return;
      }
      stop();
    });
  }

  return async <Reply>(change: Change<Reply>): Promise<Reply> => {
    // A read goes first while offline, so that "No connection" means not sent.
    if (!reachable.get()) await change.check();
    try {
      return await change.send();
    } catch (error) {
      if (!isNoConnection(error)) throw error;
    }
    warn(t('common.lostReply.checking'));
    const reply = await change.check().catch(() => {
      warn(t('common.lostReply.unconfirmed'));
      checkOnceOnline(change);
      throw new UnconfirmedError();
    });
    if (reply) {
      showSaved(change, reply);
      return reply;
    }
    const message = t('common.lostReply.notSaved');
    toast({ tone: 'bad', message });
    throw new ApiError(0, { code: 'unavailable', message });
  };
}
