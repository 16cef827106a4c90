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

interface RouteFilterProps {
  value: string | null | undefined;
  onChange: (routeId: string | null) => void;
}

export function RouteFilter(filter: RouteFilterProps) {
  return (
    <RoutePicker
      aria-label="Route"
      placeholder="Any route"
      w={208}
      clearable
      {...filter}
    />
  );
}
