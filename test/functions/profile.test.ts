import { firestore } from '../../functions/core/admin';
import { profileArea } from '../../functions/profile/area';
import { getCvReference, readCvEntries } from '../../functions/profile/cvs';
import { getUserReference } from '../../functions/users/users';
import { setUserBlocked } from '../../src/api/profile/blocks';
import { changeConnection } from '../../src/api/profile/connections';
import { fetchCvViews, recordProfileCvView, saveCvEntry } from '../../src/api/profile/cv';
import { searchPeople } from '../../src/api/profile/people';
import { readNotificationKinds } from '../helpers/applicationReads';
import { buildCvEntry } from '../helpers/buildCvEntry';
import { buildUserDocument } from '../helpers/buildUserDocument';
import { createTestUser } from '../helpers/createTestUser';
import { expectErrorCode } from '../helpers/expectErrorCode';
import { createTestCompany } from '../helpers/jobFactories';

describe('a CV opened from a profile', () => {
  let employer;

  beforeAll(async () => {
    employer = await createTestUser({ role: 'employer' });
    await createTestCompany(employer, { name: 'Тал Софт' });
  });

  const recordView = (student) => recordProfileCvView(employer.firebase, student.id);

  async function listViewerNames(student) {
    const { items } = await fetchCvViews(student.firebase, null);
    return items.map(({ company }) => company.name);
  }

  it('gives one view and one notification for twenty concurrent opens', async () => {
    const student = await createTestUser({ visibility: 'public' });
    await Promise.all(Array.from({ length: 20 }, () => recordView(student)));
    expect(await listViewerNames(student)).toEqual(['Тал Софт']);
    expect(await readNotificationKinds(student.id)).toEqual(['cv_viewed']);
  });

  it('is recorded for a connection', async () => {
    const student = await createTestUser({ visibility: 'connections' });
    await changeConnection(employer.firebase, student.id, 'request');
    await changeConnection(student.firebase, employer.id, 'accept');
    await recordView(student);
    expect(await listViewerNames(student)).toEqual(['Тал Софт']);
  });

  it.each([
    { visibility: 'connections' },
    { visibility: 'private' },
    { visibility: 'public', isSuspended: true },
  ])('is not recorded for the unreadable CV of a user with %o', async (fields) => {
    await expectErrorCode(recordView(await createTestUser(fields)), 'forbidden');
  });

  it('is not recorded for a pending requester', async () => {
    const student = await createTestUser({ visibility: 'connections' });
    await changeConnection(employer.firebase, student.id, 'request');
    await expectErrorCode(recordView(student), 'forbidden');
  });

  it('is not recorded for a blocked member', async () => {
    const student = await createTestUser({ visibility: 'public' });
    await setUserBlocked(student.firebase, employer.id, true);
    await expectErrorCode(recordView(student), 'forbidden');
  });

  it('is not recorded for an employer without a company', async () => {
    const student = await createTestUser({ visibility: 'public' });
    const { firebase } = await createTestUser({ role: 'employer' });
    await expectErrorCode(recordProfileCvView(firebase, student.id), 'forbidden');
  });

  it("loses its viewerId when the viewer's account is deleted", async () => {
    const student = await createTestUser({ visibility: 'public' });
    await recordView(student);
    await profileArea.deleteUserData({ userId: employer.id, companyId: null });
    const views = await getCvReference(student.id).collection('views').get();
    expect(views.docs.map((view) => view.get('viewerId'))).toEqual([null]);
  });
});

it("deletes a deleted account's CV", async () => {
  const student = await createTestUser();
  await saveCvEntry(student.firebase, buildCvEntry());
  await profileArea.deleteUserData({ userId: student.id, companyId: null });
  expect(await readCvEntries(student.id)).toEqual([]);
});

describe('people search', () => {
  let viewer;

  beforeAll(async () => {
    viewer = await createTestUser();
    const users = [
      { displayName: 'Ц.Мөнх-Эрдэнэ' },
      { displayName: 'Нууц Сарнай', visibility: 'private' },
      { displayName: 'Түдгэлзсэн Сарнай', isSuspended: true },
      { displayName: 'Нээлттэй Сарнай', visibility: 'public' },
      { displayName: 'Ю.Тэмүүлэн' },
      ...Array.from({ length: 24 }, () => ({ displayName: 'Б.Тэмүүлэн' })),
    ];
    const batch = firestore.batch();
    users.forEach((fields, index) =>
      batch.set(getUserReference(`person-${index}`), {
        ...buildUserDocument(fields),
        createdAt: new Date(index * 1000),
      }),
    );
    await batch.commit();
  });

  async function searchNames(text) {
    const { items } = await searchPeople(viewer.firebase, text, null);
    return items.map(({ displayName }) => displayName);
  }

  it.each(['Мөнх', 'монх эрдэнэ', 'munh', 'Monkh-Erdene', ' ЭРДЭНЭ '])(
    'finds Ц.Мөнх-Эрдэнэ by "%s"',
    async (text) => expect(await searchNames(text)).toEqual(['Ц.Мөнх-Эрдэнэ']),
  );

  it('leaves out private and suspended users', async () => {
    expect(await searchNames('sarnai')).toEqual(['Нээлттэй Сарнай']);
  });

  it('continues on a second page', async () => {
    const firstPage = await searchPeople(viewer.firebase, 'temuulen', null);
    const secondPage = await searchPeople(viewer.firebase, 'temuulen', firstPage.nextCursor);
    expect([firstPage.items.length, secondPage.items.length]).toEqual([20, 5]);
  });

  it('finds a name whose initial no user of the first page has', async () => {
    expect(await searchNames('Ю.Тэмүүлэн')).toEqual(['Ю.Тэмүүлэн']);
  });

  it('finds nobody by punctuation alone', async () => {
    expect(await searchNames('...')).toEqual([]);
  });
});
