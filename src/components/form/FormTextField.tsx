import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';
import { useFormField } from './useFormField';

interface FormTextFieldProps extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error'
> {
  name: string;
}

export function FormTextField({ name, ...fieldProps }: FormTextFieldProps): ReactElement {
  const { value, error, setValue, markTouched } = useFormField<string | null>(name);
  return (
    <TextField
      {...fieldProps}
      value={value ?? ''}
      error={error}
      onChangeText={setValue}
      onBlur={markTouched}
    />
  );
}
