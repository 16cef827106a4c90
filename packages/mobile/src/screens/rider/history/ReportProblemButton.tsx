// Leads from a current trip to its reports. A later trip has none to make yet.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Booking } from '@shiftline/shared/contracts/bookings';
import { startOpensAt } from '@shiftline/shared/rules/trips';
import { Button } from '../../../components/Button';
import { useHasReached } from '../../../hooks/useClock';

export function ReportProblemButton({ booking }: { booking: Booking }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: bookingId, tripId, pickupAt, departAt } = booking;
  return (
    useHasReached(startOpensAt(departAt)) && (
      <Button
        grow
        label={t('trouble.report.title')}
        variant="plain"
        size="compact"
        onPress={() =>
          navigation.navigate('Ride', { tripId, bookingId, pickupAt })
        }
      />
    )
  );
}
