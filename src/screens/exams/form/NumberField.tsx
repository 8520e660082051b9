import type { ReactElement } from 'react';
import type { FieldLabelProps } from '../../../components/form/FieldFrame';
import { TextField } from '../../../components/form/TextField';
import { useFormField } from '../../../components/form/useFormField';

export function NumberField({
  name,
  ...fieldProps
}: FieldLabelProps & { name: string; suffix?: string }): ReactElement {
  const { value, error, setValue, markTouched } = useFormField<number | string | undefined>(name);
  return (
    <TextField
      {...fieldProps}
      keyboardType="number-pad"
      value={String(value ?? '')}
      error={error}
      onChangeText={setValue}
      onBlur={markTouched}
    />
  );
}
