// Why a scan didn't check the rider in, and what to do about it.

import type { Booking } from '@shiftline/shared/contracts/bookings';
import { isBrokenDown } from '@shiftline/shared/rules/stranded';
import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import QrCode from 'lucide-react-native/icons/qr-code';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, type Action } from '../../../components/Button';
import { CallButton } from '../../../components/CallButton';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { errorText } from '../../../helpers/errors';
import { plateText } from '../../../helpers/text';
import { useFormat } from '../../../hooks/useFormat';
import { useScreenReaderAlert } from '../../../hooks/useScreenReaderAlert';
import type { ScanResult } from '../../../services/scanHandler';
import { space, tones, type Tone } from '../../../theme/theme';

interface Props {
  result: Exclude<ScanResult, { kind: 'checking' | 'boarded' }>;
  /** The rider's own next seat. */
  seat: Booking | undefined;
  onTryAgain: () => void;
  /** Set when the rider is already checked in on this bus. */
  onShowPass?: () => void;
}

interface RefusalContent {
  tone: Tone;
  icon: LucideIcon;
  title: string;
  advice?: string;
  action?: Action;
  /** The advice is to ask the transport admin. */
  needsDesk?: boolean;
}

function useRightBusAdvice(seat: Booking | undefined): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (!seat) return t('ride.scan.advice.noSeat');

  const date = format.dateOf(seat.departAt);
  const bus = { plate: plateText(seat.plate), trip: format.tripName(seat) };
  return date > format.today
    ? t('ride.scan.advice.rightBusOn', { ...bus, day: format.day(date) })
    : t('ride.scan.advice.rightBus', bus);
}

function useRefusalContent({
  result,
  seat,
  onTryAgain,
  onShowPass,
}: Props): RefusalContent {
  const { t } = useTranslation();
  const rightBus = useRightBusAdvice(seat);

  if (result.kind === 'foreign')
    return {
      tone: 'warning',
      icon: QrCode,
      title: t('ride.scan.foreign'),
      advice: t('ride.scan.advice.currentCode'),
    };
  if (result.kind === 'failed')
    return {
      tone: 'warning',
      icon: WifiOff,
      title: errorText(result.error),
      advice: t('ride.scan.advice.failed'),
      action: { label: t('common.retry'), onPress: onTryAgain },
    };
  if (result.code === 'already_checked_in')
    return {
      tone: 'good',
      icon: CircleCheck,
      title: result.reason,
      advice: t('ride.scan.advice.alreadyIn'),
      action: onShowPass && {
        label: t('ride.scan.showPass'),
        onPress: onShowPass,
      },
    };

  const { cause } = result;
  if (cause) {
    const isWaiting = cause === 'driver_asked';
    const otherBus =
      seat && !isBrokenDown(seat) && (isWaiting || cause === 'bus_full')
        ? [rightBus]
        : [];
    return {
      tone: isWaiting ? 'warning' : 'bad',
      icon: isWaiting ? Hourglass : CircleX,
      title: result.reason,
      advice: [t(`ride.scan.cause.${cause}`), ...otherBus].join('\n'),
      needsDesk: cause === 'admin_decided' || cause === 'bus_full',
    };
  }

  const advice: Record<string, string> = {
    not_booked: rightBus,
    code_expired: t('ride.scan.advice.currentCode'),
    trip_not_started: t('ride.scan.advice.notStarted'),
  };
  return {
    tone: 'bad',
    icon: CircleX,
    title: result.reason,
    advice: advice[result.code],
    needsDesk: result.code === 'not_booked' && !seat,
  };
}

export function RefusalCard(props: Props) {
  const { colours } = useTheme();
  const {
    tone,
    icon,
    title,
    advice = '',
    action,
    needsDesk,
  } = useRefusalContent(props);
  const { foreground, background } = tones[tone];
  useScreenReaderAlert(`${title}. ${advice}`);

  return (
    <Card
      role="alert"
      style={[
        styles.card,
        {
          backgroundColor: colours[background],
          borderColor: colours[foreground],
        },
      ]}
    >
      <View style={styles.message}>
        <Icon icon={icon} size={32} colour={foreground} />
        <View style={styles.text}>
          <Text variant="heading">{title}</Text>
          <Text>{advice}</Text>
        </View>
      </View>
      {action && <Button {...action} variant="inverse" />}
      {needsDesk && <CallButton variant="inverse" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, borderWidth: 1 },
  message: { flexDirection: 'row', gap: space.md },
  text: { flex: 1, gap: 2, paddingTop: 2 },
});
