// Profile's "Book my rostered shifts", for riders who are on a roster.

import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { ListRow } from '../../components/ListRow';
import { SwitchIndicator } from '../../components/SwitchIndicator';
import { useErrorToast } from '../../context/ToastContext';
import { useBookRosteredShifts } from '../../hooks/queries/roster';

export function RosterSwitch({ isOn }: { isOn: boolean }) {
  const { t } = useTranslation();
  const save = useBookRosteredShifts();
  const showError = useErrorToast();
  const [asking, setAsking] = useState(false);
  const close = () => setAsking(false);

  function toggle() {
    if (save.isPending) return;
    save.reset();
    if (isOn) setAsking(true);
    else save.mutate(true, { onError: error => showError(error) });
  }

  return (
    <>
      <ListRow
        plain
        icon={CalendarCheck}
        title={t('profile.roster.title')}
        subtitle={t(isOn ? 'profile.roster.on' : 'profile.roster.off')}
        role="switch"
        aria-checked={isOn}
        trailing={
          <SwitchIndicator on={save.isPending ? save.variables : isOn} />
        }
        onPress={toggle}
      />

      <ConfirmSheet
        visible={asking}
        title={t('profile.roster.stopTitle')}
        message={t('profile.roster.stopMessage')}
        confirmLabel={t('profile.roster.stopConfirm')}
        destructive
        busy={save.isPending}
        error={save.error}
        onConfirm={() => save.mutate(false, { onSuccess: close })}
        onClose={close}
      />
    </>
  );
}
