// A titled list of a driver's trips. An empty one shows nothing.

import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { ListRow } from '../../../components/ListRow';
import { ListSection } from '../../../components/ListSection';
import { Text } from '../../../components/Text';
import { plateText } from '../../../helpers/plateText';
import { dotted } from '../../../helpers/words';
import { useFormat } from '../../../hooks/useFormat';
import { TripStatusPill } from '../TripStatusPill';

interface Props {
  title: string;
  trips: Trip[];
  onOpen: (trip: Trip) => void;
}

export function TripGroup({ title, trips, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();

  return (
    <ListSection title={title}>
      {trips.map(trip => (
        <ListRow
          key={trip.id}
          leading={
            <Text variant="subheading" tabular>
              {format.time(trip.departAt)}
            </Text>
          }
          title={dotted(
            trip.routeName,
            t(`common.direction.${trip.direction}`)
          )}
          subtitle={dotted(
            plateText(trip.plate),
            t('driver.today.bookedCount', { count: trip.seatsTaken })
          )}
          trailing={<TripStatusPill status={trip.status} />}
          onPress={() => onOpen(trip)}
        />
      ))}
    </ListSection>
  );
}
