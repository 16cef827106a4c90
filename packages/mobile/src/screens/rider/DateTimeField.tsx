// A date or a time, picked in the phone's own dialog.

import { space } from '@shiftline/shared/look/tokens';
import { formatInZone, HOUR_MS } from '@shiftline/shared/rules/time';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PickerField } from '../../components/PickerField';
import { useDevice } from '../../context/DeviceContext';
import { useTheme } from '../../context/ThemeContext';
import { useClockValue } from '../../hooks/useClock';
import { useFormat } from '../../hooks/useFormat';
import { useTextFlex } from '../../hooks/useLayout';

/** At the normal text size. Larger text makes the two fields stack. */
const WIDTHS = { date: 170, time: 140 };

interface Props {
  mode: 'date' | 'time';
  label: string;
  value: string;
  minDate?: string;
  maxDate?: string;
  error?: string;
  onChange: (value: string) => void;
}

export function DateTimeField({
  mode,
  label,
  value,
  error,
  onChange,
  ...limits
}: Props) {
  const { t } = useTranslation();
  const { DateTimeDialog } = useDevice();
  const { scheme } = useTheme();
  const textFlex = useTextFlex(WIDTHS[mode]);
  const { timezone, day } = useFormat();
  const nextHour = useClockValue(now =>
    formatInZone(now + HOUR_MS, timezone, 'HH:00')
  );
  const [picking, setPicking] = useState(false);
  const isDate = mode === 'date';

  return (
    <View style={textFlex}>
      <PickerField
        icon={isDate ? Calendar : Clock}
        label={label}
        value={isDate ? day(value) : value}
        placeholder={t('requests.choose')}
        error={error}
        onPress={() => setPicking(true)}
      />
      {picking && (
        <DateTimeDialog
          mode={mode}
          value={value || nextHour}
          timezone={timezone}
          {...limits}
          scheme={scheme}
          labels={{
            title: label,
            confirm: t('common.done'),
            dismiss: t('common.cancel'),
          }}
          onPick={picked => {
            setPicking(false);
            onChange(picked);
          }}
          onDismiss={() => setPicking(false)}
        />
      )}
    </View>
  );
}

/** Two of them side by side. */
export function DateTimeRow({ children }: PropsWithChildren) {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.md,
  },
});
