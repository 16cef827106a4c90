// Home's row of large buttons.

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import ClockPlus from 'lucide-react-native/icons/clock-plus';
import ScanLine from 'lucide-react-native/icons/scan-line';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Action } from '../../../components/Button';
import { IconTile } from '../../../components/IconTile';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { createStyles } from '../../../theme/createStyles';
import { radius, space } from '../../../theme/theme';

/** Without `onBook` there is no Book, since the empty state has its own. */
export function Shortcuts({ onBook }: { onBook: (() => void) | undefined }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {onBook && (
        <Shortcut
          icon={CalendarPlus}
          label={t('booking.book')}
          onPress={onBook}
        />
      )}
      <Shortcut
        icon={ScanLine}
        label={t('common.scanToBoard')}
        onPress={() => navigation.navigate('Scan')}
      />
      <Shortcut
        icon={ClockPlus}
        label={t('home.requestExtra')}
        onPress={() => navigation.navigate('ExtraTrip')}
      />
    </View>
  );
}

function Shortcut({ icon, label, onPress }: Action & { icon: LucideIcon }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.shortcut}>
      <IconTile icon={icon} tone="accent" />
      <Text variant="caption" centred maxFontSizeMultiplier={1.6}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(colours => ({
  row: { flexDirection: 'row', gap: space.sm },
  shortcut: {
    flex: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 2,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    backgroundColor: colours.card,
  },
}));
