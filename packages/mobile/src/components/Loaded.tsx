// Shows a query's data, however old. Without any: a skeleton, or what failed.

import type { UseQueryResult } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { isNoConnection } from '@shiftline/shared/client/apiError';
import { errorText } from '../helpers/errorText';
import { EmptyState } from './EmptyState';
import { Skeleton } from './Skeleton';

export interface Loadable<Data> extends Pick<UseQueryResult, 'error'> {
  data: Data | undefined;
  refetch(): unknown;
}

interface Props<Data> {
  query: Loadable<Data>;
  children?: (data: Data) => ReactNode;
}

export function Loaded<Data>({ query, children }: Props<Data>) {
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
