import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import type { DatePickerProps } from '../componentTypes';
import { formatPickerDate, toPickerDates } from './pickerDates';

const MONDAY = 1;

export function AndroidDatePicker(props: DatePickerProps): null {
  const { mode, onConfirm, onCancel } = props;
  const { t } = useTranslation();

  // Effect events keep a parent's re-render from reopening the dialog and resetting its value.
  const confirmDate = useEffectEvent((date: Date) => onConfirm(formatPickerDate(date, mode)));
  const cancelDialog = useEffectEvent(() => onCancel());
  const getDialogOptions = useEffectEvent(() => ({
    ...toPickerDates(props),
    positiveButton: { label: t('common.select') },
    negativeButton: { label: t('common.cancel') },
  }));

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getDialogOptions(),
      mode,
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (_event, date) => confirmDate(date),
      onDismiss: () => cancelDialog(),
    });
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}
