// Picks one of a list of options, and closes.

import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createStyles } from '../theme/createStyles';
import { radius } from '../theme/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { ModalSheet, type ModalSheetProps } from './ModalSheet';

interface Props<Value> extends Omit<ModalSheetProps, 'children'> {
  options: readonly { value: Value; label: string; note?: string | null }[];
  value: Value | null | undefined;
  onChoose: (value: Value) => void;
}

export function ChoiceSheet<Value extends string>({
  options,
  value,
  onChoose,
  ...sheet
}: Props<Value>) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ModalSheet {...sheet}>
      <View role="radiogroup" aria-label={sheet.title}>
        {options.map(option => {
          const chosen = option.value === value;
          return (
            <View key={option.value} style={chosen && styles.chosen}>
              <ListRow
                role="radio"
                aria-checked={chosen}
                plain={!chosen}
                title={option.label}
                subtitle={option.note}
                trailing={chosen && <Icon icon={Check} colour="accent" />}
                onPress={() => {
                  onChoose(option.value);
                  sheet.onClose();
                }}
              />
            </View>
          );
        })}
      </View>
      <Button
        label={t('common.cancel')}
        variant="neutral"
        onPress={sheet.onClose}
      />
    </ModalSheet>
  );
}

const useStyles = createStyles(colours => ({
  chosen: { borderRadius: radius.md, backgroundColor: colours.accentTint },
}));
