// Chooses a route.

import {
  adminRoutesApi,
  type RouteSummary,
} from '@shiftline/shared/contracts/admin/routes';
import type { Direction } from '@shiftline/shared/contracts/fields';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { SearchPicker, type PickerProps } from '../../components/SearchPicker';
import { usePickerSource } from '../../hooks/usePickerSource';

interface RoutePickerProps extends PickerProps<RouteSummary> {
  direction?: Direction;
}

export function RoutePicker({ direction, ...picker }: RoutePickerProps) {
  const source = usePickerSource(adminRoutesApi, picker.value, { direction });
  return (
    <SearchPicker<RouteSummary>
      placeholder="Choose a route"
      nothingFoundMessage="No route found. Add one under Routes."
      {...picker}
      {...source}
      nameOf={route =>
        direction
          ? route.name
          : `${route.name} · ${DIRECTION_NAMES[route.direction]}`
      }
    />
  );
}
