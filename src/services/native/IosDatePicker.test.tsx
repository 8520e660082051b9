import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../i18n';
import { IosDatePicker } from './IosDatePicker';

jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');

function renderPicker(props) {
  const onConfirm = jest.fn();
  const onCancel = jest.fn();
  render(<IosDatePicker mode="date" value="2027-02-10" {...{ onConfirm, onCancel }} {...props} />);
  return { onConfirm, onCancel };
}

function turnWheel(date) {
  fireEvent(screen.UNSAFE_getByType('DateTimePicker'), 'valueChange', {}, date);
}

test('confirms only the last value of the wheel', () => {
  const { onConfirm } = renderPicker({ mode: 'time', value: '09:00' });
  turnWheel(new Date(2000, 0, 1, 10, 0));
  turnWheel(new Date(2000, 0, 1, 18, 30));
  fireEvent.press(screen.getByText('Сонгох'));
  expect(onConfirm.mock.calls).toEqual([['18:30']]);
});

test('confirms the first allowed day when the value is before it', () => {
  const { onConfirm } = renderPicker({ minimumDay: '2027-03-01' });
  fireEvent.press(screen.getByText('Сонгох'));
  expect(onConfirm).toHaveBeenCalledWith('2027-03-01');
});

test('cancels from the cancel button', () => {
  const { onCancel } = renderPicker();
  fireEvent.press(screen.getByText('Болих'));
  expect(onCancel).toHaveBeenCalledTimes(1);
});
