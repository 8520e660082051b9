import { z } from 'zod';
import { mediaKeySchema } from '../media/media';
import { grammarContentSchema } from './grammar';
import { listeningContentSchema } from './listening';
import { readingContentSchema } from './reading';
import { vocabularyContentSchema } from './vocabulary';

/** `lessonContents/{lessonId}`, for every kind but `test`. */
export const lessonContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('grammar'), content: grammarContentSchema }),
  z.object({ kind: z.literal('vocabulary'), content: vocabularyContentSchema }),
  z.object({ kind: z.literal('reading'), content: readingContentSchema }),
  z.object({
    kind: z.literal('listening'),
    content: listeningContentSchema,
    audioKey: mediaKeySchema,
  }),
]);
export type LessonContent = z.infer<typeof lessonContentSchema>;
export type PlayerKind = LessonContent['kind'];

export const PLAYER_KINDS: readonly PlayerKind[] = [
  'grammar',
  'vocabulary',
  'reading',
  'listening',
];

export function countLessonItems({ kind, content }: LessonContent): number {
  if (kind === 'vocabulary') return content.words.length;
  return kind === 'reading' ? content.pages.length : content.questions.length;
}

export function getLessonAudioKey(lessonContent: LessonContent | null): string | null {
  return lessonContent?.kind === 'listening' ? lessonContent.audioKey : null;
}
