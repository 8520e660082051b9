import { AppError } from '@garaa/domain/common/errors';
import { createReviewCard } from '@garaa/domain/learning/review';
import { act, renderHook } from '@testing-library/react-native';
import { createProviders } from '../../../../test/helpers/renderWithProviders';
import { saveReviewSchedule } from '../../../api/learning/reviewCards';
import { useReviewSession } from './useReviewSession';

jest.mock('firebase/firestore', () => ({}));
jest.mock('../../../api/learning/reviewCards');
jest.mock('../../../components/toast');

const CARDS = ['library', 'campus'].map((word) => createReviewCard('lesson', { word }, 0));

async function gradeFirstCard(grade) {
  const { wrapper } = createProviders();
  const { result } = renderHook(() => useReviewSession(CARDS), { wrapper });
  await act(() => {
    result.current.gradeCard(grade);
    return jest.advanceTimersByTimeAsync(100);
  });
  return result.current;
}

beforeEach(() => jest.useFakeTimers());

test('moves to the next card when the grade is saved', async () => {
  jest.mocked(saveReviewSchedule).mockResolvedValue();

  expect(await gradeFirstCard('good')).toMatchObject({ card: CARDS[1], reviewedCount: 1 });
});

test.each(['good', 'again'])('asks a card again when its grade %s is denied', async (grade) => {
  jest.mocked(saveReviewSchedule).mockRejectedValue(new AppError('forbidden', 'Write denied'));

  expect(await gradeFirstCard(grade)).toMatchObject({
    card: CARDS[0],
    reviewedCount: 0,
    answeredCount: 0,
    stepCount: CARDS.length,
  });
});
