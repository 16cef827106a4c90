// Leaves a screen that fills the phone.

import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';

export function CloseButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={X}
      label={t('common.close')}
      variant="inset"
      onPress={navigation.goBack}
    />
  );
}
