// An address that leads nowhere.

import { Button } from '@mantine/core';
import { Signpost } from 'lucide-react';
import { Link } from 'react-router';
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
          action={
            <Button component={Link} to="/">
              Go to Today
            </Button>
          }
        >
          The link may be old or mistyped.
        </EmptyState>
      </PagePanel>
    </>
  );
}
