// Opens the editor on a saved route, or on a blank one at /routes/new.

import { adminRoutesApi } from '@shiftline/shared/contracts/admin/routes';
import { useState } from 'react';
import { useParams } from 'react-router';
import { PageHeader } from '../../components/PageHeader';
import { QueryView } from '../../components/QueryView';
import { useRecordToEdit } from '../../hooks/useRecordToEdit';
import { RouteEditor, ROUTES_PAGE } from './RouteEditor';

function SavedRoute({ id }: { id: string }) {
  const query = useRecordToEdit(adminRoutesApi.get, id);
  const [attempt, setAttempt] = useState(0);
  const startAgain = () => query.refetch().then(() => setAttempt(attempt + 1));
  return (
    <>
      {!query.data && <PageHeader title="Route" parent={ROUTES_PAGE} />}
      <QueryView query={query} fillsPage>
        {route => (
          <RouteEditor key={attempt} route={route} onStartAgain={startAgain} />
        )}
      </QueryView>
    </>
  );
}

export function RouteScreen() {
  const { id = 'new' } = useParams();
  return id === 'new' ? <RouteEditor /> : <SavedRoute key={id} id={id} />;
}
