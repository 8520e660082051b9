import { AppError } from '@garaa/domain/common/errors';
import { saveTestContract } from '@garaa/domain/exams/editing';
import { sumMinutes } from '@garaa/domain/exams/items';
import type { PracticeTest } from '@garaa/domain/exams/practiceTest';
import { countQuestions } from '@garaa/domain/exams/testStatistics';
import { firestore } from '../core/admin';
import { defineCallable } from '../core/callable';
import { assertOwnAudio } from '../learning/saveLesson';
import { saveLessonMetadata } from '../learning/saveLessonMetadata';
import { findCurrentVersion, requirePracticeTest, writePracticeTest } from './practiceTests';

function listAudioKeys({ sections }: PracticeTest): string[] {
  return sections.flatMap(({ groups }) => groups.flatMap(({ audioKey }) => audioKey ?? []));
}

export const saveTest = defineCallable(
  saveTestContract,
  { roles: ['editor'] },
  async ({ lessonId, baseVersion, test, ...details }, user) => {
    const baseAudioKeys = baseVersion
      ? listAudioKeys(await requirePracticeTest(lessonId, baseVersion))
      : [];
    const addedAudioKeys = listAudioKeys(test).filter((key) => !baseAudioKeys.includes(key));
    await Promise.all(addedAudioKeys.map((key) => assertOwnAudio(key, user.id)));

    await firestore.runTransaction(async (transaction) => {
      const currentVersion = await findCurrentVersion(lessonId, transaction);
      await saveLessonMetadata(transaction, {
        ...details,
        id: lessonId,
        kind: 'test',
        durationMinutes: sumMinutes(test.sections),
        itemCount: countQuestions(test),
      });
      const version = writePracticeTest(transaction, lessonId, test);
      // A retry of a save that did commit finds its own version stored.
      if (currentVersion !== baseVersion && currentVersion !== version) {
        throw new AppError(
          'test_edit_conflict',
          `baseVersion=${baseVersion} current=${currentVersion}`,
        );
      }
    });
    return null;
  },
);
