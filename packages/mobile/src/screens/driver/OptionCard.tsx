// One of a sheet's few large options.

import type { LucideIcon } from 'lucide-react-native';
import { View, type AccessibilityProps } from 'react-native';
import type { Action } from '../../components/Button';
import { IconTile } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createStyles } from '../../theme/createStyles';
import { flexRow, radius, space, type Tone } from '../../theme/theme';

interface Props extends Action, AccessibilityProps {
  icon: LucideIcon;
  tone: Tone;
  note: string;
}

export function OptionCard({ icon, tone, label, note, ...rest }: Props) {
  const styles = useStyles();
  return (
    <Touchable
      {...rest}
      style={[styles.card, rest['aria-checked'] && styles.chosen]}
    >
      <IconTile icon={icon} tone={tone} />
      <View style={styles.text}>
        <Text variant="subheading">{label}</Text>
        <Text variant="secondary">{note}</Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colours => ({
  card: {
    ...flexRow,
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderColor: colours.line,
    borderRadius: radius.lg,
  },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accentTint },
  text: { flex: 1 },
}));
