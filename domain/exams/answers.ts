import { z } from 'zod';

import { normalizeText } from '../common/fields';
import { itemIdSchema } from './items';
import { matchesNumber } from './numberAnswer';
import type { Question } from './question';
import { splitWords } from './words';

export const MAX_TYPED_ANSWER_LENGTH = 100;
export const MAX_ESSAY_LENGTH = 10_000;
// Keeps an attempt within Firestore's 1 MiB document limit at 3 bytes a character.
const MAX_TOTAL_LENGTH = 300_000;

/** Answers by item id: an option's text, typed text, or tile indexes (see `formatTileIndexes`). */
export const answersSchema = z
  .record(itemIdSchema, z.string().max(MAX_ESSAY_LENGTH))
  .refine(
    (answers) => JSON.stringify(answers).length <= MAX_TOTAL_LENGTH,
    `answers must not exceed ${MAX_TOTAL_LENGTH} characters in all`,
  );
export type Answers = z.infer<typeof answersSchema>;

export function isAnswered(answer: string | undefined): boolean {
  return !!answer?.trim();
}

/** Indexes, unlike text, tell two tiles with the same word apart. */
export function formatTileIndexes(tileIndexes: readonly number[]): string {
  return tileIndexes.join(' ');
}

export function parseTileIndexes(answer: string): number[] {
  return splitWords(answer).map(Number);
}

export function joinTiles(tiles: readonly string[], answer: string): string {
  return parseTileIndexes(answer)
    .map((tileIndex) => tiles[tileIndex])
    .join(' ');
}

/** Phone keyboards substitute typographic apostrophes and dashes. */
function normalizeAnswer(text: string): string {
  return splitWords(normalizeText(text))
    .join(' ')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[‐‑–—]/g, '-');
}

function matchesText(typed: string, acceptedAnswers: readonly string[]): boolean {
  return acceptedAnswers.map(normalizeAnswer).includes(normalizeAnswer(typed));
}

/** Whether `answer` earns the point, or null for a task that is never machine-scored. */
export function gradeAnswer(question: Question, answer = ''): boolean | null {
  switch (question.type) {
    case 'choice':
    case 'matching':
    case 'trueFalseNotGiven':
      return answer === question.answer;
    case 'text':
      // No accepted answer exceeds `wordLimit`, so a longer answer cannot match.
      return matchesText(answer, question.acceptedAnswers);
    case 'number':
      return question.acceptedAnswers.some((expected) => matchesNumber(answer, expected));
    case 'wordCompletion':
      return matchesText(answer, [question.answer, question.prefix + question.answer]);
    case 'sentenceBuilding':
      return matchesText(joinTiles(question.tiles, answer), question.acceptedAnswers);
    case 'writing':
    case 'speaking':
      return null;
  }
}
