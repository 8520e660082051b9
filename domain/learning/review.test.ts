import { DAY_MS } from '../common/dates';
import { createReviewCard, REVIEW_GRADES, scheduleReview } from './review';

const NOW_MS = Date.parse('2027-01-10T04:00:00Z');
const { schedule: NEW_SCHEDULE } = createReviewCard('lesson', { word: 'bus' }, NOW_MS);

test('makes a new card due at once', () => {
  expect(NEW_SCHEDULE.dueAt).toBe(NOW_MS);
});

test('gives a word with a slash a single path segment as its id', () => {
  expect(createReviewCard('lesson', { word: 'And/or' }, NOW_MS).id).toBe('lesson_and%2For');
});

test('schedules a new word in whole days by grade', () => {
  const dueDays = REVIEW_GRADES.map(
    (grade) => (scheduleReview(NEW_SCHEDULE, grade, NOW_MS).dueAt - NOW_MS) / DAY_MS,
  );

  expect(dueDays).toEqual([1, 2, 3, 8]);
});

test('lengthens the interval of a word that is remembered again', () => {
  const first = scheduleReview(NEW_SCHEDULE, 'good', NOW_MS);

  expect(scheduleReview(first, 'good', first.dueAt).intervalDays).toBe(14);
});

test('counts a lapse when a known word is forgotten', () => {
  const first = scheduleReview(NEW_SCHEDULE, 'good', NOW_MS);

  expect(scheduleReview(first, 'again', first.dueAt)).toMatchObject({
    intervalDays: 1,
    lapseCount: 1,
  });
});

test('accepts a review from a phone whose clock is behind the previous review', () => {
  const first = scheduleReview(NEW_SCHEDULE, 'good', NOW_MS);

  expect(scheduleReview(first, 'good', NOW_MS - 5 * DAY_MS).reviewedAt).toBe(NOW_MS);
});
