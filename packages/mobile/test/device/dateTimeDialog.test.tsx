// The date and time adapter, on a phone far from the organisation's timezone.

import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeDialog } from '../../src/device/DateTimeDialog';
import '../../src/i18n/i18n';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const common = {
  timezone: 'Europe/Berlin',
  scheme: 'light',
  labels: { title: 'When', confirm: 'Done', dismiss: 'Cancel' },
  onPick: jest.fn(),
  onDismiss: jest.fn(),
} as const;

afterEach(() => {
  jest.clearAllMocks();
  Platform.OS = 'ios';
});

test('Android’s dialog opens once, and gives the organisation’s date', () => {
  Platform.OS = 'android';
  const date = {
    ...common,
    mode: 'date',
    value: '2027-03-30',
    minDate: '2027-03-27',
  } as const;
  render(<DateTimeDialog {...date} onPick={jest.fn()} />);
  screen.rerender(<DateTimeDialog {...date} />);

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  const [dialog] = DateTimePickerAndroid.open.mock.lastCall;
  expect(dialog).toMatchObject({
    timeZoneName: 'Europe/Berlin',
    value: new Date('2027-03-30T10:00Z'),
    minimumDate: new Date('2027-03-27T11:00Z'),
  });
  dialog.onValueChange({}, new Date('2027-04-01T20:00Z'));
  expect(common.onPick).toHaveBeenCalledWith('2027-04-01');

  screen.unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});

test('on iOS turning the wheels picks nothing until Done', () => {
  render(<DateTimeDialog {...common} mode="time" value="22:00" />);
  const picker = screen.UNSAFE_getByType(DateTimePicker).props;
  expect(picker.timeZoneName).toBe('Europe/Berlin');

  act(() => picker.onValueChange({}, new Date(+picker.value + 75 * 60_000)));
  expect(common.onPick).not.toHaveBeenCalled();
  fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  expect(common.onPick).toHaveBeenCalledWith('23:15');
});
