// Says that the server is slow or out of reach, and how old the screen's data is.

import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../hooks/useFormat';
import { useStaleness } from '../hooks/useStaleness';
import { createStyles } from '../theme/createStyles';
import { flexRow, radius, space } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

const ICONS = { offline: WifiOff, connecting: RefreshCw };
/** With larger text it wraps and hides the map's pins on a small phone. */
const MAX_FLOATING_SCALE = 1.15;

interface Props {
  /** A query's `dataUpdatedAt`. By default, the latest of the saved ones. */
  updatedAt?: number;
  /** A pill over a map, in place of a strip across the screen. */
  floating?: boolean;
}

export function OfflineBanner({ updatedAt, floating }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const staleness = useStaleness(updatedAt);
  if (!staleness) return null;
  const { cause, syncedAt } = staleness;

  function describe() {
    const state = t(`common.${cause}`);
    if (!syncedAt) return state;
    const date = format.dateOf(syncedAt);
    const time = format.time(syncedAt);
    return date === format.today
      ? t('common.updatedAt', { state, time })
      : t('common.updatedOn', { state, time, day: format.day(date) });
  }

  return (
    <View
      role="status"
      aria-live="polite"
      style={[styles.banner, floating && styles.floating]}
    >
      <Icon icon={ICONS[cause]} size={15} colour="warning" />
      <Text
        variant="caption"
        colour="warning"
        style={styles.text}
        {...(floating && { maxFontSizeMultiplier: MAX_FLOATING_SCALE })}
      >
        {describe()}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colours => ({
  banner: {
    ...flexRow,
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    backgroundColor: colours.warningTint,
  },
  floating: {
    maxWidth: '100%',
    paddingHorizontal: space.md,
    borderRadius: radius.lg,
    boxShadow: `0 2px 10px ${colours.shadow}`,
  },
  text: { flexShrink: 1, fontSize: 13 },
}));
