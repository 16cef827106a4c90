// Tells the rider, before they submit, what an approval would do.

import BusFront from 'lucide-react-native/icons/bus-front';
import { useTranslation } from 'react-i18next';
import type { Outlook } from '@shiftline/shared/contracts/requests';
import { Notice } from '../../../components/Notice';
import { useFormat } from '../../../hooks/useFormat';

export function OutlookNotice({ verdict, seat }: Outlook) {
  const { t } = useTranslation();
  const format = useFormat();
  if (verdict === 'no_trip' || verdict === 'already_rode')
    return (
      <Notice
        announced
        tone={verdict === 'no_trip' ? 'neutral' : 'warning'}
        message={t(`requests.ifApproved.${verdict}`)}
      />
    );
  if (!seat) return null;

  const time = format.time(seat.pickupAt);
  const message = seat.replacesPickupAt
    ? t('requests.ifApproved.exchange', {
        time,
        held: format.time(seat.replacesPickupAt),
      })
    : t('requests.ifApproved.seat', { time });
  return <Notice announced tone="good" icon={BusFront} message={message} />;
}
