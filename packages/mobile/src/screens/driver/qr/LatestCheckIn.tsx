// Who has just boarded, and the running count.

import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  countCheckedIn,
  latestCheckIn,
} from '@shiftline/shared/rules/passengers';
import { millis, SECOND_MS } from '@shiftline/shared/rules/time';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useTheme } from '../../../context/ThemeContext';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useHasReached } from '../../../hooks/useClock';
import { useFormat } from '../../../hooks/useFormat';
import { usePassengers } from '../../../hooks/usePassengers';
import { space } from '../../../theme/theme';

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
      style={[
        styles.card,
        { backgroundColor: isJustNow ? colours.goodTint : colours.page },
      ]}
    >
      <Icon
        icon={latest ? CircleCheck : CircleDashed}
        size={32}
        colour={latest ? 'good' : 'muted'}
      />
      <View style={styles.text}>
        <Text variant="subheading">
          {latest?.fullName ?? t('driver.qr.nobodyYet')}
        </Text>
        <Text variant="secondary" colour="muted">
          {latest ? when : t('driver.qr.waiting')}
        </Text>
      </View>
      <Text variant="heading" tabular>
        {`${countCheckedIn(passengers)}/${passengers.length}`}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
