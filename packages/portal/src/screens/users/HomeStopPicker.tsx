// Chooses a person's home stop on their route.

import { Select, type SelectProps } from '@mantine/core';
import { routesApi } from '@shiftline/shared/contracts/routes';
import { homeSideStops } from '@shiftline/shared/rules/stops';
import { useApiQuery } from '../../hooks/useApi';

const useRoute = (id: string | null | undefined) =>
  useApiQuery(
    routesApi.get,
    { params: { id: id ?? '' } },
    { enabled: Boolean(id) }
  ).data;

export function HomeStopPicker({
  routeId,
  value,
  ...select
}: SelectProps & { routeId: string | null }) {
  const route = useRoute(routeId);
  const pair = useRoute(route?.pairedRouteId);
  // A home stop may be on either route of the pair.
  const routes = [route, pair].filter(known => known !== undefined);
  const holder = routes.find(({ stops }) =>
    stops.some(({ id }) => id === value)
  );
  const offered =
    holder ?? routes.find(({ direction }) => direction === 'to_work') ?? route;

  return (
    <Select
      key={offered?.id}
      label="Home stop"
      description="They can change it in the app."
      placeholder={routeId ? 'Nearest to their home' : 'Choose a route first'}
      disabled={!routeId}
      clearable
      allowDeselect
      data={(offered ? homeSideStops(offered) : []).map(({ id, name }) => ({
        value: id,
        label: name,
      }))}
      value={holder ? value : null}
      {...select}
    />
  );
}
