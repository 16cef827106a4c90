// How many are on board which bus, and whether riders can see it.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Passenger } from '@shiftline/shared/contracts/boarding';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { countCheckedIn } from '@shiftline/shared/rules/passengers';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { Text } from '../../../components/Text';
import { dotJoin, plateText } from '../../../helpers/text';
import { useFormat } from '../../../hooks/useFormat';
import { space } from '../../../theme/theme';
import { SharingPill, TripStatusPill } from '../TripStatus';

interface Props {
  trip: Trip;
  passengers: Passenger[];
}

export function HeadcountCard({ trip, passengers }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { status } = trip;
  const facts = dotJoin(
    format.dayOf(trip.departAt),
    trip.routeName,
    t(`common.direction.${trip.direction}`),
    plateText(trip.plate)
  );
  const total = passengers.length;
  const checkedIn = countCheckedIn(passengers);
  const hasRun = status === 'started' || status === 'completed';

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="heading">
          {hasRun ? checkedIn : total}{' '}
          <Text colour="muted">
            {t(`driver.trip.headcount.${hasRun ? status : 'scheduled'}`, {
              total,
            })}
          </Text>
        </Text>
        {status === 'started' ? (
          <SharingPill />
        ) : (
          <TripStatusPill status={status} />
        )}
      </View>
      {hasRun && (
        <ProgressBar
          share={checkedIn / total}
          label={t('driver.trip.boardedShare')}
        />
      )}
      <Text variant="secondary" colour="muted">
        {facts}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
});
