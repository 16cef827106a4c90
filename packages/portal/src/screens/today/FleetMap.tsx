// Running buses on their routes, or the routes alone while none is running.

import { Box, Button } from '@mantine/core';
import type { Today } from '@shiftline/shared/contracts/admin/today';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import { closedStopMarker } from '@shiftline/shared/look/markerDrawing';
import type { TripRoute } from '@shiftline/shared/rules/closedStops';
import { decodeLine, type Point } from '@shiftline/shared/rules/geo';
import { splitLine } from '@shiftline/shared/rules/splitLine';
import { useMemo, useState } from 'react';
import { MapPanel } from '../../components/MapPanel';
import { useTripNames } from '../../hooks/useTripNames';
import { routeColour, TRAVELLED_COLOURS } from '../../theme/routeColours';
import { useColourScheme, usePalette } from '../../theme/usePalette';
import type { BoardRow } from './boardRows';

/** With more buses than this, their labels would cover the map. */
const MAX_LABELLED = 8;

interface FleetMapProps {
  rows: BoardRow[];
  lines: Today['lines'];
  /** One trip's, whose stops are then drawn too. */
  route?: TripRoute;
  onPressBus?: (tripId: string) => void;
}

function boundingBox(points: Point[]): Point[] {
  const corner = (pick: (a: number, b: number) => number) =>
    points.reduce((a, b) => ({
      lat: pick(a.lat, b.lat),
      lng: pick(a.lng, b.lng),
    }));
  return points.length > 0 ? [corner(Math.min), corner(Math.max)] : [];
}

export function FleetMap({ rows, lines, route, onPressBus }: FleetMapProps) {
  const scheme = useColourScheme();
  const palette = usePalette();
  const { shortName } = useTripNames();
  const [panned, setPanned] = useState(false);
  const roads = useMemo(
    () =>
      lines.map(({ id, polyline }) => {
        const points = decodeLine(polyline);
        return { id, points, corners: boundingBox(points) };
      }),
    [lines]
  );

  const running = rows.filter(({ progress }) => progress);
  const drawn = roads.flatMap(({ id, points, corners }) => {
    const buses = (running.length > 0 ? running : rows).filter(
      ({ trip }) => trip.routeId === id
    );
    if (!buses[0]) return [];
    const leastTravelled = Math.min(
      ...buses.map(({ progress }) => progress?.travelledShare ?? 0)
    );
    return {
      id,
      corners,
      colour: routeColour(buses[0].colourIndex, scheme),
      ...splitLine(points, leastTravelled),
    };
  });

  const busMarkers = running.flatMap(
    ({ trip, progress, condition, colourIndex }): SceneMarker | [] => {
      if (!progress?.position) return [];
      const { lat, lng, heading } = progress.position;
      return {
        id: trip.id,
        kind: 'bus',
        point: { lat, lng },
        heading,
        colour:
          condition.kind === 'signal_lost'
            ? palette.muted
            : routeColour(colourIndex, scheme),
        name: `${shortName(trip)}, bus ${trip.plate}`,
        label: running.length <= MAX_LABELLED ? trip.plate : undefined,
        onPress: onPressBus && (() => onPressBus(trip.id)),
      };
    }
  );
  const { stops = [], skippedStops = [] } = route ?? {};
  const closedMarkers = skippedStops.map(stop =>
    closedStopMarker(stop, 'Closed')
  );
  const stopMarkers = stops.map(({ id, name, lat, lng }): SceneMarker => ({
    id,
    name,
    kind: 'stop',
    point: { lat, lng },
    colour: palette.accentFill,
  }));

  return (
    <Box pos="relative" display="grid">
      <MapPanel
        label="Live map"
        lines={[
          ...drawn.map(({ id, travelled }) => ({
            id: `${id} travelled`,
            points: travelled,
            colour: TRAVELLED_COLOURS[scheme],
          })),
          ...drawn.map(({ id, ahead, colour }) => ({
            id,
            points: ahead,
            colour,
          })),
        ].filter(({ points }) => points.length > 1)}
        markers={[...closedMarkers, ...stopMarkers, ...busMarkers]}
        focus={
          panned ? null : boundingBox(drawn.flatMap(({ corners }) => corners))
        }
        onUserPan={() => setPanned(true)}
      />
      {panned && (
        <Button
          pos="absolute"
          top={12}
          left={12}
          size="xs"
          onClick={() => setPanned(false)}
        >
          Recentre
        </Button>
      )}
    </Box>
  );
}
