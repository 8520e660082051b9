import { MINUTE_MS } from '@garaa/domain/common/dates';
import { MAX_ESSAY_LENGTH } from '@garaa/domain/exams/answers';
import type { PaperQuestion } from '@garaa/domain/exams/paperQuestion';
import { countWords } from '@garaa/domain/exams/words';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { Tag } from '../../../components/Tag';
import { formatCountdown } from '../../../i18n/examText';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { AnswerField } from './AnswerField';

interface TaskTimerProps {
  store: SessionStore;
  itemId: string;
  minutes: number;
}

/** The time suggested for one task. Only the section's timer ends it. */
function TaskTimer({ store, itemId, minutes }: TaskTimerProps): ReactElement | null {
  const { t } = useTranslation();
  const isHidden = useSessionValue(store, ({ progress }) => progress.isTimerHidden);
  const elapsedMs = useSessionValue(store, ({ clock }) => clock.taskElapsedMs[itemId] ?? 0);
  const remainingMs = minutes * MINUTE_MS - elapsedMs;
  if (isHidden) return null;
  return (
    <Tag
      icon="timer-sand"
      tone={remainingMs > 0 ? 'neutral' : 'amber'}
      label={t('exams.answer.taskTime', { time: formatCountdown(remainingMs) })}
    />
  );
}

interface WritingAnswerProps {
  store: SessionStore;
  itemId: string;
  question: Extract<PaperQuestion, { type: 'writing' }>;
  answer: string;
  onChange: (answer: string) => void;
}

export function WritingAnswer({
  store,
  itemId,
  question,
  answer,
  onChange,
}: WritingAnswerProps): ReactElement {
  const { t } = useTranslation();
  const count = countWords(answer);
  const minimum = question.minWordCount;
  return (
    <Column>
      <Row justify="space-between" wrap>
        <Tag
          icon="text"
          tone={minimum && count >= minimum ? 'green' : 'neutral'}
          label={
            minimum
              ? t('exams.answer.wordsOfMinimum', { count, minimum })
              : t('exams.answer.words', { count })
          }
        />
        <TaskTimer store={store} itemId={itemId} minutes={question.minutes} />
      </Row>
      <AnswerField
        multiline
        isLabelHidden
        placeholder={t('exams.answer.label')}
        keyboardType="ascii-capable"
        lengthLimit={MAX_ESSAY_LENGTH}
        value={answer}
        onChangeText={onChange}
        style={{ minHeight: 200 }}
      />
    </Column>
  );
}
