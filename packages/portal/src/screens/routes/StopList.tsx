// A route's stops as a timeline, in driving order.

import { Select, Text } from '@mantine/core';
import {
  MAX_STOPS,
  type AdminRoute,
  type MeasuredTimes,
} from '@shiftline/shared/contracts/admin/routes';
import { countOf } from '@shiftline/shared/rules/counts';
import { nearestTo } from '@shiftline/shared/rules/geo';
import { useState } from 'react';
import { AddButton } from '../../components/AddButton';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { Panel } from '../../components/Panel';
import { useClosedStopIds } from '../../hooks/queries/stopClosures';
import { useDialog } from '../../hooks/useDialog';
import { CloseStopDialog } from './CloseStopDialog';
import {
  nameWithDistance,
  replacementsFor,
  stopPoint,
  stopTitle,
  type StopDraft,
} from './routeDraft';
import classes from './StopList.module.css';
import { StopRow } from './StopRow';
import type { RouteForm } from './useRouteForm';
import type { StopEditing } from './useStopEditing';

interface ReplaceStopDialogProps {
  stop: StopDraft;
  stops: StopDraft[];
  /** Those of them that could take its riders. */
  others: StopDraft[];
  seats: number;
  homes: number;
  onReplace: (chosenKey?: string) => void;
  onClose: () => void;
}

function suggestReplacement(stop: StopDraft, others: StopDraft[]) {
  const here = stopPoint(stop);
  const places = others.flatMap(other => {
    const point = stopPoint(other);
    return point ? [{ ...point, key: other.key }] : [];
  });
  return (here && nearestTo(here, places)?.key) ?? others.at(-1)?.key;
}

/** Asks which stop takes over the riders of one that is being removed. */
function ReplaceStopDialog({
  stop,
  stops,
  others,
  seats,
  homes,
  onReplace,
  onClose,
}: ReplaceStopDialogProps) {
  const [chosenKey, setChosenKey] = useState(suggestReplacement(stop, others));
  const titleOf = (draft: StopDraft) => stopTitle(draft, stops.indexOf(draft));
  const uses = [
    seats > 0 && `has ${countOf(seats, 'booking')} on coming trips`,
    homes > 0 && `is the home stop of ${countOf(homes, 'rider')}`,
  ];

  return (
    <ConfirmDialog
      title={`Remove ${titleOf(stop)}?`}
      confirmLabel="Remove stop"
      danger
      blocked={
        others.length === 0 &&
        'No other stop can take its riders. Add the new stop first, or change this one’s name and place.'
      }
      onConfirm={() => onReplace(chosenKey)}
      onClose={onClose}
    >
      <Text>This stop {uses.filter(Boolean).join(' and ')}.</Text>
      {others.length > 0 && (
        <Select
          label="Move them to"
          description="This is for good, once you save the route. For roadworks, use “Close for a while” instead."
          data={others.map(other => ({
            value: other.key,
            label: nameWithDistance(
              titleOf(other),
              stopPoint(stop),
              stopPoint(other)
            ),
          }))}
          value={chosenKey}
          onChange={key => setChosenKey(key ?? chosenKey)}
        />
      )}
    </ConfirmDialog>
  );
}

interface StopListProps {
  form: RouteForm;
  editing: StopEditing;
  saved?: AdminRoute;
  measured?: MeasuredTimes;
}

export function StopList({ form, editing, saved, measured }: StopListProps) {
  const { stopUse = [], archived = false } = saved ?? {};
  const { stops } = form.values;
  const dialog = useDialog();
  const closedIds = useClosedStopIds(saved?.id);

  const countUses = ({ key, replaces }: StopDraft) =>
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
    const { seats, homes } = countUses(stop);
    if (seats + homes === 0) return editing.remove(stop);
    const onReplace = (key?: string) => editing.remove(stop, key);
    const others = replacementsFor(form.values, stop);
    dialog.open(ReplaceStopDialog, {
      stop,
      stops,
      others,
      seats,
      homes,
      onReplace,
    });
  }

  function closerOf({ key }: StopDraft) {
    const stop = saved?.stops.find(({ id }) => id === key);
    if (!saved || !stop) return undefined;
    return () => dialog.open(CloseStopDialog, { route: saved, stop });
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
            measured={measured?.stops.find(({ stopId }) => stopId === stop.key)}
            readOnly={archived}
            isClosed={closedIds.includes(stop.key)}
            onClose={closerOf(stop)}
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
      {dialog.element}
    </Panel>
  );
}
