import type { CheckQuestion } from '@garaa/domain/learning/checkQuestion';
import type { GrammarExample, GrammarSection } from '@garaa/domain/learning/grammar';
import type { LessonContent, PlayerKind } from '@garaa/domain/learning/lessonContent';
import type { TranscriptLine } from '@garaa/domain/learning/listening';
import type { ReadingPage } from '@garaa/domain/learning/reading';
import type { VocabularyWord, WordDefinition } from '@garaa/domain/learning/vocabulary';

export const BLANK_QUESTION: CheckQuestion = {
  prompt: '',
  choices: ['', ''],
  answer: '',
  explanation: '',
};
export const BLANK_EXAMPLE: GrammarExample = { text: '', reading: '', translation: '' };
export const BLANK_SECTION: GrammarSection = { heading: '', body: '', examples: [], tip: '' };
export const BLANK_DEFINITION: WordDefinition = { word: '', reading: '', meaning: '' };
export const BLANK_WORD: VocabularyWord = {
  ...BLANK_DEFINITION,
  example: '',
  exampleTranslation: '',
};
export const BLANK_PAGE: ReadingPage = { text: '', translation: '', glossary: [] };
export const BLANK_LINE: TranscriptLine = { speaker: '', text: '', translation: '' };

export const BLANK_BODIES: Record<PlayerKind, LessonContent> = {
  grammar: { kind: 'grammar', content: { sections: [BLANK_SECTION], questions: [BLANK_QUESTION] } },
  vocabulary: { kind: 'vocabulary', content: { words: [BLANK_WORD] } },
  reading: { kind: 'reading', content: { pages: [BLANK_PAGE] } },
  listening: {
    kind: 'listening',
    audioKey: '',
    content: { introduction: '', questions: [BLANK_QUESTION], transcript: [BLANK_LINE] },
  },
};
