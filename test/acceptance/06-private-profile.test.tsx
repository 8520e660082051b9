import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getUserReference } from '../../functions/users/users';
import { setUserBlocked } from '../../src/api/profile/blocks';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';

async function searchPeople(viewer, text: string) {
  await renderApp({ user: viewer, link: 'network?section=people' });
  await screen.findByText('Шинээр нэгдсэн оюутнууд');
  fireEvent.changeText(screen.getByPlaceholderText(/хайх/), text);
  await waitFor(() => expect(screen.queryByText('Шинээр нэгдсэн оюутнууд')).toBeNull());
}

it('leaves a profile out of the search once its owner makes it private', async () => {
  const owner = await createTestUser({ displayName: 'А.Золбоо', visibility: 'public' });
  await createTestUser({ displayName: 'Б.Золбоо', visibility: 'public' });
  await renderApp({ user: owner, link: 'profile/visibility' });
  fireEvent.press(await screen.findByRole('radio', { name: 'Нууц' }));
  await screen.findByText('Хадгаллаа');
  screen.unmount();

  await searchPeople(await createTestUser(), 'zolboo');
  await screen.findByText('Б.Золбоо');
  expect(screen.queryByText('А.Золбоо')).toBeNull();
});

it('removes a result that turns out to be private when opened', async () => {
  const owner = await createTestUser({ displayName: 'О.Номин' });
  await searchPeople(await createTestUser(), 'Номин');
  const row = await screen.findByText('О.Номин');
  await getUserReference(owner.id).update({ visibility: 'private' });
  fireEvent.press(row);
  await screen.findByText('Нууц профайл');
  expect(screen.queryByText('О.Номин', { includeHiddenElements: true })).toBeNull();
});

it('leaves a blocked user out of the search', async () => {
  const viewer = await createTestUser();
  const blocked = await createTestUser({ displayName: 'Ч.Батбаяр' });
  await createTestUser({ displayName: 'Д.Батбаяр' });
  await setUserBlocked(viewer.firebase, blocked.id, true);
  await searchPeople(viewer, 'batbayar');
  await screen.findByText('Д.Батбаяр');
  expect(screen.queryByText('Ч.Батбаяр')).toBeNull();
});
