// The outline of a list that is still loading.

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { createStyles } from '../theme/createStyles';
import { radius, space } from '../theme/theme';
import { ListCard } from './ListCard';

const ROWS = 3;

export function Skeleton() {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')}>
      <ListCard>
        {Array.from({ length: ROWS }, (_, index) => (
          <View key={index} aria-hidden style={styles.row}>
            <View style={styles.tile}>
              {index === 0 && <ActivityIndicator color={colours.muted} />}
            </View>
            <View style={styles.lines}>
              <View style={[styles.line, styles.short]} />
              <View style={styles.line} />
            </View>
          </View>
        ))}
      </ListCard>
    </View>
  );
}

const useStyles = createStyles(colours => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  tile: {
    width: 40,
    height: 40,
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colours.inset,
  },
  lines: { flex: 1, gap: space.sm },
  line: {
    width: '75%',
    height: 10,
    borderRadius: 5,
    backgroundColor: colours.inset,
  },
  short: { width: '45%' },
}));
