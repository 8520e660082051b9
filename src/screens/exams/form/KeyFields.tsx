import { MAX_LIST_LENGTH, MAX_OPTION_COUNT } from '@garaa/domain/exams/paperQuestion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormChipsField } from '../../../components/form/FormChipsField';
import { FormTextField } from '../../../components/form/FormTextField';
import { useFormField } from '../../../components/form/useFormField';
import { CorrectChoiceField } from '../../../components/learning/CorrectChoiceField';
import { listVerdictOptions } from '../components/options';
import { LinesField } from './LinesField';
import { NumberField } from './NumberField';
import type { QuestionDraft } from './testDraft';

/** The fields that are particular to the question's type, its key among them. */
export function KeyFields({
  name,
  matchingOptions,
}: {
  name: string;
  matchingOptions: string[];
}): ReactElement {
  const { t } = useTranslation(undefined, { keyPrefix: 'exams.form' });
  const question = useFormField<QuestionDraft>(name).value;
  const answerName = `${name}.answer`;
  const acceptedAnswersProps = {
    name: `${name}.acceptedAnswers`,
    label: t('question.acceptedAnswers'),
    itemLabel: t('question.acceptedAnswer'),
    maxCount: MAX_LIST_LENGTH,
  };
  const selfAssessmentFields = (
    <>
      <FormTextField name={`${name}.modelAnswer`} label={t('question.modelAnswer')} multiline />
      <LinesField
        name={`${name}.checklist`}
        label={t('question.checklist')}
        itemLabel={t('question.criterion')}
        maxCount={MAX_LIST_LENGTH}
      />
    </>
  );

  switch (question.type) {
    case 'choice':
      return (
        <>
          <LinesField
            name={`${name}.options`}
            label={t('question.options')}
            itemLabel={t('question.option')}
            maxCount={MAX_OPTION_COUNT}
          />
          <CorrectChoiceField name={answerName} choices={question.options} />
        </>
      );
    case 'matching':
      return (
        <CorrectChoiceField
          name={answerName}
          hint={t('question.matchingHint')}
          choices={matchingOptions}
        />
      );
    case 'trueFalseNotGiven':
      return (
        <FormChipsField
          name={answerName}
          label={t('question.answer')}
          options={listVerdictOptions()}
        />
      );
    case 'text':
      return (
        <>
          <NumberField name={`${name}.wordLimit`} label={t('question.wordLimit')} />
          <LinesField {...acceptedAnswersProps} hint={t('question.spellingHint')} />
        </>
      );
    case 'number':
      return <LinesField {...acceptedAnswersProps} hint={t('question.numberHint')} />;
    case 'wordCompletion':
      return (
        <>
          <FormTextField
            name={`${name}.prefix`}
            label={t('question.wordStart')}
            autoCapitalize="none"
            autoCorrect={false}
          />
          <FormTextField
            name={answerName}
            label={t('question.missingLetters')}
            autoCapitalize="none"
            autoCorrect={false}
          />
        </>
      );
    case 'sentenceBuilding':
      return (
        <>
          <FormTextField name={`${name}.prefix`} label={t('question.sentenceStart')} isOptional />
          <LinesField
            name={`${name}.tiles`}
            label={t('question.tiles')}
            itemLabel={t('question.tile')}
            maxCount={MAX_LIST_LENGTH}
          />
          <FormTextField
            name={`${name}.suffix`}
            label={t('question.sentenceEnd')}
            autoCapitalize="none"
            isOptional
          />
          <LinesField {...acceptedAnswersProps} />
        </>
      );
    case 'writing':
      return (
        <>
          <NumberField
            name={`${name}.minutes`}
            label={t('section.minutes')}
            suffix={t('minutesUnit')}
          />
          <NumberField
            name={`${name}.minWordCount`}
            label={t('question.minWordCount')}
            isOptional
          />
          {selfAssessmentFields}
        </>
      );
    case 'speaking':
      return (
        <>
          <NumberField
            name={`${name}.preparationSeconds`}
            label={t('question.preparationSeconds')}
            suffix={t('secondsUnit')}
          />
          <NumberField
            name={`${name}.responseSeconds`}
            label={t('question.responseSeconds')}
            suffix={t('secondsUnit')}
          />
          {selfAssessmentFields}
        </>
      );
  }
}
