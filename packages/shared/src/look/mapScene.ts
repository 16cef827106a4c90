// The props that every map view takes: lines, markers, focus and handlers.

import type { Point } from '../rules/geo';
import type { ColourScheme } from './tokens';

export interface SceneLine {
  id: string;
  points: Point[];
  colour: string;
}

export interface SceneMarker {
  id: string;
  /** A small ring, a no-entry sign, a teardrop, or a bus that glides along. */
  kind: 'stop' | 'closed' | 'pin' | 'bus';
  point: Point;
  colour: string;
  /** What a screen reader calls it. */
  name: string;
  /** Shown in a pill beside it. */
  label?: string;
  heading?: number | null;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: Point) => void;
}

export interface MapScene {
  scheme: ColourScheme;
  lines: SceneLine[];
  markers: SceneMarker[];
  /**
   * The camera moves to show these whenever their values change. Null leaves
   * it where the user put it.
   */
  focus: Point[] | null;
  /** Pixels at the edges that a header or a sheet covers. */
  covered?: { top: number; bottom: number };
  /** A picture only: it can't be panned or zoomed. */
  still?: boolean;
  onUserPan?: () => void;
  onPress?: (point: Point) => void;
}
