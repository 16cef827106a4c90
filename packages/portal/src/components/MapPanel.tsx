// A card with a map, drawn by the component that the entry point passes to App.

import classes from './MapPanel.module.css';
import { Paper } from '@mantine/core';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import { createContext, use, type ComponentType } from 'react';
import { useColourScheme } from '../theme/usePalette';

/** Draws a scene, filling its parent. */
export type MapView = ComponentType<MapScene>;

export const MapViewContext = createContext<MapView | null>(null);

interface MapPanelProps extends Omit<MapScene, 'scheme'> {
  label: string;
}

export function MapPanel({ label, ...scene }: MapPanelProps) {
  const MapView = use(MapViewContext);
  if (!MapView) throw new Error('MapPanel needs <App map> above it');
  const scheme = useColourScheme();
  return (
    <Paper
      component="section"
      aria-label={label}
      className={classes.panel}
      mih={320}
      data-no-print
    >
      <div className={classes.canvas}>
        <MapView {...scene} scheme={scheme} />
      </div>
    </Paper>
  );
}
