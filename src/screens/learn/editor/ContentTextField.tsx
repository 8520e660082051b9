import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import type { learningEditor } from '../../../i18n/mn/learningEditor';

interface ContentTextFieldProps {
  /** The path of the object that holds the field. */
  parentName: string;
  field: keyof typeof learningEditor.fields;
  multiline?: boolean;
  isOptional?: boolean;
}

/** A text field labelled by its name. Autocorrection is off, since lessons mix languages. */
export function ContentTextField({
  parentName,
  field,
  ...fieldProps
}: ContentTextFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...fieldProps}
      name={`${parentName}.${field}`}
      label={t(`learning.editor.fields.${field}`)}
      autoCorrect={false}
    />
  );
}
