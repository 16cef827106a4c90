// Settles a change whose reply was lost: says so, finds out what happened, and
// says that.

import {
  ApiError,
  isNoConnection,
  noConnection,
} from '@shiftline/shared/client/apiError';
import { useTranslation } from 'react-i18next';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';

interface Change<Reply> {
  send: () => Promise<Reply>;
  /** Only reads. Gives what `send` would have, or nothing if it took no effect. */
  check: () => Promise<Reply | undefined>;
  /** The toast for a success that the check finds. */
  describe: (reply: Reply) => string;
}

/** The check failed too. A toast has said so, and another will tell the outcome. */
export class UnconfirmedError extends ApiError {
  constructor() {
    super(0, noConnection());
  }
}

export function useConfirmedCall() {
  const { t } = useTranslation();
  const toast = useToast();
  const { reachable } = useSession();

  function checkOnceOnline<Reply>({ check, describe }: Change<Reply>) {
    const stop = reachable.subscribe(async () => {
      if (!reachable.get()) return;
      try {
        const reply = await check();
        toast(
          reply
            ? { tone: 'good', message: describe(reply) }
            : { tone: 'bad', message: t('common.lostReply.notSaved') }
        );
      } catch (error) {
        if (isNoConnection(error)) return;
      }
      stop();
    });
  }

  return async <Reply>(change: Change<Reply>): Promise<Reply> => {
    try {
      return await change.send();
    } catch (error) {
      if (!isNoConnection(error)) throw error;
    }
    toast({ tone: 'warning', message: t('common.lostReply.checking') });
    const reply = await change.check().catch(() => {
      toast({ tone: 'warning', message: t('common.lostReply.unconfirmed') });
      checkOnceOnline(change);
      throw new UnconfirmedError();
    });
    if (reply) {
      toast({ tone: 'good', message: change.describe(reply) });
      return reply;
    }
    const message = t('common.lostReply.notSaved');
    toast({ tone: 'bad', message });
    throw new ApiError(0, { code: 'unavailable', message });
  };
}
