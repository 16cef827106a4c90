// A titled list of a driver's trips. An empty one shows nothing.

import { useTranslation } from 'react-i18next';
import type { Trip } from '@shiftline/shared/contracts/trips';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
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
  if (trips.length === 0) return null;

  return (
    <>
      <SectionTitle>{title}</SectionTitle>
      <ListCard>
        {trips.map(trip => (
          <ListRow
            key={trip.id}
            leading={
              <Text variant="subheading" tabular>
                {format.time(trip.departAt)}
              </Text>
            }
            title={`${trip.routeName} · ${t(`common.direction.${trip.direction}`)}`}
            subtitle={`${trip.plate} · ${t('driver.today.bookedCount', { count: trip.seatsTaken })}`}
            trailing={<TripStatusPill status={trip.status} />}
            onPress={() => onOpen(trip)}
          />
        ))}
      </ListCard>
    </>
  );
}
