// A person's initials and name, with details below.

import { View } from 'react-native';
import { useTextFlex } from '../hooks/useLayout';
import { createStyles } from '../theme/createStyles';
import { space } from '../theme/theme';
import { Text } from './Text';

const SIZES = {
  regular: { diameter: 40, variant: 'strong' },
  large: { diameter: 60, variant: 'subheading' },
} as const;

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.trim().split(/\s+/);
  return [first, rest.at(-1) ?? '']
    .map(word => Array.from(word)[0] ?? '')
    .join('')
    .toUpperCase();
}

interface Props {
  name: string;
  lines: string[];
  size?: keyof typeof SIZES;
}

export function Person({ name, lines, size = 'regular' }: Props) {
  const styles = useStyles();
  const textFlex = useTextFlex(170);
  const { diameter, variant } = SIZES[size];
  const shape = {
    width: diameter,
    height: diameter,
    borderRadius: diameter / 2,
  };

  return (
    <View style={styles.person}>
      <View aria-hidden style={[styles.circle, shape]}>
        <Text variant={variant} colour="accent" allowFontScaling={false}>
          {initialsOf(name)}
        </Text>
      </View>
      <View style={textFlex}>
        <Text role="heading" variant={variant}>
          {name}
        </Text>
        {lines.map(line => (
          <Text key={line} variant="secondary">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(colours => ({
  person: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    rowGap: space.sm,
  },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colours.accentTint,
  },
}));
