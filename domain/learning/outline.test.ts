import fc from 'fast-check';
import { deriveOutline, swapWithNeighbor, upsertItems, upsertLesson } from './outline';

function buildOutline(
  publishedFlags,
  { isCoursePublished = true, isChapterPublished = true } = {},
) {
  return {
    course: { id: 'german', isPublished: isCoursePublished },
    chapters: [{ id: 'chapter', position: 1, isPublished: isChapterPublished }],
    lessons: publishedFlags.map((isPublished, index) => ({
      id: 'abcdefgh'[index],
      chapterId: 'chapter',
      position: index + 1,
      isPublished,
    })),
  };
}

function moveLesson(outline, id, direction) {
  const { lessons } = outline;
  return { ...outline, lessons: upsertItems(lessons, swapWithNeighbor(lessons, id, direction)) };
}

test('numbers only the published lessons of a chapter', () => {
  const { lessons } = deriveOutline(buildOutline([false, true, false, true]));

  expect(lessons.map(({ order }) => order)).toEqual([null, 1, null, 2]);
});

test('makes the lesson that moves to the top the free one', () => {
  const { course } = deriveOutline(moveLesson(buildOutline([true, true, true]), 'b', 'up'));

  expect(course).toMatchObject({ lessonIds: ['b', 'a', 'c'], freeLessonIds: ['b'] });
});

test('leaves the order unchanged when the last lesson moves down', () => {
  const { course } = deriveOutline(moveLesson(buildOutline([true, true]), 'b', 'down'));

  expect(course.lessonIds).toEqual(['a', 'b']);
});

test.each([{ isCoursePublished: false }, { isChapterPublished: false }])(
  'hides a published lesson under a draft: %j',
  (options) => {
    expect(deriveOutline(buildOutline([true], options)).lessons[0].isVisible).toBe(false);
  },
);

test('hides a chapter that has only drafts', () => {
  expect(deriveOutline(buildOutline([false])).chapters[0].isVisible).toBe(false);
});

test('appends a new lesson to its chapter as a draft', () => {
  const { lessons } = upsertLesson(buildOutline([true]), { id: 'z', chapterId: 'chapter' }, true);

  expect(lessons[1]).toMatchObject({ id: 'z', position: 2, isPublished: false });
});

test('refuses a course with more than 300 lessons', () => {
  expect(() => deriveOutline(buildOutline(Array(301).fill(true)))).toThrow(
    'lessonCount exceeds 300',
  );
});

test('keeps exactly one free lesson after any moves', () => {
  const flags = fc.array(fc.boolean(), { minLength: 4, maxLength: 8 });
  const moves = fc.array(fc.tuple(fc.constantFrom(...'abcd'), fc.constantFrom('up', 'down')));
  fc.assert(
    fc.property(flags, moves, (publishedFlags, steps) => {
      fc.pre(publishedFlags.includes(true));
      const outline = steps.reduce(
        (current, [id, direction]) => deriveOutline(moveLesson(current, id, direction)),
        deriveOutline(buildOutline(publishedFlags)),
      );
      expect(outline.lessons.filter(({ order }) => order === 1)).toHaveLength(1);
    }),
    { seed: 8 },
  );
});
