import type { Page } from '@playwright/test';
import { readSignInCode } from '../helpers/readSignInCode';
import { API_URL } from './helpers/callables';
import { sendText } from './helpers/chat';
import { failUploads, pickPhoto } from './helpers/device';
import { expect, test } from './helpers/fixtures';
import { withWritesDenied } from './helpers/withWritesDenied';

const UNAVAILABLE_MESSAGE = 'Сервертэй холбогдож чадсангүй';
const FORBIDDEN_MESSAGE = 'Танд энэ үйлдлийг хийх эрх алга';

function pressButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** The server handles every later callable, and its reply never arrives. */
function dropReplies(page: Page) {
  return page.route(API_URL, (route) => route.fetch().then(() => route.abort()));
}

test('a sign-in code whose reply was lost is accepted by a retry', async ({ openApp }) => {
  const email = 'lost-reply@example.mn';
  const page = await openApp();
  await page.getByRole('textbox').fill(email);
  await pressButton(page, 'Код авах');
  const codeField = page.getByLabel('Баталгаажуулах код');
  await codeField.waitFor();
  await dropReplies(page);
  await codeField.fill(await readSignInCode(email));
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Нэвтрэх');

  await expect(page.getByText('Тавтай морил!')).toBeVisible();
});

test('a first message says why it waits, and is sent when the functions return', async ({
  openApp,
}) => {
  const page = await openApp({ account: 'newStudent', path: '/chats/temuulen' });
  await page.getByRole('textbox', { name: 'Зурвас бичих' }).waitFor();
  await page.route(API_URL, (route) => route.abort());
  await sendText(page, 'Сайн уу?');
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();

  await page.unrouteAll();

  await expect(page.getByLabel(/Сайн уу\? · .* · Илгээсэн/)).toHaveCount(1);
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeHidden();
});

test('a review card whose grade is denied is asked again', async ({ openApp }) => {
  const page = await openApp({ account: 'student', path: '/vocabulary-review' });
  await pressButton(page, 'Утгыг харах');
  await withWritesDenied(async () => {
    await pressButton(page, 'Санасан');
    await expect(page.getByText(FORBIDDEN_MESSAGE)).toBeVisible();
  });
  await expect(page.getByText(/^1 \/ \d+$/)).toBeVisible();

  await pressButton(page, 'Санасан');

  await expect(page.getByText(/^2 \/ \d+$/)).toBeVisible();
});

test('a vacancy whose reply was lost is posted once by a retry', async ({ openApp }) => {
  const title = 'Танхимын угтагч';
  const page = await openApp({ userId: 'saran-cinema-owner', path: '/console' });
  await pressButton(page, 'Зар нэмэх');
  await page.getByRole('textbox', { name: 'Албан тушаал' }).fill(title);
  await page
    .getByRole('textbox', { name: 'Ажлын тухай' })
    .fill('Үзэгчдийг угтаж, танхимд оруулна. Туршлага шаардахгүй.');
  await dropReplies(page);
  await pressButton(page, 'Нийтлэх');
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Нийтлэх');

  await expect(page.getByRole('button', { name: new RegExp(`^${title} `) })).toHaveCount(1);
});

test('a post keeps its text and photo through a failed upload and a denied write', async ({
  openApp,
}) => {
  const text = 'Богд ууланд авирлаа.';
  const page = await openApp({ userId: 'munkherdene', path: '/posts/new' });
  await page.getByLabel('Нийтлэлийн бичвэр').fill(text);
  await pickPhoto(page.getByRole('button', { name: 'Зураг нэмэх' }));
  await page.getByLabel('Зургийг хасах').waitFor();

  await failUploads(page);
  await pressButton(page, 'Нийтлэх');
  await expect(page.getByText(UNAVAILABLE_MESSAGE)).toBeVisible();
  await page.unrouteAll();
  await withWritesDenied(async () => {
    await pressButton(page, 'Нийтлэх');
    await expect(page.getByText(FORBIDDEN_MESSAGE)).toBeVisible();
  });
  await pressButton(page, 'Нийтлэх');

  const post = page.getByTestId(/^post-card-/).filter({ hasText: text });
  await expect(post.locator('img[src*="_post_"]')).toHaveJSProperty('naturalWidth', 1200);
});

test('a test finished while the functions are unreachable is scored by a retry', async ({
  openApp,
}) => {
  const page = await openApp({ account: 'student', path: '/tests/sat_full-test' });
  for (const name of ['Математик', 'Эхлүүлэх: Математик', 'Эхлэх']) await pressButton(page, name);
  await page.getByRole('radio').first().click();
  await page.route(API_URL, (route) => route.abort());
  for (const label of ['Хэсгийг дуусгах', 'Шалгалтыг дуусгах']) {
    await page.getByRole('button', { name: /^Асуултууд, / }).click();
    await pressButton(page, label);
    await pressButton(page, 'Дуусгах');
    if (label === 'Хэсгийг дуусгах') await pressButton(page, 'Эхлэх');
  }
  await expect(page.getByRole('button', { name: 'Дахин оролдох' })).toBeVisible();

  await page.unrouteAll();
  await pressButton(page, 'Дахин оролдох');

  await expect(page.getByText(/^44 асуултаас \d+ зөв/).first()).toBeVisible();
});
