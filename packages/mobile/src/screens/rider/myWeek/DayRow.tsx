// One day of My week: a tick, its shift and both legs.

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DayPlan } from '@shiftline/shared/rules/weekPlan';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { dateText, dotJoin } from '../../../helpers/text';
import { useFormat } from '../../../hooks/useFormat';
import { flexRow, space, wrappingRow } from '../../../theme/theme';
import { DayHeading } from '../DayHeading';
import type { DayNote } from './useDayNotes';

interface Props {
  day: DayPlan;
  notes: DayNote[];
  disabled: boolean;
  onToggle: () => void;
  onOpen: () => void;
}

export function DayRow({ day, notes, disabled, onToggle, onOpen }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { date, ticked } = day;
  const shift = ticked ? day.pattern?.shift : undefined;
  const spoken = notes.map(({ text, direction }) =>
    direction
      ? t('week.spoken.leg', { text, direction: format.direction(direction) })
      : text
  );

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={ticked}
        aria-label={format.day(date)}
        disabled={disabled}
        onPress={onToggle}
        style={styles.tick}
      >
        <Icon
          size={24}
          icon={ticked ? CircleCheck : Circle}
          colour={ticked ? 'accent' : 'muted'}
        />
      </Touchable>
      <Touchable
        aria-label={t('week.spoken.day', {
          day: format.day(date),
          legs: dotJoin(shift?.name, ...spoken),
        })}
        disabled={disabled}
        onPress={onOpen}
        style={styles.body}
      >
        <View style={styles.lines}>
          <DayHeading day={dateText(date, 'shortDay')} shift={shift} />
          <DayNotes notes={notes} />
        </View>
        <Icon icon={ChevronRight} size={18} colour="faint" />
      </Touchable>
    </View>
  );
}

export function DayNotes({ notes }: { notes: DayNote[] }) {
  return (
    <View style={styles.notes}>
      {notes.map(({ text, icon, colour }, index) => (
        <View key={index} style={styles.note}>
          <Icon icon={icon} size={15} colour={colour} />
          <Text variant="secondary" colour={colour} style={styles.text}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  tick: {
    justifyContent: 'center',
    paddingLeft: space.lg,
    paddingRight: space.md,
  },
  body: { flex: 1, ...flexRow, paddingRight: space.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 2 },
  notes: { ...wrappingRow, columnGap: space.md, rowGap: 2 },
  note: { ...flexRow, gap: space.xs, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
