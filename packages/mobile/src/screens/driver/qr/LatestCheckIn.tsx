// Who has just boarded, and the running count.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import {
  countCheckedIn,
  latestCheckIn,
} from '@shiftline/shared/rules/passengers';
import { millis, SECOND_MS } from '@shiftline/shared/rules/time';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHasReached } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { usePassengers } from '../../../hooks/usePassengers';

const JUST_NOW_MS = 30 * SECOND_MS;

export function LatestCheckIn({ tripId }: { tripId: string }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const format = useFormat();
  const passengers = usePassengers(tripId).data;
  const latest = passengers && latestCheckIn(passengers);
  const at = millis(latest?.checkedInAt ?? 0);
  const isJustNow = !useHasReached(at + JUST_NOW_MS);
  const when = isJustNow
    ? t('driver.qr.justNow')
    : t('ride.detail.checkedIn', { time: format.time(at) });
  useAnnouncement(
    latest && isJustNow ? `${latest.fullName}. ${when}` : undefined
  );
  if (!passengers) return null;

  return (
    <Card
      role="status"
      padded={false}
      style={{ backgroundColor: isJustNow ? colours.goodTint : colours.page }}
    >
      <ListRow
        leading={
          <Icon
            icon={latest ? CircleCheck : CircleDashed}
            size={32}
            colour={latest ? 'good' : 'muted'}
          />
        }
        title={latest?.fullName ?? t('driver.qr.nobodyYet')}
        subtitle={latest ? when : t('driver.qr.waiting')}
        trailing={
          <Text variant="heading" tabular>
            {`${countCheckedIn(passengers)}/${passengers.length}`}
          </Text>
        }
      />
    </Card>
  );
}
