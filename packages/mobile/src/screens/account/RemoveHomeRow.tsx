// Deletes the home point, after asking.

import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { errorText } from '../../helpers/errorText';
import { useRemoveHome } from '../../hooks/useAccountActions';

export function RemoveHomeRow() {
  const { t } = useTranslation();
  const remove = useRemoveHome();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <ListRow
        plain
        icon={MapPinOff}
        title={t('profile.home.remove')}
        onPress={() => {
          remove.reset();
          setAsking(true);
        }}
      />
      <ConfirmSheet
        visible={asking}
        title={t('profile.home.removeTitle')}
        message={t('profile.home.removeMessage')}
        confirmLabel={t('profile.home.removeConfirm')}
        destructive
        busy={remove.isPending}
        error={remove.error && errorText(remove.error)}
        onConfirm={remove.mutate}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
