// A route's stops on a vertical line, filled in up to the bus.

import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { flexRow, heights, radius, space } from '../theme/theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface TimelineStop {
  id: string;
  name: string;
  note?: string | null;
  /** A time or a count, at the end of the row. */
  value?: string;
  passed?: boolean;
  highlighted?: boolean;
  /** Makes the row a radio button, checked when highlighted. */
  onPress?: () => void;
}

export function StopTimeline({ stops }: { stops: TimelineStop[] }) {
  return (
    <View>
      {stops.map((stop, index) => (
        <TimelineRow
          key={stop.id}
          stop={stop}
          previous={stops[index - 1]}
          isLast={index === stops.length - 1}
        />
      ))}
    </View>
  );
}

interface RowProps {
  stop: TimelineStop;
  previous: TimelineStop | undefined;
  isLast: boolean;
}

function TimelineRow({ stop, previous, isLast }: RowProps) {
  const styles = useStyles();
  const { name, note, value, passed, highlighted = false, onPress } = stop;
  const colour = passed && !highlighted ? 'muted' : 'text';
  const lineAfter = (from: TimelineStop) =>
    from.passed ? styles.travelled : styles.ahead;
  const Row = onPress ? Touchable : View;

  return (
    <Row
      {...(onPress && { onPress, role: 'radio', 'aria-checked': highlighted })}
      style={[
        styles.row,
        onPress && styles.tappable,
        highlighted && styles.highlighted,
      ]}
    >
      <View style={styles.rail}>
        <View style={[styles.line, previous && lineAfter(previous)]} />
        <View
          style={[
            styles.ring,
            passed && styles.passedRing,
            highlighted && styles.highlightedRing,
          ]}
        />
        <View style={[styles.line, !isLast && lineAfter(stop)]} />
      </View>
      <View style={styles.text}>
        <Text variant={highlighted ? 'strong' : 'body'} colour={colour}>
          {name}
        </Text>
        {note ? <Text variant="secondary">{note}</Text> : null}
      </View>
      <Text variant="strong" colour={colour} tabular>
        {value}
      </Text>
    </Row>
  );
}

const useStyles = createStyles(colours => ({
  row: {
    ...flexRow,
    gap: space.md,
    paddingHorizontal: 10,
    borderRadius: radius.md,
  },
  tappable: { minHeight: heights.compact },
  highlighted: { backgroundColor: colours.accentTint },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  line: { flex: 1, width: 2 },
  ahead: { backgroundColor: colours.faint, opacity: 0.4 },
  travelled: { backgroundColor: colours.accent },
  ring: {
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 3,
    borderColor: colours.faint,
    backgroundColor: colours.card,
  },
  passedRing: { borderColor: colours.accent, backgroundColor: colours.accent },
  highlightedRing: { borderWidth: 4, borderColor: colours.accent },
  text: { flex: 1, paddingVertical: space.sm },
}));
