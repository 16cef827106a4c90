// Shows a query's data, even if stale. Without data: a skeleton or the error.

import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { isNoConnection } from '@shiftline/shared/client/apiError';
import { useTheme } from '../context/ThemeContext';
import { errorText } from '../helpers/errors';
import { createStyles } from '../theme/createStyles';
import { flexRow, radius, space } from '../theme/theme';
import { EmptyState } from './EmptyState';
import { ListCard } from './ListCard';

const ROWS = 3;

interface Loadable<Data> extends Pick<UseQueryResult, 'error'> {
  data: Data | undefined;
  refetch(): unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children?: (data: Data) => ReactNode;
}

export function QueryView<Data>({ query, children }: Props<Data>) {
  const { t } = useTranslation();
  if (query.data !== undefined) return children?.(query.data);
  if (!query.error) return <Skeleton />;

  const offline = isNoConnection(query.error);
  return (
    <EmptyState
      icon={offline ? WifiOff : CircleAlert}
      tone={offline ? 'warning' : 'bad'}
      title={t(offline ? 'common.noConnection' : 'common.loadFailed')}
      message={offline ? t('common.checkSignal') : errorText(query.error)}
      action={{ label: t('common.retry'), onPress: () => query.refetch() }}
    />
  );
}

/** Combines queries into one that has data once all of them do. */
export function combineQueries<Data extends object>(queries: {
  [Name in keyof Data]: Loadable<Data[Name]>;
}): Loadable<Data> {
  const entries = Object.entries<Loadable<unknown>>(queries);
  const waiting = entries.filter(([, query]) => query.data === undefined);
  const data = Object.fromEntries(
    entries.map(([name, query]) => [name, query.data])
  );
  return {
    data: waiting.length === 0 ? (data as Data) : undefined,
    error: waiting.map(([, query]) => query.error).find(Boolean) ?? null,
    refetch: () => Promise.all(entries.map(([, query]) => query.refetch())),
  };
}

function Skeleton() {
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
    ...flexRow,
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
