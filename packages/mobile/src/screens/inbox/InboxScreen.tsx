// Every notification, by day, read and unread.

import type {
  NoticeKind,
  NotificationRecord,
} from '@shiftline/shared/contracts/notices';
import { withFallback } from '@shiftline/shared/words/unknownValues';
import type { LucideIcon } from 'lucide-react-native';
import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { IconTile } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { ListSection } from '../../components/ListCard';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useErrorToast } from '../../context/ToastContext';
import { groupBy } from '../../helpers/groupBy';
import { noticeText } from '../../helpers/text';
import {
  useInbox,
  useMarkRead,
  useUnreadCount,
} from '../../hooks/queries/notifications';
import { useFormat, type Format } from '../../hooks/useFormat';
import { useTextFlex } from '../../hooks/useLayout';
import { createStyles } from '../../theme/createStyles';
import { flexRow, space, type Tone } from '../../theme/theme';
import { useOpenNotification } from './useOpenNotification';

const KIND_ICONS: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> =
  withFallback(
    {
      trip_assigned: { icon: CalendarPlus, tone: 'accent' },
      trip_changed: { icon: CalendarClock, tone: 'warning' },
      trip_cancelled: { icon: CalendarX, tone: 'bad' },
      request_submitted: { icon: ClipboardCheck, tone: 'accent' },
      request_approved: { icon: CircleCheck, tone: 'good' },
      request_declined: { icon: CircleX, tone: 'bad' },
      announcement: { icon: Megaphone, tone: 'accent' },
    },
    () => ({ icon: Bell, tone: 'accent' })
  );

function InboxDays({ records }: { records: NotificationRecord[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenNotification('inbox');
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
  const inbox = useInbox();
  const hasUnread = useUnreadCount() > 0;
  const markRead = useMarkRead();
  const onError = useErrorToast();

  return (
    <Screen
      back
      title={t('inbox.title')}
      action={
        hasUnread && (
          <IconButton
            icon={CheckCheck}
            label={t('inbox.markAllRead')}
            disabled={markRead.isPending}
            onPress={() => markRead.mutate({}, { onError })}
          />
        )
      }
      onRefresh={inbox.refetch}
      updatedAt={inbox.dataUpdatedAt}
    >
      <QueryView query={inbox}>
        {records => <InboxDays records={records} />}
      </QueryView>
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

interface InboxRowProps {
  record: NotificationRecord;
  format: Format;
  onPress: () => void;
}

function InboxRow({ record, format, onPress }: InboxRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleFlex = useTextFlex(130);
  const { read } = record;
  const { icon, tone } = KIND_ICONS[record.kind];
  const { title, body } = noticeText(record, format.timezone);
  const time = format.time(record.sentAt);

  return (
    <Touchable
      aria-label={[!read && t('inbox.unread'), title, time, body]
        .filter(Boolean)
        .join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <IconTile icon={icon} tone={read ? 'neutral' : tone} />
      <View style={styles.text}>
        <View style={styles.heading}>
          <Text variant={read ? 'body' : 'strong'} style={titleFlex}>
            {title}
          </Text>
          <View style={styles.stamp}>
            <Text variant="secondary" tabular>
              {time}
            </Text>
            {!read && <View style={styles.dot} />}
          </View>
        </View>
        <Text variant="secondary" colour={read ? 'muted' : 'text'}>
          {body}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(colours => ({
  row: {
    flexDirection: 'row',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  text: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: space.sm,
  },
  stamp: { ...flexRow, gap: 6, marginTop: 2 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colours.accent,
  },
}));
