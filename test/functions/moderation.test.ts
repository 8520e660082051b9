import { createReportContract, resolveReportContract } from '@garaa/domain/moderation/report';
import { liftSuspensionContract } from '@garaa/domain/moderation/suspension';
import { getPairId } from '@garaa/domain/users/user';
import { Timestamp } from 'firebase-admin/firestore';
import { seedPhoto } from '../../dev/seed/seedPhoto';
import { getMessageCollection } from '../../functions/chats/conversations';
import { auth, firestore } from '../../functions/core/admin';
import { deleteMedia, findMedia, readMediaBytes } from '../../functions/media/mediaStorage';
import { moderationArea } from '../../functions/moderation/area';
import { reports } from '../../functions/moderation/references';
import { setEditorRole } from '../../functions/moderation/setEditorRole';
import { getUserReference } from '../../functions/users/users';
import { invokeCallable } from '../../src/api/core/callables';
import { fetchSuspensionsPage } from '../../src/api/moderation/reports';
import { fetchClubs } from '../../src/api/network/clubs';
import {
  createTestComment,
  createTestPost,
  listNotificationKinds,
  readField,
} from '../helpers/communityFactories';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { createTestCompany, createTestVacancy } from '../helpers/jobFactories';

let editor;
let author;
let reporter;

beforeAll(async () => {
  editor = await createTestUser({ role: 'editor' });
});

beforeEach(async () => {
  [author, reporter] = await Promise.all([
    createTestUser({ visibility: 'private', headline: 'Нууц танилцуулга' }),
    createTestUser(),
  ]);
});

const sendReport = (target, { firebase } = reporter) =>
  invokeCallable(firebase, createReportContract, { target, reason: 'scam', note: '' });
const listReports = async ({ targetId }) =>
  (await reports.where('target.targetId', '==', targetId).get()).docs;

async function reportAndResolve(target, resolution) {
  await sendReport(target);
  const [{ id: reportId }] = await listReports(target);
  await invokeCallable(editor.firebase, resolveReportContract, { reportId, resolution });
}

const TARGET_FACTORIES = {
  async post() {
    const reference = await createTestPost(author.user, { text: 'Мөнгө шилжүүл' });
    return { reference, target: { targetType: 'post', targetId: reference.id } };
  },
  async comment() {
    const { id: parentId } = await createTestPost(author.user);
    const reference = await createTestComment(parentId, author.user, 'Мөнгө шилжүүл');
    return { reference, target: { targetType: 'comment', targetId: reference.id, parentId } };
  },
  async message() {
    const parentId = getPairId(author.id, reporter.id);
    const reference = await getMessageCollection(parentId).add({
      senderId: author.id,
      text: 'Мөнгө шилжүүл',
      photoKey: null,
      photoAspectRatio: null,
      sentAt: Timestamp.now(),
    });
    return { reference, target: { targetType: 'message', targetId: reference.id, parentId } };
  },
};

describe.each(Object.entries(TARGET_FACTORIES))('a reported %s', (_, createTarget) => {
  it('is copied into the report', async () => {
    const { target } = await createTarget();
    await sendReport(target);
    const [report] = await listReports(target);
    expect(report.get('content')).toMatchObject({ authorId: author.id, text: 'Мөнгө шилжүүл' });
  });

  it('is deleted when an editor removes it', async () => {
    const { reference, target } = await createTarget();
    await reportAndResolve(target, 'remove');
    expect((await reference.get()).exists).toBe(false);
  });
});

describe('a reported photo', () => {
  const SVG = '<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>';
  const readPhoto = async (key) =>
    readMediaBytes(key, 'full', 0, (await findMedia(key)).byteCounts.full - 1);
  const countMedia = async () => (await firestore.collection('media').count().get()).data().count;
  let photoKey;
  let target;
  let report;

  beforeEach(async () => {
    photoKey = await seedPhoto(author.id, 'post', SVG);
    target = { targetType: 'post', targetId: (await createTestPost(author.user, { photoKey })).id };
    await sendReport(target);
    [report] = await listReports(target);
  });

  it('stays in the report after the original is deleted', async () => {
    const expectedBytes = await readPhoto(photoKey);
    await deleteMedia(photoKey);
    expect(await readPhoto(report.get('content.photoKey'))).toEqual(expectedBytes);
  });

  it('is copied once for a repeated report', async () => {
    const expectedCount = await countMedia();
    await sendReport(target);
    expect(await countMedia()).toBe(expectedCount);
  });

  it('loses only its copy when the report is dismissed', async () => {
    await reportAndResolve(target, 'dismiss');
    expect(await findMedia(report.get('content.photoKey'))).toBeNull();
    expect(await findMedia(photoKey)).not.toBeNull();
  });

  it('loses its copy when the account of the author is deleted', async () => {
    await moderationArea.deleteUserData({ userId: author.id, companyId: null });
    expect(await findMedia(report.get('content.photoKey'))).toBeNull();
  });
});

describe('reporting', () => {
  it('refuses a message to a non-member of its conversation', async () => {
    const { target } = await TARGET_FACTORIES.message();
    await expectErrorCode(sendReport(target, editor), 'forbidden');
  });

  it('replies the same for a private profile and a missing account', async () => {
    const replies = await Promise.all(
      [author.id, 'missing'].map((targetId) => sendReport({ targetType: 'user', targetId })),
    );
    expect(replies).toEqual([null, null]);
  });

  it("refuses the reporter's own content", async () => {
    const { target } = await TARGET_FACTORIES.post();
    await expectErrorCode(sendReport(target, author), 'own_content_reported');
  });

  it('stores a repeated report once', async () => {
    const { target } = await TARGET_FACTORIES.post();
    await sendReport(target);
    await sendReport(target);
    expect(await listReports(target)).toHaveLength(1);
  });

  it('leaves no copy after the account of the author is deleted', async () => {
    const { target } = await TARGET_FACTORIES.post();
    await sendReport(target);
    await moderationArea.deleteUserData({ userId: author.id, companyId: null });
    expect(await listReports(target)).toHaveLength(0);
  });
});

describe('resolving', () => {
  it('keeps dismissed content', async () => {
    const { reference, target } = await TARGET_FACTORIES.post();
    await reportAndResolve(target, 'dismiss');
    expect((await reference.get()).exists).toBe(true);
  });

  it('clears every report of the target', async () => {
    const { target } = await TARGET_FACTORIES.post();
    await sendReport(target, editor);
    await reportAndResolve(target, 'dismiss');
    expect(await listReports(target)).toHaveLength(0);
  });

  it('tells the author of a removal', async () => {
    await reportAndResolve((await TARGET_FACTORIES.post()).target, 'remove');
    expect(await listNotificationKinds(author.id)).toEqual(['content_removed']);
  });

  it('closes a vacancy for good', async () => {
    const { id: targetId } = await createTestVacancy(await createTestCompany(author));
    await reportAndResolve({ targetType: 'vacancy', targetId }, 'remove');
    const vacancy = await firestore.doc(`vacancies/${targetId}`).get();
    expect(vacancy.data()).toMatchObject({ status: 'closed', isClosedByModerator: true });
  });

  it("clears a profile's headline", async () => {
    await reportAndResolve({ targetType: 'user', targetId: author.id }, 'remove');
    expect(await readField(getUserReference(author.id), 'headline')).toBeNull();
  });
});

describe('a suspension', () => {
  const suspendUser = ({ id }) => reportAndResolve({ targetType: 'user', targetId: id }, 'suspend');

  it('ends access on the next request', async () => {
    await suspendUser(author);
    await expectErrorCode(fetchClubs(author.firebase), 'forbidden');
  });

  it('is listed for editors', async () => {
    await suspendUser(author);
    const { items } = await fetchSuspensionsPage(editor.firebase, null);
    expect(items[0]).toMatchObject({ id: author.id, reason: 'scam' });
  });

  it('can be lifted', async () => {
    await suspendUser(author);
    await invokeCallable(editor.firebase, liftSuspensionContract, { userId: author.id });
    expect(await fetchClubs(author.firebase)).toEqual([]);
  });

  it('is refused for an editor', () =>
    expectErrorCode(suspendUser(editor), 'editor_not_suspendable'));
});

describe('the editor role', () => {
  const readRoles = async ({ id }) => [
    await readField(getUserReference(id), 'role'),
    (await auth.getUser(id)).customClaims.role,
  ];

  it('is granted in the document and the claim', async () => {
    await setEditorRole(author.email, true);
    expect(await readRoles(author)).toEqual(['editor', 'editor']);
  });

  it('is revoked in the document and the claim', async () => {
    const formerEditor = await createTestUser({ role: 'editor' });
    await setEditorRole(formerEditor.email, false);
    expect(await readRoles(formerEditor)).toEqual(['student', 'student']);
  });

  it('is refused to an employer', async () => {
    const { email } = await createTestUser({ role: 'employer' });
    await expectErrorCode(setEditorRole(email, true), 'forbidden');
  });

  it('is refused to an unknown address', () =>
    expectErrorCode(setEditorRole('nobody@garaa.test', true), 'not_found'));
});
