// Narrows a list to one route.

import { RoutePicker } from './RoutePicker';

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
