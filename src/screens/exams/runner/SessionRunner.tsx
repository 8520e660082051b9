import type { ReactElement } from 'react';
import { useSessionValue, type SessionStore } from '../../../queries/exams/sessionStore';
import { BreakPhase } from './BreakPhase';
import { FinishedPhase } from './FinishedPhase';
import { InstructionsPhase } from './InstructionsPhase';
import { QuestionsPhase } from './QuestionsPhase';
import { useSessionClock } from './useSessionClock';

interface SessionRunnerProps {
  store: SessionStore;
  onSubmitted: (attemptId: string) => void;
}

export function SessionRunner({ store, onSubmitted }: SessionRunnerProps): ReactElement {
  useSessionClock(store);
  const phase = useSessionValue(store, ({ progress }) => progress.phase);
  switch (phase) {
    case 'instructions':
      return <InstructionsPhase store={store} />;
    case 'questions':
      return <QuestionsPhase store={store} />;
    case 'break':
      return <BreakPhase store={store} />;
    case 'finished':
      return <FinishedPhase store={store} onSubmitted={onSubmitted} />;
  }
}
