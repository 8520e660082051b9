import { format } from 'date-fns/format';
import type { DatePickerProps } from '../componentTypes';

// The system pickers work in the phone's time zone, so both conversions use local time.

type PickerMode = DatePickerProps['mode'];
type PickerRange = Pick<DatePickerProps, 'mode' | 'value' | 'minimumDay' | 'maximumDay'>;

interface PickerDates {
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
}

export function toPickerDates({ mode, value, minimumDay, maximumDay }: PickerRange): PickerDates {
  if (mode === 'time') return { value: new Date(`2000-01-01T${value}:00`) };

  // iOS shows the nearest allowed day for a value out of range, without reporting a change.
  let day = value;
  if (minimumDay && day < minimumDay) day = minimumDay;
  if (maximumDay && day > maximumDay) day = maximumDay;
  return {
    value: new Date(`${day}T12:00:00`),
    minimumDate: minimumDay ? new Date(`${minimumDay}T00:00:00`) : undefined,
    maximumDate: maximumDay ? new Date(`${maximumDay}T23:59:59`) : undefined,
  };
}

export function formatPickerDate(date: Date, mode: PickerMode): string {
  return format(date, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm');
}
