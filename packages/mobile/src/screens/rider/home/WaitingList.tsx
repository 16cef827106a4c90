// Home's list of the full trips that the rider is waiting for.

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListSection } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { dotJoin } from '../../../helpers/text';
import { useOpenWaits } from '../../../hooks/queries/waitlist';
import { useFormat } from '../../../hooks/useFormat';
import { PlacePill } from '../PlacePill';

export function WaitingList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const waits = useOpenWaits();
  return (
    <ListSection title={t('waitlist.title')}>
      {waits.map(({ id, tripId, direction, pickupAt, stopName, place }) => (
        <ListRow
          key={id}
          title={dotJoin(format.dayOf(pickupAt), format.time(pickupAt))}
          subtitle={dotJoin(format.direction(direction), stopName)}
          trailing={<PlacePill place={place} />}
          chevron
          onPress={() => navigation.navigate('TripDetail', { tripId })}
        />
      ))}
    </ListSection>
  );
}
