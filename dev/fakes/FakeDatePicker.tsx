import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DatePickerProps } from '../../src/services/componentTypes';

/** Changing the text of the test id `date-picker` confirms that value; `cancel` dismisses it. */
export function FakeDatePicker({ value, onConfirm }: DatePickerProps): ReactElement {
  return <TextInput testID="date-picker" value={value} onChangeText={onConfirm} />;
}
