// Hands a link to another app, and says so if none takes it.

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { useToast } from '../context/ToastContext';

export function useOpenLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return (link: string): void => {
    Linking.openURL(link).catch(() =>
      toast({ tone: 'bad', message: t('common.linkFailed') })
    );
  };
}
