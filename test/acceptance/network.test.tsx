import { fireEvent, screen } from '@testing-library/react-native';
import { answerDialog } from '../helpers/answerDialog';
import { createTestClub } from '../helpers/communityFactories';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

it('opens the club that an editor has created', async () => {
  await renderApp({ user: await createTestUser({ role: 'editor' }), link: 'clubs/edit' });
  fireEvent.changeText(await screen.findByLabelText('Клубийн нэр'), 'Гүйлтийн клуб');
  fireEvent.changeText(screen.getByLabelText('Танилцуулга'), 'Өглөө бүр гүйнэ.');
  fireEvent.press(screen.getByText('Спорт'));

  await pressButton('Хадгалах');

  expect(await screen.findByText('Спорт · 0 гишүүн')).toBeOnTheScreen();
});

it('leaves a club after a confirmation', async () => {
  const club = await createTestClub();
  await renderApp({ user: await createTestUser(), link: `clubs/${club.id}` });
  await pressButton('Нэгдэх');
  await pressButton('Клубээс гарах');

  await answerDialog('Гарах');

  expect(await screen.findByRole('button', { name: 'Нэгдэх' })).toBeOnTheScreen();
});
