import { SECOND_MS } from '@garaa/domain/common/dates';
import type { PaperQuestion } from '@garaa/domain/exams/paperQuestion';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Row } from '../../../components/Row';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { CountdownRing } from './CountdownRing';

const PHASE_TONES = {
  ready: 'blue',
  preparing: 'amber',
  responding: 'green',
  done: 'neutral',
} as const;

type SpeakingQuestion = Extract<PaperQuestion, { type: 'speaking' }>;

function getCountdown(
  question: SpeakingQuestion,
  elapsedMs: number | undefined,
): { phase: keyof typeof PHASE_TONES; remainingMs: number; totalMs: number } {
  const preparationMs = question.preparationSeconds * SECOND_MS;
  const responseMs = question.responseSeconds * SECOND_MS;
  if (elapsedMs === undefined)
    return { phase: 'ready', remainingMs: responseMs, totalMs: responseMs };
  if (elapsedMs < preparationMs) {
    return { phase: 'preparing', remainingMs: preparationMs - elapsedMs, totalMs: preparationMs };
  }
  const remainingMs = Math.max(preparationMs + responseMs - elapsedMs, 0);
  return { phase: remainingMs > 0 ? 'responding' : 'done', remainingMs, totalMs: responseMs };
}

interface SpeakingTaskProps {
  store: SessionStore;
  itemId: string;
  question: SpeakingQuestion;
}

export function SpeakingTask({ store, itemId, question }: SpeakingTaskProps): ReactElement {
  const { t } = useTranslation();
  const elapsedMs = useSessionValue(store, ({ clock }) => clock.taskElapsedMs[itemId]);
  const { phase, ...countdown } = getCountdown(question, elapsedMs);
  const count = question.preparationSeconds;
  const startLabel = count > 0 ? t('exams.speaking.prepare', { count }) : t('exams.speaking.start');
  return (
    <Card>
      <Row gap="md">
        <CountdownRing
          {...countdown}
          isCompact
          tone={PHASE_TONES[phase]}
          caption={t(`exams.speaking.phases.${phase}`)}
        />
        <Column flex>
          <AppText variant="footnote" color="secondary">
            {t('exams.speaking.note')}
          </AppText>
          <Button
            variant="tonal"
            size="small"
            label={phase === 'ready' ? startLabel : t('exams.speaking.restart')}
            onPress={() => store.dispatch({ type: 'startSpeaking', itemId })}
          />
        </Column>
      </Row>
    </Card>
  );
}
