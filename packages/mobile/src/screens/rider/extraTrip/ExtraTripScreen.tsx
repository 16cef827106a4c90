// The form for an extra trip, above the rider's requests so far.

import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ListSection } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { useMyRequests } from '../../../hooks/queries/requests';
import { useMyRoutes } from '../../../hooks/queries/routes';
import type { StackProps } from '../../../navigation/types';
import { space } from '../../../theme/theme';
import { NoRouteState } from '../NoRouteState';
import { RequestRow, RequestSheet } from './MyRequest';
import { RequestForm } from './RequestForm';

/** After sending, this much of the form stays visible, to confirm it. */
const FORM_END_HEIGHT = 260;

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

  const scroller = useRef<ScrollView>(null);
  const formHeight = useRef(0);
  const animated = !useReducedMotion();
  const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated });

  return (
    <Screen
      back
      title={t('requests.title')}
      scroll={{ ref: scroller }}
      onRefresh={requests.refetch}
      updatedAt={requests.dataUpdatedAt}
    >
      <View
        style={styles.form}
        onLayout={({ nativeEvent }) => {
          formHeight.current = nativeEvent.layout.height;
        }}
      >
        <QueryView query={routes}>
          {own =>
            own.length > 0 ? (
              <RequestForm
                routes={own}
                onPickerError={() => scrollTo(0)}
                onSent={() => scrollTo(formHeight.current - FORM_END_HEIGHT)}
              />
            ) : (
              <NoRouteState />
            )
          }
        </QueryView>
      </View>

      {/* Avoids a second skeleton or error while neither query has data. */}
      {(routes.data ?? requests.data) && (
        <QueryView query={requests}>
          {own => (
            <ListSection title={t('requests.mine')}>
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
            </ListSection>
          )}
        </QueryView>
      )}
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

const styles = StyleSheet.create({
  form: { gap: space.md },
});
