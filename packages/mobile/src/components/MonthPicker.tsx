// Steps through months, or picks one of the last twelve.

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { addMonths } from '@shiftline/shared/rules/time';
import { monthText } from '../helpers/words';
import { space } from '../theme/theme';
import { Card } from './Card';
import { ChoiceSheet } from './ChoiceSheet';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  /** YYYY-MM, like the others. */
  value: string;
  latest: string;
  onChange: (month: string) => void;
}

export function MonthPicker({ value, latest, onChange }: Props) {
  const { t } = useTranslation();
  const [choosing, setChoosing] = useState(false);
  const year = Array.from({ length: 12 }, (_, back) =>
    addMonths(latest, -back)
  );

  return (
    <Card padded={false} style={styles.bar}>
      <IconButton
        icon={ChevronLeft}
        label={t('history.earlier')}
        onPress={() => onChange(addMonths(value, -1))}
      />
      <Touchable
        accessibilityHint={t('history.chooseMonth')}
        onPress={() => setChoosing(true)}
        style={styles.month}
      >
        <Text variant="strong" centred>
          {monthText(value)}
        </Text>
      </Touchable>
      <IconButton
        icon={ChevronRight}
        label={t('history.later')}
        disabled={value >= latest}
        onPress={() => onChange(addMonths(value, 1))}
      />
      <ChoiceSheet
        visible={choosing}
        title={t('history.chooseMonth')}
        options={year.map(month => ({ value: month, label: monthText(month) }))}
        value={value}
        onChoose={onChange}
        onClose={() => setChoosing(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.xs,
  },
  month: { flex: 1, paddingVertical: space.md },
});
