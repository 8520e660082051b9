import { AppError } from '@garaa/domain/common/errors';
import { getEditableTestContract } from '@garaa/domain/exams/editing';
import { defineCallable } from '../core/callable';
import { requireLessonAccess } from '../learning/requireLessonAccess';
import { findCurrentVersion, requirePracticeTest } from './practiceTests';

export const getEditableTest = defineCallable(
  getEditableTestContract,
  { roles: ['editor'] },
  async ({ lessonId }, user) => {
    const { title } = await requireLessonAccess(user, lessonId);
    const version = await findCurrentVersion(lessonId);
    if (!version) throw new AppError('not_found', `lessonId=${lessonId} has no test`);
    return { title, version, test: await requirePracticeTest(lessonId, version) };
  },
);
