// Assures the driver that what they did without a signal isn't lost.

import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useStalledActions } from '../../hooks/useStalledActions';

export function UnsentNotice() {
  const { t } = useTranslation();
  const count = useStalledActions().length;
  if (count === 0) return null;
  return (
    <Notice
      tone="accent"
      icon={CloudUpload}
      message={t('driver.unsent', { count })}
    />
  );
}
