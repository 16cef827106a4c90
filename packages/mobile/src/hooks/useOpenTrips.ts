// Goes to the Trips tab, at one direction and day.

import { useNavigation } from '@react-navigation/native';
import type { Direction } from '@shiftline/shared/contracts/fields';
import type { Time } from '@shiftline/shared/rules/time';
import { useFormat } from './useFormat';

export function useOpenTrips() {
  const navigation = useNavigation();
  const { dateOf } = useFormat();
  return (direction: Direction, on: Time) =>
    navigation.navigate(
      'Tabs',
      { screen: 'Trips', params: { direction, date: dateOf(on) } },
      { pop: true }
    );
}
