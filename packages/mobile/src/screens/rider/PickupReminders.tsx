// Keeps the phone's scheduled reminders in step with the rider's seats, and
// opens Live tracking when one is tapped.

import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { addMinutes, millis } from '@shiftline/shared/rules/time';
import { isOpenStatus } from '@shiftline/shared/rules/trips';
import { closeSheets } from '../../components/ModalSheet';
import { useDevice } from '../../context/DeviceContext';
import { useAccount, useSession } from '../../context/SessionContext';
import { dotJoin } from '../../helpers/text';
import { useBookings } from '../../hooks/queries/bookings';
import { useReminderLead } from '../../hooks/queries/reminder';
import { useFormat } from '../../hooks/useFormat';

/** It changes with anything that would make a reminder wrong. */
const reminderId = ({ id, stopId, pickupAt }: Booking) =>
  `pickup:${id}:${stopId}:${millis(pickupAt)}`;

function useScheduledReminders() {
  const { t } = useTranslation();
  const { tray } = useDevice();
  const { api, state } = useSession();
  const { id, role } = useAccount();
  const format = useFormat();
  const { data: bookings } = useBookings();
  const [leadMin] = useReminderLead();
  const knownIds = useRef<string[]>([]);

  useEffect(() => {
    if (!bookings || leadMin === undefined) return;
    const seats = bookings.filter(
      ({ status, tripStatus }) =>
        leadMin > 0 && status === 'booked' && isOpenStatus(tripStatus)
    );
    const ids = seats.map(reminderId);
    for (const known of knownIds.current)
      if (!ids.includes(known)) void tray.dismiss(known);
    knownIds.current = ids;

    void tray.schedule(
      seats.map(seat => ({
        id: reminderId(seat),
        at: millis(addMinutes(seat.pickupAt, -leadMin)) - api.clock.offsetMs(),
        title: t(`profile.reminder.notice.${seat.direction}`, {
          time: format.time(seat.pickupAt),
        }),
        body: t('profile.reminder.notice.body', {
          place: dotJoin(seat.stopName, seat.meetingPoint),
        }),
        data: { tripId: seat.tripId, bookingId: seat.id },
      }))
    );
  }, [bookings, leadMin, api, tray, format, t]);

  // Closing the app unmounts this too, and has to leave them in place.
  useEffect(
    () => () => {
      const { account } = state.get();
      if (account?.id !== id || account.role !== role) void tray.schedule([]);
    },
    [state, tray, id, role]
  );
}

export function PickupReminders() {
  const { tray } = useDevice();
  const navigation = useNavigation();
  useScheduledReminders();
  useEffect(
    () =>
      tray.onTap(({ tripId, bookingId }) => {
        if (!tripId) return;
        closeSheets();
        navigation.navigate(
          'LiveTracking',
          { tripId, bookingId },
          { pop: true }
        );
      }),
    [tray, navigation]
  );
  return null;
}
