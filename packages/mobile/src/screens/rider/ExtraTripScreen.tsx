// The form for an extra trip, above the rider's requests so far.

import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { useMyRequests } from '../../hooks/useRequests';
import { useMyRoutes } from '../../hooks/useRoutes';
import type { StackProps } from '../../navigation/types';
import { RequestForm } from './extraTrip/RequestForm';
import { RequestRow } from './extraTrip/RequestRow';
import { RequestSheet } from './extraTrip/RequestSheet';
import { NoRouteState } from './NoRouteState';

export function ExtraTripScreen({
  navigation,
  route,
}: StackProps<'ExtraTrip'>) {
  const { t } = useTranslation();
  const routes = useMyRoutes();
  const requests = useMyRequests();
  const opened = requests.data?.find(
    ({ id }) => id === route.params?.requestId
  );
  const open = (requestId?: string) => navigation.setParams({ requestId });

  return (
    <Screen
      back
      title={t('requests.title')}
      onRefresh={requests.refetch}
      updatedAt={requests.dataUpdatedAt}
    >
      <Loaded query={routes}>
        {own =>
          own.length > 0 ? <RequestForm routes={own} /> : <NoRouteState />
        }
      </Loaded>

      <SectionTitle>{t('requests.mine')}</SectionTitle>
      <Loaded query={requests}>
        {own => (
          <ListCard>
            {own.map(request => (
              <RequestRow
                key={request.id}
                request={request}
                onPress={() => open(request.id)}
              />
            ))}
            {own.length === 0 && (
              <ListRow
                title={t('requests.noneYet')}
                subtitle={t('requests.noneYetHelp')}
              />
            )}
          </ListCard>
        )}
      </Loaded>

      {opened && (
        <RequestSheet
          request={opened}
          onClose={() => open()}
          onOpenTrip={tripId => {
            open();
            navigation.navigate('TripDetail', { tripId });
          }}
        />
      )}
    </Screen>
  );
}
