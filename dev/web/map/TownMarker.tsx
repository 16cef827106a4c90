// One marker of a scene: Leaflet places it and React draws it.

import { divIcon, marker as createMarker, type Map } from 'leaflet';
import { BusFront } from 'lucide-react';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { createGlider } from '@shiftline/shared/look/glider';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import { MARKER_LAYERS } from '@shiftline/shared/look/markerDrawing';
import { prefersReducedMotion } from '../appearance';

const ROOM_FOR_LABEL_PX = 125;
/** Leaflet stacks markers by their distance from the top, plus an offset. */
const LAYER_OFFSET_PX = 1000;

interface Props extends SceneMarker {
  map: Map;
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
  const [container] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({ html: container, className: '', iconSize: [0, 0] }),
      zIndexOffset: MARKER_LAYERS[kind] * LAYER_OFFSET_PX,
      keyboard: false,
      autoPan: true,
    })
  );
  const [moveTo] = useState(() =>
    createGlider({ lat, lng }, point => marker.setLatLng(point))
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

  useEffect(
    () => moveTo({ lat, lng }, kind === 'bus' && !prefersReducedMotion()),
    [moveTo, kind, lat, lng]
  );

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
    container
  );
}
