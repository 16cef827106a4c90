// The one stop that a request names. Going home it is usually the drop-off.

import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Route, Stop } from '@shiftline/shared/contracts/routes';
import {
  boardingStops,
  defaultStops,
  stopsFromOne,
} from '@shiftline/shared/rules/stops';
import { ChoiceSheet } from '../../../components/ChoiceSheet';
import { PickerField } from '../../../components/PickerField';
import { stopWithId } from '../../../helpers/stopChoice';

const requestableStops = (route: Route): Stop[] =>
  route.direction === 'to_work' ? boardingStops(route) : route.stops;

/** This route's stop at the same place as `stopId`, or '' if it has none. */
export function matchingStopId(
  route: Route | undefined,
  routes: Route[],
  stopId: string | null
): string {
  const stop = stopWithId(routes, stopId);
  if (!route || !stop || stop.atWorkplace) return '';
  const { pickup, dropOff } = defaultStops(route, { stop });
  return (dropOff ?? pickup)?.id ?? '';
}

interface Props {
  route: Route;
  value: string;
  error?: string;
  onChange: (stopId: string) => void;
}

export function StopField({ route, value, error, onChange }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const stops = requestableStops(route);
  const chosen = stops.find(({ id }) => id === value);
  const pickup = chosen ? stopsFromOne(route, chosen).pickup : stops[0];
  const goesHome = route.direction === 'to_home';
  const isDropOff = goesHome && pickup !== chosen;

  return (
    <>
      <PickerField
        icon={MapPin}
        label={t(isDropOff ? 'requests.dropOffStop' : 'requests.pickupStop')}
        value={chosen?.name}
        placeholder={t('requests.choose')}
        hint={
          isDropOff && pickup
            ? t('requests.boardAt', { stop: pickup.name })
            : undefined
        }
        error={error}
        onPress={() => setChoosing(true)}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('requests.yourStop')}
        options={stops.map(({ id, name, atWorkplace, meetingPoint }) => ({
          value: id,
          label: name,
          note:
            goesHome && atWorkplace ? t('requests.boardHere') : meetingPoint,
        }))}
        value={value}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
