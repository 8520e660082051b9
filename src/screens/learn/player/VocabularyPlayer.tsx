import type { VocabularyContent, VocabularyWord } from '@garaa/domain/learning/vocabulary';
import { useState, type ReactElement } from 'react';
import { ScrollContent } from '../../../components/ScrollContent';
import type { GradientName } from '../../../theme/gradients';
import { getCourseAppearance } from '../appearance';
import { FlipCard } from './FlipCard';
import type { PlayerSession } from './LessonFrame';
import { PagedLesson } from './PagedLesson';

interface VocabularyPlayerProps {
  session: PlayerSession;
  content: VocabularyContent;
}

export function VocabularyPlayer({ session, content }: VocabularyPlayerProps): ReactElement {
  const { gradient } = getCourseAppearance(session.course);
  return (
    <PagedLesson
      session={session}
      pageCount={content.words.length}
      renderPage={(pageIndex) => {
        const word = content.words[pageIndex];
        return word && <WordPage word={word} gradient={gradient} />;
      }}
    />
  );
}

interface WordPageProps {
  word: VocabularyWord;
  gradient: GradientName;
}

function WordPage(cardProps: WordPageProps): ReactElement {
  const [isFlipped, setIsFlipped] = useState(false);
  return (
    <ScrollContent>
      <FlipCard {...cardProps} isFlipped={isFlipped} onFlip={() => setIsFlipped(!isFlipped)} />
    </ScrollContent>
  );
}
