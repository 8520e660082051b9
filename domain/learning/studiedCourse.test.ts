import { calculateCheckScore } from './progress';
import { findCourseToContinue, toStudiedCourse } from './studiedCourse';

const COURSE = { id: 'german', lessonIds: ['a', 'b', 'c', 'd'], freeLessonIds: ['a', 'c'] };

function completeLessons(...ids) {
  return ids.map((id, index) => ({ id, completedAt: index + 1 }));
}

test('continues after the latest completed lesson', () => {
  expect(toStudiedCourse(COURSE, true, completeLessons('b'), null).nextLessonId).toBe('c');
});

test('continues with the opened lesson if it is newer than the last completion', () => {
  const lastOpened = { lessonId: 'd', visitedAt: 5 };

  expect(toStudiedCourse(COURSE, true, completeLessons('a'), lastOpened).nextLessonId).toBe('d');
});

test('skips locked lessons', () => {
  expect(toStudiedCourse(COURSE, false, completeLessons('a'), null).nextLessonId).toBe('c');
});

test('returns to a skipped lesson after the last one', () => {
  expect(toStudiedCourse(COURSE, true, completeLessons('d'), null).nextLessonId).toBe('a');
});

test('does not count a completed lesson that is no longer published', () => {
  const { progress } = toStudiedCourse(COURSE, true, completeLessons('a', 'removed'), null);

  expect(progress).toEqual({ completedCount: 1, lessonCount: 4, fraction: 0.25 });
});

test('offers the most recently studied course that has a next lesson', () => {
  const courses = [
    { id: 'older', studiedAt: 1, nextLessonId: 'a' },
    { id: 'newer', studiedAt: 2, nextLessonId: 'b' },
    { id: 'finished', studiedAt: 3, nextLessonId: null },
  ];

  expect(findCourseToContinue(courses).id).toBe('newer');
});

test.each([
  [{ 0: 'x', 1: 'x', 2: 'y' }, 67],
  [{ 0: 'x' }, null],
])('scores the answers %j of a three-question check as %s', (answers, expectedScore) => {
  expect(calculateCheckScore(Array(3).fill({ answer: 'x' }), answers)).toBe(expectedScore);
});
