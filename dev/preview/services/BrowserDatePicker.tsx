import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/services/componentTypes';

function openDialog(dialog: HTMLDialogElement | null): void {
  dialog?.showModal();
}

export function BrowserDatePicker(props: DatePickerProps): ReactElement {
  const [value, setValue] = useState(props.value);
  return (
    <dialog ref={openDialog} className="system-dialog" onCancel={() => props.onCancel()}>
      <form method="dialog" onSubmit={() => props.onConfirm(value)}>
        <input
          data-testid="date-picker-input"
          aria-label={props.mode === 'date' ? 'Огноо' : 'Цаг'}
          type={props.mode}
          required
          value={value}
          min={props.minimumDay}
          max={props.maximumDay}
          onChange={(event) => setValue(event.target.value)}
        />
        <button type="button" onClick={() => props.onCancel()}>
          Болих
        </button>
        <button>Сонгох</button>
      </form>
    </dialog>
  );
}
