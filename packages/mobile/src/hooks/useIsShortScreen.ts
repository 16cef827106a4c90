// Whether the phone is too short for a screen's roomier layout.

import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 720;

export const useIsShortScreen = (): boolean =>
  useWindowDimensions().height < SHORT_BELOW;
