import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { setUserBlocked } from '../../src/api/profile/blocks';
import { answerDialog } from '../helpers/answerDialog';
import {
  createTestClub,
  createTestComment,
  createTestEvent,
  createTestPost,
  readField,
} from '../helpers/communityFactories';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

let author;
let user;

beforeEach(async () => {
  [author, user] = await Promise.all([createTestUser(), createTestUser()]);
});

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('lists and counts a sent comment', async () => {
  await renderApp({ user, link: `posts/${(await createTestPost(author.user)).id}` });
  await screen.findByText('Сэтгэгдэл алга');
  fireEvent.changeText(screen.getByLabelText('Сэтгэгдэл бичих'), ' <b>&" {{name}} ');
  await pressButton('Илгээх');
  await screen.findByText('<b>&" {{name}}');
  expect(screen.getByLabelText('Сэтгэгдэл: 1')).toBeOnTheScreen();
});

it('shows a comment on the open post when its push arrives', async () => {
  const post = await createTestPost(user.user);
  const link = `posts/${post.id}`;
  const app = await renderApp({ user, link });
  await screen.findByText('Сэтгэгдэл алга');
  await createTestComment(post.id, author.user, 'Баяр хүргэе');
  act(() => app.pushService.emit({ id: 'commented', title: '', body: '', link }));
  expect(await screen.findByText('Баяр хүргэе')).toBeOnTheScreen();
});

it('opens a web address in a post', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  const post = await createTestPost(author.user, { text: 'Бүртгэл: www.example.mn.' });
  await renderApp({ user, link: `posts/${post.id}` });
  fireEvent.press(await screen.findByRole('link', { name: 'www.example.mn' }));
  expect(Linking.openURL).toHaveBeenCalledWith('https://www.example.mn');
});

it('shares a post by its deep link', async () => {
  await createTestPost(author.user, { id: 'shared', text: 'Мэдээ' });
  const app = await renderApp({ user, link: 'posts/shared' });
  await pressButton('Хуваалцах');
  expect(app.systemActions.sharedTexts).toEqual(['Мэдээ\ngaraa://posts/shared']);
});

it('removes a deleted post from the feed', async () => {
  const post = await createTestPost(user.user, { text: 'Устгах нийтлэл' });
  await renderApp({ user, link: `posts/${post.id}` });
  await pressButton('Бусад үйлдэл');
  await pressButton('Устгах');
  await answerDialog('Устгах');
  await screen.findByLabelText('Нийтлэл бичих');
  await waitFor(() => expect(screen.queryByText('Устгах нийтлэл')).toBeNull());
});

it("blocks an author from their post's menu", async () => {
  const post = await createTestPost(author.user);
  await renderApp({ user, link: `posts/${post.id}` });
  await pressButton('Бусад үйлдэл');
  await pressButton('Блоклох');
  await answerDialog('Блоклох');
  expect(await screen.findByText('Блоклолоо')).toBeOnTheScreen();
});

it("hides a blocked user's posts", async () => {
  await createTestPost(user.user, { text: 'Харагдах нийтлэл' });
  await createTestPost(author.user, { text: 'Нуух нийтлэл' });
  await setUserBlocked(user.firebase, author.id, true);
  await renderApp({ user });
  await screen.findByText('Харагдах нийтлэл');
  await waitFor(() => expect(screen.queryByText('Нуух нийтлэл')).toBeNull());
});

it("hides a blocked user's comments", async () => {
  const post = await createTestPost(user.user);
  await createTestComment(post.id, author.user, 'Нуух сэтгэгдэл');
  await setUserBlocked(user.firebase, author.id, true);
  await renderApp({ user, link: `posts/${post.id}` });
  expect(await screen.findByText('Сэтгэгдэл алга')).toBeOnTheScreen();
});

it("adds a joined club's posts to the feed", async () => {
  const { id: clubId } = await createTestClub();
  await createTestPost(author.user, { clubId, clubName: 'Шатрын клуб', text: 'Клубийн мэдээ' });
  await renderApp({ user, link: 'network?section=clubs' });
  await pressButton('Шатрын клуб: нэгдэх');
  fireEvent.press(screen.getByLabelText('Нүүр'));
  expect(await screen.findByText('Клубийн мэдээ')).toBeOnTheScreen();
});

it('shows the remaining seats after a registration', async () => {
  await renderApp({ user, link: `events/${(await createTestEvent()).id}` });
  await pressButton('Бүртгүүлэх');
  expect(await screen.findByText('10 суудлаас 9 үлдсэн')).toBeOnTheScreen();
});

it('shows the full state when another user took the last seat', async () => {
  const event = await createTestEvent();
  await renderApp({ user, link: `events/${event.id}` });
  await screen.findByText('10 суудлаас 10 үлдсэн');
  await event.update({ registrationCount: 10 });
  await pressButton('Бүртгүүлэх');
  expect(await screen.findByRole('button', { name: 'Дүүрсэн' })).toBeDisabled();
});

it("saves an editor's change to an event", async () => {
  const event = await createTestEvent();
  const editor = await createTestUser({ role: 'editor' });
  await renderApp({ user: editor, link: `events/edit?eventId=${event.id}` });
  fireEvent.changeText(await screen.findByDisplayValue('10'), '1,200');
  await pressButton('Хадгалах');
  await screen.findByText('Хадгаллаа');
  expect(await readField(event, 'capacity')).toBe(1200);
});

it("starts the event form from another editor's latest change", async () => {
  const event = await createTestEvent();
  await renderApp({ user: await createTestUser({ role: 'editor' }), link: `events/${event.id}` });
  await screen.findByText('Төв номын сан');
  await event.update({ place: 'Соёлын төв өргөө' });
  await pressButton('Засах');
  await pressButton('Арга хэмжээ засах');
  expect(await screen.findByDisplayValue('Соёлын төв өргөө')).toBeOnTheScreen();
});

it('takes a report from the form to its removal by an editor', async () => {
  const post = await createTestPost(author.user, { text: 'Мөнгө шилжүүл' });
  await renderApp({ user, link: `report/post/${post.id}` });
  fireEvent.press(await screen.findByRole('radio', { name: 'Залилан' }));
  await pressButton('Илгээх');
  await screen.findByText('Мэдээлсэнд баярлалаа. Редактор шалгах болно.');
  screen.unmount();

  await renderApp({ user: await createTestUser({ role: 'editor' }), link: 'moderation' });
  await pressButton('Зөрчилтэй');
  await pressButton('Агуулгыг устгах');
  await answerDialog('Агуулгыг устгах');
  await screen.findByText('Бүгдийг шалгасан');
  expect((await post.get()).exists).toBe(false);
});

it('refuses the moderation queue to a student', async () => {
  await renderApp({ user, link: 'moderation' });
  expect(await screen.findByText('Үзэх боломжгүй')).toBeOnTheScreen();
});
