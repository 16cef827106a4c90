// The driver, bus and shift fields that trips and timetables share.

import { Select, SimpleGrid } from '@mantine/core';
import type { GetInputPropsReturnType } from '@mantine/form';
import { UserPicker } from '../pickers/UserPicker';
import { VehiclePicker } from '../pickers/VehiclePicker';

const AUTOMATIC = 'automatic';
const SHIFTS = [
  { value: AUTOMATIC, label: 'Automatic' },
  { value: '-1', label: 'The day before it leaves' },
  { value: '0', label: 'The day it leaves' },
  { value: '1', label: 'The day after it leaves' },
];

export const nameShiftOffset = (days: number | null) =>
  SHIFTS.find(({ value }) => value === String(days))?.label ?? 'Automatic';

interface DriverVehicleFieldsProps {
  inputProps: (
    field: 'driverId' | 'vehicleId' | 'shiftOffsetDays'
  ) => GetInputPropsReturnType;
  /** The shift date field's description. Without it that field is hidden. */
  shiftHint?: string;
}

export function DriverVehicleFields({
  inputProps,
  shiftHint,
}: DriverVehicleFieldsProps) {
  const shift = inputProps('shiftOffsetDays');
  return (
    <>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <UserPicker
          userRole="driver"
          label="Driver"
          data-autofocus
          placeholder="Choose a driver"
          {...inputProps('driverId')}
        />
        <VehiclePicker label="Vehicle" {...inputProps('vehicleId')} />
      </SimpleGrid>
      {shiftHint && (
        <Select
          label="Shift date"
          description={shiftHint}
          data={SHIFTS}
          value={String(shift.value ?? AUTOMATIC)}
          onChange={days =>
            shift.onChange(days === AUTOMATIC ? null : Number(days))
          }
        />
      )}
    </>
  );
}
