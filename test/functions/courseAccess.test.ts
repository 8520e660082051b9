import {
  decideCourseAccessContract,
  requestCourseAccessContract,
} from '@garaa/domain/learning/access';
import { firestore } from '../../functions/core/admin';
import { learningArea } from '../../functions/learning/area';
import { requireLessonAccess } from '../../functions/learning/requireLessonAccess';
import { invokeCallable } from '../../src/api/core/callables';
import { fetchLessonContent } from '../../src/api/learning/courses';
import { createTestUser, type TestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { createTestCourse } from '../helpers/learningFactories';

let editor: TestUser;
let student: TestUser;
let courseId: string;

function requestAccess(requestedId = courseId) {
  const input = { courseId: requestedId, note: '' };
  return invokeCallable(student.firebase, requestCourseAccessContract, input);
}

function decideAccess(decision) {
  const requestId = `${student.id}_${courseId}`;
  return invokeCallable(editor.firebase, decideCourseAccessContract, { requestId, decision });
}

function fetchPaidLesson() {
  return fetchLessonContent(student.firebase, `${courseId}_1-2`);
}

async function readStatus() {
  return (await firestore.doc(`accessRequests/${student.id}_${courseId}`).get()).get('status');
}

async function listNotificationKinds() {
  const { docs } = await firestore.collection(`users/${student.id}/notifications`).get();
  return docs.map((snapshot) => snapshot.get('kind'));
}

beforeAll(async () => {
  [editor, courseId] = await Promise.all([createTestUser({ role: 'editor' }), createTestCourse()]);
});

beforeEach(async () => {
  student = await createTestUser();
  await requestAccess();
});

test('keeps a paid lesson locked while the request is pending', async () => {
  await expectErrorCode(requireLessonAccess(student.user, `${courseId}_1-2`), 'lesson_locked');
});

test('opens a paid lesson after a grant', async () => {
  await decideAccess('granted');

  expect(await fetchPaidLesson()).toMatchObject({ kind: 'grammar' });
});

test('notifies the student once of a grant that is sent twice', async () => {
  await Promise.all([decideAccess('granted'), decideAccess('granted')]);

  expect(await listNotificationKinds()).toEqual(['access_granted']);
});

test('notifies the student of a declined request', async () => {
  await decideAccess('declined');

  expect(await listNotificationKinds()).toEqual(['access_declined']);
});

test('locks a paid lesson again after a revocation', async () => {
  await decideAccess('granted');

  await decideAccess('revoked');

  await expectErrorCode(fetchPaidLesson(), 'forbidden');
});

test('refuses to decline a request that is already granted', async () => {
  await decideAccess('granted');

  await expectErrorCode(decideAccess('declined'), 'access_already_decided');
});

test('accepts a new request after a declined one', async () => {
  await decideAccess('declined');

  await requestAccess();

  expect(await readStatus()).toBe('pending');
});

test('keeps a grant when the request is repeated', async () => {
  await decideAccess('granted');

  await requestAccess();

  expect(await readStatus()).toBe('granted');
});

test('refuses a request for a course that does not exist', async () => {
  await expectErrorCode(requestAccess('absent'), 'not_found');
});

test("deletes a user's requests with the account", async () => {
  await learningArea.deleteUserData({ userId: student.id, companyId: null });

  expect(await readStatus()).toBeUndefined();
});
