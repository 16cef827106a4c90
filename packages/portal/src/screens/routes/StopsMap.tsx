// The stops on the map, where they can be placed and dragged.

import type { AdminRoute } from '@shiftline/shared/contracts/admin/routes';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import { closedStopMarker } from '@shiftline/shared/look/markerDrawing';
import { decodeLine, encodeLine } from '@shiftline/shared/rules/geo';
import { MapPanel } from '../../components/MapPanel';
import { useClosedStopIds } from '../../hooks/queries/stopClosures';
import { usePalette } from '../../theme/usePalette';
import { stopPoint, stopTitle, type StopDraft } from './routeDraft';
import type { StopEditing } from './useStopEditing';

/** Past this many stops, only every second or third is numbered. */
const MAX_LABELS = 20;

interface StopsMapProps {
  stops: StopDraft[];
  editing: StopEditing;
  saved?: AdminRoute;
}

export function StopsMap({ stops, editing, saved }: StopsMapProps) {
  const { accentFill: colour } = usePalette();
  const closedIds = useClosedStopIds(saved?.id);
  const canEdit = !saved?.archived;
  const labelEvery = Math.ceil(stops.length / MAX_LABELS);
  const markers = stops.flatMap((stop, index): SceneMarker[] => {
    const point = stopPoint(stop);
    if (!point) return [];
    const name = stopTitle(stop, index);
    const isOpen = stop.key === editing.openKey;
    const isClosed = !isOpen && closedIds.includes(stop.key);
    const number = index % labelEvery === 0 ? String(index + 1) : undefined;
    return [
      {
        id: stop.key,
        kind: isOpen ? 'pin' : 'stop',
        point,
        colour,
        name,
        label: isOpen ? name : number,
        ...(isClosed &&
          closedStopMarker({ ...point, id: stop.key, name }, 'Closed')),
        onPress: () => editing.open(stop.key),
        ...(canEdit && {
          onDragEnd(dropped) {
            editing.place(index, dropped);
            editing.open(stop.key);
          },
        }),
      },
    ];
  });

  // The saved polyline, learnt from past trips, is valid until a stop moves.
  const straight = markers.map(({ point }) => point);
  const unmoved = saved && encodeLine(saved.stops) === encodeLine(straight);
  const points = unmoved ? decodeLine(saved.polyline) : straight;

  return (
    <MapPanel
      label="Stops on the map"
      lines={[{ id: 'route', points, colour }]}
      markers={markers}
      focus={editing.mapFocus}
      onPress={canEdit ? editing.pressMap : undefined}
    />
  );
}
