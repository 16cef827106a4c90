// A stop, pin or bus on Google's map. These are classic markers: the advanced
// kind needs a map id from the Cloud console on top of the key.

import { useReducedMotion } from '@mantine/hooks';
import { createGlider } from '@shiftline/shared/look/glider';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import {
  drawMarker,
  MARKER_LAYERS,
} from '@shiftline/shared/look/markerDrawing';
import { palettes, type ColourScheme } from '@shiftline/shared/look/tokens';
import type { Point } from '@shiftline/shared/rules/geo';
import { Marker, useMap } from '@vis.gl/react-google-maps';
import { useEffect, useState } from 'react';
import classes from './GoogleMarker.module.css';

function useAnimatedPoint({ lat, lng }: Point, enabled: boolean): Point {
  const animated = !useReducedMotion() && enabled;
  const [shown, setShown] = useState({ lat, lng });
  const [moveTo] = useState(() => createGlider(shown, setShown));
  useEffect(() => moveTo({ lat, lng }, animated), [moveTo, lat, lng, animated]);
  return animated ? shown : { lat, lng };
}

const LABEL_GAP_PX = 12;

interface GoogleMarkerProps {
  marker: SceneMarker;
  scheme: ColourScheme;
}

export function GoogleMarker({ marker, scheme }: GoogleMarkerProps) {
  const { kind, point, name, label, onPress, onDragEnd } = marker;
  const position = useAnimatedPoint(point, kind === 'bus');
  // `google` exists only once the map does.
  if (!useMap()) return null;

  const palette = palettes[scheme];
  const { svg, size, anchorY } = drawMarker(marker);
  return (
    <Marker
      position={position}
      title={name}
      zIndex={MARKER_LAYERS[kind]}
      optimized={false}
      icon={{
        url: `data:image/svg+xml,${encodeURIComponent(svg)}`,
        anchor: new google.maps.Point(size / 2, anchorY),
        labelOrigin: new google.maps.Point(size / 2, -LABEL_GAP_PX),
      }}
      label={
        label
          ? {
              text: label,
              className: classes.label,
              color: palette.text,
              fontFamily: 'var(--mantine-font-family)',
              fontSize: '12px',
              fontWeight: '600',
            }
          : null
      }
      draggable={Boolean(onDragEnd)}
      onClick={onPress}
      onDragEnd={({ latLng }) => latLng && onDragEnd?.(latLng.toJSON())}
    />
  );
}
