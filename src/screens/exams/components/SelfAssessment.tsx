import { isAnswered } from '@garaa/domain/exams/answers';
import type { Question } from '@garaa/domain/exams/question';
import { countWords } from '@garaa/domain/exams/words';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Card } from '../../../components/Card';
import { CheckboxRow } from '../../../components/CheckboxRow';
import { showErrorToast } from '../../../components/toast';
import { joinFacts } from '../../../i18n/joinFacts';
import { useStoredValue } from '../../../queries/core/useStoredValue';
import { PassageText } from './PassageText';

const checkedIndexesSchema = z.array(z.number());

interface SelfAssessmentProps {
  /** Identifies the task within its attempt; the ticks stay on the phone. */
  storageKey: string;
  question: Extract<Question, { type: 'writing' | 'speaking' }>;
  answer: string;
}

export function SelfAssessment({
  storageKey,
  question,
  answer,
}: SelfAssessmentProps): ReactElement {
  const { t } = useTranslation();
  const { value, setValue } = useStoredValue(`testChecklist:${storageKey}`, checkedIndexesSchema);
  const checkedIndexes = value ?? [];

  function setChecked(index: number, isChecked: boolean): void {
    const otherIndexes = checkedIndexes.filter((checkedIndex) => checkedIndex !== index);
    setValue(isChecked ? [...otherIndexes, index] : otherIndexes).catch(showErrorToast);
  }

  return (
    <>
      {question.type === 'writing' && isAnswered(answer) && (
        <Card
          title={joinFacts(
            t('exams.answer.label'),
            t('exams.answer.words', { count: countWords(answer) }),
          )}
        >
          <PassageText passage={answer} />
        </Card>
      )}
      <Card title={t('exams.review.modelAnswer')}>
        <PassageText passage={question.modelAnswer} />
      </Card>
      <Card
        gap="xs"
        title={joinFacts(
          t('exams.review.checklist'),
          `${checkedIndexes.length} / ${question.checklist.length}`,
        )}
      >
        {question.checklist.map((criterion, index) => (
          <CheckboxRow
            key={index}
            label={criterion}
            isChecked={checkedIndexes.includes(index)}
            onChange={(isChecked) => setChecked(index, isChecked)}
          />
        ))}
      </Card>
    </>
  );
}
