// The suggested trip home, as a row with whatever control adds it. A full one
// opens instead, for its waiting list and other buses.

import { StackActions, useNavigation } from '@react-navigation/native';
import { timeAtStop } from '@shiftline/shared/rules/trips';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { OutlinedRow } from '../../../components/OutlinedRow';
import { Pill } from '../../../components/Pill';
import { truncate } from '../../../helpers/text';
import type { TripSummary } from '../../../helpers/tripSummary';
import { useFormat } from '../../../hooks/useFormat';
import type { TripHome } from '../../../hooks/useTripHome';
import { directionIcons } from '../../../theme/directionIcons';

const LONGEST_STOP_NAME = 28;

interface Props extends Omit<ComponentProps<typeof OutlinedRow>, 'title'> {
  outbound: TripSummary;
  home: TripHome;
}

export function TripHomeRow({ outbound, home, ...control }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const pickupAt = timeAtStop(home.trip.departAt, home.pickup);
  const date = format.dateOf(pickupAt);
  const time = format.time(pickupAt);
  const isSameDay = date === format.dateOf(outbound.departAt);

  return (
    <OutlinedRow
      leading={<Icon icon={directionIcons.to_home} />}
      title={t('booking.detail.addTripHome')}
      subtitle={t('booking.detail.tripHome', {
        when: isSameDay ? time : `${format.day(date)}, ${time}`,
        stop: truncate(home.pickup.name, LONGEST_STOP_NAME),
      })}
      {...(home.trip.seatsLeft > 0
        ? control
        : {
            chevron: true,
            trailing: <Pill label={t('booking.obstacle.full')} />,
            onPress: () =>
              navigation.dispatch(
                StackActions.push('TripDetail', { tripId: home.trip.id })
              ),
          })}
    />
  );
}
