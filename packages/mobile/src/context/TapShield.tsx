// Covers the spot of the last tap for a moment, so that a second tap can't land
// on whatever the first one brought under the finger.

import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { CALL_TIMEOUT_MS } from '@shiftline/shared/client/apiClient';
import { useStore } from '../hooks/useStore';
import { createStore } from '../services/store';

const COVERED_FOR_MS = 450;
/** Wider than a finger strays, and short of the middle of the next row. */
const RADIUS = 32;

interface Tap {
  left: number;
  top: number;
  at: number;
}

const covered = createStore<Tap | null>(null);
let lastTap: Tap | null = null;
let timer: ReturnType<typeof setTimeout> | undefined;

/** For when a tap's result arrives, since that moves things too. */
export function shieldLastTap() {
  if (!lastTap || Date.now() - lastTap.at > CALL_TIMEOUT_MS) return;
  covered.set(lastTap);
  clearTimeout(timer);
  timer = setTimeout(() => covered.set(null), COVERED_FOR_MS);
}

/** A press by keyboard or screen reader has no spot. */
export function shieldTap(event?: GestureResponderEvent) {
  const { pageX: left, pageY: top } = event?.nativeEvent ?? {};
  lastTap = left && top ? { left, top, at: Date.now() } : null;
  shieldLastTap();
}

/** Goes last in the app, and in a modal, which is a window of its own. */
export function TapShield() {
  const tap = useStore(covered);
  if (!tap) return null;
  const { left, top } = tap;
  return <View collapsable={false} style={[styles.shield, { left, top }]} />;
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * RADIUS,
    height: 2 * RADIUS,
    margin: -RADIUS,
  },
});
