import type { ReactElement } from 'react';
import { CheckboxRow } from '../CheckboxRow';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface FormCheckboxFieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function FormCheckboxField({ name, label, hint }: FormCheckboxFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<boolean>(name);
  return (
    <FieldFrame hint={hint} error={error}>
      <CheckboxRow label={label} isChecked={value} onChange={setValue} />
    </FieldFrame>
  );
}
