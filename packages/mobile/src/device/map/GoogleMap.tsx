// Draws a scene on Google's map. It never shows or reads the phone's location.

import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Polyline, type Region } from 'react-native-maps';
import { MAP_COLOURS } from '@shiftline/shared/look/mapColours';
import type { MapScene } from '@shiftline/shared/look/mapScene';
import type { Point } from '@shiftline/shared/rules/geo';
import { coordinateOf, pointAt, regionAround } from './coordinates';
import { GoogleMarker } from './GoogleMarker';
import { GOOGLE_STYLES } from './googleStyles';
import { useFitToFocus } from './useFitToFocus';

const isNearRightEdge = ({ lng }: Point, region: Region | undefined) =>
  region !== undefined && lng > region.longitude + region.longitudeDelta / 6;

export function GoogleMap({
  scheme,
  lines,
  markers,
  focus,
  covered = { top: 0, bottom: 0 },
  still = false,
  onUserPan,
  onPress,
}: MapScene) {
  const map = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [height, setHeight] = useState(0);
  const [firstRegion] = useState(() =>
    focus?.length ? regionAround(focus) : undefined
  );
  const [region, setRegion] = useState(firstRegion);
  useFitToFocus(
    map,
    focus,
    isReady ? height - covered.top - covered.bottom : 0
  );

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: MAP_COLOURS[scheme].land },
        still && styles.untouchable,
      ]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <MapView
        ref={map}
        provider="google"
        style={styles.fill}
        initialRegion={firstRegion}
        customMapStyle={GOOGLE_STYLES[scheme]}
        // Android reads this only once, so our style alone makes the map dark.
        userInterfaceStyle="light"
        // It also keeps Google's logo in view, as Google's terms require.
        mapPadding={isReady ? { ...covered, left: 0, right: 0 } : undefined}
        paddingAdjustmentBehavior="never"
        scrollEnabled={!still}
        zoomEnabled={!still}
        // A bus's heading is drawn for north at the top.
        rotateEnabled={false}
        pitchEnabled={false}
        showsIndoors={false}
        showsMyLocationButton={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setIsReady(true)}
        onRegionChangeStart={(_region, { isGesture }) => {
          if (isGesture) onUserPan?.();
        }}
        onRegionChangeComplete={shown => setRegion(shown)}
        onPress={({ nativeEvent: { action, coordinate } }) => {
          if (action !== 'marker-press') onPress?.(pointAt(coordinate));
        }}
      >
        {lines.map(({ id, points, colour }) => (
          <Polyline
            key={id}
            coordinates={points.map(coordinateOf)}
            strokeColor={colour}
            strokeWidth={5}
          />
        ))}
        {markers.map(marker => (
          <GoogleMarker
            key={`${marker.kind} ${marker.id}`}
            marker={marker}
            labelOnLeft={isNearRightEdge(marker.point, region)}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  untouchable: { pointerEvents: 'none' },
});
