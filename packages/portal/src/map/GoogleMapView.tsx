// Draws a scene on Google's map, or says why there is no map.

import { systemApi } from '@shiftline/shared/contracts/system';
import { boundsOf, focusKey } from '@shiftline/shared/look/mapFocus';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import { APIProvider, Map, Polyline, useMap } from '@vis.gl/react-google-maps';
import { MapPinOff } from 'lucide-react';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { EmptyState } from '../components/EmptyState';
import { useApiQuery } from '../hooks/queries/api';
import { GoogleMarker } from './GoogleMarker';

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

export function GoogleMapView(scene: MapScene) {
  const { data, error } = useApiQuery(systemApi.mapsKey, undefined);
  const [failed, setFailed] = useState(false);
  // The provider loads Google's script again whenever this changes.
  const onError = useCallback(() => setFailed(true), []);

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
