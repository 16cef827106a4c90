// The home stop on a small map, with the ways to set or remove the home point.

import { useNavigation } from '@react-navigation/native';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Route } from '@shiftline/shared/contracts/routes';
import { metresBetween } from '@shiftline/shared/rules/geo';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SceneMap } from '../../components/SceneMap';
import { useAccount } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { pointOf, routeScene } from '../../helpers/routeScene';
import { homeOf } from '../../helpers/stopChoice';
import { distanceText } from '../../helpers/text';
import { useRemoveHome } from '../../hooks/queries/account';

export function HomePickupCard({ routes }: { routes: Route[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colours } = useTheme();
  const { stop, point } = homeOf(useAccount(), routes);
  const route = routes.find(({ id }) => id === stop?.routeId) ?? routes[0];
  const pinned = [{ stopId: stop?.id, label: t('common.yourStop') }];
  const distance = stop && point && distanceText(metresBetween(stop, point));

  return (
    <ListCard>
      <View>
        {route && (
          <View style={styles.map}>
            <SceneMap
              {...routeScene(route, colours, { pinned })}
              {...(stop && { focus: [pointOf(stop)] })}
              still
            />
          </View>
        )}
        <ListRow
          title={stop?.name ?? t('profile.home.unset')}
          subtitle={
            distance
              ? t('profile.home.distance', { distance })
              : stop?.meetingPoint
          }
          note={stop ? null : t('profile.home.unsetHint')}
          control={
            <Button
              label={t('profile.home.setOnMap')}
              variant="tinted"
              size="compact"
              onPress={() => navigation.navigate('SetHome')}
            />
          }
        />
      </View>
      {point && <RemoveHomeRow />}
    </ListCard>
  );
}

export function RemoveHomeRow() {
  const { t } = useTranslation();
  const remove = useRemoveHome();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        plain
        icon={MapPinOff}
        title={t('profile.home.remove')}
        onPress={() => {
          remove.reset();
          setAsking(true);
        }}
      />
      <ConfirmSheet
        visible={asking}
        title={t('profile.home.removeTitle')}
        message={t('profile.home.removeMessage')}
        confirmLabel={t('profile.home.removeConfirm')}
        destructive
        busy={remove.isPending}
        error={remove.error}
        onConfirm={remove.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { height: 140, pointerEvents: 'none' },
});
