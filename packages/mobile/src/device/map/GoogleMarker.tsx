// A stop, pin or bus on Google's map, with its label in a pill beside it.

import { useEffect, useRef, useState, type RefObject } from 'react';
import { View } from 'react-native';
import { Marker, type MapMarker } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';
import { createGlider } from '@shiftline/shared/look/glider';
import type { SceneMarker } from '@shiftline/shared/look/mapScene';
import {
  drawMarker,
  MARKER_LAYERS,
} from '@shiftline/shared/look/markerDrawing';
import { Text } from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { createStyles } from '../../theme/createStyles';
import { flexRow, heights, radius, space } from '../../theme/theme';
import { coordinateOf, pointAt } from './coordinates';

const DRAWN_WITHIN_MS = 300;

interface Props {
  marker: SceneMarker;
  labelOnLeft: boolean;
}

/** The library's own marker animation jumps on iOS. */
function useShownPoint({ kind, point }: SceneMarker) {
  const glides = !useReducedMotion() && kind === 'bus';
  const [shown, setShown] = useState(point);
  const [moveTo] = useState(() => createGlider(point, setShown));
  const { lat, lng } = point;
  useEffect(() => moveTo({ lat, lng }, glides), [moveTo, lat, lng, glides]);
  return shown;
}

/**
 * Google Maps shows a snapshot of the marker's view. Taking one on every frame
 * drains the battery, so it is taken only just after the marker changes.
 */
function useIsRedrawing(
  native: RefObject<MapMarker | null>,
  drawingKey: string
) {
  const [drawnKey, setDrawnKey] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => {
      // Android misses a change that leaves the layout as it was.
      native.current?.redraw();
      setDrawnKey(drawingKey);
    }, DRAWN_WITHIN_MS);
    return () => clearTimeout(timer);
  }, [native, drawingKey]);
  return drawnKey !== drawingKey;
}

export function GoogleMarker({ marker, labelOnLeft }: Props) {
  const { kind, name, label, onPress, onDragEnd } = marker;
  const { scheme } = useTheme();
  const styles = useStyles();
  const native = useRef<MapMarker>(null);
  const point = useShownPoint(marker);

  const { svg, size, anchorY } = drawMarker(marker);
  const target = Math.max(size, heights.compact);
  const padding = (target - size) / 2;
  const [width, setWidth] = useState(target);
  const fromEdge = target / 2 / width;
  const isFlipped = labelOnLeft && Boolean(label);
  const drawingKey = [svg, label, scheme, isFlipped, width].join();
  const isRedrawing = useIsRedrawing(native, drawingKey);

  return (
    <Marker
      ref={native}
      coordinate={coordinateOf(point)}
      anchor={{
        x: isFlipped ? 1 - fromEdge : fromEdge,
        y: (padding + anchorY) / target,
      }}
      zIndex={MARKER_LAYERS[kind]}
      // Screen readers speak it, and a tap shows it.
      title={name}
      tracksViewChanges={isRedrawing}
      draggable={Boolean(onDragEnd)}
      onDragEnd={({ nativeEvent }) =>
        onDragEnd?.(pointAt(nativeEvent.coordinate))
      }
      onPress={() => {
        if (onPress || label) native.current?.hideCallout();
        onPress?.();
      }}
    >
      <View
        collapsable={false}
        style={[styles.row, isFlipped && styles.flipped]}
        onLayout={({ nativeEvent }) =>
          setWidth(Math.max(nativeEvent.layout.width, target))
        }
      >
        <View style={{ padding }}>
          <SvgXml xml={svg} />
        </View>
        {label ? (
          <View style={[styles.pill, kind === 'pin' && styles.besideHead]}>
            <Text
              variant="caption"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
            >
              {label}
            </Text>
          </View>
        ) : null}
      </View>
    </Marker>
  );
}

const useStyles = createStyles(colours => ({
  row: flexRow,
  flipped: { flexDirection: 'row-reverse' },
  pill: {
    maxWidth: 170,
    paddingHorizontal: space.md,
    paddingVertical: 5,
    borderWidth: 1,
    borderRadius: radius.xl,
    borderColor: colours.line,
    backgroundColor: colours.card,
  },
  besideHead: { marginBottom: space.md },
}));
