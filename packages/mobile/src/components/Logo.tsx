// Shiftline's mark.

import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { themes } from '../theme/theme';

const { accentFill, onFill } = themes.light.colours;

export function Logo() {
  return (
    <View aria-hidden>
      <Svg width={68} height={68} viewBox="0 0 64 64">
        <Rect width={64} height={64} rx={15} fill={accentFill} />
        <Path
          d="M44 18H28a7 7 0 0 0 0 14h8a7 7 0 0 1 0 14H20"
          fill="none"
          stroke={onFill}
          strokeWidth={5}
          strokeLinecap="round"
        />
        <Circle cx={45} cy={18} r={5.5} fill={onFill} />
        <Circle
          cx={19}
          cy={46}
          r={4.5}
          fill={accentFill}
          stroke={onFill}
          strokeWidth={3.5}
        />
      </Svg>
    </View>
  );
}
