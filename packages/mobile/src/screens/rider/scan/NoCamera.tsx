// Stands where the camera would be, and says how to board all the same.

import CameraOff from 'lucide-react-native/icons/camera-off';
import { useTranslation } from 'react-i18next';
import type { Action } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { useAnnouncement } from '../../../hooks/useAnnouncement';

interface Props {
  cause: 'denied' | 'unavailable';
  action: Action;
}

export function NoCamera({ cause, action }: Props) {
  const { t } = useTranslation();
  const title = t(`ride.scan.${cause}Title`);
  const message = t(`ride.scan.${cause}Message`);
  useAnnouncement(`${title}. ${message}`);
  return (
    <EmptyState
      icon={CameraOff}
      tone="warning"
      title={title}
      message={message}
      action={action}
    />
  );
}
