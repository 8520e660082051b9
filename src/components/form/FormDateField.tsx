import { formatDay, getDay } from '@garaa/domain/common/dates';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useServices } from '../../context/ServicesContext';
import type { FieldLabelProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

const DEFAULT_TIME = '10:00';

interface FormDateFieldProps extends FieldLabelProps {
  name: string;
  mode?: 'date' | 'time';
  placeholder?: string;
  minimumDay?: string;
  maximumDay?: string;
}

/** The value is `yyyy-MM-dd` or `HH:mm`. An optional field can be cleared to null. */
export function FormDateField({
  name,
  mode = 'date',
  minimumDay,
  maximumDay,
  ...fieldProps
}: FormDateFieldProps): ReactElement {
  const { DatePicker } = useServices();
  const { value, error, setValue } = useFormField<string | null>(name);
  const [pickerValue, setPickerValue] = useState<string | null>(null);
  const isDate = mode === 'date';

  function openPicker(): void {
    Keyboard.dismiss();
    setPickerValue(value || (isDate ? getInitialDay(minimumDay, maximumDay) : DEFAULT_TIME));
  }

  return (
    <>
      <PickerField
        {...fieldProps}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        valueText={value && isDate ? formatDay(value) : value || undefined}
        error={error}
        onPress={openPicker}
        onClear={fieldProps.isOptional ? () => setValue(null) : undefined}
      />
      {pickerValue !== null && (
        <DatePicker
          mode={mode}
          value={pickerValue}
          minimumDay={minimumDay}
          maximumDay={maximumDay}
          onCancel={() => setPickerValue(null)}
          onConfirm={(nextValue) => {
            setPickerValue(null);
            setValue(nextValue);
          }}
        />
      )}
    </>
  );
}

/** Today, or the nearest allowed day. */
function getInitialDay(minimumDay?: string, maximumDay?: string): string {
  const today = getDay(Date.now());
  if (minimumDay && today < minimumDay) return minimumDay;
  return maximumDay && today > maximumDay ? maximumDay : today;
}
