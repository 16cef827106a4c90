// The map adapter, against the map library's props and events.

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import MapView, { commands, Marker, Polyline } from 'react-native-maps';
import * as reanimated from 'react-native-reanimated';
import { SvgXml } from 'react-native-svg';
import { GoogleMap } from '../../src/device/map/GoogleMap';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const commands = {
    fitToCoordinates: jest.fn(),
    redraw: jest.fn(),
    hideCallout: jest.fn(),
  };
  const nativeView = () =>
    function NativeView({ ref, children }) {
      useImperativeHandle(ref, () => commands);
      return children;
    };
  return {
    __esModule: true,
    default: nativeView(),
    Marker: nativeView(),
    Polyline: nativeView(),
    commands,
  };
});

const west = { lat: 52.5, lng: 13.3 };
const east = { lat: 52.6, lng: 13.5 };
const bus = {
  id: 'bus',
  kind: 'bus',
  point: west,
  colour: '#0761E0',
  name: 'Bus',
};
const pin = {
  ...bus,
  id: 'pin',
  kind: 'pin',
  name: 'Mill Lane',
  label: 'Your stop',
};

const mapOf = (scene = {}) => (
  <GoogleMap
    scheme="light"
    lines={[]}
    markers={[]}
    focus={[west, east]}
    {...scene}
  />
);
const propsOf = (type: unknown) => screen.UNSAFE_getByType(type).props;
const layOut = (view: unknown, layout: object) =>
  fireEvent(view, 'layout', { nativeEvent: { layout } });
const pass = (ms: number) => act(() => jest.advanceTimersByTime(ms));
const at = (fields = {}) => ({
  nativeEvent: { coordinate: { latitude: 1, longitude: 2 }, ...fields },
});

function show(scene = {}) {
  render(mapOf(scene));
  layOut(screen.root, { height: 700 });
  act(() => propsOf(MapView).onMapReady());
}

afterEach(() => {
  jest.clearAllMocks();
  reanimated.useReducedMotion.mockReturnValue(false);
});

test('it draws the line on Google’s map in each scheme, without the phone’s location', () => {
  show({ lines: [{ id: 'route', points: [west], colour: '#0761E0' }] });
  const light = propsOf(MapView);
  expect(light.provider).toBe('google');
  expect(light.showsUserLocation).toBeFalsy();
  expect(propsOf(Polyline).coordinates).toEqual([
    { latitude: 52.5, longitude: 13.3 },
  ]);

  screen.rerender(mapOf({ scheme: 'dark' }));
  expect(propsOf(MapView).customMapStyle).not.toEqual(light.customMapStyle);
});

test('the camera waits for a ready map with room, then follows new values only', () => {
  const fits = commands.fitToCoordinates.mock;
  const covered = { top: 90, bottom: 400 };
  render(mapOf({ covered }));
  layOut(screen.root, { height: 700 });
  layOut(screen.root, { height: 480 });
  act(() => propsOf(MapView).onMapReady());
  pass(1000);
  expect(fits.calls).toHaveLength(0);

  layOut(screen.root, { height: 700 });
  pass(1000);
  for (const focus of [[{ ...west }, { ...east }], null, [east]]) {
    screen.rerender(mapOf({ covered, focus }));
    pass(1000);
  }
  expect(fits.calls.map(([, { animated }]) => animated)).toEqual([false, true]);

  const [low, high] = fits.calls[1][0];
  expect(high.latitude - low.latitude).toBeCloseTo(0.004, 6);
});

test('the camera moves only after the frame that pads the map', () => {
  const covered = { top: 90, bottom: 400 };
  show({ covered });
  expect(propsOf(MapView).mapPadding).toMatchObject(covered);
  pass(17);
  expect(commands.fitToCoordinates).not.toHaveBeenCalled();
  pass(1000);
  expect(commands.fitToCoordinates).toHaveBeenCalledTimes(1);
});

test('only the user’s own gesture counts as a pan', () => {
  const onUserPan = jest.fn();
  show({ onUserPan });
  propsOf(MapView).onRegionChangeStart({}, { isGesture: false });
  propsOf(MapView).onRegionChangeStart({}, { isGesture: true });
  expect(onUserPan).toHaveBeenCalledTimes(1);
});

test('the bus glides and shows its heading, and jumps with reduced motion', () => {
  show({ markers: [bus] });
  screen.rerender(mapOf({ markers: [{ ...bus, point: east, heading: 70 }] }));
  expect(propsOf(SvgXml).xml).toContain('rotate(70 ');
  pass(1000);
  expect(propsOf(Marker).coordinate.longitude).toBeGreaterThan(west.lng);
  expect(propsOf(Marker).coordinate.longitude).toBeLessThan(east.lng);
  pass(2000);
  expect(propsOf(Marker).coordinate.longitude).toBe(east.lng);

  reanimated.useReducedMotion.mockReturnValue(true);
  screen.rerender(mapOf({ markers: [bus] }));
  expect(propsOf(Marker).coordinate.longitude).toBe(west.lng);
});

test('a marker is pictured again when it greys out, and not in between', () => {
  show({ markers: [bus] });
  pass(1000);
  expect(propsOf(Marker).tracksViewChanges).toBe(false);

  screen.rerender(mapOf({ markers: [{ ...bus, colour: '#A9B0BC' }] }));
  expect(propsOf(Marker).tracksViewChanges).toBe(true);
  pass(1000);
  expect(propsOf(Marker).tracksViewChanges).toBe(false);
  expect(commands.redraw).toHaveBeenCalledTimes(2);
});

test('a pin’s tip stays on its point, whichever side its label is on', () => {
  show({ markers: [pin] });
  layOut(screen.getByText('Your stop'), { width: 120 });
  expect(propsOf(Marker).anchor).toEqual({ x: 24 / 120, y: 46 / 48 });

  screen.rerender(mapOf({ markers: [{ ...pin, point: east }] }));
  expect(propsOf(Marker).anchor.x).toBe(96 / 120);
});

test('drags and taps give points, and a tap on a marker is not one on the map', () => {
  const [onPress, onPressPin, onDragEnd] = [jest.fn(), jest.fn(), jest.fn()];
  show({ onPress, markers: [{ ...pin, onPress: onPressPin, onDragEnd }] });
  expect(propsOf(Marker)).toMatchObject({
    draggable: true,
    title: 'Mill Lane',
  });

  propsOf(Marker).onDragEnd(at());
  propsOf(Marker).onPress(at());
  propsOf(MapView).onPress(at({ action: 'marker-press' }));
  propsOf(MapView).onPress(at());
  expect(onDragEnd.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
  expect(onPress.mock.calls).toEqual([[{ lat: 1, lng: 2 }]]);
  expect(onPressPin).toHaveBeenCalledTimes(1);
});

test('a still map lets the page scroll over it', () => {
  show({ still: true });
  expect(screen.root).toHaveStyle({ pointerEvents: 'none' });
});
