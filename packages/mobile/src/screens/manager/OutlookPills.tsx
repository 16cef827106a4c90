// What approving a request will do.

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Outlook } from '@shiftline/shared/contracts/requests';
import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';

const TONES = {
  seat: 'good',
  no_trip: 'warning',
  already_rode: 'bad',
  time_passed: 'bad',
} as const;

export function OutlookPills({ verdict, seat }: Outlook) {
  const { t } = useTranslation();
  const { time } = useFormat();
  return (
    <View style={styles.pills}>
      <Pill
        tone={TONES[verdict]}
        label={t(`requests.approvals.verdict.${verdict}`, {
          time: seat ? time(seat.pickupAt) : '',
        })}
      />
      {seat?.replacesPickupAt ? (
        <Pill
          label={t('requests.approvals.replaces', {
            time: time(seat.replacesPickupAt),
          })}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
