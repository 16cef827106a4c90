// Sends an admin who signed in on the phone to the portal.

import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useSession } from '../../context/SessionContext';
import { useOpenLink } from '../../hooks/useLinking';
import { AuthLayout } from './AuthLayout';

export function PortalLinkScreen() {
  const { t } = useTranslation();
  const { api, signOut } = useSession();
  const openLink = useOpenLink();
  const address = `${api.baseUrl.replace(/\/$/, '')}/portal/`;
  return (
    <AuthLayout
      title={t('auth.portal.title')}
      message={t('auth.portal.message', { address })}
    >
      <Button
        label={t('auth.portal.open')}
        icon={ExternalLink}
        onPress={() => openLink(address)}
      />
      <Button label={t('auth.signOut')} variant="tinted" onPress={signOut} />
    </AuthLayout>
  );
}
