// Opens a link, directions or the app's settings, and says if it can't.

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Point } from '@shiftline/shared/rules/geo';
import { useToast } from '../context/ToastContext';

export function useOpenLink() {
  const { t } = useTranslation();
  const toast = useToast();
  return (link: string, failure: string = t('common.linkFailed')): void => {
    Linking.openURL(link).catch(() => toast({ tone: 'bad', message: failure }));
  };
}

export function useOpenInMaps(mode: 'walking' | 'driving' = 'walking') {
  const openLink = useOpenLink();
  return ({ lat, lng }: Point) =>
    openLink(
      `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=${mode}`
    );
}

const SETTINGS_PAGES = {
  app: { open: () => Linking.openSettings(), failure: 'common.settingsFailed' },
  // Android only: iOS lets an app open no page but its own.
  location: {
    open: () => Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS'),
    failure: 'common.locationSettingsFailed',
  },
} as const;

export function useOpenSettings(page: keyof typeof SETTINGS_PAGES = 'app') {
  const { t } = useTranslation();
  const toast = useToast();
  const { open, failure } = SETTINGS_PAGES[page];
  return async (): Promise<void> => {
    try {
      await open();
    } catch {
      toast({ message: t(failure) });
    }
  };
}
