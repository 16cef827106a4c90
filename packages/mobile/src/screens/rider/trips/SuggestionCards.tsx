// Quicker ways to book, suggested above the week's trips.

import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import MapPin from 'lucide-react-native/icons/map-pin';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { Button, type Action } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { createStyles } from '../../../theme/createStyles';

export function MyWeekCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SuggestionCard
      icon={Repeat}
      title={t('week.title')}
      message={t('week.offer')}
      action={{
        label: t('week.review'),
        onPress: () => navigation.navigate('MyWeek'),
      }}
    />
  );
}

export function HomeStopCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <SuggestionCard
      icon={MapPin}
      title={t('booking.homeStop.title')}
      message={t('booking.homeStop.message')}
      action={{
        label: t('booking.homeStop.action'),
        onPress: () => navigation.navigate('SetHome'),
      }}
    />
  );
}

interface SuggestionCardProps {
  icon: LucideIcon;
  title: string;
  message: string;
  action: Action;
}

function SuggestionCard({ icon, title, message, action }: SuggestionCardProps) {
  const styles = useStyles();
  return (
    <Card padded={false} style={styles.card}>
      <ListRow
        leading={<Icon icon={icon} colour="accent" />}
        title={title}
        subtitle={message}
        control={<Button {...action} size="compact" />}
      />
    </Card>
  );
}

const useStyles = createStyles(colours => ({
  card: { backgroundColor: colours.accentTint },
}));
