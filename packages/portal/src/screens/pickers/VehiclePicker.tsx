// Chooses a vehicle.

import {
  vehiclesApi,
  type Vehicle,
} from '@shiftline/shared/contracts/admin/vehicles';
import { countOf } from '@shiftline/shared/rules/counts';
import { SearchPicker, type PickerProps } from '../../components/SearchPicker';
import { usePickerSearch } from './usePickerSearch';

export function VehiclePicker(picker: PickerProps<Vehicle>) {
  const search = usePickerSearch(vehiclesApi, picker.value);
  return (
    <SearchPicker<Vehicle>
      placeholder="Choose a vehicle"
      nothingFoundMessage="No vehicle found. Add one under Vehicles."
      {...picker}
      {...search}
      getName={({ plate, capacity }) =>
        `${plate} · ${countOf(capacity, 'seat')}`
      }
    />
  );
}
