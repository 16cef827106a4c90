// A decorative Lucide icon in a theme colour, alone or on a tinted tile.

import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { tones, type ColourName, type Tone } from '../theme/theme';

interface Props {
  icon: LucideIcon;
  size?: number;
  colour?: ColourName;
}

export function Icon({ icon: Glyph, size = 20, colour = 'text' }: Props) {
  const { colours } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colours[colour]} />
    </View>
  );
}

interface IconTileProps {
  icon: LucideIcon;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = 'neutral', size = 40 }: IconTileProps) {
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
