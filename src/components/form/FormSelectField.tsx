import { useState, type ReactElement } from 'react';
import type { IconName } from '../Icon';
import type { SelectOption } from '../SegmentedControl';
import { SelectSheet } from '../SelectSheet';
import type { FieldLabelProps } from './FieldFrame';
import { PickerField } from './PickerField';
import { useFormField } from './useFormField';

interface FormSelectFieldProps<Value> extends FieldLabelProps {
  name: string;
  options: readonly SelectOption<Value>[];
  placeholder?: string;
  icon?: IconName;
  /** Runs after the value is set, to update dependent fields. */
  onChange?: (value: Value) => void;
}

/** An optional field can be cleared to null. */
export function FormSelectField<Value extends string | number>({
  name,
  options,
  onChange,
  ...fieldProps
}: FormSelectFieldProps<Value>): ReactElement {
  const { value, error, setValue } = useFormField<Value | null>(name);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={options.find((option) => option.value === value)?.label}
        error={error}
        onPress={() => setIsOpen(true)}
        onClear={fieldProps.isOptional ? () => setValue(null) : undefined}
      />
      <SelectSheet
        isVisible={isOpen}
        onClose={() => setIsOpen(false)}
        title={fieldProps.label}
        options={options}
        value={value}
        onChange={(nextValue) => {
          setValue(nextValue);
          onChange?.(nextValue);
        }}
      />
    </>
  );
}
