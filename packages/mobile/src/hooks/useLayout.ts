// Layout that depends on the screen's size and the user's text size.

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTextScale } from '../components/Text';

const SHORT_BELOW = 720;
const CRAMPED_BELOW = 460;

export const useIsShortScreen = (): boolean =>
  useWindowDimensions().height < SHORT_BELOW;

/** Whether text is so large that a tall footer would hide most content. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().height / useTextScale() < CRAMPED_BELOW;

/** The safe area's bottom inset, or 0 where a tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/**
 * Flex style for text in a wrapping row. Its basis grows with the text size, so
 * whatever is beside large text wraps below it.
 */
export const useTextFlex = (atNormalSize: number) => ({
  flexGrow: 1,
  flexShrink: 1,
  minWidth: 0,
  flexBasis: atNormalSize * useTextScale(),
});
