// Whether riders can see the bus right now.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useDriverRun } from '../../context/DriverRunContext';

export function SharingPill() {
  const { t } = useTranslation();
  const { sharingStatus } = useDriverRun();
  if (sharingStatus === 'sharing')
    return <Pill label={t('driver.sharing.on')} tone="good" dot />;
  if (sharingStatus === 'locating')
    return <Pill label={t('driver.sharing.locating')} />;
  return (
    <Pill label={t('driver.sharing.off')} tone="warning" icon={MapPinOff} />
  );
}
