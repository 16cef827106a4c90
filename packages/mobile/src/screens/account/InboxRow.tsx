// One notification in the inbox.

import type { LucideIcon } from 'lucide-react-native';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Megaphone from 'lucide-react-native/icons/megaphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  NoticeKind,
  NotificationRecord,
} from '@shiftline/shared/contracts/notices';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { noticeText } from '../../helpers/words';
import type { Format } from '../../hooks/useFormat';
import { useTextRoom } from '../../hooks/useTextRoom';
import { createStyles } from '../../theme/createStyles';
import { space, type Tone } from '../../theme/theme';

const LOOKS: Record<NoticeKind, { icon: LucideIcon; tone: Tone }> = {
  trip_assigned: { icon: CalendarPlus, tone: 'accent' },
  trip_changed: { icon: CalendarClock, tone: 'warning' },
  trip_cancelled: { icon: CalendarX, tone: 'bad' },
  request_submitted: { icon: ClipboardCheck, tone: 'accent' },
  request_approved: { icon: CircleCheck, tone: 'good' },
  request_declined: { icon: CircleX, tone: 'bad' },
  announcement: { icon: Megaphone, tone: 'accent' },
};

interface Props {
  record: NotificationRecord;
  format: Format;
  onPress: () => void;
}

export function InboxRow({ record, format, onPress }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const titleRoom = useTextRoom(130);
  const { read } = record;
  const { icon, tone } = LOOKS[record.kind];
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
          <Text variant={read ? 'body' : 'strong'} style={titleRoom}>
            {title}
          </Text>
          <View style={styles.stamp}>
            <Text variant="secondary" colour="muted" tabular>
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
  stamp: { flexDirection: 'row', alignItems: 'center', gap: 6, marginTop: 2 },
  dot: {
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: colours.accent,
  },
}));
