// A card with a map, drawn by the map view from MapViewContext.

import { Paper } from '@mantine/core';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import { useMapView } from '../context/MapViewContext';
import { useColourScheme } from '../theme/usePalette';
import classes from './MapPanel.module.css';

interface MapPanelProps extends Omit<MapScene, 'scheme'> {
  label: string;
}

export function MapPanel({ label, ...scene }: MapPanelProps) {
  const MapView = useMapView();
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
