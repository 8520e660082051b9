import type { GrammarContent, GrammarSection } from '@garaa/domain/learning/grammar';
import { calculateCheckScore, type CheckAnswers } from '@garaa/domain/learning/progress';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText';
import { Column } from '../../../components/Column';
import { IconLabel } from '../../../components/IconLabel';
import { ListGroup } from '../../../components/ListGroup';
import { ScrollContent } from '../../../components/ScrollContent';
import { useTheme } from '../../../context/ThemeContext';
import { CheckQuestions } from './CheckQuestions';
import type { PlayerSession } from './LessonFrame';
import { PagedLesson } from './PagedLesson';
import { TranslatedText } from './TranslatedText';

interface GrammarPlayerProps {
  session: PlayerSession;
  content: GrammarContent;
}

/** One page for each section, and a last one for the check. */
export function GrammarPlayer({ session, content }: GrammarPlayerProps): ReactElement {
  const { t } = useTranslation();
  const [answers, setAnswers] = useState<CheckAnswers>({});
  const { sections, questions } = content;

  function renderPage(pageIndex: number): ReactElement {
    const section = sections[pageIndex];
    if (section) return <SectionPage section={section} />;
    return (
      <ScrollContent>
        <AppText role="heading" variant="title">
          {t('learning.check.title')}
        </AppText>
        <CheckQuestions questions={questions} answers={answers} onChange={setAnswers} />
      </ScrollContent>
    );
  }

  return (
    <PagedLesson
      session={session}
      pageCount={sections.length + 1}
      score={calculateCheckScore(questions, answers)}
      renderPage={renderPage}
    />
  );
}

function SectionPage({ section }: { section: GrammarSection }): ReactElement {
  const { t } = useTranslation();
  const { radii, tones } = useTheme();
  return (
    <ScrollContent gap="lg">
      <Column>
        <AppText role="heading" variant="title">
          {section.heading}
        </AppText>
        <AppText variant="reading">{section.body}</AppText>
      </Column>
      {section.examples.length > 0 && (
        <ListGroup>
          {section.examples.map((example) => (
            <TranslatedText key={example.text} {...example} />
          ))}
        </ListGroup>
      )}
      {!!section.tip && (
        <Column
          padding="lg"
          gap="xs"
          style={{ borderRadius: radii.card, backgroundColor: tones.amber.background }}
        >
          <IconLabel
            icon="lightbulb-on-outline"
            variant="label"
            color="amber"
            label={t('learning.lesson.tip')}
          />
          <AppText>{section.tip}</AppText>
        </Column>
      )}
    </ScrollContent>
  );
}
