// What the rider can do next, at each phase of the ride.

import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import Footprints from 'lucide-react-native/icons/footprints';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import type { RidePhase } from '@shiftline/shared/rules/ride';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';

type Step = 'scan' | 'walk' | 'pass' | 'request' | 'findTrip' | 'done';

interface Props {
  booking: Booking;
  phase: RidePhase;
  onWalk: () => void;
  onFindTrip: () => void;
  onShowPass: () => void;
}

/** The main one comes first. */
function nextSteps({ status }: Booking, phase: RidePhase): Step[] {
  if (status === 'attended')
    return [phase === 'arrived' || phase === 'ended' ? 'done' : 'pass'];
  if (phase === 'cancelled' || phase === 'ended') return ['findTrip'];
  // A missed seat blocks booking another, but an approved request releases it.
  if (phase === 'passed') return ['scan', 'request'];
  return ['scan', 'walk'];
}

export function RideButtons({
  booking,
  phase,
  onWalk,
  onFindTrip,
  onShowPass,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const buttons = {
    scan: {
      label: t('common.scanToBoard'),
      icon: ScanLine,
      onPress: () => navigation.navigate('Scan'),
    },
    walk: { label: t('common.openInMaps'), icon: Footprints, onPress: onWalk },
    pass: {
      label: t('ride.scan.showPass'),
      icon: CircleCheck,
      onPress: onShowPass,
    },
    request: {
      label: t('ride.tracking.requestTrip'),
      icon: ClockPlus,
      onPress: () => navigation.navigate('ExtraTrip'),
    },
    findTrip: {
      label: t('ride.tracking.findTrip'),
      icon: CalendarDays,
      onPress: onFindTrip,
    },
    done: { label: t('common.done'), onPress: navigation.goBack },
  };

  return (
    <ButtonRow>
      {nextSteps(booking, phase).map((step, index) => (
        <Button
          key={step}
          {...buttons[step]}
          variant={index === 0 ? 'primary' : 'tinted'}
          grow
        />
      ))}
    </ButtonRow>
  );
}
