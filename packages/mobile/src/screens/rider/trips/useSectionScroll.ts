// Links tabs to a list's sections: a tab scrolls, and scrolling selects a tab.

import { useRef, useState } from 'react';
import type {
  LayoutChangeEvent,
  NativeScrollEvent,
  NativeSyntheticEvent,
  ScrollView,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

const JUMP_DURATION_MS = 700;
/** A section counts as current a little before it reaches the top. */
const TOP_MARGIN = 40;

export function useSectionScroll(keys: string[]) {
  const reducedMotion = useReducedMotion();
  const ref = useRef<ScrollView>(null);
  const heights = useRef(new Map<string, number>());
  const jumpedAt = useRef(0);
  const awaitsLayout = useRef(false);
  const [current, setCurrent] = useState<string>();

  const topOf = (key: string) =>
    keys
      .slice(0, keys.indexOf(key))
      .reduce((top, above) => top + (heights.current.get(above) ?? 0), 0);

  const isJumping = () => Date.now() - jumpedAt.current < JUMP_DURATION_MS;

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    // The last sections can't reach the top, yet stay chosen after a jump.
    if (isJumping()) return;
    awaitsLayout.current = false;
    const offset = nativeEvent.contentOffset.y + TOP_MARGIN;
    setCurrent(keys.filter(key => topOf(key) <= offset).at(-1));
  }

  return {
    current: keys.find(key => key === current) ?? keys[0],
    scroll: { ref, onScroll },
    measure(key: string, { nativeEvent: { layout } }: LayoutChangeEvent) {
      heights.current.set(key, layout.height);
      if (awaitsLayout.current) jumpedAt.current = Date.now();
      awaitsLayout.current = false;
      if (current && isJumping())
        ref.current?.scrollTo({ y: topOf(current), animated: false });
    },
    /** Keeps the current section in view while they all change height. */
    hold() {
      jumpedAt.current = Date.now();
    },
    /** A list that `isNew` on screen may take a while to be measured. */
    jumpTo(key: string, isNew = false) {
      awaitsLayout.current = isNew;
      jumpedAt.current = Date.now();
      setCurrent(key);
      ref.current?.scrollTo({ y: topOf(key), animated: !reducedMotion });
    },
  };
}
