import { AppError } from '@garaa/domain/common/errors';
import { buildMediaKey } from '@garaa/domain/media/media';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { FakePhotoPicker } from '../../dev/fakes/FakePhotoPicker';
import { findConnection } from '../../functions/profile/connections';
import { readCvEntries } from '../../functions/profile/cvs';
import { findUser, getAccountReference, getUserReference } from '../../functions/users/users';
import { changeConnection } from '../../src/api/profile/connections';
import { fetchCvViews, saveCvEntry } from '../../src/api/profile/cv';
import { answerDialog } from '../helpers/answerDialog';
import { buildCvEntry } from '../helpers/buildCvEntry';
import { createTestUser } from '../helpers/createTestUser';
import { createTestCompany } from '../helpers/jobFactories';
import { renderApp } from '../helpers/renderApp';

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function createUserWithCv(fields = {}) {
  const user = await createTestUser(fields);
  await saveCvEntry(user.firebase, buildCvEntry({ title: 'Кассчин' }));
  return user;
}

describe('profile form', () => {
  it('shows the progress of an avatar and then stores its key', async () => {
    const user = await createTestUser();
    const app = await renderApp({ user, link: 'profile/edit' });
    const resumeUploads = app.mediaStore.pauseUploads();
    await pressButton('Зураг оруулах');
    await screen.findByText('Зураг солих');
    await pressButton('Хадгалах');
    await screen.findByText('Зураг илгээж байна');
    act(resumeUploads);
    await screen.findByText('Хадгаллаа');
    expect([...app.mediaStore.files.keys()]).toEqual([(await findUser(user.id)).avatarKey]);
  });

  it('keeps the input after a failed upload, and saves it on a retry', async () => {
    const user = await createTestUser();
    const app = await renderApp({ user, link: 'profile/edit' });
    app.mediaStore.uploadError = new AppError('upload_failed', 'Injected failure');
    fireEvent.changeText(await screen.findByPlaceholderText('9911 2233'), '9911-2233');
    await pressButton('Зураг оруулах');
    await screen.findByText('Зураг солих');
    await pressButton('Хадгалах');
    await screen.findByText('Файлыг илгээж чадсангүй. Дахин оролдоно уу.');
    app.mediaStore.uploadError = null;
    await pressButton('Хадгалах');
    await screen.findByText('Хадгаллаа');
    expect((await getAccountReference(user.id).get()).get('phone')).toBe('+97699112233');
  });

  it('does not restore an avatar that is removed while the form is open', async () => {
    const user = await createTestUser();
    const avatarKey = buildMediaKey(user.id, 'avatar', randomUUID());
    await getUserReference(user.id).update({ avatarKey });
    await renderApp({ user, link: 'profile/edit' });
    await screen.findByText('Зураг солих');
    await getUserReference(user.id).update({ avatarKey: null });
    await screen.findByText('Зураг оруулах');
    await pressButton('Хадгалах');
    await screen.findByText('Хадгаллаа');
    expect((await findUser(user.id)).avatarKey).toBeNull();
  });

  it('names the cause when the picker refuses a photo', async () => {
    const photoPicker = new FakePhotoPicker(new AppError('photo_too_large', 'Injected failure'));
    await renderApp({
      user: await createTestUser(),
      link: 'profile/edit',
      services: { photoPicker },
    });
    await pressButton('Зураг оруулах');
    expect(await screen.findByText(/10 МБ-аас том/)).toBeOnTheScreen();
  });
});

describe('CV editor', () => {
  it('lists an added skill', async () => {
    await renderApp({ user: await createTestUser(), link: 'cv?section=skill' });
    await pressButton('Ур чадвар нэмэх');
    fireEvent.changeText(await screen.findByPlaceholderText('Англи хэл'), '<b>&" {{title}}');
    fireEvent.press(screen.getByText('Ахисан'));
    await pressButton('Хадгалах');
    expect(await screen.findByLabelText('<b>&" {{title}}: засах')).toBeOnTheScreen();
  });

  it('links to the CV views from an empty section', async () => {
    await renderApp({ user: await createTestUser(), link: 'cv' });
    await pressButton('CV-г үзсэн');
    expect(await screen.findByText('Одоогоор хэн ч үзээгүй')).toBeOnTheScreen();
  });

  it('changes the level of a skill without taking it for a duplicate', async () => {
    const user = await createTestUser();
    const skill = { section: 'skill', title: 'Excel', level: 3, organisation: null };
    await saveCvEntry(user.firebase, buildCvEntry({ ...skill, startDate: null, endDate: null }));
    await renderApp({ user, link: 'cv?section=skill' });
    await pressButton('Excel: засах');
    fireEvent.press(await screen.findByText('Ахисан'));
    await pressButton('Хадгалах');
    await screen.findByText('Хадгаллаа');
    expect(await readCvEntries(user.id)).toMatchObject([{ title: 'Excel', level: 4 }]);
  });

  it('deletes an edited entry without asking to discard the edit', async () => {
    const user = await createUserWithCv();
    await renderApp({ user, link: 'cv?section=experience' });
    await pressButton('Кассчин: засах');
    fireEvent.changeText(await screen.findByDisplayValue('Кассчин'), 'Ахлах кассчин');
    await pressButton('Кассчин: устгах');
    await answerDialog('Устгах');
    await screen.findByText('Ажиллаж үзсэн үү?');
    expect(await readCvEntries(user.id)).toEqual([]);
  });

  it('offers no form for a twenty-first entry', async () => {
    const user = await createTestUser();
    await Promise.all(
      Array.from({ length: 20 }, (_, index) =>
        saveCvEntry(user.firebase, buildCvEntry({ id: `entry-${index}` })),
      ),
    );
    await renderApp({ user, link: 'cv/entries/experience' });
    expect(await screen.findByText(/хамгийн ихдээ 20 мэдээлэл/)).toBeOnTheScreen();
  });

  it('exports the CV under the name of its owner', async () => {
    const user = await createUserWithCv({ displayName: 'Г.Ану' });
    const app = await renderApp({ user, link: 'cv/preview' });
    await pressButton('PDF татах');
    await waitFor(() =>
      expect(app.pdfExporter.documents).toEqual([
        { fileName: 'Г.Ану CV', html: expect.stringContaining('<h3>Кассчин</h3>') },
      ]),
    );
  });
});

it("removes a connection from a private profile's menu", async () => {
  const [owner, viewer] = await Promise.all([
    createTestUser({ visibility: 'private' }),
    createTestUser(),
  ]);
  await changeConnection(owner.firebase, viewer.id, 'request');
  await changeConnection(viewer.firebase, owner.id, 'accept');
  await renderApp({ user: viewer, link: `people/${owner.id}` });
  await pressButton('Бусад үйлдэл');
  await pressButton('Холбоо салгах');
  await answerDialog('Холбоо салгах');
  await screen.findByText('Холбоог салгалаа');
  expect(await findConnection(owner.id, viewer.id)).toBeNull();
});

describe("another user's CV", () => {
  it('leaves the screen when the connection ends', async () => {
    const [owner, viewer] = await Promise.all([createUserWithCv(), createTestUser()]);
    await changeConnection(viewer.firebase, owner.id, 'request');
    await changeConnection(owner.firebase, viewer.id, 'accept');
    await renderApp({ user: viewer, link: `people/${owner.id}` });
    await screen.findByText('Кассчин');
    await changeConnection(owner.firebase, viewer.id, 'remove');
    await screen.findByText('Холбогдсоны дараа CV харагдана');
    expect(screen.queryByText('Кассчин')).toBeNull();
  });

  it('is gone on a return to a profile that became private meanwhile', async () => {
    const owner = await createUserWithCv({ visibility: 'public' });
    await renderApp({ user: await createTestUser(), link: `people/${owner.id}` });
    await screen.findByText('Кассчин');
    await pressButton('Бусад үйлдэл');
    await pressButton('Мэдээлэх');
    await getUserReference(owner.id).update({ visibility: 'private' });
    await pressButton(/^(Буцах|Хаах)$/);
    await screen.findByText('Нууц профайл');
    expect(screen.queryByText('Кассчин')).toBeNull();
  });

  it("is never written to the phone's storage", async () => {
    const owner = await createUserWithCv({ visibility: 'public', headline: 'Маркетер' });
    await renderApp({ user: await createTestUser(), link: `people/${owner.id}` });
    await screen.findByText('Кассчин');
    // Blocking makes a later write, so any write of the CV would have happened by then.
    await pressButton('Бусад үйлдэл');
    await pressButton('Блоклох');
    await answerDialog('Блоклох');
    const readStorage = async () => {
      const keys = await AsyncStorage.getAllKeys();
      return String(await Promise.all(keys.map((key) => AsyncStorage.getItem(key))));
    };
    await waitFor(async () => expect(await readStorage()).toContain('blockedId'));
    expect(await readStorage()).not.toMatch(/Кассчин|Маркетер/);
  });

  it('records a view when a company member opens it', async () => {
    const owner = await createUserWithCv({ visibility: 'public' });
    const employer = await createTestUser({ role: 'employer' });
    await createTestCompany(employer, { name: 'Тал Софт' });
    await renderApp({ user: employer, link: `people/${owner.id}` });
    await waitFor(async () => {
      const { items } = await fetchCvViews(owner.firebase, null);
      expect(items).toMatchObject([{ company: { name: 'Тал Софт' } }]);
    });
  });
});
