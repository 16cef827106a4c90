// A proposed trip with its tick.

import Ban from 'lucide-react-native/icons/ban';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import type { UsualTrip } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { Icon } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { SeatRow } from '../SeatRow';
import { proposedSeat } from './proposedSeat';

interface Props {
  proposal: UsualTrip;
  routes: Route[];
  ticked: boolean;
  locked: boolean;
  onToggle: () => void;
}

export function ProposalRow({
  proposal,
  routes,
  ticked,
  locked,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const isFull = proposal.trip.seatsLeft === 0;
  const emptyMark = isFull ? Ban : Circle;
  return (
    <SeatRow
      seat={proposedSeat(proposal, routes)}
      accessible
      role="checkbox"
      aria-checked={ticked}
      aria-disabled={locked || isFull}
      leading={
        <Icon
          size={24}
          icon={ticked ? CircleCheck : emptyMark}
          colour={ticked ? 'accent' : 'muted'}
        />
      }
      trailing={isFull && <Pill label={t('booking.obstacle.full')} />}
      onPress={locked || isFull ? undefined : onToggle}
    />
  );
}
