// Tells a manager what approving would do for a rider, or has done.

import type {
  ExtraRequest,
  Outlook,
} from '@shiftline/shared/contracts/requests';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Pill } from '../../components/Pill';
import { useFormat } from '../../hooks/useFormat';

const TONES = {
  seat: 'good',
  no_trip: 'warning',
  already_rode: 'bad',
  time_passed: 'bad',
} as const;

interface OutlookText {
  tone: (typeof TONES)[Outlook['verdict']];
  label: string;
  releases?: string | null;
}

export function useOutlookText() {
  const { t } = useTranslation();
  const { time, day, dateOf } = useFormat();
  return {
    ofOutlook: ({ verdict, seat, unavailable }: Outlook): OutlookText => ({
      tone: TONES[verdict],
      label: unavailable
        ? t(`requests.approvals.unavailable.${unavailable.cause}`, {
            time: time(unavailable.pickupAt),
          })
        : t(`requests.approvals.verdict.${verdict}`, {
            time: seat ? time(seat.pickupAt) : '',
          }),
      releases:
        seat?.replacesPickupAt &&
        t('requests.approvals.replaces', {
          time: time(seat.replacesPickupAt),
          day: day(dateOf(seat.replacesPickupAt)),
        }),
    }),
    ofRequest({ booking, taxiNote }: ExtraRequest): OutlookText {
      if (booking)
        return {
          tone: 'good',
          label: t('requests.team.onBus', { time: time(booking.pickupAt) }),
        };
      return taxiNote
        ? { tone: 'good', label: t('requests.summary.taxi') }
        : { tone: 'warning', label: t('requests.team.noBus') };
    },
  };
}

export function OutlookPills(outlook: Outlook) {
  const { releases, ...verdict } = useOutlookText().ofOutlook(outlook);
  return (
    <View style={styles.pills}>
      <Pill {...verdict} />
      {releases ? <Pill label={releases} /> : null}
    </View>
  );
}

export function RequestPill({ request }: { request: ExtraRequest }) {
  return <Pill {...useOutlookText().ofRequest(request)} />;
}

const styles = StyleSheet.create({
  pills: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
