import { getTestReviewContract, submitTestContract } from '@garaa/domain/exams/attempt';
import { getEditableTestContract, saveTestContract } from '@garaa/domain/exams/editing';
import { randomUUID } from 'node:crypto';
import { firestore } from '../../functions/core/admin';
import { getAttemptCollection } from '../../functions/exams/attempts';
import { storePracticeTest } from '../../functions/exams/practiceTests';
import { invokeCallable } from '../../src/api/core/callables';
import { createTestUser } from '../helpers/createTestUser';
import { buildChoices, buildPracticeTest, buildSection, QUESTIONS } from '../helpers/examBuilders';
import { createTestLesson } from '../helpers/examFactories';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { grantTestEntitlement } from '../helpers/learningFactories';

const TWO_SKILL_TEST = buildPracticeTest([
  buildSection(buildChoices(2), { skill: 'listening' }),
  buildSection(buildChoices(2)),
]);
const EDITED_TEST = buildPracticeTest([buildSection([{ ...QUESTIONS.choice, answer: 'south' }])]);

let student;
let editor;

beforeAll(async () => {
  student = await createTestUser();
  editor = await createTestUser({ role: 'editor' });
});

function submitTest({ lessonId, version }, overrides = {}) {
  return invokeCallable(student.firebase, submitTestContract, {
    id: randomUUID(),
    lessonId,
    version,
    skill: null,
    answers: { '0-0': 'north', '0-1': 'south' },
    startedAt: Date.now() - 60_000,
    durationMs: 60_000,
    ...overrides,
  });
}

function saveTest({ version, ...lessonIds }, test) {
  return invokeCallable(editor.firebase, saveTestContract, {
    ...lessonIds,
    baseVersion: version,
    title: 'Сорил',
    test,
  });
}

const getReview = (attemptId, user = student) =>
  invokeCallable(user.firebase, getTestReviewContract, { attemptId });
const readDocument = async (path) => (await firestore.doc(path).get()).data();

describe('storePracticeTest', () => {
  it('keeps keys, explanations and transcripts out of the paper', async () => {
    const groups = [{ transcript: 'Spoken text', questions: Object.values(QUESTIONS) }];
    await storePracticeTest('paper', buildPracticeTest([buildSection([], { groups })]));
    expect(JSON.stringify(await readDocument('testPapers/paper'))).not.toMatch(
      /answer|explanation|checklist|transcript/i,
    );
  });

  it('stores one version of a test that is published twice', async () => {
    await storePracticeTest('repeated', TWO_SKILL_TEST);
    await storePracticeTest('repeated', TWO_SKILL_TEST);
    expect(await firestore.collection('testPapers/repeated/versions').listDocuments()).toHaveLength(
      1,
    );
  });
});

describe('submitTest', () => {
  it('scores the answers against the key', async () => {
    expect(await submitTest(await createTestLesson())).toMatchObject({
      score: 25,
      result: { correctCount: 1, questionCount: 4 },
    });
  });

  it('stores one attempt for concurrent submissions', async () => {
    const lesson = await createTestLesson();
    const id = randomUUID();
    await Promise.all([1, 2, 3].map(() => submitTest(lesson, { id })));
    const attempts = await getAttemptCollection(student.id)
      .where('lessonId', '==', lesson.lessonId)
      .get();
    expect(attempts.size).toBe(1);
  });

  it('keeps the first score when an attempt is submitted again with other answers', async () => {
    const lesson = await createTestLesson();
    const { id } = await submitTest(lesson);
    expect(
      (await submitTest(lesson, { id, answers: { '0-0': 'north', '0-1': 'north' } })).score,
    ).toBe(25);
  });

  it('refuses a locked test', async () => {
    await expectErrorCode(
      submitTest(await createTestLesson(undefined, { isLocked: true })),
      'lesson_locked',
    );
  });

  it('accepts a locked test from an entitled student', async () => {
    const lesson = await createTestLesson(undefined, { isLocked: true });
    await grantTestEntitlement(student.id, lesson.courseId);
    expect((await submitTest(lesson)).score).toBe(25);
  });

  it('refuses a skill that the test lacks', async () => {
    await expectErrorCode(submitTest(await createTestLesson(), { skill: 'math' }), 'invalid_input');
  });

  it('compares a skill with its latest earlier attempt', async () => {
    const lesson = await createTestLesson(TWO_SKILL_TEST);
    await submitTest(lesson);
    await submitTest(lesson, { skill: 'reading' });
    const { result } = await submitTest(lesson, { skill: 'listening', answers: {} });
    expect(result.skills[0].previous).toMatchObject({ correctCount: 1, questionCount: 2 });
  });

  it.each([
    ['completes the lesson for the whole test', null, 25],
    ['leaves the lesson incomplete for one skill', 'listening', undefined],
  ])('%s', async (_name, skill, expectedScore) => {
    const lesson = await createTestLesson(TWO_SKILL_TEST);
    await submitTest(lesson, { skill });
    const progress = await readDocument(`users/${student.id}/lessonProgress/${lesson.lessonId}`);
    expect(progress?.score).toBe(expectedScore);
  });

  it("corrects a start time that the phone's clock put in the future", async () => {
    const attempt = await submitTest(await createTestLesson(), {
      startedAt: Date.now() + 86_400_000,
    });
    expect(attempt.finishedAt - attempt.startedAt).toBe(60_000);
  });
});

describe('getTestReview', () => {
  it('returns the keys of the attempted skill only', async () => {
    const { id } = await submitTest(await createTestLesson(TWO_SKILL_TEST), { skill: 'reading' });
    expect((await getReview(id)).sections).toMatchObject([{ skill: 'reading', index: 1 }]);
  });

  it("refuses another user's attempt", async () => {
    const { id } = await submitTest(await createTestLesson());
    await expectErrorCode(getReview(id, editor), 'not_found');
  });
});

describe('saveTest', () => {
  it('gives the next editor the saved test', async () => {
    const lesson = await createTestLesson();
    await saveTest(lesson, EDITED_TEST);
    const { test } = await invokeCallable(editor.firebase, getEditableTestContract, {
      lessonId: lesson.lessonId,
    });
    expect(test).toEqual(EDITED_TEST);
  });

  it('leaves an attempt in progress to be scored on its own version', async () => {
    const lesson = await createTestLesson();
    await saveTest(lesson, EDITED_TEST);
    expect((await submitTest(lesson)).score).toBe(25);
  });

  it('leaves a past review as it was', async () => {
    const lesson = await createTestLesson();
    const { id } = await submitTest(lesson);
    await saveTest(lesson, EDITED_TEST);
    expect((await getReview(id)).sections[0].groups[0].questions).toEqual(buildChoices(4));
  });

  it('accepts a repeated save', async () => {
    const lesson = await createTestLesson();
    await saveTest(lesson, EDITED_TEST);
    await expect(saveTest(lesson, EDITED_TEST)).resolves.toBeNull();
  });

  it("refuses to overwrite another editor's save", async () => {
    const lesson = await createTestLesson();
    await saveTest(lesson, EDITED_TEST);
    await expectErrorCode(saveTest(lesson, TWO_SKILL_TEST), 'test_edit_conflict');
  });

  it('refuses a clip that the editor did not upload', async () => {
    const groups = [{ audioKey: `${student.id}_chat_${randomUUID()}`, questions: buildChoices(1) }];
    await expectErrorCode(
      saveTest(await createTestLesson(), buildPracticeTest([buildSection([], { groups })])),
      'audio_missing',
    );
  });

  it('refuses a test that would not fit in a document', async () => {
    const groups = Array(50).fill({ passage: 'ө'.repeat(10_000), questions: buildChoices(1) });
    await expectErrorCode(
      saveTest(await createTestLesson(), buildPracticeTest([buildSection([], { groups })])),
      'test_too_large',
    );
  });
});
