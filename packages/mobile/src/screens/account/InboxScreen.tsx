// Every notification, by day, read and unread.

import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { NotificationRecord } from '@shiftline/shared/contracts/notices';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListSection } from '../../components/ListSection';
import { Loaded } from '../../components/Loaded';
import { Screen } from '../../components/Screen';
import { useToast } from '../../context/ToastContext';
import { errorText } from '../../helpers/errorText';
import { groupBy } from '../../helpers/groupBy';
import { useFormat } from '../../hooks/useFormat';
import { useInbox, useMarkRead, useUnreadCount } from '../../hooks/useInbox';
import { space } from '../../theme/theme';
import { InboxRow } from './InboxRow';
import { useOpenNotice } from './useOpenNotice';

function InboxDays({ records }: { records: NotificationRecord[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotice('inbox');
  if (records.length === 0)
    return (
      <EmptyState
        icon={Bell}
        title={t('inbox.empty')}
        message={t('inbox.emptyHelp')}
      />
    );

  const days = groupBy(records, ({ sentAt }) => format.dateOf(sentAt));
  return [...days].map(([date, ofDay]) => (
    <ListSection key={date} title={format.relativeDay(date)}>
      {ofDay.map(record => (
        <InboxRow
          key={record.id}
          record={record}
          format={format}
          onPress={() => open(record)}
        />
      ))}
    </ListSection>
  ));
}

export function InboxScreen() {
  const { t } = useTranslation();
  const toast = useToast();
  const inbox = useInbox();
  const hasUnread = useUnreadCount() > 0;
  const markRead = useMarkRead();
  const onError = (error: unknown) =>
    toast({ message: errorText(error), tone: 'bad' });

  return (
    <Screen
      back
      title={t('inbox.title')}
      action={
        hasUnread && (
          <View style={styles.action}>
            <Button
              variant="plain"
              size="compact"
              label={t('inbox.markAllRead')}
              busy={markRead.isPending}
              onPress={() => markRead.mutate({}, { onError })}
            />
          </View>
        )
      }
      onRefresh={inbox.refetch}
      updatedAt={inbox.dataUpdatedAt}
    >
      <Loaded query={inbox}>
        {records => <InboxDays records={records} />}
      </Loaded>
      {inbox.hasNextPage && (
        <Button
          label={t('inbox.showOlder')}
          variant="neutral"
          busy={inbox.isFetchingNextPage}
          onPress={() =>
            inbox.fetchNextPage({ throwOnError: true }).catch(onError)
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // A plain button's label, not its padding, lines up with the cards.
  action: { marginRight: -space.md },
});
