// Asks before leaving the screen would lose what was typed.

import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

interface Props {
  active: boolean;
  title: string;
}

export function DiscardGuard({ active, title }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [exit, setExit] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setExit(data.action));

  return (
    <ConfirmSheet
      destructive
      visible={exit !== null}
      title={title}
      message={t('common.leaving.message')}
      confirmLabel={t('common.leaving.confirm')}
      dismissLabel={t('common.leaving.dismiss')}
      onConfirm={() => {
        setExit(null);
        if (exit) navigation.dispatch(exit);
      }}
      onClose={() => setExit(null)}
    />
  );
}
