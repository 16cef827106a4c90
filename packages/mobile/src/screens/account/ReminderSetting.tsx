// Profile's choice of how long before a pickup the phone reminds the rider.

import BellRing from 'lucide-react-native/icons/bell-ring';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceSheet';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { useDevice } from '../../context/DeviceContext';
import { useToast } from '../../context/ToastContext';
import { useReminderLead } from '../../hooks/queries/reminder';
import { useOpenSettings } from '../../hooks/useLinking';

const LEADS_MIN = [0, 15, 30, 45, 60];

export function ReminderSetting() {
  const { t } = useTranslation();
  const { tray } = useDevice();
  const toast = useToast();
  const openSettings = useOpenSettings();
  const [leadMin = 0, save] = useReminderLead();
  const [choosing, setChoosing] = useState(false);
  const labelOf = (minutes: number) =>
    minutes
      ? t('profile.reminder.before', { minutes })
      : t('profile.reminder.off');

  async function choose(minutes: number) {
    save(minutes);
    if (minutes === 0 || (await tray.requestPermission())) return;
    toast({
      tone: 'warning',
      message: t('profile.reminder.blocked'),
      action: { label: t('common.openSettings'), onPress: openSettings },
    });
  }

  return (
    <>
      <ListRow
        plain
        chevron
        icon={BellRing}
        title={t('profile.reminder.title')}
        trailing={<Text variant="secondary">{labelOf(leadMin)}</Text>}
        onPress={() => setChoosing(true)}
      />

      <ChoiceSheet
        visible={choosing}
        title={t('profile.reminder.title')}
        message={t('profile.reminder.help')}
        options={LEADS_MIN.map(minutes => ({
          value: String(minutes),
          label: labelOf(minutes),
        }))}
        value={String(leadMin)}
        onChoose={minutes => void choose(Number(minutes))}
        onClose={() => setChoosing(false)}
      />
    </>
  );
}
