// Opens the app's page in the phone's settings, where permissions are changed.

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../context/ToastContext';

export function useOpenSettings() {
  const { t } = useTranslation();
  const toast = useToast();
  return async (): Promise<void> => {
    try {
      await Linking.openSettings();
    } catch {
      toast({ message: t('common.settingsFailed') });
    }
  };
}
