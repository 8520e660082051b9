import { joinTiles } from '@garaa/domain/exams/answers';
import type { Question } from '@garaa/domain/exams/question';

export type TypedQuestion = Extract<
  Question,
  { type: 'text' | 'number' | 'wordCompletion' | 'sentenceBuilding' }
>;

/** The student's answer and the accepted ones, as whole words or sentences: one text a row. */
export function describeAnswers(
  question: TypedQuestion,
  answer: string,
): { actual: string; expected: string[] } {
  if (question.type === 'wordCompletion') {
    const { prefix, missingLetterCount } = question;
    const typed = answer.trim();
    const isWholeWord =
      typed.length > missingLetterCount && typed.toLowerCase().startsWith(prefix.toLowerCase());
    return { actual: isWholeWord ? typed : prefix + typed, expected: [prefix + question.answer] };
  }
  if (question.type === 'sentenceBuilding') {
    const { prefix, suffix, tiles, acceptedAnswers } = question;
    const buildSentence = (middle: string): string =>
      [prefix, middle, suffix]
        .join(' ')
        .replace(/ (?=[.,?!])/g, '')
        .trim();
    return {
      actual: buildSentence(joinTiles(tiles, answer)),
      expected: acceptedAnswers.map(buildSentence),
    };
  }
  return { actual: answer, expected: [question.acceptedAnswers.join(' / ')] };
}
