// Chooses a route.

import {
  adminRoutesApi,
  type RouteSummary,
} from '@shiftline/shared/contracts/admin/routes';
import type { Direction } from '@shiftline/shared/contracts/fields';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { SearchPicker, type PickerProps } from '../../components/SearchPicker';
import { usePickerSearch } from './usePickerSearch';

interface RoutePickerProps extends PickerProps<RouteSummary> {
  direction?: Direction;
}

export function RoutePicker({ direction, ...picker }: RoutePickerProps) {
  const search = usePickerSearch(adminRoutesApi, picker.value, { direction });
  return (
    <SearchPicker<RouteSummary>
      placeholder="Choose a route"
      nothingFoundMessage="No route found. Add one under Routes."
      {...picker}
      {...search}
      getName={route =>
        direction
          ? route.name
          : `${route.name} · ${DIRECTION_NAMES[route.direction]}`
      }
    />
  );
}

const FILTER_PROPS = { placeholder: 'Any route', w: 208, clearable: true };

export function RouteFilter(filter: PickerProps<RouteSummary>) {
  return <RoutePicker aria-label="Route" {...FILTER_PROPS} {...filter} />;
}
