import { gradeAnswer, isAnswered } from '@garaa/domain/exams/answers';
import type { Item } from '@garaa/domain/exams/items';
import type { QuestionGroup } from '@garaa/domain/exams/practiceTest';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../../components/ListGroup';
import { ListRow } from '../../../components/ListRow';
import { describeAnswers, type TypedQuestion } from './describeAnswers';
import { OptionList } from './OptionList';
import { listOptions } from './options';
import { STATUS_ICONS, STATUS_TONES } from './QuestionGrid';
import { SelfAssessment } from './SelfAssessment';

function TypedAnswerReview({
  question,
  answer,
}: {
  question: TypedQuestion;
  answer: string;
}): ReactElement {
  const { t } = useTranslation();
  const { actual, expected } = describeAnswers(question, answer);
  const status = gradeAnswer(question, answer) ? 'correct' : 'incorrect';
  return (
    <ListGroup>
      <ListRow
        icon={STATUS_ICONS[status]}
        tone={STATUS_TONES[status]}
        title={isAnswered(answer) ? actual : t('exams.grid.statuses.unanswered')}
        subtitle={t('exams.answer.label')}
      />
      {status === 'incorrect' &&
        expected.map((text) => (
          <ListRow
            key={text}
            icon="check"
            tone="green"
            title={text}
            subtitle={t('exams.review.correctAnswer')}
          />
        ))}
    </ListGroup>
  );
}

interface AnswerReviewProps {
  attemptId: string;
  item: Item<QuestionGroup>;
  answer: string;
}

export function AnswerReview({ attemptId, item, answer }: AnswerReviewProps): ReactElement {
  const { question } = item;
  switch (question.type) {
    case 'choice':
    case 'matching':
    case 'trueFalseNotGiven':
      return (
        <OptionList options={listOptions(item)} answer={answer} correctAnswer={question.answer} />
      );
    case 'writing':
    case 'speaking':
      return (
        <SelfAssessment
          storageKey={`${attemptId}:${item.id}`}
          question={question}
          answer={answer}
        />
      );
    default:
      return <TypedAnswerReview question={question} answer={answer} />;
  }
}
