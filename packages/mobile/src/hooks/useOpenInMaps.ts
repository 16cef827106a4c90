// Opens walking directions to a point in the phone's maps app.

import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type { Point } from '@shiftline/shared/rules/geo';
import { useToast } from '../context/ToastContext';

const walkingLink = ({ lat, lng }: Point) =>
  `https://www.google.com/maps/dir/?api=1&destination=${lat}%2C${lng}&travelmode=walking`;

export function useOpenInMaps() {
  const { t } = useTranslation();
  const toast = useToast();
  return (point: Point): void => {
    Linking.openURL(walkingLink(point)).catch(() =>
      toast({ tone: 'bad', message: t('common.mapsFailed') })
    );
  };
}
