// Asks where a stop's riders go before the stop is taken off the route.

import { Select, Text } from '@mantine/core';
import { countOf } from '@shiftline/shared/rules/counts';
import { nearestTo } from '@shiftline/shared/rules/geo';
import { useState } from 'react';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { pointOf, stopTitle, type StopDraft } from './routeDraft';

interface ReplaceStopDialogProps {
  stop: StopDraft;
  stops: StopDraft[];
  seats: number;
  homes: number;
  onReplace: (heirKey?: string) => void;
  onClose: () => void;
}

/** The nearest stop at the same end of the journey. */
function likelyHeir(stop: StopDraft, others: StopDraft[]) {
  const here = pointOf(stop);
  const places = others
    .filter(other => Boolean(other.atWorkplace) === Boolean(stop.atWorkplace))
    .flatMap(other => {
      const point = pointOf(other);
      return point ? [{ ...point, key: other.key }] : [];
    });
  return (here && nearestTo(here, places)?.key) ?? others.at(-1)?.key;
}

export function ReplaceStopDialog({
  stop,
  stops,
  seats,
  homes,
  onReplace,
  onClose,
}: ReplaceStopDialogProps) {
  const others = stops.filter(({ key }) => key !== stop.key);
  const [heirKey, setHeirKey] = useState(likelyHeir(stop, others));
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
      onConfirm={() => onReplace(heirKey)}
      onClose={onClose}
    >
      <Text>This stop {uses.filter(Boolean).join(' and ')}.</Text>
      <Select
        label="Move them to"
        description="Nothing changes until you save the route. Booked riders are told then."
        data={others.map(other => ({
          value: other.key,
          label: titleOf(other),
        }))}
        value={heirKey}
        onChange={key => setHeirKey(key ?? heirKey)}
      />
    </ConfirmDialog>
  );
}
