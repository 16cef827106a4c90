// Set on map: one location read, a pin to drag, and the stop that goes with it.

import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route } from '@shiftline/shared/contracts/routes';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import {
  metresBetween,
  nearestTo,
  type Point,
} from '@shiftline/shared/rules/geo';
import { Button } from '../../components/Button';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { IconButton } from '../../components/IconButton';
import { MapSheet } from '../../components/MapSheet';
import { ErrorNotice } from '../../components/Notice';
import { OutlinedRow } from '../../components/OutlinedRow';
import { PickerField } from '../../components/PickerField';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { Text } from '../../components/Text';
import { useDevice } from '../../context/DeviceContext';
import { useAccount } from '../../context/SessionContext';
import { useTheme } from '../../context/ThemeContext';
import { pointOf, routeScene } from '../../helpers/routeScene';
import { homeOf, type RiderHome } from '../../helpers/stopChoice';
import { distanceText, dotJoin } from '../../helpers/text';
import { useSaveHome } from '../../hooks/queries/account';
import { useMyRoutes } from '../../hooks/queries/routes';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { NoRouteState } from '../rider/NoRouteState';
import { useHomeDraft } from './useHomeDraft';

export function SetHomeScreen() {
  const { t } = useTranslation();
  const account = useAccount();
  const routes = useMyRoutes();
  const mine = routes.data ?? [];

  return mine[0] ? (
    <HomeEditor route={mine[0]} saved={homeOf(account, mine)} />
  ) : (
    <Screen back title={t('profile.home.title')}>
      <QueryView query={routes}>{() => <NoRouteState />}</QueryView>
    </Screen>
  );
}

function HomeEditor({ route, saved }: { route: Route; saved: RiderHome }) {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const context = useDevice().MapView ? undefined : 'noMap';
  const closeScreen = useCloseScreen();
  const save = useSaveHome();
  const { myLocation, stops, stop, pin, ...draft } = useHomeDraft(route, saved);
  const [choosing, setChoosing] = useState(false);
  if (!pin) return null;

  const distanceTo = (place: Point) =>
    draft.isPlaced && distanceText(metresBetween(pin, place));
  const { lines, markers, focus } = routeScene(route, colours);
  const homePin: SceneMarker = {
    id: 'home',
    kind: 'pin',
    point: pin,
    colour: colours.pin,
    name: t('profile.home.pin'),
    label: t('profile.home.pin'),
    onDragEnd: draft.place,
  };
  // Focus on the location or the saved point, so that dragging moves no camera.
  const anchor = myLocation.point ?? saved.point;
  const nearby = anchor && nearestTo(anchor, stops);

  const submit = () =>
    save.mutate(
      {
        ...(draft.savesPin && { homeLat: pin.lat, homeLng: pin.lng }),
        homeStopId: stop?.id,
      },
      { onSuccess: () => closeScreen(t('profile.home.saved')) }
    );

  return (
    <MapSheet
      scene={{
        lines,
        markers: [...markers, homePin],
        focus: nearby ? [anchor, pointOf(nearby)] : focus,
        onPress: draft.place,
      }}
      mapAction={
        <IconButton
          icon={LocateFixed}
          label={t('profile.home.locate')}
          variant="floating"
          onPress={draft.locate}
        />
      }
      header={
        <>
          <Text role="heading" variant="heading">
            {t('profile.home.title')}
          </Text>
          <Text variant="secondary" aria-live="polite">
            {t(`profile.home.${myLocation.status ?? 'instruction'}`, {
              context,
            })}
          </Text>
        </>
      }
      footer={
        <>
          <ErrorNotice error={save.error} />
          <Button
            label={t('profile.home.save')}
            disabledReason={stop ? undefined : t('profile.home.placeFirst')}
            busy={save.isPending}
            onPress={submit}
          />
        </>
      }
    >
      <PickerField
        label={t('profile.home.stop')}
        hint={t('profile.home.stopHint')}
        icon={MapPin}
        value={stop && dotJoin(stop.name, distanceTo(stop))}
        placeholder={t('booking.chooseStop')}
        onPress={() => setChoosing(true)}
      />
      {draft.isMoved && (
        <OutlinedRow
          plain
          role="switch"
          aria-checked={draft.savesPin}
          title={t('profile.home.savePin', { context })}
          trailing={<SwitchIndicator on={draft.savesPin} />}
          onPress={() => draft.setSavesPin(!draft.savesPin)}
        />
      )}
      <ChoiceSheet
        visible={choosing}
        title={t('profile.home.stop')}
        options={stops.map(option => ({
          value: option.id,
          label: option.name,
          note: dotJoin(distanceTo(option), option.meetingPoint),
        }))}
        value={stop?.id}
        onChoose={draft.pickStop}
        onClose={() => setChoosing(false)}
      />
    </MapSheet>
  );
}
