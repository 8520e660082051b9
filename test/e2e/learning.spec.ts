import type { Page } from '@playwright/test';
import { expect, test } from './helpers/fixtures';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last().click();
}

function readAudioSeconds(page: Page) {
  return page.locator('audio').evaluate((audio: HTMLAudioElement) => audio.currentTime);
}

async function expectAudioToPlay(page: Page) {
  await pressButton(page, 'Тоглуулах');
  await expect.poll(() => readAudioSeconds(page)).toBeGreaterThan(0.5);
}

test("an editor's grant unlocks a lesson without a reload, and its audio plays", async ({
  openApp,
}) => {
  const student = await openApp({ userId: 'enkhjin', path: '/lessons/english_1-library-card' });
  await pressButton(student, 'Сургалтыг нээх');
  await pressButton(student, 'Хүсэлт илгээх');
  await pressButton(student, 'Хичээл рүү буцах');
  await expect(student.getByText('Энэ хичээл түгжээтэй')).toBeVisible();

  const editor = await openApp({ account: 'editor', path: '/access-requests' });
  await pressButton(editor, 'Нээх: Д.Энхжин, Англи хэл');

  await expectAudioToPlay(student);
});

test('a tap on the seek bar moves the audio', async ({ openApp }) => {
  const page = await openApp({ userId: 'enkhjin', path: '/lessons/english_4-first-day' });
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuetext', '0:00 / 0:00');

  await page.getByRole('slider').click();

  await expect.poll(() => readAudioSeconds(page)).toBeGreaterThan(10);
});

test('a swipe turns a page', async ({ openApp }) => {
  const page = await openApp({ userId: 'enkhjin', path: '/lessons/korean_2-food-words' });
  await page.getByText('Дарж утгыг нь харна уу').waitFor();

  await page.mouse.move(320, 300);
  await page.mouse.down();
  await page.mouse.move(80, 300, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText(/^2 \/ \d+$/)).toBeVisible();
});

test('an editor writes a listening lesson with an uploaded clip', async ({ openApp }) => {
  const page = await openApp({ account: 'editor', path: '/courses/japanese' });
  await pressButton(page, 'Хичээл нэмэх');
  await pressButton(page, 'Сонсох');
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Бичлэг оруулах');
  await (await chooser).setFiles('content/korean/audio/2-at-the-cafe.mp3');
  await page.getByRole('button', { name: 'Бичлэг солих' }).waitFor();
  const valuesByLabel = {
    Гарчиг: 'Галт тэрэгний буудалд',
    'Үргэлжлэх хугацаа': '6',
    Удиртгал: 'Зарлалыг сонсоорой.',
    'Асуултын бичвэр': 'Хэдэн цагт хөдлөх вэ?',
    'Сонголт 1': 'Есөн цагт',
    'Сонголт 2': 'Арван цагт',
    'Хариултын тайлбар': 'Арав гэж хэлсэн.',
    Бичвэр: '十時です。',
    Орчуулга: 'Арван цагт.',
  };
  for (const [name, value] of Object.entries(valuesByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
  await pressButton(page, /^Зөв хариулт/);
  await page.getByRole('radio', { name: 'Арван цагт' }).click();

  await pressButton(page, 'Хадгалах');

  await pressButton(page, 'Галт тэрэгний буудалд, Ноорог');
  await expectAudioToPlay(page);
});
