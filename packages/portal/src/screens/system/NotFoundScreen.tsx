// The page for an unknown URL.

import { Signpost } from 'lucide-react';
import { EmptyState } from '../../components/EmptyState';
import { PageHeader } from '../../components/PageHeader';
import { PagePanel } from '../../components/Panel';

export function NotFoundScreen() {
  return (
    <>
      <PageHeader title="Page not found" />
      <PagePanel>
        <EmptyState
          icon={Signpost}
          title="Nothing stops here"
          action={{ label: 'Go to Today', to: '/', variant: 'filled' }}
        >
          The link may be old or mistyped.
        </EmptyState>
      </PagePanel>
    </>
  );
}
