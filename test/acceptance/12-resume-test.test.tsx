import { act, fireEvent, screen } from '@testing-library/react-native';
import { firestore } from '../../functions/core/admin';
import { getAttemptCollection } from '../../functions/exams/attempts';
import { answerDialog } from '../helpers/answerDialog';
import { createTestUser } from '../helpers/createTestUser';
import { createTestLesson } from '../helpers/examFactories';
import { renderApp } from '../helpers/renderApp';
import { waitUntil } from '../helpers/waitUntil';

const pressLabel = async (label: string) => fireEvent.press(await screen.findByLabelText(label));
const typeText = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

// Only the tests move the monotonic clock, so the time left is exact on a slow machine too.
let monotonicMs = 0;

beforeEach(() => {
  jest.spyOn(performance, 'now').mockImplementation(() => monotonicMs);
});

afterEach(() => jest.mocked(performance.now).mockRestore());

/** Answers two of four questions, the first correctly, and stops on the third. */
async function answerHalf() {
  const user = await createTestUser();
  const link = `tests/${(await createTestLesson()).lessonId}`;
  const app = await renderApp({ user, link });
  for (const label of ['Шалгалт эхлүүлэх', 'Эхлэх', 'north', 'Дараах', 'south', 'Дараах'])
    await pressLabel(label);
  return { app, link, user };
}

async function finishTest() {
  await pressLabel('Дараах');
  await pressLabel('Дуусгах');
  await answerDialog('Дуусгах');
}

test('resumes a half-done test at the same question with the time left', async () => {
  const { app } = await answerHalf();
  monotonicMs += 200_000;
  await screen.findByText('6:40');

  await app.restartApp();
  monotonicMs += 3_600_000;
  fireEvent.press(await screen.findByRole('tab', { name: 'Сургалт' }));
  fireEvent.press(await screen.findByText('Дуусгаагүй шалгалт · 6:40 үлдсэн'));
  await pressLabel('Үргэлжлүүлэх');

  expect(await screen.findByText('Question 3')).toBeOnTheScreen();
  expect(screen.getByText('6:40')).toBeOnTheScreen();
});

test('resumes offline with the answers given', async () => {
  const { app, link } = await answerHalf();
  act(() => app.connectivityMonitor.setOnline(false));

  await app.restartApp({ link });
  await pressLabel('Үргэлжлүүлэх');
  await pressLabel('Өмнөх асуулт');

  expect(screen.getByRole('radio', { name: 'south' })).toBeChecked();
});

test('submits a test finished offline once the app is next online', async () => {
  const { app, user } = await answerHalf();
  act(() => app.connectivityMonitor.setOnline(false));
  await finishTest();
  await screen.findByText(/Интернэтэд холбогдмогц дүн гарна/);

  await app.restartApp();
  await screen.findByRole('tab', { name: 'Хүрээлэл' });
  act(() => app.connectivityMonitor.setOnline(true));

  await waitUntil(async () => {
    const { docs } = await getAttemptCollection(user.id).get();
    expect(docs.map((attempt) => attempt.get('score'))).toEqual([25]);
  });
});

test('shows the score and then the first mistake', async () => {
  await answerHalf();
  await finishTest();
  expect(await screen.findByText(/4 асуултаас 1 зөв/)).toBeOnTheScreen();

  await pressLabel('Алдаагаа харах');

  expect(await screen.findByText('Question 2')).toBeOnTheScreen();
  expect(screen.getByText('Зөв хариулт')).toBeOnTheScreen();
});

test('offers to unlock the course of a locked test', async () => {
  const { lessonId } = await createTestLesson(undefined, { isLocked: true });
  await renderApp({ user: await createTestUser(), link: `tests/${lessonId}` });

  expect(await screen.findByText('Энэ шалгалт түгжээтэй')).toBeOnTheScreen();
});

test('lets an editor create a test through the forms', async () => {
  const { courseId, chapterId } = await createTestLesson();
  await renderApp({
    user: await createTestUser({ role: 'editor' }),
    link: `test-form/${courseId}/${chapterId}`,
  });

  await typeText('Нэр', 'Шинэ сорил');
  await pressLabel('Хэсэг нэмэх');
  await typeText('Нэр', 'Сонсох');
  await typeText('Хугацаа', '12');
  await typeText('Заавар', 'Хариулна уу.');
  await pressLabel('Даалгавар нэмэх');
  await pressLabel('Асуулт нэмэх');
  fireEvent.press(screen.getByLabelText(/^Асуултын төрөл/));
  await pressLabel('True / False / Not Given');
  await typeText('Асуулт', 'Ice floats.');
  await pressLabel('True');
  await typeText('Тайлбар (монголоор)', 'Мөс хөвдөг.');
  await pressLabel('Хадгалах');

  await screen.findByText('Хадгаллаа');
  const { docs } = await firestore.collection('lessons').where('title', '==', 'Шинэ сорил').get();
  expect(docs.map((lesson) => lesson.data())).toMatchObject([
    { kind: 'test', durationMinutes: 12, itemCount: 1, isPublished: false },
  ]);
});
