import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { buildLikesQuery } from '../../functions/feed/references';
import { PostCard } from '../../src/components/feed/PostCard';
import { createTestPost, readField } from '../helpers/communityFactories';
import { createTestUser } from '../helpers/createTestUser';
import { renderApp } from '../helpers/renderApp';
import { waitUntil } from '../helpers/waitUntil';

// Wraps the real component, to count renders.
jest.mock('../../src/components/feed/PostCard', () => ({
  PostCard: jest.fn(jest.requireActual('../../src/components/feed/PostCard').PostCard),
}));

async function findLikeButton(post) {
  const card = await screen.findByTestId(`post-card-${post.id}`);
  return within(card).getByLabelText(/^Таалагдлаа/);
}

async function renderFeed() {
  const user = await createTestUser();
  await createTestPost(user.user);
  const post = await createTestPost(user.user);
  const app = await renderApp({ user });
  return { app, post, likeButton: await findLikeButton(post) };
}

const waitForLikeCount = (post, expectedCount) =>
  waitUntil(async () => expect(await readField(post, 'likeCount')).toBe(expectedCount));

it('keeps the mark and the count of 1 after a restart', async () => {
  const { app, post, likeButton } = await renderFeed();
  fireEvent.press(likeButton);
  await waitForLikeCount(post, 1);
  await app.restartApp();
  expect(await screen.findByRole('button', { name: 'Таалагдлаа: 1', selected: true })).toBeTruthy();
});

it('re-renders only the liked card', async () => {
  const { post, likeButton } = await renderFeed();
  jest.mocked(PostCard).mockClear();
  fireEvent.press(likeButton);
  await waitForLikeCount(post, 1);
  const renderedIds = jest.mocked(PostCard).mock.calls.map(([props]) => props.post.id);
  expect([...new Set(renderedIds)]).toEqual([post.id]);
});

it.each([
  [10, 0],
  [11, 1],
])('stores the last of %i fast taps', async (tapCount, expectedCount) => {
  const { post, likeButton } = await renderFeed();
  for (let index = 0; index < tapCount; index += 1) {
    fireEvent.press(likeButton);
    const expectedName = `Таалагдлаа: ${(index + 1) % 2}`;
    await waitFor(() => expect(likeButton).toHaveAccessibleName(expectedName), { interval: 1 });
  }
  await waitUntil(async () => {
    expect((await buildLikesQuery(post.id).get()).size).toBe(expectedCount);
    expect(await readField(post, 'countedAt.likeCount')).toBeDefined();
    expect(await readField(post, 'likeCount')).toBe(expectedCount);
  });
});

it('reverts a refused like with a toast', async () => {
  const { post, likeButton } = await renderFeed();
  await post.delete();
  fireEvent.press(likeButton);
  await screen.findByText('Танд энэ үйлдлийг хийх эрх алга.');
  await waitUntil(() => expect(likeButton).toHaveAccessibleName('Таалагдлаа: 0'));
});

it('reverts a like while offline', async () => {
  const { app, likeButton } = await renderFeed();
  act(() => app.connectivityMonitor.setOnline(false));
  fireEvent.press(likeButton);
  await screen.findByText('Интернэтгүй байна. Холбогдоод дахин оролдоно уу.');
  await waitUntil(() => expect(likeButton).not.toBeSelected());
});
