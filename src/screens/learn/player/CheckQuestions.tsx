import type { CheckQuestion } from '@garaa/domain/learning/checkQuestion';
import {
  countCorrectAnswers,
  isCheckFinished,
  type CheckAnswers,
} from '@garaa/domain/learning/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { CheckChoice, type ChoiceStatus } from './CheckChoice';

interface CheckQuestionsProps {
  questions: CheckQuestion[];
  answers: CheckAnswers;
  onChange: (answers: CheckAnswers) => void;
}

/** Each question takes one answer and explains it at once. */
export function CheckQuestions({
  questions,
  answers,
  onChange,
}: CheckQuestionsProps): ReactElement {
  const { t } = useTranslation();
  const count = questions.length;
  const correctCount = countCorrectAnswers(questions, answers);
  return (
    <>
      {questions.map((question, index) => (
        <QuestionCard
          key={question.prompt}
          label={t('learning.check.question', { number: index + 1, count })}
          question={question}
          chosenText={answers[index]}
          onChoose={(choice) => onChange({ ...answers, [index]: choice })}
        />
      ))}
      {isCheckFinished(questions, answers) && (
        <Banner
          tone={correctCount === count ? 'green' : 'blue'}
          icon={correctCount === count ? 'trophy-outline' : 'chart-donut'}
          message={t('learning.check.result', { count, correctCount })}
          action={{ label: t('learning.check.retry'), onPress: () => onChange({}) }}
        />
      )}
    </>
  );
}

interface QuestionCardProps {
  label: string;
  question: CheckQuestion;
  chosenText: string | undefined;
  onChoose: (choice: string) => void;
}

function QuestionCard({ label, question, chosenText, onChoose }: QuestionCardProps): ReactElement {
  const { t } = useTranslation();
  const { prompt, choices, answer, explanation } = question;
  const isCorrect = chosenText === answer;

  function getStatus(choice: string): ChoiceStatus {
    if (chosenText === undefined) return 'open';
    if (choice === answer) return 'correct';
    return choice === chosenText ? 'incorrect' : 'closed';
  }

  return (
    <Card gap="md">
      <Column gap="xs">
        <AppText variant="caption" weight="medium" color="primary">
          {label}
        </AppText>
        <AppText variant="reading" weight="medium">
          {prompt}
        </AppText>
      </Column>
      <Column role="radiogroup" aria-label={label}>
        {choices.map((choice, index) => (
          <CheckChoice
            key={choice}
            text={choice}
            index={index}
            status={getStatus(choice)}
            isChosen={choice === chosenText}
            onPress={() => onChoose(choice)}
          />
        ))}
      </Column>
      {chosenText !== undefined && (
        <Column gap="xxs" aria-live="polite">
          <AppText variant="bodyStrong" color={isCorrect ? 'green' : 'red'}>
            {isCorrect ? t('learning.check.correct') : t('learning.check.incorrect', { answer })}
          </AppText>
          <AppText variant="small" color="secondary">
            {explanation}
          </AppText>
        </Column>
      )}
    </Card>
  );
}
