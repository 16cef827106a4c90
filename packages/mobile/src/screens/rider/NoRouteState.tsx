// Tells a rider with no route whom to ask for one.

import RouteOff from 'lucide-react-native/icons/route-off';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAccount } from '../../context/SessionContext';
import { useCall } from '../../hooks/useCall';

export function NoRouteState() {
  const { t } = useTranslation();
  const { transportAdmin } = useAccount();
  const call = useCall();
  return (
    <EmptyState
      icon={RouteOff}
      action={call}
      title={t('booking.noRoute.title')}
      message={
        transportAdmin
          ? t('booking.noRoute.askByName', transportAdmin)
          : t('booking.noRoute.ask')
      }
    />
  );
}
