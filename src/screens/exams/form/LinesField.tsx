import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { FieldLabelProps } from '../../../components/form/FieldFrame';
import { FormListField } from '../../../components/form/FormListField';
import { FormTextField } from '../../../components/form/FormTextField';

interface LinesFieldProps extends FieldLabelProps {
  name: string;
  itemLabel: string;
  maxCount: number;
}

/** A list of short texts, each of which wraps so that it can be read whole. */
export function LinesField(props: LinesFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormListField
      {...props}
      isCompact
      addLabel={t('exams.form.addRow', { label: props.itemLabel })}
      createItem={() => ''}
      renderItem={(itemName, _index, rowLabel, isAdded) => (
        <FormTextField
          name={itemName}
          label={rowLabel}
          placeholder={rowLabel}
          autoFocus={isAdded}
          isLabelHidden
          multiline
          submitBehavior="blurAndSubmit"
          style={{ minHeight: 0 }}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
    />
  );
}
