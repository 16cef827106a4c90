// A route's stops as a timeline, in driving order.

import { Text } from '@mantine/core';
import {
  MAX_STOPS,
  type AdminRoute,
} from '@shiftline/shared/contracts/admin/routes';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { Panel } from '../../components/Panel';
import { ReplaceStopDialog } from './ReplaceStopDialog';
import type { StopDraft } from './routeDraft';
import classes from './StopList.module.css';
import { StopRow } from './StopRow';
import type { RouteForm } from './useRouteForm';
import type { StopEditing } from './useStopEditing';

interface StopListProps {
  form: RouteForm;
  editing: StopEditing;
  saved?: AdminRoute;
}

export function StopList({ form, editing, saved }: StopListProps) {
  const { stopUse = [], archived = false } = saved ?? {};
  const { stops } = form.values;
  const [replacing, setReplacing] = useState<StopDraft | null>(null);

  const relianceOn = ({ key, replaces }: StopDraft) =>
    stopUse
      .filter(({ stopId }) => stopId === key || replaces.includes(stopId))
      .reduce(
        (sum, { seats, homes }) => ({
          seats: sum.seats + seats,
          homes: sum.homes + homes,
        }),
        { seats: 0, homes: 0 }
      );

  function remove(stop: StopDraft) {
    const { seats, homes } = relianceOn(stop);
    if (seats + homes > 0) setReplacing(stop);
    else editing.remove(stop);
  }

  return (
    <Panel title="Stops">
      {!archived && (
        <Text size="xs" c="dimmed" mt={-8}>
          Paste each stop’s coordinates or Google Maps link. On a map, click to
          place a stop and drag to move it.
        </Text>
      )}
      <ol className={classes.list}>
        {stops.map((stop, index) => (
          <StopRow
            key={stop.key}
            {...{ form, editing, stop, index }}
            readOnly={archived}
            onRemove={() => remove(stop)}
          />
        ))}
      </ol>
      {!archived && editing.hasRoom && (
        <AddButton variant="light" onClick={() => editing.add()}>
          Add stop
        </AddButton>
      )}
      {!editing.hasRoom && (
        <Text size="sm" c="dimmed">
          A route can have up to {MAX_STOPS} stops.
        </Text>
      )}
      {replacing && (
        <ReplaceStopDialog
          stop={replacing}
          stops={stops}
          {...relianceOn(replacing)}
          onReplace={heirKey => editing.remove(replacing, heirKey)}
          onClose={() => setReplacing(null)}
        />
      )}
    </Panel>
  );
}
