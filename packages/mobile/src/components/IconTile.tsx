// An icon on a tinted, rounded square.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { tones, type Tone } from '../theme/theme';
import { Icon } from './Icon';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: Props) {
  const { colours } = useTheme();
  const { foreground, background } = tones[tone];
  const shape = { width: size, height: size, borderRadius: size * 0.3 };
  return (
    <View
      style={[styles.tile, shape, { backgroundColor: colours[background] }]}
    >
      <Icon
        icon={icon}
        size={size / 2}
        colour={tone === 'neutral' ? 'text' : foreground}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
