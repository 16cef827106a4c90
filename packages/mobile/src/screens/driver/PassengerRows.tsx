// Large rows of riders, which the driver taps to tick or untick.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Trip, TripStatus } from '@shiftline/shared/contracts/trips';
import {
  canDriverChange,
  isCheckedIn,
} from '@shiftline/shared/rules/passengers';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import {
  useDelayedActions,
  useOutboxActions,
} from '../../hooks/queries/driverTrip';
import { useFormat } from '../../hooks/useFormat';
import { useTextFlex } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { flexRow, heights, space, wrappingRow } from '../../theme/theme';

/** Two taps this close together were meant as one. */
export const DOUBLE_TAP_MS = 700;

interface Props {
  trip: Trip;
  passengers: Passenger[];
  /** Grey, for a screen that is as white as a card. */
  recessed?: boolean;
}

export function PassengerRows({ trip, passengers, recessed }: Props) {
  const styles = useStyles();
  const { tick } = useOutboxActions(trip.id);
  const unsentIds = useDelayedActions().map(
    action => action.kind === 'tick' && action.bookingId
  );
  const justTappedId = useRef<string>(undefined);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  function toggle(passenger: Passenger) {
    if (justTappedId.current === passenger.bookingId) return;
    justTappedId.current = passenger.bookingId;
    clearTimeout(timer.current);
    timer.current = setTimeout(
      () => (justTappedId.current = undefined),
      DOUBLE_TAP_MS
    );
    void tick(passenger, !isCheckedIn(passenger));
  }

  return (
    <Card padded={false} style={recessed && styles.recessed}>
      {passengers.map((passenger, index) => (
        <View key={passenger.bookingId} style={index > 0 && styles.divided}>
          <PassengerRow
            passenger={passenger}
            tripStatus={trip.status}
            unsent={unsentIds.includes(passenger.bookingId)}
            onPress={() => toggle(passenger)}
          />
        </View>
      ))}
    </Card>
  );
}

interface RowProps {
  passenger: Passenger;
  tripStatus: TripStatus;
  unsent: boolean;
  onPress: () => void;
}

function PassengerRow({ passenger, tripStatus, unsent, onPress }: RowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const nameFlex = useTextFlex(110);
  // A fixed width, so that a new status can't rewrap the name and move rows.
  const statusWidth = useTextFlex(84).flexBasis;
  const checkedIn = isCheckedIn(passenger);
  const canTick = tripStatus === 'started' && canDriverChange(passenger);

  function statusText() {
    const { status, checkedInAt, checkInMethod } = passenger;
    if (unsent) return t('driver.passenger.unsent');
    if (checkedInAt) {
      const time = format.time(checkedInAt);
      return checkInMethod === 'scan'
        ? time
        : t('driver.passenger.byHand', { time });
    }
    if (status !== 'booked' || tripStatus === 'scheduled')
      return t(`common.bookingStatus.${status}`);
    if (tripStatus !== 'started') return t('common.bookingStatus.no_show');
    return t(
      canTick ? 'driver.passenger.tapToTick' : 'driver.passenger.absentByAdmin'
    );
  }

  return (
    <Touchable
      role="checkbox"
      aria-checked={checkedIn}
      disabled={!canTick}
      onPress={onPress}
      style={[styles.row, checkedIn && styles.checkedIn]}
    >
      <Icon
        icon={checkedIn ? CircleCheck : CircleDashed}
        size={28}
        colour={checkedIn ? 'good' : 'muted'}
      />
      <View style={styles.texts}>
        <View style={nameFlex}>
          <Text variant="subheading">{passenger.fullName}</Text>
          {passenger.namesakeHint ? (
            <Text variant="secondary">{passenger.namesakeHint}</Text>
          ) : null}
        </View>
        <Text
          variant="secondary"
          colour={unsent ? 'warning' : 'muted'}
          style={[styles.status, { width: statusWidth }]}
        >
          {statusText()}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colours => ({
  recessed: { backgroundColor: colours.page },
  divided: { borderTopWidth: 1, borderTopColor: colours.line },
  row: {
    ...flexRow,
    gap: space.md,
    minHeight: heights.large,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  checkedIn: { backgroundColor: colours.goodTint },
  texts: { flex: 1, ...wrappingRow, columnGap: space.xs },
  status: { textAlign: 'right' },
}));
