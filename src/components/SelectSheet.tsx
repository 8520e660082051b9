import type { ReactElement } from 'react';
import { CheckboxRow } from './CheckboxRow';
import { Column } from './Column';
import type { SelectOption } from './SegmentedControl';
import { Sheet } from './Sheet';

interface SelectSheetProps<Value> {
  isVisible: boolean;
  onClose: () => void;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

export function SelectSheet<Value extends string | number>({
  options,
  value,
  onChange,
  ...sheetProps
}: SelectSheetProps<Value>): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <Column role="radiogroup" gap="none">
        {options.map((option) => (
          <CheckboxRow
            key={option.value}
            role="radio"
            label={option.label}
            isChecked={option.value === value}
            onChange={() => {
              sheetProps.onClose();
              onChange(option.value);
            }}
          />
        ))}
      </Column>
    </Sheet>
  );
}
