// Says that the phone's secure store won't keep the sign-in.

import { useTranslation } from 'react-i18next';
import { useSession } from '../context/SessionContext';
import { useStore } from '../hooks/useStore';
import { Notice } from './Notice';

export function UnsavedSignInNotice() {
  const { t } = useTranslation();
  const { unsavedWarning } = useSession();
  if (!useStore(unsavedWarning)) return null;
  return (
    <Notice
      announced
      tone="warning"
      message={t('auth.unsaved')}
      action={{
        label: t('common.close'),
        onPress: () => unsavedWarning.set(false),
      }}
    />
  );
}
