import {
  moveOutlineItemContract,
  publishOutlineItemContract,
  saveChapterContract,
  saveCourseContract,
  saveLessonContract,
} from '@garaa/domain/learning/editing';
import { buildMediaKey } from '@garaa/domain/media/media';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { firestore } from '../../functions/core/admin';
import { findOutline } from '../../functions/learning/outlineStorage';
import { findMedia } from '../../functions/media/mediaStorage';
import { uploadMedia } from '../../functions/media/uploadMedia';
import { formatPublishReport, publishCourse } from '../../scripts/content/publishCourse';
import { invokeCallable } from '../../src/api/core/callables';
import { fetchChapters, fetchLessonContent } from '../../src/api/learning/courses';
import { createTestUser, type TestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import {
  buildGrammar,
  buildLoadedCourse,
  buildLoadedLesson,
  createTestCourse,
  TEST_QUESTION,
} from '../helpers/learningFactories';

const AUDIO_DIRECTORY = mkdtempSync(join(tmpdir(), 'garaa-audio-'));

let editor: TestUser;
let student: TestUser;
let courseId: string;

function buildListening(audioKey, introduction = 'Сонсоорой.') {
  const transcript = [{ speaker: '', text: 'Hello.', translation: 'Сайн уу.' }];
  const content = { introduction, transcript, questions: [TEST_QUESTION] };
  return { kind: 'listening', audioKey, content };
}

function buildClipLesson(clipBytes = 'ID3 first', introduction?) {
  const filePath = join(AUDIO_DIRECTORY, 'clip.mp3');
  writeFileSync(filePath, clipBytes);
  const lesson = buildLoadedLesson('clip', buildListening('clip.mp3', introduction));
  return { ...lesson, audioClips: [{ script: { file: 'clip.mp3' }, filePath }] };
}

/** Publishes one chapter of lessons, each given by name or in full. */
function publishLessons(lessons, options?) {
  const files = lessons.map((item) => (typeof item === 'string' ? buildLoadedLesson(item) : item));
  return publishCourse(buildLoadedCourse([files], courseId), options);
}

function saveLesson(name, body = buildGrammar('Редакторын хэсэг'), overrides = {}) {
  return invokeCallable(editor.firebase, saveLessonContract, {
    id: `${courseId}_${name}`,
    courseId,
    chapterId: `${courseId}_chapter-1`,
    title: 'Зассан хичээл',
    durationMinutes: 5,
    isPublished: true,
    body,
    ...overrides,
  });
}

function moveItem(itemType, itemId, direction) {
  const input = { courseId, itemType, itemId, direction };
  return invokeCallable(editor.firebase, moveOutlineItemContract, input);
}

function moveLesson(name, direction) {
  return moveItem('lesson', `${courseId}_${name}`, direction);
}

function unpublishItem(itemType, itemId) {
  const input = { courseId, itemType, itemId, isPublished: false };
  return invokeCallable(editor.firebase, publishOutlineItemContract, input);
}

function fetchContent(name, user = editor) {
  return fetchLessonContent(user.firebase, `${courseId}_${name}`);
}

/** What a student sees, as `name:order`. */
async function listVisibleLessons() {
  const chapters = await fetchChapters(student.firebase, courseId, false);
  return chapters
    .flatMap(({ lessons }) => lessons)
    .map(({ id, order }) => `${id.slice(courseId.length + 1)}:${order}`);
}

beforeAll(async () => {
  [editor, student] = await Promise.all([createTestUser({ role: 'editor' }), createTestUser()]);
});

afterAll(() => rmSync(AUDIO_DIRECTORY, { recursive: true }));

beforeEach(async () => {
  courseId = `course-${randomUUID().slice(0, 8)}`;
  await publishLessons(['a', 'b', 'c']);
});

describe('an editor', () => {
  test('moves the free lesson by reordering', async () => {
    await moveLesson('b', 'up');

    expect(await listVisibleLessons()).toEqual(['b:1', 'a:2', 'c:3']);
  });

  test('moves a chapter with its lessons', async () => {
    const chapters = [['a', 'b'], ['c']].map((names) =>
      names.map((name) => buildLoadedLesson(name)),
    );
    await publishCourse(buildLoadedCourse(chapters, courseId));

    await moveItem('chapter', `${courseId}_chapter-2`, 'up');

    expect(await listVisibleLessons()).toEqual(['c:1', 'a:1', 'b:2']);
  });

  test('moves a course past the next one of its own category', async () => {
    await publishCourse({ ...buildLoadedCourse([]), category: 'exam' });
    const nextCourseId = await createTestCourse([]);

    await moveItem('course', courseId, 'down');

    const { docs } = await firestore.collection('courses').orderBy('position').get();
    expect(docs.slice(-3).map(({ id }) => id)).toEqual([
      nextCourseId,
      expect.any(String),
      courseId,
    ]);
  });

  test('leaves one free lesson after concurrent moves', async () => {
    await Promise.all([moveLesson('b', 'up'), moveLesson('c', 'up')]);

    expect((await listVisibleLessons()).map((entry) => entry.slice(2))).toEqual(['1', '2', '3']);
  });

  test('makes the next lesson free by unpublishing the first', async () => {
    await unpublishItem('lesson', `${courseId}_a`);

    expect(await listVisibleLessons()).toEqual(['b:1', 'c:2']);
  });

  test.each([
    ['course', ''],
    ['chapter', '_chapter-1'],
  ])('closes a free lesson by unpublishing its %s', async (itemType, suffix) => {
    await unpublishItem(itemType, courseId + suffix);

    await expectErrorCode(fetchContent('a', student), 'forbidden');
  });

  test('creates one lesson with a repeated save', async () => {
    await saveLesson('d');
    await saveLesson('d');

    expect(await listVisibleLessons()).toEqual(['a:1', 'b:2', 'c:3', 'd:4']);
  });

  test('creates a chapter whose first lesson is free', async () => {
    const id = randomUUID();
    await invokeCallable(editor.firebase, saveChapterContract, { id, courseId, title: 'Шинэ' });

    await saveLesson('d', undefined, { chapterId: id });

    expect(await listVisibleLessons()).toEqual(['a:1', 'b:2', 'c:3', 'd:1']);
  });

  test('creates a course as a draft', async () => {
    const input = { ...buildLoadedCourse([], ' German '), id: randomUUID() };

    await invokeCallable(editor.firebase, saveCourseContract, input);

    const { course } = await findOutline(input.id);
    expect(course).toMatchObject({ subject: 'german', isPublished: false });
  });

  test('cannot attach a clip that is not their own', async () => {
    await publishLessons([buildClipLesson()]);
    const { audioKey } = await fetchContent('clip');

    await expectErrorCode(saveLesson('d', buildListening(audioKey)), 'audio_missing');
  });

  test('deletes a clip by replacing it', async () => {
    await publishLessons([buildClipLesson()]);
    const { audioKey } = await fetchContent('clip');
    const requestedKey = buildMediaKey(editor.id, 'audio', randomUUID());
    const uploadedKey = await uploadMedia(editor.user, requestedKey, Buffer.from('ID3 recording'));

    await saveLesson('clip', buildListening(uploadedKey));

    expect(await findMedia(audioKey)).toBeNull();
  });
});

describe('publishing content', () => {
  test('stores nothing when repeated', async () => {
    expect((await publishLessons(['a', 'b', 'c'])).storedIds).toEqual([]);
  });

  test('follows the order of the files', async () => {
    await publishLessons(['c', 'd', 'a', 'b']);

    expect(await listVisibleLessons()).toEqual(['c:1', 'd:2', 'a:3', 'b:4']);
  });

  test('unpublishes a lesson whose file is gone', async () => {
    await publishLessons(['b', 'c']);

    expect(await listVisibleLessons()).toEqual(['b:1', 'c:2']);
  });

  test('keeps the key of an unchanged clip when the text changes', async () => {
    await publishLessons([buildClipLesson()]);
    const { audioKey } = await fetchContent('clip');

    await publishLessons([buildClipLesson('ID3 first', 'Шинэ удиртгал.')]);

    expect(await fetchContent('clip')).toEqual(buildListening(audioKey, 'Шинэ удиртгал.'));
  });

  test('uploads a changed clip', async () => {
    await publishLessons([buildClipLesson()]);

    expect((await publishLessons([buildClipLesson('ID3 second')])).uploadedClipCount).toBe(1);
  });

  test('keeps and reports a lesson that an editor changed', async () => {
    await saveLesson('a');

    const report = await publishLessons([buildLoadedLesson('a', buildGrammar('Файл')), 'b', 'c']);

    expect((await fetchContent('a')).content.sections[0].heading).toBe('Редакторын хэсэг');
    expect(formatPublishReport(report)).toContain(`Kept ${courseId}_a: an editor changed it`);
  });

  test("replaces an editor's change on request", async () => {
    await saveLesson('a');

    await publishLessons(['a', 'b', 'c'], { overwritesEdits: true });

    expect((await fetchContent('a')).content.sections[0].heading).toBe('Дүрэм a');
  });

  test("keeps an editor's order and appends a new file", async () => {
    await moveLesson('b', 'up');

    await publishLessons(['d', 'a', 'b', 'c']);

    expect(await listVisibleLessons()).toEqual(['b:1', 'a:2', 'c:3', 'd:4']);
  });

  test('leaves a lesson that an editor unpublished as a draft', async () => {
    await unpublishItem('lesson', `${courseId}_a`);

    await publishLessons([buildLoadedLesson('a', buildGrammar('Файл')), 'b', 'c']);

    expect(await listVisibleLessons()).toEqual(['b:1', 'c:2']);
  });
});
