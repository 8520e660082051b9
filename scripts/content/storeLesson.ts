import type { PracticeTest } from '@garaa/domain/exams/practiceTest';
import { getLessonAudioKey, lessonContentSchema } from '@garaa/domain/learning/lessonContent';
import { buildMediaKey } from '@garaa/domain/media/media';
import { createHash, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { findDocument } from '../../functions/core/documents';
import { storePracticeTest } from '../../functions/exams/practiceTests';
import { getLessonContentReference } from '../../functions/learning/references';
import { encodeAudio } from '../../functions/media/encodeAudio';
import { deleteMedia, findMedia, storeMedia } from '../../functions/media/mediaStorage';
import type { LoadedLesson } from './loadLesson';

const UPLOADER_ID = 'content';

/** `lessonSources/{lessonId}`: what was last published from a lesson's file. No client reads it. */
export const lessonSourceSchema = z.object({
  id: z.string(),
  courseId: z.string(),
  lessonHash: z.string(),
  audioKeysByHash: z.record(z.string(), z.string()),
});
export type LessonSource = z.infer<typeof lessonSourceSchema>;

function calculateHash(data: string | Buffer): string {
  return createHash('sha256').update(data).digest('hex');
}

/** Changes whenever the lesson's file or one of its clips does. */
export function calculateLessonHash({ audioClips, ...lesson }: LoadedLesson): string {
  const clipHashes = audioClips.map(({ filePath }) => calculateHash(readFileSync(filePath)));
  return calculateHash(JSON.stringify([lesson, clipHashes]));
}

/** A key grants access to its clip, so it is random and never derived from a name or a hash. */
async function uploadClip(bytes: Buffer): Promise<string> {
  const key = buildMediaKey(UPLOADER_ID, 'audio', randomUUID());
  await storeMedia(key, null, encodeAudio(bytes));
  return key;
}

function replaceTestAudioKeys(test: PracticeTest, keysByFile: Map<string, string>): PracticeTest {
  const sections = test.sections.map((section) => ({
    ...section,
    groups: section.groups.map((group) =>
      group.audioKey ? { ...group, audioKey: keysByFile.get(group.audioKey) } : group,
    ),
  }));
  return { ...test, sections };
}

async function storeContent(
  lessonId: string,
  lesson: LoadedLesson,
  keysByFile: Map<string, string>,
): Promise<void> {
  // A test's replaced clips stay, because past attempts replay the version that they were taken on.
  if (lesson.kind === 'test') {
    await storePracticeTest(lessonId, replaceTestAudioKeys(lesson.content, keysByFile));
    return;
  }
  const reference = getLessonContentReference(lessonId);
  const previousKey = getLessonAudioKey(await findDocument(reference, lessonContentSchema));
  const audioKey = lesson.kind === 'listening' ? keysByFile.get(lesson.audioKey) : undefined;
  await reference.set(lessonContentSchema.parse({ ...lesson, audioKey }));
  if (previousKey && previousKey !== audioKey) await deleteMedia(previousKey);
}

/** Stores the lesson's content, uploading only the clips that `previous` does not already have. */
export async function storeLesson(
  { id, courseId }: Pick<LessonSource, 'id' | 'courseId'>,
  lesson: LoadedLesson,
  previous: LessonSource | undefined,
): Promise<{ source: LessonSource; uploadedCount: number }> {
  const audioKeysByHash: Record<string, string> = {};
  const keysByFile = new Map<string, string>();
  let uploadedCount = 0;
  for (const { script, filePath } of lesson.audioClips) {
    const bytes = readFileSync(filePath);
    const hash = calculateHash(bytes);
    let key = previous?.audioKeysByHash[hash];
    // An editor's replacement deletes the published clip.
    if (!key || !(await findMedia(key))) {
      key = await uploadClip(bytes);
      uploadedCount += 1;
    }
    audioKeysByHash[hash] = key;
    keysByFile.set(script.file, key);
  }
  await storeContent(id, lesson, keysByFile);
  const lessonHash = calculateLessonHash(lesson);
  return { source: { id, courseId, lessonHash, audioKeysByHash }, uploadedCount };
}
