// A proposed trip with its tick, and afterwards how its booking went.

import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import type {
  SeatOutcome,
  UsualTrip,
} from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { stopWithId } from '../../../helpers/stopChoice';
import { dotted } from '../../../helpers/words';
import { useFormat } from '../../../hooks/useFormat';

const MARKS = {
  refused: { icon: CircleX, colour: 'bad' },
  ticked: { icon: CircleCheck, colour: 'accent' },
  unticked: { icon: Circle, colour: 'muted' },
} as const;

interface Props {
  proposal: UsualTrip;
  routes: Route[];
  ticked: boolean;
  outcome: SeatOutcome | undefined;
  locked: boolean;
  onToggle: () => void;
}

export function UsualTripRow({
  proposal: { trip, stopId, dropOffStopId },
  routes,
  ticked,
  outcome,
  locked,
  onToggle,
}: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const pickup = stopWithId(routes, stopId);
  const destination =
    stopWithId(routes, dropOffStopId) ??
    routes.find(({ id }) => id === trip.routeId)?.stops.at(-1);
  const pickupAt = pickup ? timeAtStop(trip.departAt, pickup) : trip.departAt;
  const isFull = trip.seatsLeft === 0;
  const tick = ticked ? MARKS.ticked : MARKS.unticked;

  function status() {
    if (outcome?.refusal)
      return <Pill tone="bad" label={outcome.refusal.message} />;
    if (outcome)
      return <Pill tone="good" label={t('common.bookingStatus.booked')} />;
    return isFull && <Pill label={t('booking.obstacle.full')} />;
  }

  return (
    <ListRow
      accessible
      role="checkbox"
      aria-checked={ticked}
      aria-disabled={locked || isFull}
      leading={
        <Icon size={24} {...(outcome?.refusal ? MARKS.refused : tick)} />
      }
      title={dotted(
        format.dayOf(pickupAt),
        format.time(pickupAt),
        t(`common.direction.${trip.direction}`)
      )}
      subtitle={t(`home.journey.${trip.direction}`, {
        from: pickup?.name ?? trip.routeName,
        to: destination?.name ?? trip.routeName,
      })}
      note={pickup?.meetingPoint}
      trailing={status()}
      onPress={locked || isFull ? undefined : onToggle}
    />
  );
}
