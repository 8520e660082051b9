import type { ListeningContent } from '@garaa/domain/learning/listening';
import { calculateCheckScore, type CheckAnswers } from '@garaa/domain/learning/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { AudioControls } from '../../../components/learning/AudioControls';
import { ListGroup } from '../../../components/ListGroup';
import { ScrollContent } from '../../../components/ScrollContent';
import { Section } from '../../../components/Section';
import { CheckQuestions } from './CheckQuestions';
import { CompleteButton, LessonFrame, type PlayerSession } from './LessonFrame';
import { TranslatedText } from './TranslatedText';

interface ListeningPlayerProps {
  session: PlayerSession;
  content: ListeningContent;
  audioKey: string;
}

/** The transcript follows the questions, or opens on request for one who cannot hear the clip. */
export function ListeningPlayer({
  session,
  content,
  audioKey,
}: ListeningPlayerProps): ReactElement {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<CheckAnswers>({});
  const [isTranscriptRequested, setIsTranscriptRequested] = useState(false);
  const score = calculateCheckScore(content.questions, answers);
  return (
    <LessonFrame
      session={session}
      toolbar={<AudioControls audioKey={audioKey} />}
      footer={<CompleteButton session={session} score={score} />}
    >
      <ScrollContent>
        <AppText color="secondary">{content.introduction}</AppText>
        <Section title={t('learning.listening.questions')}>
          <CheckQuestions questions={content.questions} answers={answers} onChange={setAnswers} />
        </Section>
        <Section title={t('learning.listening.transcript')}>
          {score !== null || isTranscriptRequested ? (
            <ListGroup>
              {content.transcript.map((line, index) => (
                <TranslatedText key={index} {...line} />
              ))}
            </ListGroup>
          ) : (
            <Banner
              tone="neutral"
              icon="eye-off-outline"
              message={t('learning.listening.transcriptLocked')}
              action={{
                label: t('learning.listening.showTranscript'),
                onPress: () => setIsTranscriptRequested(true),
              }}
            />
          )}
        </Section>
      </ScrollContent>
    </LessonFrame>
  );
}
