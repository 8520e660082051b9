import { AppError } from '@garaa/domain/common/errors';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { FakePhotoPicker, SAMPLE_PHOTO } from '../../dev/fakes/FakePhotoPicker';
import { posts } from '../../functions/feed/references';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

const TEXT = 'Тэрэлж явлаа';
const SETTINGS_HINT = 'Тохиргоо хэсгээс зурагт хандах эрхийг зөвшөөрнө үү.';

/** Opens the composer, types the text and presses the photo button. */
async function composePost(pickerResult = SAMPLE_PHOTO, userFields = {}) {
  const user = await createTestUser(userFields);
  const services = { photoPicker: new FakePhotoPicker(pickerResult) };
  const app = await renderApp({ user, link: 'posts/new', services });
  fireEvent.changeText(await screen.findByLabelText('Нийтлэлийн бичвэр'), TEXT);
  fireEvent.press(screen.getByLabelText('Зураг нэмэх'));
  return { app, user };
}

async function publishPost(user) {
  fireEvent.press(screen.getByRole('button', { name: 'Нийтлэх' }));
  await screen.findByText('Нийтэллээ');
  return (await posts.where('authorId', '==', user.id).get()).docs;
}

async function failUpload() {
  const { app, user } = await composePost();
  await screen.findByLabelText('Зургийг хасах');
  app.mediaStore.uploadError = new AppError('upload_failed', 'Connection lost');
  fireEvent.press(screen.getByRole('button', { name: 'Нийтлэх' }));
  await screen.findByText('Файлыг илгээж чадсангүй. Дахин оролдоно уу.');
  app.mediaStore.uploadError = null;
  return { app, user };
}

it('shows the attached library photo on the post', async () => {
  const { app, user } = await composePost();
  await screen.findByLabelText('Зургийг хасах');
  const [post] = await publishPost(user);
  const [uploadedKey] = app.mediaStore.files.keys();
  const card = await screen.findByTestId(`post-card-${post.id}`);
  expect(within(card).UNSAFE_getByType(Image).props.source).toEqual({
    uri: `memory://media/${uploadedKey}?size=full`,
  });
});

it('opens Settings from the hint when photo access is denied', async () => {
  const { app } = await composePost(new AppError('photo_permission_denied', 'Denied'));
  await screen.findByText(SETTINGS_HINT);
  fireEvent.press(screen.getByRole('button', { name: 'Тохиргоо' }));
  expect(app.systemActions.openSettingsCount).toBe(1);
});

it('posts without a photo when photo access is denied', async () => {
  const { user } = await composePost(new AppError('photo_permission_denied', 'Denied'));
  await screen.findByText(SETTINGS_HINT);
  const [post] = await publishPost(user);
  expect(post.data()).toMatchObject({ text: TEXT, photoKey: null });
});

it.each([
  ['photo_too_large', 'Зураг 10 МБ-аас том байна. Арай жижиг зураг сонгоно уу.'],
  ['photo_unreadable', 'Энэ файлыг уншиж чадсангүй. JPEG, PNG эсвэл HEIC зураг сонгоно уу.'],
])('names the cause of %s and keeps the text', async (code, expectedMessage) => {
  await composePost(new AppError(code, 'Refused'));
  await screen.findByText(expectedMessage);
  expect(screen.getByLabelText('Нийтлэлийн бичвэр')).toHaveDisplayValue(TEXT);
});

it('shows no error and no hint when the picker is cancelled', async () => {
  await composePost(null);
  await screen.findByText('12 / 2000');
  expect([screen.queryByRole('alert'), screen.queryByText(SETTINGS_HINT)]).toEqual([null, null]);
});

it('makes one post of a retry after a failed upload', async () => {
  const { user } = await failUpload();
  expect(await publishPost(user)).toHaveLength(1);
});

it('keeps the text and the photo after a failed upload and a restart', async () => {
  const { app } = await failUpload();
  await app.restartApp({ link: 'posts/new' });
  expect(await screen.findByLabelText('Нийтлэлийн бичвэр')).toHaveDisplayValue(TEXT);
  expect(screen.getByLabelText('Зургийг хасах')).toBeOnTheScreen();
});

it('clears the draft and its file after publishing', async () => {
  const { app, user } = await composePost();
  await screen.findByLabelText('Зургийг хасах');
  await publishPost(user);
  await app.restartApp({ link: 'posts/new' });
  expect(await screen.findByLabelText('Нийтлэлийн бичвэр')).toHaveDisplayValue('');
  expect(app.fileStore.retainedUris.size).toBe(0);
});

it('tells a private user that the post carries their name and avatar', async () => {
  await composePost(null, { visibility: 'private' });
  expect(await screen.findByText(/нийтлэлд нэр, зураг тань харагдана/)).toBeOnTheScreen();
});
