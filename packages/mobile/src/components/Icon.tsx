// A decorative Lucide icon in a colour of the theme.

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import type { ColourName } from '../theme/theme';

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
