import { publishOutlineItemContract } from '@garaa/domain/learning/editing';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { firestore } from '../../functions/core/admin';
import { findOutline } from '../../functions/learning/outlineStorage';
import { getEntitlementReference } from '../../functions/learning/references';
import { invokeCallable } from '../../src/api/core/callables';
import { saveReviewCards } from '../../src/api/learning/reviewCards';
import { answerDialog } from '../helpers/answerDialog';
import { createTestUser, type TestUser } from '../helpers/createTestUser';
import {
  buildLoadedLesson,
  buildWord,
  createTestCourse,
  grantTestEntitlement,
} from '../helpers/learningFactories';
import { renderApp } from '../helpers/renderApp';

let user: TestUser;

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

function waitUntilStored(text: string, isExpected = true) {
  return waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    const ownEntries = entries.filter(([key]) => key.includes(user.id));
    expect(JSON.stringify(ownEntries).includes(text)).toBe(isExpected);
  });
}

async function openLesson(kind, content) {
  const courseId = await createTestCourse([[buildLoadedLesson('a', { kind, content })]]);
  const link = `lessons/${courseId}_a`;
  return { link, app: await renderApp({ user, link }) };
}

beforeEach(async () => {
  user = await createTestUser();
});

test('plays lesson 1 of chapter 2 and shows the unlock prompt for lesson 2', async () => {
  await renderApp({ user, link: `courses/${await createTestCourse()}` });

  await pressButton('Хичээл 2-1, Үнэгүй');
  expect(await screen.findByText('Дүрэм 2-1')).toBeOnTheScreen();
  await pressButton('Хаах');
  await pressButton('Хичээл 2-2, Түгжээтэй');

  expect(await screen.findByText('Энэ хичээл түгжээтэй')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Сургалтыг нээх' })).toBeOnTheScreen();
  expect(screen.queryByText('Дүрэм 2-2')).toBeNull();
});

test('leads from a locked lesson to a free one', async () => {
  await renderApp({ user, link: `lessons/${await createTestCourse()}_1-2` });

  await pressButton('Үнэгүй хичээл үзэх');

  expect(await screen.findByText('Дүрэм 1-1')).toBeOnTheScreen();
});

test('records the score of the check when the lesson is marked complete', async () => {
  const lessonId = `${await createTestCourse()}_1-1`;
  await renderApp({ user, link: `lessons/${lessonId}` });
  await pressButton('Дараах');
  fireEvent.press(await screen.findByRole('radio', { name: 'works' }));

  await pressButton('Хичээлийг дуусгах');

  await screen.findByText('Хичээл дууслаа');
  const progress = await firestore.doc(`users/${user.id}/lessonProgress/${lessonId}`).get();
  expect(progress.get('score')).toBe(100);
});

test('reopens a book offline at the remembered page', async () => {
  const pages = ['First page.', 'Second page.'].map((text) => ({
    text,
    translation: 'Хуудас.',
    glossary: [],
  }));
  const { app, link } = await openLesson('reading', { pages });
  await pressButton('Дараах');
  await waitUntilStored('Second page.');
  act(() => app.connectivityMonitor.setOnline(false));

  await app.restartApp({ link });

  expect(await screen.findByText('Second page.')).toBeOnTheScreen();
});

test('removes a lesson from the phone when its course is revoked', async () => {
  const courseId = await createTestCourse();
  await grantTestEntitlement(user.id, courseId);
  await renderApp({ user, link: `lessons/${courseId}_1-2` });
  await waitUntilStored('Дүрэм 1-2');

  await getEntitlementReference(user.id, courseId).delete();

  await screen.findByText('Энэ хичээл түгжээтэй');
  await waitUntilStored('Дүрэм 1-2', false);
});

test('removes a lesson from the phone when it is unpublished', async () => {
  const courseId = await createTestCourse();
  const editor = await createTestUser({ role: 'editor' });
  const itemId = `${courseId}_1-1`;
  await renderApp({ user, link: `lessons/${itemId}` });
  await waitUntilStored('Дүрэм 1-1');

  const input = { courseId, itemType: 'lesson', itemId, isPublished: false };
  await invokeCallable(editor.firebase, publishOutlineItemContract, input);

  await screen.findByText('Хичээл олдсонгүй');
  await waitUntilStored('Дүрэм 1-1', false);
});

test('reviews a studied word and stores its next date on the server', async () => {
  const { app } = await openLesson('vocabulary', { words: [buildWord()] });
  await pressButton('Хичээлийг дуусгах');
  await screen.findByText('1 үг өдрийн давтлагад орлоо.');
  await app.restartApp({ link: 'vocabulary-review' });

  await pressButton('Утгыг харах');
  await pressButton('Санасан');

  await screen.findByText('Давтлага дууслаа');
  await waitFor(async () => {
    const { docs } = await firestore.collection(`users/${user.id}/reviewCards`).get();
    expect(docs.map((card) => card.get('schedule.intervalDays'))).toEqual([3]);
  });
});

test('counts the words that are still due after a review of the first 50', async () => {
  const words = Array.from({ length: 51 }, (_, index) => buildWord(`word${index}`));
  await saveReviewCards(user.firebase, `${await createTestCourse()}_1-1`, words);
  await renderApp({ user, link: 'learn' });
  await pressButton(/^Өнөөдрийн давтлага/);
  await pressButton('Утгыг харах');
  await pressButton('Санасан');
  await screen.findByText('2 / 50');

  await pressButton('Хаах');

  expect(await screen.findByText('Давтах 50 үг байна')).toBeOnTheScreen();
});

describe('an editor', () => {
  beforeEach(async () => {
    user = await createTestUser({ role: 'editor' });
  });

  async function fillFields(valuesByLabel: Record<string, string>) {
    for (const [label, value] of Object.entries(valuesByLabel)) {
      fireEvent.changeText(await screen.findByLabelText(label), value);
    }
  }

  test('creates a draft course and a chapter through their forms', async () => {
    await renderApp({ user, link: 'course-form' });
    await fillFields({ Гарчиг: 'Франц хэл', Сэдэв: 'french', Түвшин: 'A1', Танилцуулга: 'Эхлэл.' });
    await pressButton('Хадгалах');
    await pressButton('Бүлэг нэмэх');
    await fillFields({ Гарчиг: 'Мэндлэх' });

    await pressButton('Хадгалах');

    expect(await screen.findByText('1. Мэндлэх')).toBeOnTheScreen();
    expect(screen.getByText('Энэ сургалт суралцагчдад харагдахгүй.')).toBeOnTheScreen();
  });

  test('moves the free mark by reordering lessons from the menu', async () => {
    await renderApp({ user, link: `courses/${await createTestCourse()}` });
    await pressButton('Хичээл 1-2: засах цэс');

    await pressButton('Дээш зөөх');

    expect(await screen.findByRole('button', { name: 'Хичээл 1-2, Үнэгүй' })).toBeOnTheScreen();
  });

  test('unpublishes a course from its menu after a confirmation', async () => {
    const courseId = await createTestCourse();
    await renderApp({ user, link: `courses/${courseId}` });
    await pressButton('Герман хэл: засах цэс');
    await pressButton('Ноорог болгох');

    await answerDialog('Ноорог болгох');

    await screen.findByText('Энэ сургалт суралцагчдад харагдахгүй.');
    expect((await findOutline(courseId))?.course.isPublished).toBe(false);
  });

  test('publishes a draft course from its banner', async () => {
    const courseId = await createTestCourse();
    const input = { courseId, itemType: 'course', itemId: courseId, isPublished: false };
    await invokeCallable(user.firebase, publishOutlineItemContract, input);
    await renderApp({ user, link: `courses/${courseId}` });

    await pressButton('Нийтлэх');

    await screen.findByText('Нийтэллээ');
    expect((await findOutline(courseId))?.course.isPublished).toBe(true);
  });

  test('is asked for the choices before the correct answer', async () => {
    const courseId = await createTestCourse();
    const link = `courses/${courseId}/chapters/${courseId}_chapter-1/new/grammar`;
    await renderApp({ user, link });
    await screen.findByText(/^Эхлээд сонголтуудаа бичээд/);

    await fillFields({ 'Сонголт 1': 'bin' });

    expect(await screen.findByRole('button', { name: /^Зөв хариулт/ })).toBeOnTheScreen();
  });

  test('cannot save a lesson while its clip is uploading', async () => {
    const courseId = await createTestCourse();
    const link = `courses/${courseId}/chapters/${courseId}_chapter-1/new/listening`;
    const app = await renderApp({ user, link });
    const resumeUploads = app.mediaStore.pauseUploads();
    await pressButton('Бичлэг оруулах');
    await screen.findByLabelText('Бичлэгийг илгээж байна');

    await pressButton('Хадгалах');

    expect(await screen.findByText(/^Бичлэг илгээгдэж дууссаны дараа/)).toBeOnTheScreen();
    await act(async () => resumeUploads());
    await waitFor(() => expect(screen.queryByText(/^Бичлэг илгээгдэж дууссаны дараа/)).toBeNull());
  });
});
