// One ride: what became of it, the rider's reports, and how to make one.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import {
  riderProblemKindSchema,
  type RiderProblemKind,
} from '@shiftline/shared/contracts/problems';
import { minutesLeftEarly } from '@shiftline/shared/rules/noShows';
import { platesOf, remarkOn } from '@shiftline/shared/rules/ride';
import type { LucideIcon } from 'lucide-react-native';
import Backpack from 'lucide-react-native/icons/backpack';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import MessageSquare from 'lucide-react-native/icons/message-square';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CallButton } from '../../../components/CallButton';
import { ListCard, ListSection } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { dotJoin, plateText } from '../../../helpers/text';
import { useBookings, useHistory } from '../../../hooks/queries/bookings';
import { useFormat } from '../../../hooks/useFormat';
import type { StackProps } from '../../../navigation/types';
import type { ColourName } from '../../../theme/theme';
import { MyReports } from './MyReports';
import { OutcomePill } from './OutcomePill';

const KIND_ICONS: Record<RiderProblemKind, LucideIcon> = {
  not_picked_up: UserRoundX,
  was_on_board: CircleCheck,
  lost_item: Backpack,
  safety: ShieldAlert,
  other: MessageSquare,
};

const kindsFor = ({ checkedInAt }: Booking) =>
  riderProblemKindSchema.options.filter(
    kind => kind !== 'was_on_board' || !checkedInAt
  );

export function RideScreen({ route, navigation }: StackProps<'Ride'>) {
  const { tripId, bookingId, pickupAt } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const date = format.dateOf(pickupAt);
  const history = useHistory(date.slice(0, 7));
  const seats = [...(useBookings().data ?? []), ...(history.data ?? [])].filter(
    seat => seat.tripId === tripId
  );
  // The id may have moved to another trip, with a seat that left a failed bus.
  const booking = seats.find(({ id }) => id === bookingId) ?? seats[0];
  const title = dotJoin(
    format.day(date),
    booking && format.direction(booking.direction)
  );

  return (
    <Screen back title={title}>
      {booking ? (
        <RideFacts booking={booking} />
      ) : (
        <QueryView query={history}>
          {() => <Notice message={t('history.ride.moved')} />}
        </QueryView>
      )}
      <MyReports tripId={tripId} />
      <ListSection title={t('trouble.report.title')}>
        {booking &&
          kindsFor(booking).map(kind => (
            <ListRow
              key={kind}
              plain
              chevron
              icon={KIND_ICONS[kind]}
              title={t(`trouble.report.kind.${kind}`)}
              onPress={() =>
                navigation.navigate('ReportProblem', {
                  tripId,
                  kind,
                  rideName: title,
                })
              }
            />
          ))}
      </ListSection>
      <CallButton />
    </Screen>
  );
}

const factRow = (label: string, value: string, colour?: ColourName) => (
  <ListRow
    accessible
    plain
    colour="muted"
    title={label}
    trailing={
      <Text variant="strong" colour={colour} style={styles.value}>
        {value}
      </Text>
    }
  />
);

function RideFacts({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { pickupAt, stopName, checkedInAt, busLeftAt, routeName } = booking;
  const minutes = minutesLeftEarly(booking);
  const leftAt = busLeftAt && format.time(busLeftAt);
  const remark = remarkOn(booking);

  return (
    <>
      <ListCard>
        <ListRow
          accessible
          plain
          colour="muted"
          title={t('history.ride.status')}
          trailing={<OutcomePill booking={booking} />}
        />
        {factRow(
          t('booking.detail.pickup'),
          t('ride.detail.expected', {
            time: format.time(pickupAt),
            stop: stopName,
          })
        )}
        {leftAt &&
          (minutes
            ? factRow(
                t('history.ride.busLeft'),
                t('history.ride.early', { time: leftAt, minutes }),
                'warning'
              )
            : factRow(t('history.ride.busLeft'), leftAt))}
        {checkedInAt &&
          factRow(t('history.ride.checkedIn'), format.time(checkedInAt))}
        {factRow(
          t('ride.pass.bus'),
          dotJoin(routeName, platesOf(booking).map(plateText).join(' → '))
        )}
      </ListCard>
      {remark && <Notice message={t(`history.explained.${remark}`)} />}
    </>
  );
}

const styles = StyleSheet.create({ value: { maxWidth: '100%' } });
