// Draws a scene on Google's map, or says why there is no map.

import classes from './GoogleMapView.module.css';
import { useReducedMotion } from '@mantine/hooks';
import { systemApi } from '@shiftline/shared/contracts/system';
import { createGlider } from '@shiftline/shared/look/glider';
import { boundsOf, focusKey } from '@shiftline/shared/look/mapFocus';
import type { MapScene, SceneMarker } from '@shiftline/shared/look/mapScene';
import {
  drawMarker,
  MARKER_LAYERS,
} from '@shiftline/shared/look/markerDrawing';
import { palettes, type ColourScheme } from '@shiftline/shared/look/tokens';
import type { Point } from '@shiftline/shared/rules/geo';
import {
  APIProvider,
  Map,
  Polyline,
  useMap,
  useMarkerRef,
  Marker,
} from '@vis.gl/react-google-maps';
import { MapPinOff } from 'lucide-react';
import {
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { EmptyState } from '../components/EmptyState';
import { useApiQuery } from '../hooks/queries/api';

const PADDING_PX = 48;

/** Fits the map to the focus points whenever their values change. */
function GoogleCamera({ focus }: Pick<MapScene, 'focus'>) {
  const map = useMap();
  const fitFocus = useEffectEvent(() => {
    if (focus?.length) map?.fitBounds(boundsOf(focus), PADDING_PX);
  });
  const key = focusKey(focus);
  useEffect(() => fitFocus(), [map, key]);
  return null;
}

const LIBRARIES = ['marker'];
const WHOLE_WORLD = { defaultCenter: { lat: 30, lng: 10 }, defaultZoom: 2 };

/** Google calls this global once for a page, and the library doesn't listen. */
const keyRefusal = new Promise<void>(resolve => {
  Object.assign(window, { gm_authFailure: resolve });
});

export function GoogleMapView(scene: MapScene) {
  const { data, error } = useApiQuery(systemApi.mapsKey, undefined);
  const [failed, setFailed] = useState(false);
  // The provider loads Google's script again whenever this changes.
  const onError = useCallback(() => setFailed(true), []);
  const [isRefused, setIsRefused] = useState(false);
  useEffect(() => void keyRefusal.then(() => setIsRefused(true)), []);

  if (isRefused) {
    return (
      <EmptyState
        icon={MapPinOff}
        tone="neutral"
        title="Google refused the map’s key"
      >
        Everything else works without it. Ask whoever runs your server to check
        the key’s billing, and that it allows {location.host}.
      </EmptyState>
    );
  }
  if (failed || (error && !data)) {
    return (
      <EmptyState icon={MapPinOff} tone="neutral" title="The map didn’t load">
        Everything else works without it. Reload the page to try again.
      </EmptyState>
    );
  }
  if (!data) return null;
  if (!data.key) {
    return (
      <EmptyState icon={MapPinOff} tone="neutral" title="No map is set up">
        Everything else works without it. To see one, ask whoever runs your
        server to add a Google Maps key.
      </EmptyState>
    );
  }

  return (
    <APIProvider apiKey={data.key} libraries={LIBRARIES} onError={onError}>
      <Map
        {...WHOLE_WORLD}
        colorScheme={scene.scheme === 'dark' ? 'DARK' : 'LIGHT'}
        disableDefaultUI
        clickableIcons={false}
        zoomControl={!scene.still}
        keyboardShortcuts={!scene.still}
        gestureHandling={scene.still ? 'none' : 'greedy'}
        onDragstart={scene.onUserPan}
        onClick={({ detail }) =>
          detail.latLng && scene.onPress?.(detail.latLng)
        }
      >
        {scene.lines.map(({ id, points, colour }) => (
          <Polyline
            key={id}
            path={points}
            strokeColor={colour}
            strokeWeight={5}
            clickable={false}
          />
        ))}
        {scene.markers.map(marker => (
          <GoogleMarker key={marker.id} marker={marker} scheme={scene.scheme} />
        ))}
        <GoogleCamera focus={scene.focus} />
      </Map>
    </APIProvider>
  );
}

/** Moves the marker itself: a render would set its icon and label again. */
function useGlide(marker: google.maps.Marker | null, { lat, lng }: Point) {
  const animated = !useReducedMotion();
  const moveTo = useRef<ReturnType<typeof createGlider>>(null);
  const place = useEffectEvent(() => {
    const show = (point: Point) => marker?.setPosition(point);
    show({ lat, lng });
    moveTo.current = marker && createGlider({ lat, lng }, show);
  });
  useEffect(() => place(), [marker]);
  useEffect(
    () => moveTo.current?.({ lat, lng }, animated),
    [marker, lat, lng, animated]
  );
}

const LABEL_GAP_PX = 12;

interface GoogleMarkerProps {
  marker: SceneMarker;
  scheme: ColourScheme;
}

/** A classic marker: the advanced kind needs a map id from the Cloud console. */
function GoogleMarker({ marker, scheme }: GoogleMarkerProps) {
  const { kind, point, name, label, onPress, onDragEnd } = marker;
  const [ref, drawn] = useMarkerRef();
  const glides = kind === 'bus';
  useGlide(glides ? drawn : null, point);
  // `google` exists only once the map does.
  if (!useMap()) return null;

  const palette = palettes[scheme];
  const { svg, size, anchorY } = drawMarker(marker);
  return (
    <Marker
      ref={ref}
      {...(!glides && { position: point })}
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
