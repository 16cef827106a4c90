// One marker of a scene: Leaflet places it and React draws it.

import {
  divIcon,
  marker as createMarker,
  type Map,
  type Marker,
} from 'leaflet';
import { BusFront } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import type { Point } from '@shiftline/shared/rules/geo';
import { prefersStillness } from './prefersStillness';

const GLIDE_MS = 2500;
const ROOM_FOR_LABEL_PX = 125;
const STACKING = { stop: 0, pin: 1000, bus: 2000 };

interface Props extends SceneMarker {
  map: Map;
}

function glide(marker: Marker, to: Point) {
  const from = marker.getLatLng();
  const began = performance.now();
  let frame = requestAnimationFrame(function step() {
    const share = Math.min((performance.now() - began) / GLIDE_MS, 1);
    const eased = share * (2 - share);
    marker.setLatLng([
      from.lat + (to.lat - from.lat) * eased,
      from.lng + (to.lng - from.lng) * eased,
    ]);
    if (share < 1) frame = requestAnimationFrame(step);
  });
  return () => cancelAnimationFrame(frame);
}

export function TownMarker({
  map,
  kind,
  point: { lat, lng },
  colour,
  name,
  label,
  heading,
  onPress,
  onDragEnd,
}: Props) {
  const [holder] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({ html: holder, className: '', iconSize: [0, 0] }),
      zIndexOffset: STACKING[kind],
      keyboard: false,
      autoPan: true,
    })
  );
  const [nearEdge, setNearEdge] = useState(false);
  const draggable = Boolean(onDragEnd);
  const pressed = useEffectEvent(() => onPress?.());
  const dropped = useEffectEvent(() => {
    const place = marker.getLatLng();
    onDragEnd?.({ lat: place.lat, lng: place.lng });
  });

  useEffect(() => {
    const handlers = { click: () => pressed(), dragend: () => dropped() };
    marker.addTo(map).on(handlers);
    return () => void marker.off(handlers).remove();
  }, [map, marker]);

  useEffect(() => {
    marker.dragging?.[draggable ? 'enable' : 'disable']();
  }, [map, marker, draggable]);

  useEffect(() => {
    if (marker.getLatLng().equals([lat, lng])) return;
    if (kind === 'bus' && !prefersStillness())
      return glide(marker, { lat, lng });
    marker.setLatLng([lat, lng]);
  }, [marker, kind, lat, lng]);

  useEffect(() => {
    const check = () =>
      setNearEdge(
        map.getSize().x - map.latLngToContainerPoint([lat, lng]).x <
          ROOM_FOR_LABEL_PX
      );
    check();
    map.on('moveend', check);
    return () => void map.off('moveend', check);
  }, [map, lat, lng]);

  return createPortal(
    <div
      className={`town-marker town-${kind}`}
      style={{ color: colour }}
      role={onPress ? 'button' : 'img'}
      tabIndex={onPress && 0}
      aria-label={name}
      data-point={`${lat},${lng}`}
      onKeyDown={({ key }) => (key === 'Enter' || key === ' ') && onPress?.()}
    >
      {kind === 'pin' && (
        <svg viewBox="0 0 36 48" aria-hidden>
          <path d="M18 46C11 36 2 28 2 18a16 16 0 0 1 32 0c0 10-9 18-16 28Z" />
          <circle cx="18" cy="18" r="5.5" />
        </svg>
      )}
      {kind === 'bus' && heading != null && (
        <i style={{ rotate: `${heading}deg` }} />
      )}
      {kind === 'bus' && <BusFront size={19} color="#fff" aria-hidden />}
      {label && <span data-on-left={nearEdge}>{label}</span>}
    </div>,
    holder
  );
}
