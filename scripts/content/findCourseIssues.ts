import { findDuplicateIndexes } from '@garaa/domain/learning/uniqueItems';
import type { LoadedLesson } from './loadLesson';
import type { ContentIssue } from './parseSource';

function describeDuplicates(description: string, keys: string[]): string[] {
  return findDuplicateIndexes(keys).map((index) => `Duplicate ${description}=${keys[index]}`);
}

/** Finds the issues that span lessons. `unlistedFileNames` are absent from every chapter. */
export function findCourseIssues(
  lessons: LoadedLesson[],
  unlistedFileNames: string[],
): ContentIssue[] {
  const fileNames = lessons.map(({ fileName }) => fileName);
  const audioFileNames = lessons.flatMap(({ audioClips }) =>
    audioClips.map(({ script }) => script.file),
  );
  const words = lessons.flatMap((lesson) =>
    lesson.kind === 'vocabulary' ? lesson.content.words.map(({ word }) => word.toLowerCase()) : [],
  );
  return [
    ...describeDuplicates('lesson: file', fileNames),
    ...describeDuplicates('audio script: file', audioFileNames),
    ...describeDuplicates('vocabulary item: word', words),
    ...unlistedFileNames.map((fileName) => `Lesson is in no chapter: file=${fileName}`),
  ].map((message) => ({ path: ['chapters'], message }));
}
