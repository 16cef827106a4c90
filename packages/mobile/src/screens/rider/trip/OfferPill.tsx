// Where the rider stands with a trip: booked, why not, or the seats left.

import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import type { Offer } from '@shiftline/shared/rules/offers';
import { Pill } from '../../../components/Pill';

const FEW_SEATS = 5;

export const isNearlyFull = ({ seatsLeft }: Trip) =>
  seatsLeft > 0 && seatsLeft <= FEW_SEATS;

export function OfferPill({ trip, offer }: { trip: Trip; offer: Offer }) {
  const { t } = useTranslation();
  if (offer.kind === 'none')
    return <Pill label={t(`booking.obstacle.${offer.obstacle}`)} />;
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
      tone={isNearlyFull(trip) ? 'warning' : 'neutral'}
      label={t('booking.seatsLeft', { count: trip.seatsLeft })}
    />
  );
}
