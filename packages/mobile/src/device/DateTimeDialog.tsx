// The system's date and time pickers, set to the organisation's timezone.

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import { instantAt, localDate, localTime } from '@shiftline/shared/rules/time';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { i18n } from '../i18n/i18n';
import { themes } from '../theme/theme';
import type { DateTimeDialogProps } from './types';

const DATE_WITHOUT_DST_CHANGE = '2024-01-10';

/** Converts the app's date or clock time to the instant that a picker needs. */
function pickerOptions(props: DateTimeDialogProps) {
  const { mode, value, timezone, minDate, maxDate } = props;
  const noonOn = (date: string) => instantAt(date, '12:00', timezone);
  return {
    mode,
    timeZoneName: timezone,
    value:
      mode === 'date'
        ? noonOn(value)
        : instantAt(DATE_WITHOUT_DST_CHANGE, value, timezone),
    minimumDate: minDate ? noonOn(minDate) : undefined,
    maximumDate: maxDate ? noonOn(maxDate) : undefined,
  };
}

const pick = ({ mode, timezone, onPick }: DateTimeDialogProps, instant: Date) =>
  onPick((mode === 'date' ? localDate : localTime)(instant, timezone));

function AndroidDialog(props: DateTimeDialogProps) {
  const { mode, labels } = props;
  const picked = useEffectEvent((instant: Date) => pick(props, instant));
  const dismissed = useEffectEvent(() => props.onDismiss());
  // Opened once: the library's component resets the dialog on each render.
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...pickerOptions(props),
      is24Hour: true,
      positiveButton: { label: labels.confirm },
      negativeButton: { label: labels.dismiss },
      onValueChange: (_event, instant) => picked(instant),
      onDismiss: () => dismissed(),
      onError: () => dismissed(),
    })
  );

  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);
  return null;
}

/** The iOS picker has no dialog of its own, so it goes in a sheet. */
function IosDialog(props: DateTimeDialogProps) {
  const { mode, scheme, labels, onDismiss } = props;
  const options = pickerOptions(props);
  const [chosen, setChosen] = useState(options.value);

  return (
    <ConfirmSheet
      visible
      title={labels.title}
      confirmLabel={labels.confirm}
      dismissLabel={labels.dismiss}
      onConfirm={() => pick(props, chosen)}
      onClose={onDismiss}
    >
      <DateTimePicker
        {...options}
        value={chosen}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={i18n.t('calendar.pickerLocale')}
        themeVariant={scheme}
        accentColor={themes[scheme].colours.accent}
        style={styles.picker}
        onValueChange={(_event, instant) => setChosen(instant)}
      />
    </ConfirmSheet>
  );
}

export function DateTimeDialog(props: DateTimeDialogProps) {
  const Dialog = Platform.OS === 'android' ? AndroidDialog : IosDialog;
  return <Dialog {...props} />;
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
