// Stands in for Google Maps on the phone and in the portal: a scene drawn by
// Leaflet over the made-up town.

import {
  latLngBounds,
  map as createMap,
  polyline,
  svg,
  type Map,
} from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { MapScene, SceneLine } from '@shiftline/shared/look/mapScene';
import type { Point } from '@shiftline/shared/rules/geo';
import { pointOf } from '../../town/grid';
import { COLOURS } from './townShapes';
import { prefersReducedMotion } from '../appearance';
import { TownLayer } from './TownLayer';
import { TownMarker } from './TownMarker';
import 'leaflet/dist/leaflet.css';
import '../fonts.css';
import './map.css';

const TOWN_CENTRE = pointOf([7, 15]);
const MARGIN_PX = 44;
const CLOSEST_FOCUS_ZOOM = 15.5;

function TownLine({ map, points, colour }: SceneLine & { map: Map }) {
  const [line] = useState(() =>
    polyline([], { weight: 5, smoothFactor: 0.2, interactive: false })
  );
  useEffect(() => {
    line.addTo(map);
    return () => void line.remove();
  }, [map, line]);
  useEffect(() => {
    line.setLatLngs(points).setStyle({ color: colour });
  }, [line, points, colour]);
  return null;
}

export function TownMap({
  scheme,
  lines,
  markers,
  focus,
  covered,
  still = false,
  onUserPan,
  onPress,
}: MapScene) {
  const container = useRef<HTMLDivElement>(null);
  const framedAtSize = useRef('');
  const [map, setMap] = useState<Map | null>(null);
  const [size, setSize] = useState('');

  const panned = useEffectEvent(() => onUserPan?.());
  const pressed = useEffectEvent(({ lat, lng }: Point) =>
    onPress?.({ lat, lng })
  );
  const frame = useEffectEvent(() => {
    if (!map || !size || !focus?.length) return;
    const { top = 0, bottom = 0 } = covered ?? {};
    const margin = Math.min(MARGIN_PX, (map.getSize().y - top - bottom) / 5);
    if (margin <= 0) return;
    const animate = framedAtSize.current === size && !prefersReducedMotion();
    framedAtSize.current = size;
    map.flyToBounds(latLngBounds(focus), {
      // A pin stands above its point.
      paddingTopLeft: [MARGIN_PX, top + margin * 1.25],
      paddingBottomRight: [MARGIN_PX, bottom + margin * 0.75],
      maxZoom: CLOSEST_FOCUS_ZOOM,
      duration: 0.7,
      animate,
    });
  });

  useEffect(() => {
    if (!container.current) return;
    const created = createMap(container.current, {
      center: TOWN_CENTRE,
      zoom: 12,
      maxZoom: 18,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      fadeAnimation: false,
      // Its timer outlives a map that is removed in mid-zoom.
      zoomAnimation: false,
      trackResize: false,
      renderer: svg({ padding: 1 }),
      ...(still && {
        dragging: false,
        scrollWheelZoom: false,
        doubleClickZoom: false,
        touchZoom: false,
        boxZoom: false,
        keyboard: false,
      }),
    })
      .on('dragstart', () => panned())
      .on('click', ({ latlng }) => pressed(latlng));
    const observer = new ResizeObserver(() => {
      const { clientWidth, clientHeight } = created.getContainer();
      // A covered screen has no size, which would break flyToBounds.
      if (!clientWidth || !clientHeight) return setSize('');
      created.invalidateSize();
      setSize(`${clientWidth}x${clientHeight}`);
    });
    observer.observe(container.current);
    setMap(created);
    return () => {
      observer.disconnect();
      created.remove();
    };
  }, [still]);

  const framing = JSON.stringify([
    focus?.map(({ lat, lng }) => [lat, lng]),
    covered,
  ]);
  useEffect(() => frame(), [map, size, framing]);

  const shown = Boolean(size);
  useEffect(() => {
    if (!map || !shown) return;
    const town = new TownLayer(scheme).addTo(map);
    return () => void town.remove();
  }, [map, shown, scheme]);

  return (
    <div
      className="town-map"
      data-scheme={scheme}
      onWheel={still ? undefined : onUserPan}
    >
      <div
        ref={container}
        role="group"
        aria-label="Map"
        style={{ background: COLOURS[scheme].land }}
      />
      {map && lines.map(line => <TownLine key={line.id} map={map} {...line} />)}
      {map &&
        markers.map(marker => (
          <TownMarker
            key={`${marker.kind} ${marker.id}`}
            map={map}
            {...marker}
          />
        ))}
    </div>
  );
}
