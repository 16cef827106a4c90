// Points out a route that has riders but no trips. It is usually the way home.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { nameRoute } from '@shiftline/shared/rules/names';
import { Banner } from '../../components/Banner';
import { useApiQuery } from '../../hooks/useApi';

export function UnservedRouteBanner({
  onAdd,
}: {
  onAdd: (routeId: string) => void;
}) {
  const { data } = useApiQuery(adminRoutesApi.list, {
    query: { sort: 'comingTrips' },
  });
  const route = data?.items.find(
    ({ comingTrips, riderCount }) => comingTrips === 0 && riderCount > 0
  );
  if (!route) return null;
  return (
    <Banner
      tone="warning"
      remedy={{ label: 'Add its timetable', onClick: () => onAdd(route.id) }}
    >
      <b>{nameRoute(route)}</b> has no coming trips for its riders to book.
    </Banner>
  );
}
