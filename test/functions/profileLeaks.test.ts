import { getApplicationId } from '@garaa/domain/applications/application';
import { collection, doc, getDoc, getDocs, limit, query } from 'firebase/firestore';
import { z } from 'zod';
import { AREAS } from '../../functions/areas';
import { firestore } from '../../functions/core/admin';
import { openApplication } from '../../src/api/applications/callables';
import { submitApplication } from '../../src/api/applications/submitApplication';
import { startConversation } from '../../src/api/chats/conversations';
import { invokeCallable } from '../../src/api/core/callables';
import { getErrorCode } from '../../src/api/core/errors';
import { createId } from '../../src/api/core/ids';
import { createComment } from '../../src/api/feed/comments';
import { createPost } from '../../src/api/feed/posts';
import { changeConnection } from '../../src/api/profile/connections';
import { saveCvEntry } from '../../src/api/profile/cv';
import { updateAccount } from '../../src/api/users/users';
import { buildCvEntry } from '../helpers/buildCvEntry';
import { createTestUser } from '../helpers/createTestUser';
import { createTestCompany, createTestVacancy } from '../helpers/jobFactories';

// Three users leave traces in every feature. A stranger then calls the callables with their ids
// and reads each stored document, and no reply may contain one of these values.
const SECRET_PATTERN = /secret-[a-z]+|\+97699887766/g;

const CALLABLES = AREAS.flatMap((area) => area.callables);
const OTHER_FIELDS = {
  reason: 'other',
  note: '',
  rejectionNote: null,
  status: 'accepted',
  code: '123456789012',
  attemptId: 'attempt',
  lessonId: 'lesson',
};

let subjects;
let ids;
let strangers;

async function createSubject(name, fields) {
  const isPrivate = fields.visibility === 'private';
  const subject = await createTestUser({
    email: `secret-email@${name}.test`,
    headline: isPrivate ? 'secret-headline' : null,
    ...fields,
  });
  await updateAccount(subject.firebase, { phone: '+97699887766' });
  if (isPrivate) await saveCvEntry(subject.firebase, buildCvEntry({ title: 'secret-cv' }));
  return subject;
}

async function contactStranger({ firebase, user }, stranger) {
  const post = {
    id: createId(),
    text: 'post',
    clubId: null,
    photoKey: null,
    photoAspectRatio: null,
  };
  await createPost(firebase, user, post);
  await createComment(firebase, user, { postId: post.id, id: createId(), text: 'comment' });
  await changeConnection(firebase, stranger.id, 'request');
  await startConversation(firebase, stranger.id, null);
}

beforeAll(async () => {
  const student = await createSubject('student', { visibility: 'private' });
  const employer = await createSubject('employer', { visibility: 'private', role: 'employer' });
  subjects = {
    student,
    employer,
    publicUser: await createSubject('public', { visibility: 'public' }),
  };
  strangers = {
    student: await createTestUser(),
    employer: await createTestUser({ role: 'employer' }),
  };
  await createTestCompany(strangers.employer);

  const company = await createTestCompany(employer);
  const vacancy = await createTestVacancy(company);
  const applicationId = getApplicationId(vacancy.id, student.id, 1);
  ids = { companyId: company.id, vacancyId: vacancy.id, applicationId };
  const draft = { vacancyId: vacancy.id, attemptNumber: 1, coverNote: 'secret-note' };
  await submitApplication(student.firebase, student.user, draft);
  await Promise.all(
    Object.values(subjects).flatMap((subject) =>
      Object.values(strangers).map((stranger) => contactStranger(subject, stranger)),
    ),
  );
});

function findSecrets(value) {
  return [...new Set(JSON.stringify(value).match(SECRET_PATTERN))].sort();
}

function ignoreDenial(error) {
  if (getErrorCode(error) !== 'forbidden') throw error;
  return null;
}

/** Gets every stored document and lists every collection under `parent`, as the client. */
async function readAllDocuments(client, parent = firestore) {
  const results = (await parent.listCollections()).map(async (source) => [
    await getDocs(query(collection(client.firestore, source.path), limit(100))).then(
      ({ docs }) => docs.map((snapshot) => snapshot.data()),
      ignoreDenial,
    ),
    await Promise.all(
      (await source.listDocuments()).map(async (reference) => [
        await getDoc(doc(client.firestore, reference.path)).then(
          (snapshot) => snapshot.data(),
          ignoreDenial,
        ),
        await readAllDocuments(client, reference),
      ]),
    ),
  ]);
  return Promise.all(results);
}

/** The unparsed reply or error of each callable that accepts the subjects' ids. */
async function callAllCallables(client) {
  const replies = [];
  for (const { id: userId } of Object.values(subjects)) {
    const target = { targetType: 'user', targetId: userId };
    const input = { ...ids, ...OTHER_FIELDS, userId, target };
    for (const { contract } of CALLABLES) {
      if (!contract.input.safeParse(input).success) continue;
      const rawContract = { ...contract, output: z.unknown() };
      const reply = await invokeCallable(client, rawContract, input).catch(String);
      replies.push({ name: contract.name, reply });
    }
  }
  return replies;
}

describe.each(['student', 'employer'])('a stranger with the role %s', (role) => {
  let replies;

  // The calls come first, so that the documents which they write are read too.
  beforeAll(async () => {
    replies = await callAllCallables(strangers[role].firebase);
  });

  it('finds no secret in the reply of any callable', () => {
    expect(findSecrets(replies)).toEqual([]);
  });

  // A new callable that returns data fails here until `OTHER_FIELDS` completes its input.
  it("has called every callable that returns data, except three that take no other user's id", () => {
    const uncalledNames = CALLABLES.map(({ contract }) => contract)
      .filter(({ output }) => !(output instanceof z.ZodNull))
      .map(({ name }) => name)
      .filter((name) => !replies.some((reply) => reply.name === name));
    expect(uncalledNames.sort()).toEqual(['createInvitation', 'submitTest', 'verifySignInCode']);
  });

  it('finds no secret in any document', async () => {
    const documents = await readAllDocuments(strangers[role].firebase);
    expect(JSON.stringify(documents)).toContain('"text":"comment"');
    expect(findSecrets(documents)).toEqual([]);
  });
});

it('finds every secret in the reply to the company that was applied to', async () => {
  expect(findSecrets(await openApplication(subjects.employer.firebase, ids.applicationId))).toEqual(
    ['+97699887766', 'secret-cv', 'secret-email', 'secret-headline', 'secret-note'],
  );
});
