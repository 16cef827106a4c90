// Adds or edits a route: its stops in a list, beside the same stops on a map.

import {
  Button,
  Fieldset,
  Flex,
  Input,
  SegmentedControl,
  SimpleGrid,
  Stack,
  TextInput,
} from '@mantine/core';
import { hasCode } from '@shiftline/shared/client/apiError';
import {
  adminRoutesApi,
  type AdminRoute,
} from '@shiftline/shared/contracts/admin/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { DIRECTION_NAMES, oppositeOf } from '@shiftline/shared/rules/trips';
import { ArrowLeftRight } from 'lucide-react';
import { useState } from 'react';
import { useParams } from 'react-router';
import { Banner } from '../../components/Banner';
import { ErrorBanner } from '../../components/ErrorBanner';
import { PageHeader } from '../../components/PageHeader';
import { Panel } from '../../components/Panel';
import { QueryView } from '../../components/QueryView';
import { toOptions } from '../../helpers/toOptions';
import {
  useApiMutation,
  useFreshRecord,
  useRecord,
} from '../../hooks/queries/api';
import { RoutePicker } from '../pickers/RoutePicker';
import { MeasuredTimesPanel } from './MeasuredTimesPanel';
import { ReturnRouteButton } from './ReturnRouteButton';
import { RouteReviewDialog } from './RouteReviewDialog';
import classes from './RouteScreen.module.css';
import { StopClosures } from './StopClosures';
import { StopList } from './StopList';
import { StopsMap } from './StopsMap';
import { useRouteForm, type RouteForm } from './useRouteForm';
import { useStopEditing } from './useStopEditing';

interface RouteDetailsProps {
  form: RouteForm;
  isNew: boolean;
}

function RouteDetails({ form, isNew }: RouteDetailsProps) {
  const back = oppositeOf(form.values.direction);
  return (
    <Panel>
      <SimpleGrid cols={{ base: 1, xs: 2 }} spacing="sm">
        <TextInput
          label="Route name"
          placeholder="Such as North line"
          autoComplete="off"
          autoFocus={isNew}
          {...form.getInputProps('name')}
        />
        {isNew ? (
          <Input.Wrapper label="Direction" labelElement="div">
            <SegmentedControl
              aria-label="Direction"
              fullWidth
              data={toOptions(DIRECTION_NAMES)}
              value={form.values.direction}
              onChange={direction => form.setFieldValue('direction', direction)}
            />
          </Input.Wrapper>
        ) : (
          <RoutePicker
            label={`Return route, ${DIRECTION_NAMES[back].toLowerCase()}`}
            placeholder="None"
            clearable
            direction={back}
            {...form.getInputProps('pairedRouteId')}
          />
        )}
      </SimpleGrid>
    </Panel>
  );
}

const ROUTES_PAGE = { to: '/routes', label: 'Routes' };

const routeSummary = (route: AdminRoute) =>
  [
    DIRECTION_NAMES[route.direction],
    `${route.durationMin} min`,
    countOf(route.riderCount, 'rider'),
    countOf(route.comingTrips, 'coming trip'),
  ].join(' · ');

function ArchivedBanner({ id }: { id: string }) {
  const restore = useApiMutation(adminRoutesApi.restore, {
    toast: 'Route restored',
  });
  return (
    <Banner
      tone="accent"
      action={{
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
  /** Discards the draft and reloads the saved route. */
  onReload?: () => void;
}

function RouteEditor({ route, onReload }: RouteEditorProps) {
  const { form, pending, submitForReview } = useRouteForm(route);
  const measured = useRecord(adminRoutesApi.measuredTimes, route?.id).data;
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
        subtitle={route ? routeSummary(route) : 'Its stops, in driving order'}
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
      {route && <StopClosures routeId={route.id} />}
      {onReload && hasCode(form.submitError, 'stops_changed') ? (
        <Banner
          tone="bad"
          action={{ label: 'Discard mine and reload', onClick: onReload }}
        >
          <b>Not saved.</b> {form.submitError.message}, and saving would undo
          that.
        </Banner>
      ) : (
        <ErrorBanner error={form.submitError} />
      )}
      <div className={classes.columns}>
        <div className={classes.fields}>
          <Fieldset variant="unstyled" disabled={route?.archived} miw={0} m={0}>
            <Stack>
              <RouteDetails form={form} isNew={!route} />
              {route && measured && (
                <MeasuredTimesPanel
                  {...{ route, measured, form }}
                  onUse={submitForReview}
                />
              )}
              <StopList {...{ form, editing, measured }} saved={route} />
            </Stack>
          </Fieldset>
        </div>
        <StopsMap stops={form.values.stops} editing={editing} saved={route} />
      </div>
      {pending && (
        <RouteReviewDialog
          pending={pending}
          stops={form.values.stops}
          departures={measured?.departures}
        />
      )}
    </Flex>
  );
}

function SavedRoute({ id }: { id: string }) {
  const query = useFreshRecord(adminRoutesApi.get, id);
  const [attempt, setAttempt] = useState(0);
  const reload = () => query.refetch().then(() => setAttempt(attempt + 1));
  return (
    <>
      {!query.data && <PageHeader title="Route" parent={ROUTES_PAGE} />}
      <QueryView query={query} fillsPage>
        {route => <RouteEditor key={attempt} route={route} onReload={reload} />}
      </QueryView>
    </>
  );
}

export function RouteScreen() {
  const { id = 'new' } = useParams();
  return id === 'new' ? <RouteEditor /> : <SavedRoute key={id} id={id} />;
}
