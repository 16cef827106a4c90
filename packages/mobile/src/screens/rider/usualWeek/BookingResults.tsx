// How booking the usual week went: what was refused and why, then the rest.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import type {
  SeatOutcome,
  UsualTrip,
} from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListSection } from '../../../components/ListSection';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useCloseScreen } from '../../../hooks/useCloseScreen';
import { SeatRow } from '../SeatRow';
import { proposedSeat } from './proposedSeat';

interface Props {
  proposals: UsualTrip[];
  outcomes: SeatOutcome[];
  routes: Route[];
}

export function BookingResults({ proposals, outcomes, routes }: Props) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const booked = outcomes.flatMap(({ booking }) => booking ?? []);
  const refused = proposals.flatMap(proposal => {
    const outcome = outcomes.find(({ tripId }) => tripId === proposal.trip.id);
    return outcome?.refusal
      ? { proposal, reason: outcome.refusal.message }
      : [];
  });

  return (
    <Screen
      back
      title={t('booking.usual.title')}
      footer={<Button label={t('common.done')} onPress={closeScreen} />}
    >
      <Notice
        tone="warning"
        announced
        message={t('booking.usual.someFailed', {
          booked: booked.length,
          total: outcomes.length,
        })}
      />
      <ListSection title={t('booking.usual.notBooked')}>
        {refused.map(({ proposal, reason }) => (
          <SeatRow
            key={proposal.trip.id}
            seat={proposedSeat(proposal, routes)}
            accessible
            leading={<Icon size={24} icon={CircleX} colour="bad" />}
            note={null}
            subtitle={
              <Text variant="secondary" colour="bad">
                {reason}
              </Text>
            }
          />
        ))}
      </ListSection>
      <ListSection title={t('common.bookingStatus.booked')}>
        {booked.map(booking => (
          <SeatRow
            key={booking.id}
            seat={booking}
            accessible
            leading={<Icon size={24} icon={CircleCheck} colour="good" />}
          />
        ))}
      </ListSection>
    </Screen>
  );
}
