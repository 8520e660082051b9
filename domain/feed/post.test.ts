import { applyLike, getPhotoAspectRatio, postFormSchema } from './post';

const isAccepted = (text) =>
  postFormSchema.safeParse({ id: 'a', text, clubId: null, photo: null }).success;

it.each([
  ['emoji only', '🎉🎉', true],
  ['2,000 characters', 'а'.repeat(2000), true],
  ['2,001 characters', 'а'.repeat(2001), false],
  ['whitespace only', ' \n\u200B ', false],
])('validates a text of %s', (_, text, expectedResult) => {
  expect(isAccepted(text)).toBe(expectedResult);
});

it.each([
  [1600, 800, 2],
  [1600, 100, 2],
  [1000, 1000, 1],
  [400, 1600, 0.8],
])('shows a photo of %i×%i at the ratio %d', (width, height, expectedRatio) => {
  expect(getPhotoAspectRatio({ width, height })).toBe(expectedRatio);
});

it('counts a like once when it is applied twice', () => {
  const post = { isLiked: false, likeCount: 4 };
  expect(applyLike(applyLike(post, true), true)).toEqual({ isLiked: true, likeCount: 5 });
});
