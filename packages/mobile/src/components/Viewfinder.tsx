// The square to aim with. Its surround dims the camera's picture, so that text
// stays readable over a bright scene.

import { ActivityIndicator, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { createStyles } from '../theme/createStyles';

const SURROUND = 1000;
const CORNERS =
  'M1 22V11A10 10 0 0 1 11 1H22 M78 1H89A10 10 0 0 1 99 11V22 M99 78V89A10 10 0 0 1 89 99H78 M22 99H11A10 10 0 0 1 1 89V78';

export function Viewfinder({ busy }: { busy: boolean }) {
  const styles = useStyles();
  const { colours } = useTheme();
  const { width, height } = useWindowDimensions();
  const size = Math.round(Math.min(width * 0.68, height * 0.32));

  return (
    <View aria-hidden style={styles.window}>
      <View
        style={[styles.surround, { borderRadius: SURROUND + size * 0.11 }]}
      />
      <View>
        <Svg width={size} height={size} viewBox="0 0 100 100">
          <Path
            d={CORNERS}
            fill="none"
            stroke={colours.onFill}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
      {busy && (
        <ActivityIndicator
          size="large"
          color={colours.onFill}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(colours => ({
  window: {
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  surround: {
    position: 'absolute',
    inset: -SURROUND,
    borderWidth: SURROUND,
    borderColor: colours.scrim,
    overflow: 'hidden',
  },
  spinner: {
    position: 'absolute',
    width: 72,
    height: 72,
    borderRadius: 36,
    backgroundColor: colours.scrim,
  },
}));
