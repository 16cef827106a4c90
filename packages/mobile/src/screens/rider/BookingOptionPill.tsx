// A trip's pill: booked, why it can't be booked, or the seats left.

import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { BookingOption } from '@shiftline/shared/rules/bookingOptions';
import { Pill } from '../../components/Pill';

const FEW_SEATS = 5;

export const isNearlyFull = (seatsLeft: number) =>
  seatsLeft > 0 && seatsLeft <= FEW_SEATS;

interface Props {
  option: BookingOption;
  seatsLeft: number;
}

export function BookingOptionPill({ option, seatsLeft }: Props) {
  const { t } = useTranslation();
  if (option.kind === 'none')
    return (
      <Pill
        tone={option.obstacle === 'cancelled' ? 'bad' : 'neutral'}
        label={t(`booking.obstacle.${option.obstacle}`)}
      />
    );
  if (option.kind === 'booked')
    return (
      <Pill
        tone="good"
        icon={Check}
        label={t(`common.bookingStatus.${option.held.status}`)}
      />
    );
  return (
    <Pill
      tone={isNearlyFull(seatsLeft) ? 'warning' : 'neutral'}
      label={t('booking.seatsLeft', { count: seatsLeft })}
    />
  );
}
