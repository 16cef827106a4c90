// A choice between a few options, side by side. More go on further lines.

import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { flexRow, heights, radius, space } from '../theme/theme';
import { Icon } from './Icon';
import { Text, TextScaling } from './Text';
import { Touchable } from './Touchable';

const MAX_ON_A_LINE = 4;

interface Props<Value> {
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: Props<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={styles.track}>
      {options.map(option => {
        const chosen = option.value === value;
        const colour = chosen ? 'text' : 'muted';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={[
              styles.target,
              options.length > MAX_ON_A_LINE && styles.third,
            ]}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {option.icon && (
                <Icon icon={option.icon} size={17} colour={colour} />
              )}
              <TextScaling value="limited">
                <Text variant="strong" colour={colour} style={styles.label}>
                  {option.label}
                </Text>
              </TextScaling>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(colours => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.md,
    backgroundColor: colours.inset,
  },
  // By its label's width, so that a long word gets the room that it needs.
  target: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: heights.compact,
    padding: 3,
  },
  third: { minWidth: '33%' },
  segment: {
    flexGrow: 1,
    ...flexRow,
    justifyContent: 'center',
    gap: 6,
    padding: space.xs,
    borderRadius: radius.md - 2,
  },
  chosen: {
    backgroundColor: colours.raised,
    boxShadow: `0 1px 3px ${colours.shadow}`,
  },
  label: { flexShrink: 1 },
}));
