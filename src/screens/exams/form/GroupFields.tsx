import {
  figureSchema,
  MAX_GROUP_QUESTION_COUNT,
  MAX_MATCHING_OPTION_COUNT,
} from '@garaa/domain/exams/practiceTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { AudioUploadField } from '../../../components/learning/AudioUploadField';
import { FigureView } from '../components/FigureView';
import { ChildListField } from './ChildListField';
import { LinesField } from './LinesField';
import { createQuestionDraft, type GroupDraft } from './testDraft';

export function GroupFields({
  name,
  onOpen,
}: {
  name: string;
  onOpen: (questionIndex: number) => void;
}): ReactElement {
  const { t } = useTranslation();
  const group = useFormField<GroupDraft>(name).value;
  const figure = figureSchema.safeParse(group.figure).data;
  return (
    <>
      <FormTextField name={`${name}.title`} label={t('exams.form.group.title')} isOptional />
      <FormTextField
        name={`${name}.instructions`}
        label={t('exams.form.section.instructions')}
        isOptional
        multiline
      />
      <ChildListField
        name={`${name}.questions`}
        level="question"
        maxCount={MAX_GROUP_QUESTION_COUNT}
        createChild={createQuestionDraft}
        describeChild={({ prompt, type }) => ({
          title: prompt,
          subtitle: t(`exams.types.${type}`),
        })}
        onOpen={onOpen}
      />
      <FormTextField
        name={`${name}.passage`}
        label={t('exams.form.group.passage')}
        hint={t('exams.form.group.passageHint')}
        isOptional
        multiline
      />
      <AudioUploadField name={`${name}.audioKey`} label={t('exams.form.group.audio')} isOptional />
      {!!(group.audioKey || group.transcript) && (
        <FormTextField
          name={`${name}.transcript`}
          label={t('exams.form.group.transcript')}
          hint={t('exams.form.group.transcriptHint')}
          isOptional
          multiline
        />
      )}
      <FormTextField
        name={`${name}.figure.svg`}
        label={t('exams.form.group.figure')}
        autoCapitalize="none"
        autoCorrect={false}
        isOptional
        multiline
      />
      {!!(group.figure?.svg || group.figure?.description) && (
        <FormTextField
          name={`${name}.figure.description`}
          label={t('exams.form.group.figureDescription')}
          multiline
        />
      )}
      {figure && <FigureView figure={figure} />}
      <LinesField
        name={`${name}.matchingOptions`}
        label={t('exams.form.group.matchingOptions')}
        itemLabel={t('exams.form.question.option')}
        maxCount={MAX_MATCHING_OPTION_COUNT}
        isOptional
      />
    </>
  );
}
