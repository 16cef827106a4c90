// Opens the editor on a saved route, or on a blank one at /routes/new.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { useParams } from 'react-router';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { useApiQuery } from '../../hooks/useApi';
import { RouteEditor, ROUTES_PAGE } from './RouteEditor';

export function RouteScreen() {
  const { id = 'new' } = useParams();
  const { data, error, refetch, isFetchedAfterMount } = useApiQuery(
    adminRoutesApi.get,
    { params: { id } },
    { enabled: id !== 'new' }
  );
  if (id === 'new') return <RouteEditor />;

  // The form is filled once, so it must not start from a remembered copy.
  const fresh = isFetchedAfterMount ? data : undefined;
  return (
    <>
      {!fresh && <PageHeader title="Route" parent={ROUTES_PAGE} />}
      <QueryView query={{ data: fresh, error, refetch }}>
        {route => <RouteEditor key={route.id} route={route} />}
      </QueryView>
    </>
  );
}
