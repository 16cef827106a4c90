// A person's initials in a circle.

import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { Text } from './Text';

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1) ?? '']
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 40 }: { name: string; size?: number }) {
  const styles = useStyles();
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View aria-hidden style={[styles.circle, shape]}>
      <Text
        variant={size > 44 ? 'subheading' : 'strong'}
        colour="accent"
        allowFontScaling={false}
      >
        {initialsOf(name)}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colours => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accentTint,
  },
}));
