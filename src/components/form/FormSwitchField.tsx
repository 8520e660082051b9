import type { ReactElement } from 'react';
import { SwitchRow } from '../SwitchRow';
import { FieldFrame } from './FieldFrame';
import { useFormField } from './useFormField';

interface FormSwitchFieldProps {
  name: string;
  label: string;
  hint?: string;
}

export function FormSwitchField({ name, label, hint }: FormSwitchFieldProps): ReactElement {
  const { value, error, setValue } = useFormField<boolean>(name);
  return (
    <FieldFrame error={error}>
      <SwitchRow title={label} subtitle={hint} value={value} onChange={setValue} />
    </FieldFrame>
  );
}
