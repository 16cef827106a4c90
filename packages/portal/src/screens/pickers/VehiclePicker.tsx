// Chooses a vehicle.

import {
  vehiclesApi,
  type Vehicle,
} from '@shiftline/shared/contracts/admin/vehicles';
import { SearchPicker, type PickerProps } from '../../components/SearchPicker';
import { countOf } from '../../helpers/words';
import { usePickerSource } from '../../hooks/usePickerSource';

export function VehiclePicker(picker: PickerProps<Vehicle>) {
  const source = usePickerSource(vehiclesApi, picker.value);
  return (
    <SearchPicker<Vehicle>
      placeholder="Choose a vehicle"
      nothingFoundMessage="No vehicle found"
      {...picker}
      {...source}
      nameOf={({ plate, capacity }) =>
        `${plate} · ${countOf(capacity, 'seat')}`
      }
    />
  );
}
