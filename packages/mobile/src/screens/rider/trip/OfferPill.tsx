// Where the rider stands with a trip: booked, why not, or the seats left.

import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Offer } from '@shiftline/shared/rules/offers';
import { Pill } from '../../../components/Pill';

const FEW_SEATS = 5;

export const isNearlyFull = (seatsLeft: number) =>
  seatsLeft > 0 && seatsLeft <= FEW_SEATS;

interface Props {
  offer: Offer;
  seatsLeft: number;
}

export function OfferPill({ offer, seatsLeft }: Props) {
  const { t } = useTranslation();
  if (offer.kind === 'none')
    return (
      <Pill
        tone={offer.obstacle === 'cancelled' ? 'bad' : 'neutral'}
        label={t(`booking.obstacle.${offer.obstacle}`)}
      />
    );
  if (offer.kind === 'booked')
    return (
      <Pill
        tone="good"
        icon={Check}
        label={t(`common.bookingStatus.${offer.held.status}`)}
      />
    );
  return (
    <Pill
      tone={isNearlyFull(seatsLeft) ? 'warning' : 'neutral'}
      label={t('booking.seatsLeft', { count: seatsLeft })}
    />
  );
}
