// Invites a rider with no home stop to set one.

import { useNavigation } from '@react-navigation/native';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { SuggestionCard } from './SuggestionCard';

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
