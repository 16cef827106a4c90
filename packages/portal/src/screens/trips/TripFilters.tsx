// Narrows the trip list. A driver or vehicle shows once a link has named one.

import type {
  TripFilter,
  TripListQuery,
} from '@shiftline/shared/contracts/admin/trips';
import { FilterSelect } from '../../components/FilterSelect';
import type { QueryChange } from '../../hooks/useAddressQuery';
import { RouteFilter } from '../pickers/RouteFilter';
import { UserPicker } from '../pickers/UserPicker';
import { VehiclePicker } from '../pickers/VehiclePicker';
import { CONDITIONS } from './ConditionPill';

type Filters = Pick<
  TripListQuery,
  'routeId' | 'status' | 'driverId' | 'vehicleId'
>;

const STATUSES: Record<TripFilter, string> = {
  scheduled: CONDITIONS.scheduled.name,
  not_started: CONDITIONS.not_started.name,
  started: CONDITIONS.running.name,
  completed: CONDITIONS.completed.name,
  cancelled: CONDITIONS.cancelled.name,
};

interface TripFiltersProps {
  filters: Filters;
  onChange: (change: QueryChange<Filters>) => void;
}

export function TripFilters({ filters, onChange }: TripFiltersProps) {
  const picker = (field: 'driverId' | 'vehicleId') => ({
    w: 208,
    clearable: true,
    value: filters[field],
    onChange: (id: string | null) => onChange({ [field]: id }),
  });
  return (
    <>
      <RouteFilter
        value={filters.routeId}
        onChange={routeId => onChange({ routeId })}
      />
      <FilterSelect
        label="Status"
        options={STATUSES}
        value={filters.status}
        onChange={status => onChange({ status })}
      />
      {filters.driverId && (
        <UserPicker
          aria-label="Driver"
          userRole="driver"
          {...picker('driverId')}
        />
      )}
      {filters.vehicleId && (
        <VehiclePicker aria-label="Vehicle" {...picker('vehicleId')} />
      )}
    </>
  );
}
