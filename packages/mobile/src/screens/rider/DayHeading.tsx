// A working day's name, with its shift beside it.

import { StyleSheet, View } from 'react-native';
import type { NamedHours } from '@shiftline/shared/rules/workDays';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { lookOfShift } from '../../theme/shiftLooks';
import { space, wrappingRow } from '../../theme/theme';

interface Props {
  day: string;
  shift: NamedHours | undefined;
}

export function DayHeading({ day, shift }: Props) {
  return (
    <View style={styles.heading}>
      <Text variant="strong">{day}</Text>
      {shift && <Pill {...lookOfShift(shift)} label={shift.name} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { ...wrappingRow, columnGap: space.sm, minHeight: 24 },
});
