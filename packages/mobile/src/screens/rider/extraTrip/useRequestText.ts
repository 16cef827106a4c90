// How a request reads in its row and in its sheet.

import { useTranslation } from 'react-i18next';
import type { ExtraRequest } from '@shiftline/shared/contracts/requests';
import { stageOf, type RequestStage } from '@shiftline/shared/rules/requests';
import { dotJoin } from '../../../helpers/text';
import { useClockValue } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import type { Tone } from '../../../theme/theme';

const TONES: Record<RequestStage, Tone> = {
  pending: 'warning',
  expired: 'neutral',
  waiting: 'accent',
  unmet: 'neutral',
  booked: 'good',
  seat_cancelled: 'neutral',
  declined: 'bad',
  withdrawn: 'neutral',
};

export function useRequestText(request: ExtraRequest) {
  const { t } = useTranslation();
  const format = useFormat();
  const stage = useClockValue(now => stageOf(request, now));
  const { reason, booking } = request;
  const time = booking ? format.time(booking.pickupAt) : '';
  const approver =
    request.decidedByName ?? request.managerName ?? t('requests.theAdmin');

  return {
    stage,
    tone: TONES[stage],
    when: dotJoin(format.relativeDay(request.date), request.desiredTime),
    direction: t(`common.direction.${request.direction}`),
    status: t(`requests.status.${stage}`),
    summary: t(`requests.summary.${stage}`, { reason, time }),
    details: t(`requests.details.${stage}`, { approver }),
  };
}
