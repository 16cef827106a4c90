// The map component, which the entry point passes to App.

import type { MapScene } from '@shiftline/shared/look/mapScene';
import { createContext, use, type ComponentType } from 'react';

/** Draws a scene, filling its parent. */
export type MapView = ComponentType<MapScene>;

export const MapViewContext = createContext<MapView | null>(null);

export function useMapView(): MapView {
  const view = use(MapViewContext);
  if (!view) throw new Error('useMapView needs <App map> above it');
  return view;
}
