// Whether the phone is too short for a screen's roomier layout.

import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../components/Text';

const SHORT_BELOW = 720;
const CRAMPED_BELOW = 460;

export const useIsShortScreen = (): boolean =>
  useWindowDimensions().height < SHORT_BELOW;

/** Text is so large for the phone that a tall footer would leave a few lines. */
export const useIsCramped = (): boolean =>
  useWindowDimensions().height / useTextScale() < CRAMPED_BELOW;
