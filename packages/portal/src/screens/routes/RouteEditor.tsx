// Adds or edits a route: its stops in a list, beside the same stops on a map.

import { Button, Fieldset, Flex, Stack, Text } from '@mantine/core';
import { hasCode } from '@shiftline/shared/client/apiError';
import {
  adminRoutesApi,
  type AdminRoute,
} from '@shiftline/shared/contracts/admin/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES } from '@shiftline/shared/rules/trips';
import { ArrowLeftRight } from 'lucide-react';
import { Banner } from '../../components/Banner';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { FailureBanner } from '../../components/FailureBanner';
import { PageHeader } from '../../components/PageHeader';
import { useApiMutation } from '../../hooks/useApi';
import { NoMailboxWarning } from '../trips/NoMailboxWarning';
import { ReturnRouteButton } from './ReturnRouteButton';
import { RouteDetails } from './RouteDetails';
import classes from './RouteEditor.module.css';
import { StopList } from './StopList';
import { StopsMap } from './StopsMap';
import { useRouteForm } from './useRouteForm';
import { useStopEditing } from './useStopEditing';

export const ROUTES_PAGE = { to: '/routes', label: 'Routes' };

const summaryOf = (route: AdminRoute) =>
  [
    DIRECTION_NAMES[route.direction],
    `${route.durationMin} min`,
    countOf(route.riderCount, 'rider'),
    countOf(route.comingTrips, 'coming trip'),
  ].join(' · ');

function ArchivedBanner({ id }: { id: string }) {
  const restore = useApiMutation(adminRoutesApi.restore, {
    done: 'Route restored',
  });
  return (
    <Banner
      tone="accent"
      remedy={{
        label: 'Restore',
        onClick: () => restore.run({ params: { id } }),
      }}
    >
      This route is archived. Restore it to change it or give it trips.
    </Banner>
  );
}

interface RouteEditorProps {
  route?: AdminRoute;
  /** Drops the draft for the route as it is now saved. */
  onStartAgain?: () => void;
}

export function RouteEditor({ route, onStartAgain }: RouteEditorProps) {
  const { form, pending } = useRouteForm(route);
  const editing = useStopEditing(form);
  const lacksReturn = route && !route.pairedRouteId && !route.archived;

  return (
    <Flex
      component="form"
      noValidate
      direction="column"
      gap="md"
      flex={1}
      onSubmit={form.submit}
    >
      <PageHeader
        title={route?.name ?? 'New route'}
        subtitle={route ? summaryOf(route) : 'Its stops, in driving order'}
        parent={ROUTES_PAGE}
      >
        {lacksReturn && !form.isDirty() && (
          <ReturnRouteButton
            routeId={route.id}
            leftSection={<ArrowLeftRight size={16} />}
          />
        )}
        {!route?.archived && (
          <Button type="submit" loading={form.saving}>
            Save route
          </Button>
        )}
      </PageHeader>
      {route?.archived && <ArchivedBanner id={route.id} />}
      {onStartAgain && hasCode(form.refusal, 'stops_changed') ? (
        <Banner
          tone="bad"
          remedy={{ label: 'Discard mine and reload', onClick: onStartAgain }}
        >
          <b>Not saved.</b> {form.refusal.message}, and saving would undo that.
        </Banner>
      ) : (
        <FailureBanner error={form.refusal} />
      )}
      <div className={classes.columns}>
        <div className={classes.fields}>
          <Fieldset variant="unstyled" disabled={route?.archived} miw={0} m={0}>
            <Stack>
              <RouteDetails form={form} isNew={!route} />
              <StopList form={form} editing={editing} saved={route} />
            </Stack>
          </Fieldset>
        </div>
        <StopsMap stops={form.values.stops} editing={editing} saved={route} />
      </div>
      {pending && (
        <ConfirmDialog
          title={`This changes trips for ${countOf(pending.people, 'rider')}`}
          confirmLabel="Save and tell them"
          cancelLabel="Keep editing"
          onConfirm={pending.confirm}
          onClose={pending.cancel}
        >
          <Text>
            They keep their seats, and each gets one notice with their new stop,
            time or meeting point. Trips that are over stay as they were.
          </Text>
          <NoMailboxWarning names={pending.noMailbox} />
        </ConfirmDialog>
      )}
    </Flex>
  );
}
