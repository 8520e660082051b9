import { questionTypeSchema } from '@garaa/domain/exams/paperQuestion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSelectField } from '../../../components/form/FormSelectField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { KeyFields } from './KeyFields';
import type { GroupDraft } from './testDraft';

export function QuestionFields({
  groupName,
  index,
}: {
  groupName: string;
  index: number;
}): ReactElement {
  const { t } = useTranslation();
  const { matchingOptions } = useFormField<GroupDraft>(groupName).value;
  const name = `${groupName}.questions.${index}`;
  return (
    <>
      <FormSelectField
        name={`${name}.type`}
        label={t('exams.form.question.type')}
        options={questionTypeSchema.options.map((value) => ({
          value,
          label: t(`exams.types.${value}`),
        }))}
      />
      <FormTextField name={`${name}.prompt`} label={t('exams.form.question.prompt')} multiline />
      <KeyFields name={name} matchingOptions={matchingOptions} />
      <FormTextField
        name={`${name}.explanation`}
        label={t('exams.form.question.explanation')}
        multiline
      />
    </>
  );
}
