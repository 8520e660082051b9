import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../Banner';
import { FieldFrame } from '../form/FieldFrame';
import { FormSelectField } from '../form/FormSelectField';
import { useFormField } from '../form/useFormField';

interface CorrectChoiceFieldProps {
  name: string;
  /** As typed so far, so some may be blank or repeated. */
  choices: readonly string[];
  hint?: string;
}

/** Selects a question's correct answer among its choices. */
export function CorrectChoiceField({ name, choices, hint }: CorrectChoiceFieldProps): ReactElement {
  const { t } = useTranslation();
  const { error } = useFormField(name);
  const label = t('learning.editor.fields.answer');
  const options = [...new Set(choices)]
    .filter((choice) => choice.trim() !== '')
    .map((choice) => ({ value: choice, label: choice }));
  if (options.length === 0) {
    return (
      <FieldFrame label={label} hint={hint} error={error}>
        <Banner tone="neutral" message={t('learning.editor.noChoices')} />
      </FieldFrame>
    );
  }
  return <FormSelectField name={name} label={label} hint={hint} options={options} />;
}
