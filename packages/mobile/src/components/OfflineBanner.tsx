// Says that the server is out of reach, and how old the screen's data is.

import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../hooks/useClock';
import { useFormat } from '../hooks/useFormat';
import { useLastSync, useOffline } from '../hooks/useOffline';
import { createStyles } from '../theme/createStyles';
import { space } from '../theme/theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface Props {
  /** A query's `dataUpdatedAt`. By default, the latest of the saved ones. */
  updatedAt?: number;
}

export function OfflineBanner({ updatedAt }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const offline = useOffline();
  const syncedAt = useLastSync(updatedAt);
  if (!offline) return null;

  function describe(moment: number) {
    const date = format.dateOf(moment);
    const time = format.time(moment);
    return date === today
      ? t('common.offlineSince', { time })
      : t('common.offlineSinceDay', { time, day: format.day(date) });
  }

  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Icon icon={WifiOff} size={15} colour="warning" />
      <Text variant="caption" colour="warning" style={styles.text}>
        {syncedAt ? describe(syncedAt) : t('common.offline')}
      </Text>
    </View>
  );
}

const useStyles = createStyles(colours => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: 7,
    backgroundColor: colours.warningTint,
  },
  text: { flexShrink: 1, fontSize: 13 },
}));
