import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import '../../i18n';
import { AndroidDatePicker } from './AndroidDatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

function buildPicker(props) {
  return <AndroidDatePicker mode="date" value="2027-02-10" {...props} />;
}

function getDialogOptions() {
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

test('confirms the chosen day to the latest handler', () => {
  const onConfirm = jest.fn();
  render(buildPicker({ onConfirm: jest.fn() }));
  screen.rerender(buildPicker({ onConfirm }));
  getDialogOptions().onValueChange({}, new Date(2027, 2, 8, 23, 30));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-08');
});

test('cancels when the dialog is dismissed', () => {
  const onCancel = jest.fn();
  render(buildPicker({ onCancel }));
  getDialogOptions().onDismiss();
  expect(onCancel).toHaveBeenCalledTimes(1);
});

test('does not reopen the dialog on a re-render', () => {
  render(buildPicker({ onConfirm: jest.fn() }));
  screen.rerender(buildPicker({ onConfirm: jest.fn() }));
  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
});

test('closes the dialog on unmount', () => {
  render(buildPicker()).unmount();
  expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
});
