// Returns to the screen before.

import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function GoBackButton({ floating }: { floating?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('common.back')}
      variant={floating ? 'floating' : 'card'}
      onPress={navigation.goBack}
    />
  );
}
