// The tracking sheet's body: the stops ahead, or what to do if the bus has failed.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { Route } from '@shiftline/shared/contracts/routes';
import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';
import { ButtonRow } from '../../../components/Button';
import { CallButton } from '../../../components/CallButton';
import { Notice } from '../../../components/Notice';
import { useIsShortScreen } from '../../../hooks/useLayout';
import type { Ride } from '../../../hooks/useRideStatus';
import { CancelSeatButton } from '../CancelSeatButton';
import { NextBusRow } from '../NextBusRow';
import { ReportProblemButton } from '../history/ReportProblemButton';
import { PickupStop, RideStops } from './RideStops';

interface Props {
  booking: Booking;
  ride: Ride;
  route: Route | undefined;
}

export function RideDetails({ booking, ride, route }: Props) {
  const { t } = useTranslation();
  const isWaiting = booking.status === 'booked';
  const showsStops = !ride.isOver && !ride.hasStopped;
  // A short screen has room for one of the notice and the next bus.
  const isShort = useIsShortScreen();
  const nextBus = ride.isStranded && <NextBusRow booking={booking} />;
  const report = <ReportProblemButton booking={booking} />;

  return (
    <>
      {isShort && nextBus}
      {ride.phase === 'broken_down' && !ride.progress?.relief && (
        <Notice
          tone="warning"
          icon={Info}
          title={t('trouble.deskTold.title')}
          message={t(`trouble.deskTold.${isWaiting ? 'waiting' : 'onBoard'}`)}
        />
      )}
      {!isShort && nextBus}
      {ride.hasStopped && booking.status === 'attended' && (
        <CallButton line="emergencyPhone" />
      )}
      {showsStops && route && (
        <RideStops booking={booking} route={route} ride={ride} />
      )}
      {showsStops && !route && isWaiting && <PickupStop booking={booking} />}
      {ride.isStranded && isWaiting ? (
        <ButtonRow>
          <CancelSeatButton
            grow
            booking={booking}
            label={t('trouble.giveUp')}
            variant="plain"
            size="compact"
          />
          {report}
        </ButtonRow>
      ) : (
        report
      )}
    </>
  );
}
