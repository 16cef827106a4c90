// Asks before leaving the screen would lose what was typed.

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../../components/ConfirmSheet';

export function DiscardGuard({ active }: { active: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setExit(data.action));

  return (
    <ConfirmSheet
      destructive
      visible={exit !== null}
      title={t('requests.leaving.title')}
      message={t('requests.leaving.message')}
      confirmLabel={t('requests.leaving.confirm')}
      dismissLabel={t('requests.leaving.dismiss')}
      onConfirm={() => {
        setExit(null);
        if (exit) navigation.dispatch(exit);
      }}
      onClose={() => setExit(null)}
    />
  );
}
