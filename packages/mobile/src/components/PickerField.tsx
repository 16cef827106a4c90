// A form field that opens a picker in place of the keyboard.

import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { FieldFrame, useFieldStyles, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props extends FieldFrameProps {
  value: string | undefined;
  placeholder: string;
  icon: LucideIcon;
  onPress: () => void;
}

export function PickerField({
  value,
  placeholder,
  icon,
  onPress,
  ...field
}: Props) {
  const frame = useFieldStyles();
  const shown = value || placeholder;
  return (
    <FieldFrame {...field}>
      <Touchable
        aria-label={`${field.label}: ${shown}`}
        onPress={onPress}
        style={[frame.box, Boolean(field.error) && frame.invalid]}
      >
        <Icon icon={icon} size={18} colour="muted" />
        <Text colour={value ? 'text' : 'muted'} style={styles.value}>
          {shown}
        </Text>
        <Icon icon={ChevronDown} size={16} colour="faint" />
      </Touchable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: {
    flex: 1,
    minWidth: 0,
    marginRight: -space.sm,
    paddingVertical: space.sm,
  },
});
