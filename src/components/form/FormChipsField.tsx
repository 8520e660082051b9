import type { ReactElement } from 'react';
import { Chip } from '../Chip';
import { ChipRow } from '../ChipRow';
import type { SelectOption } from '../SegmentedControl';
import { FieldFrame, type FieldLabelProps } from './FieldFrame';
import { useFormField } from './useFormField';

interface FormChipsFieldProps<Value> extends FieldLabelProps {
  name: string;
  options: readonly SelectOption<Value>[];
}

/** An array value allows several choices, kept in the order of `options`; any other value, one. */
export function FormChipsField<Value extends string | number>({
  name,
  options,
  ...frameProps
}: FormChipsFieldProps<Value>): ReactElement {
  const { value, error, setValue } = useFormField<Value[] | Value | null>(name);

  function isSelected(candidate: Value): boolean {
    return Array.isArray(value) ? value.includes(candidate) : value === candidate;
  }

  function toggleValue(pressed: Value): void {
    if (Array.isArray(value)) {
      const candidates = options.map((option) => option.value);
      setValue(
        candidates.filter((candidate) =>
          candidate === pressed ? !isSelected(candidate) : isSelected(candidate),
        ),
      );
    } else {
      setValue(frameProps.isOptional && value === pressed ? null : pressed);
    }
  }

  return (
    <FieldFrame {...frameProps} error={error}>
      <ChipRow wrap>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={isSelected(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </ChipRow>
    </FieldFrame>
  );
}
