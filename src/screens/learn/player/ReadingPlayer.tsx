import { splitByGlossary } from '@garaa/domain/learning/glossary';
import type { ReadingContent, ReadingPage } from '@garaa/domain/learning/reading';
import type { WordDefinition } from '@garaa/domain/learning/vocabulary';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Column';
import { Divider } from '../../../components/Divider';
import { IconTile } from '../../../components/IconTile';
import { Row } from '../../../components/Row';
import { ScrollContent } from '../../../components/ScrollContent';
import { joinFacts } from '../../../i18n/joinFacts';
import { createStyles } from '../../../theme/createStyles';
import type { PlayerSession } from './LessonFrame';
import { PagedLesson } from './PagedLesson';

interface ReadingPlayerProps {
  session: PlayerSession;
  content: ReadingContent;
}

export function ReadingPlayer({ session, content }: ReadingPlayerProps): ReactElement {
  return (
    <PagedLesson
      session={session}
      pageCount={content.pages.length}
      renderPage={(pageIndex) => {
        const page = content.pages[pageIndex];
        return page && <BookPage page={page} />;
      }}
    />
  );
}

function BookPage({ page }: { page: ReadingPage }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [selected, setSelected] = useState<WordDefinition | null>(null);
  const [isTranslated, setIsTranslated] = useState(false);
  return (
    <>
      <ScrollContent>
        <Card gap="md">
          <AppText variant="reading" style={styles.bookText}>
            {splitByGlossary(page.text, page.glossary).map(({ text, definition }, index) =>
              definition ? (
                <Text
                  key={index}
                  role="button"
                  testID="glossary-word"
                  onPress={() => setSelected(definition)}
                  style={[styles.word, definition.word === selected?.word && styles.selectedWord]}
                >
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </AppText>
          <Divider />
          {isTranslated && <AppText color="secondary">{page.translation}</AppText>}
          <Button
            variant="text"
            size="small"
            icon="translate"
            label={t(`learning.reading.${isTranslated ? 'hideTranslation' : 'showTranslation'}`)}
            onPress={() => setIsTranslated(!isTranslated)}
            style={styles.translateButton}
          />
        </Card>
      </ScrollContent>
      {page.glossary.length > 0 && (
        <Row gap="md" padding="md" aria-live="polite" style={styles.definition}>
          <IconTile icon={selected ? 'book-search-outline' : 'gesture-tap'} tone="filled" />
          {selected ? (
            <Column flex gap="xxs">
              <AppText variant="label" color="primary">
                {joinFacts(selected.word, selected.reading)}
              </AppText>
              <AppText variant="bodyStrong">{selected.meaning}</AppText>
            </Column>
          ) : (
            <AppText variant="small" color="secondary" flex>
              {t('learning.reading.hint')}
            </AppText>
          )}
        </Row>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors, radii, sizes, spacing, tones }) => ({
  bookText: { padding: spacing.xs, fontSize: 19, lineHeight: 32 },
  word: {
    textDecorationColor: colors.primary,
    textDecorationLine: 'underline',
    textDecorationStyle: 'dotted',
  },
  selectedWord: { color: tones.blue.foreground, backgroundColor: tones.blue.background },
  translateButton: { marginVertical: -spacing.sm },
  definition: {
    marginHorizontal: sizes.gutter,
    marginVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.tint,
  },
}));
